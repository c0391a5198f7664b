import { DataTypes } from 'sequelize';
import { createUuidPrimaryKey, SOFT_DELETE_OPTIONS } from './shared-definitions.js';

export function defineDeparture(sequelize) {
  return sequelize.define(
    'Departure',
    {
      id: createUuidPrimaryKey(),
      lineId: DataTypes.TEXT,
      fromStationId: DataTypes.TEXT,
      toStationId: DataTypes.TEXT,
      departTime: DataTypes.TEXT,
      days: DataTypes.ARRAY(DataTypes.INTEGER),
      delayedFlagAt: DataTypes.DATE,
    },
    SOFT_DELETE_OPTIONS,
  );
}
