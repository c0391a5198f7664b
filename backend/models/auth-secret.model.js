import { DataTypes } from 'sequelize';

export function defineAuthSecret(sequelize) {
  return sequelize.define('AuthSecret', {
    fingerprint: { type: DataTypes.TEXT, primaryKey: true },
  });
}
