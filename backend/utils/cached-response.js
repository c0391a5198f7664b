import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const gzip = promisify(zlib.gzip);

async function encodeResponse({ body, validUntil }) {
  const plainBody = Buffer.from(JSON.stringify(body));
  const etag = `W/"${hash('sha1', plainBody, 'base64url')}"`;
  return { value: { plainBody, gzipBody: await gzip(plainBody), etag }, validUntil };
}

/**
 * Sends a public JSON reply from bytes that were compressed once. `loadResponse` resolves to
 * `{ body, validUntil }` and must not depend on the caller.
 */
export async function sendCachedJson(req, res, cacheKey, loadResponse) {
  const { plainBody, gzipBody, etag } = await req.context.cache.getValue(cacheKey, async () =>
    encodeResponse(await loadResponse()),
  );

  res.set({
    'Content-Type': 'application/json; charset=utf-8',
    ETag: etag,
    Vary: 'Accept-Encoding',
  });
  if (req.acceptsEncodings('gzip')) {
    res.set('Content-Encoding', 'gzip').send(gzipBody);
  } else {
    res.send(plainBody);
  }
}
