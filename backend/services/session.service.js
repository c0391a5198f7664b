import { randomBytes } from 'node:crypto';
import { hashSessionToken } from '../utils/hashes.js';
import { selectRows } from './row.service.js';

const TOKEN_BYTE_COUNT = 32;
const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Creates a session and returns its token. Only the token's hash is stored. */
export async function createSession({ models, clock, transaction }, userId) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await models.Session.create(
    { tokenHash: hashSessionToken(token), userId, createdAt: clock.now() },
    { transaction },
  );
  return token;
}

/** Returns the session for an `authorization` header value, or null. */
export async function findSession(context, authorization) {
  const token = BEARER_PATTERN.exec(authorization)?.[1];
  if (!token) return null;

  const [session = null] = await selectRows(
    context,
    `SELECT token_hash AS "tokenHash", user_id AS "userId", role,
            suspensions.id IS NOT NULL AS "isSuspended"
     FROM sessions
     JOIN users ON users.id = user_id
     LEFT JOIN suspensions USING (auth_subject)
     WHERE token_hash = $tokenHash`,
    { tokenHash: hashSessionToken(token) },
  );
  return session;
}

export async function deleteSession({ models }, tokenHash) {
  await models.Session.destroy({ where: { tokenHash } });
}
