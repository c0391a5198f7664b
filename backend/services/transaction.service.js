// A `scope` is the context plus the open `transaction` and the transaction's `now`.
// To prevent deadlocks, rows are locked in this order: user, route or station, item.
import { Transaction } from 'sequelize';
import { createUnauthorizedError } from '../utils/errors.js';
import { getRow } from './row.service.js';

export function runTransaction(context, runInScope) {
  return context.sequelize.transaction((transaction) =>
    runInScope({ ...context, transaction, now: context.clock.now() }),
  );
}

/** Like getRow, and locks the row. The lock does not block inserts that reference the row. */
export function lockRow({ transaction }, model, id, options) {
  return getRow(model, id, { ...options, transaction, lock: Transaction.LOCK.NO_KEY_UPDATE });
}

/** Locks and returns the rows of `ids` that exist, soft-deleted ones included. */
export function lockRows({ transaction }, model, ids) {
  return model.findAll({
    where: { id: ids },
    order: ['id'],
    paranoid: false,
    transaction,
    lock: Transaction.LOCK.NO_KEY_UPDATE,
  });
}

/** Serializes the transactions that use the same `lockName`, on all instances. */
export async function acquireAdvisoryLock({ sequelize, transaction }, lockName) {
  await sequelize.query('SELECT pg_advisory_xact_lock(hashtext($1))', {
    bind: [lockName],
    transaction,
  });
}

/**
 * Calls `runInScope(scope, user)` in a transaction that holds the user's row lock. `targetKey`
 * names a contended row that the transaction will also lock. `createMissingUserError` returns the
 * error for an account that was deleted while the request waited.
 *
 * Writers first wait in memory, because one that waits on a row lock holds a pool connection, and
 * enough of those would stall every read.
 */
export function runUserTransaction(
  context,
  { userId, targetKey, createMissingUserError = createUnauthorizedError },
  runInScope,
) {
  return context.locks.acquire([`user:${userId}`, targetKey].filter(Boolean), () =>
    runTransaction(context, async (scope) => {
      const [user] = await lockRows(scope, scope.models.User, [userId]);
      if (!user) throw createMissingUserError();
      // Read after the lock, so that one user's writes never go back to an earlier day or week.
      return runInScope({ ...scope, now: context.clock.now() }, user);
    }),
  );
}
