import { allowGuest, requireUnsuspended } from '../guards.js';
import { ApiError } from '../replies.js';
import { getRow, insertRow } from '../state.js';

// An upload is neither decoded nor stored, so every photo has this size and an empty body.
const UPLOAD_SIZE = { width: 1600, height: 1200 };

function postPhoto({ state, user, body }) {
  const hasPhotoPart = body instanceof FormData && body.getAll('photo').length === 1;
  if (!hasPhotoPart) throw new ApiError(400, 'invalid_input');

  const photo = insertRow(state.photos, { userId: user.id, size: UPLOAD_SIZE });
  return { status: 201, body: { photoKey: photo.id } };
}

function getPhoto({ state, params }) {
  getRow(state.photos, params.key, 'photo');
  return { body: '' };
}

export const MEDIA_ENDPOINTS = {
  'POST /media': [requireUnsuspended, postPhoto],
  'GET /media/{key}': [allowGuest, getPhoto],
};
