import { DataTypes } from 'sequelize';
import { SOFT_DELETE_OPTIONS } from './shared-definitions.js';

export function defineStation(sequelize) {
  return sequelize.define(
    'Station',
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      name: DataTypes.TEXT,
      aliases: { type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: [] },
      area: DataTypes.TEXT,
      lat: DataTypes.DOUBLE,
      lng: DataTypes.DOUBLE,
      isMajor: DataTypes.BOOLEAN,
      kind: DataTypes.TEXT,
      spikeAlertedAt: DataTypes.DATE,
    },
    SOFT_DELETE_OPTIONS,
  );
}
