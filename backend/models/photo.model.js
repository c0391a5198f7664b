import { DataTypes } from 'sequelize';
import { createUuidPrimaryKey } from './shared-definitions.js';

export function definePhoto(sequelize) {
  return sequelize.define('Photo', {
    key: createUuidPrimaryKey(),
    userId: DataTypes.UUID,
    width: DataTypes.INTEGER,
    height: DataTypes.INTEGER,
    createdAt: DataTypes.DATE,
  });
}
