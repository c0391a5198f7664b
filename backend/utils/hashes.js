import { createHmac, hash } from 'node:crypto';

/** `purpose` separates the uses of one secret, so that hashes from two tables cannot be joined. */
export function createKeyedHash(secret, purpose, value) {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}

export function createAuthSubject(secret, email) {
  return createKeyedHash(secret, 'auth-subject', email.trim().toLowerCase());
}

/** A session token has 256 random bits, so its hash needs no key. */
export function hashSessionToken(token) {
  return hash('sha256', token, 'base64url');
}
