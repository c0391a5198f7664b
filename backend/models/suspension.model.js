import { DataTypes } from 'sequelize';
import { createUuidPrimaryKey } from './shared-definitions.js';

export function defineSuspension(sequelize) {
  return sequelize.define('Suspension', {
    id: createUuidPrimaryKey(),
    authSubject: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });
}
