import { DataTypes } from 'sequelize';
import { createItemAttributes } from './shared-definitions.js';

// Sequelize reads a DECIMAL column as a string.
function createCoordinateAttribute(name) {
  return {
    type: DataTypes.DECIMAL,
    get() {
      return Number(this.getDataValue(name));
    },
  };
}

export function defineIncident(sequelize) {
  return sequelize.define('Incident', {
    ...createItemAttributes(),
    type: DataTypes.TEXT,
    lat: createCoordinateAttribute('lat'),
    lng: createCoordinateAttribute('lng'),
    stationId: DataTypes.TEXT,
    routeId: DataTypes.TEXT,
    note: DataTypes.TEXT,
    confirmCount: { type: DataTypes.INTEGER, defaultValue: 0 },
    observedAt: DataTypes.DATE,
    expiresAt: DataTypes.DATE,
  });
}
