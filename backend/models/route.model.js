import { DataTypes } from 'sequelize';
import { SOFT_DELETE_OPTIONS } from './shared-definitions.js';

export function defineRoute(sequelize) {
  return sequelize.define(
    'Route',
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      originStationId: DataTypes.TEXT,
      destStationId: DataTypes.TEXT,
      viaStationIds: { type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: [] },
      label: DataTypes.TEXT,
      isConfirmed: { type: DataTypes.BOOLEAN, defaultValue: true },
      // The stored result of calculateCurrentFare, so that listing routes reads no reports.
      fareSummary: DataTypes.JSONB,
    },
    SOFT_DELETE_OPTIONS,
  );
}
