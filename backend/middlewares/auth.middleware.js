import { consumeRateLimit } from '../services/rate-limit.service.js';
import { findSession } from '../services/session.service.js';
import { ApiError, createUnauthorizedError } from '../utils/errors.js';

/** Sets `req.session` to `{ tokenHash, userId, role, isSuspended }`, or rejects with 401. */
export async function requireSession(req, res, next) {
  // The phone's HTTP cache must not keep one account's replies for the next.
  res.set('Cache-Control', 'no-store');
  req.session = await findSession(req.context, req.get('Authorization') ?? '');
  if (!req.session) throw createUnauthorizedError();
  next();
}

/** Accepts a guest, who has no `req.session`. An invalid token is still rejected. */
export function allowGuest(req, res, next) {
  return req.get('Authorization') ? requireSession(req, res, next) : next();
}

export function requireAdmin(req, _res, next) {
  if (req.session.role !== 'admin') {
    throw new ApiError(403, 'forbidden', `role must be admin, got ${req.session.role}`);
  }
  next();
}

function rejectSuspendedUser(req, _res, next) {
  if (req.session.isSuspended) throw new ApiError(403, 'suspended', 'the account is suspended');
  next();
}

export function limitUserRate(limitName) {
  return async (req, _res, next) => {
    await consumeRateLimit(req.context, limitName, req.session.userId);
    next();
  };
}

/** Guards a write that publishes nothing, which a suspended user may still make. */
export const guardWrite = [requireSession, limitUserRate('writesPerUser')];

/** Guards a write that other users see. */
export const guardPublicWrite = [...guardWrite, rejectSuspendedUser];
