import { UniqueConstraintError } from 'sequelize';
import { ApiError, createUnauthorizedError } from '../utils/errors.js';
import { createAuthSubject } from '../utils/hashes.js';
import { generateNickname } from '../utils/nicknames.js';
import { publishChangedAuthor } from './event.service.js';
import { lockRow, runUserTransaction } from './transaction.service.js';

const MAX_NICKNAME_DIGIT_COUNT = 7;

/** Returns the caller's account, or rejects with 401 if it was deleted during the request. */
export async function getUser({ models }, userId) {
  const user = await models.User.findByPk(userId);
  if (!user) throw createUnauthorizedError();
  return user;
}

export async function findOrCreateUser({ models, clock, transaction }, authSubject) {
  // The insert does nothing when the user exists or the nickname is taken. Each retry adds a digit.
  for (let digitCount = 0; digitCount <= MAX_NICKNAME_DIGIT_COUNT; digitCount += 1) {
    await models.User.bulkCreate(
      [{ authSubject, displayName: generateNickname(digitCount), createdAt: clock.now() }],
      { transaction, ignoreDuplicates: true },
    );
    const user = await models.User.findOne({ where: { authSubject }, transaction });
    if (user) return user;
  }
  throw new Error(`no nickname with up to ${MAX_NICKNAME_DIGIT_COUNT} digits was free`);
}

async function saveUserChanges(scope, user, changes) {
  if (changes.savedRouteId) await lockRow(scope, scope.models.Route, changes.savedRouteId);
  try {
    return await user.set(changes).save({ transaction: scope.transaction });
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw new ApiError(409, 'display_name_taken', 'displayName belongs to another user');
  }
}

export async function updateUser(context, { userId, isSuspended }, changes) {
  if (changes.displayName && isSuspended) {
    throw new ApiError(403, 'suspended', 'a suspended user cannot change displayName');
  }
  const updatedUser = await runUserTransaction(context, { userId }, (scope, user) =>
    saveUserChanges(scope, user, changes),
  );
  if (changes.displayName) await publishChangedAuthor(context, userId);
  return updatedUser;
}

export async function grantAdminRole(context, email) {
  const user = await findOrCreateUser(
    context,
    createAuthSubject(context.settings.AUTH_SECRET, email),
  );
  return user.update({ role: 'admin' });
}
