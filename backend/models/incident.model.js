import { DataTypes } from 'sequelize';
import { createItemAttributes } from './shared-definitions.js';

export function defineIncident(sequelize) {
  return sequelize.define('Incident', {
    ...createItemAttributes(),
    type: DataTypes.TEXT,
    lat: DataTypes.DOUBLE,
    lng: DataTypes.DOUBLE,
    stationId: DataTypes.TEXT,
    routeId: DataTypes.TEXT,
    note: DataTypes.TEXT,
    confirmCount: { type: DataTypes.INTEGER, defaultValue: 0 },
    observedAt: DataTypes.DATE,
    expiresAt: DataTypes.DATE,
  });
}
