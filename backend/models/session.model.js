import { DataTypes } from 'sequelize';

export function defineSession(sequelize) {
  return sequelize.define('Session', {
    tokenHash: { type: DataTypes.TEXT, primaryKey: true },
    userId: DataTypes.UUID,
    pushToken: DataTypes.TEXT,
    pushPlatform: DataTypes.TEXT,
    pushRegisteredAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  });
}
