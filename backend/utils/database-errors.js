import AsyncLock from 'async-lock';
import { ConnectionError, DatabaseError } from 'sequelize';

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources and operator
// intervention.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
const LOST_CONNECTION_PATTERN =
  /^(Connection terminated|Query read timeout|read ECONNRESET|write EPIPE)/;

export function isTransientDatabaseError(error) {
  if (error instanceof ConnectionError || error instanceof AsyncLock.AsyncLockTimeoutError) {
    return true;
  }

  // Sequelize wraps the driver's errors, except those of a new connection's setup query.
  const isWrapped = error instanceof DatabaseError;
  const { severity, code, message } = isWrapped ? error.parent : error;
  // Only an error that PostgreSQL sent has a severity. Any other comes from the socket.
  if (severity) return TRANSIENT_SQLSTATE_PATTERN.test(code);
  return isWrapped || LOST_CONNECTION_PATTERN.test(message);
}
