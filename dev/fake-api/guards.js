import { ApiError } from './replies.js';
import { findRow } from './state.js';

export function requireSession({ user }) {
  if (!user) throw new ApiError(401, 'unauthorized');
}

/** Accepts a guest, and rejects an invalid token. */
export function allowGuest(request) {
  if (request.authorization) requireSession(request);
}

export function requireUnsuspended(request) {
  requireSession(request);
  if (findRow(request.state.suspensions, { authorId: request.user.id })) {
    throw new ApiError(403, 'suspended');
  }
}

export function requireAdmin(request) {
  requireSession(request);
  if (request.user.role !== 'admin') throw new ApiError(403, 'forbidden');
}
