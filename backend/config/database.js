import { Sequelize } from 'sequelize';
import { defineModels } from '../models/index.js';

const POOL_SIZE = 10;
export const CONNECTION_TIMEOUT_MS = 5000;

export function connectDatabase(databaseUrl) {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: POOL_SIZE, acquire: 2 * CONNECTION_TIMEOUT_MS },
    dialectOptions: { connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, keepAlive: true },
  });
  return { sequelize, models: defineModels(sequelize) };
}
