import { DataTypes } from 'sequelize';
import { createUuidPrimaryKey } from './shared-definitions.js';

export function defineBlock(sequelize) {
  return sequelize.define('Block', {
    id: createUuidPrimaryKey(),
    userId: DataTypes.UUID,
    authorId: DataTypes.UUID,
    createdAt: DataTypes.DATE,
  });
}
