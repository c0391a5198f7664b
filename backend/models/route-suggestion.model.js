import { DataTypes } from 'sequelize';
import { createUuidPrimaryKey } from './shared-definitions.js';

export function defineRouteSuggestion(sequelize) {
  return sequelize.define('RouteSuggestion', {
    id: createUuidPrimaryKey(),
    userId: DataTypes.UUID,
    originStationId: DataTypes.TEXT,
    originName: DataTypes.TEXT,
    destStationId: DataTypes.TEXT,
    destName: DataTypes.TEXT,
    note: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });
}
