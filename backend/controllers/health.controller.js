import { checkDatabase } from '../services/health.service.js';

export async function getHealth(req, res) {
  await checkDatabase(req.context);
  res.set('Cache-Control', 'no-store').json({ status: 'ok' });
}
