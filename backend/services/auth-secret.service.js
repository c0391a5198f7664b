import { SetupError } from '../utils/errors.js';
import { createKeyedHash } from '../utils/hashes.js';

/** Stores the fingerprint of AUTH_SECRET on first use, and throws if the database has another. */
export async function verifyAuthSecret({ settings, models }) {
  const fingerprint = createKeyedHash(settings.AUTH_SECRET, 'fingerprint', '');
  await models.AuthSecret.bulkCreate([{ fingerprint }], { ignoreDuplicates: true });

  if (!(await models.AuthSecret.findByPk(fingerprint))) {
    throw new SetupError(
      'AUTH_SECRET differs from the one that the database at DATABASE_URL was first used with. Another secret would orphan every account.',
    );
  }
}
