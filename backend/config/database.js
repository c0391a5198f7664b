import { Sequelize } from 'sequelize';
import { defineModels } from '../models/index.js';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 5000;

/** How long a request may wait for a pool connection, or behind other writers of the same row. */
export const ACQUIRE_TIMEOUT_MS = 10_000;

export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  keepAlive: true,
};

/** For the server only, because a migration or an import can take any time. */
export const SERVER_TIMEOUT_OPTIONS = {
  // The client enforces this one, so it also covers a database that stops answering.
  query_timeout: QUERY_TIMEOUT_MS,
  statement_timeout: QUERY_TIMEOUT_MS,
  // Releases the row locks of an instance that lost its network during a transaction.
  idle_in_transaction_session_timeout: 30_000,
};

export function connectDatabase(databaseUrl, timeoutOptions = {}) {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: POOL_SIZE, acquire: ACQUIRE_TIMEOUT_MS },
    dialectOptions: { ...CONNECTION_OPTIONS, ...timeoutOptions },
  });
  return { sequelize, models: defineModels(sequelize) };
}
