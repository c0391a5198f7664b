import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const RENDER_SCRIPT_PATH = fileURLToPath(new URL('render.js', import.meta.url));

/** Returns JPEG bytes. It needs its own process, because the server's has sharp's SVG decoder off. */
export async function renderPicture(pictureName) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [RENDER_SCRIPT_PATH, pictureName],
    { encoding: 'buffer' },
  );
  return stdout;
}
