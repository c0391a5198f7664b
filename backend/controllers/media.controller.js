import { loadPhoto, storePhoto } from '../services/photo.service.js';

export async function postPhoto({ context, session, file }, res) {
  res.status(201).json({ photoKey: await storePhoto(context, session.userId, file.buffer) });
}

export async function getPhoto({ context, session, params, input }, res) {
  const photoBytes = await loadPhoto(context, { photoKey: params.key, size: input.size, session });
  res.type('jpeg').set({
    // A shared cache would keep serving the photo after its post is hidden.
    'Cache-Control': 'private, max-age=86400',
    'Cross-Origin-Resource-Policy': 'cross-origin',
  });
  res.send(photoBytes);
}
