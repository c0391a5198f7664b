import { DataTypes } from 'sequelize';
import { SOFT_DELETE_OPTIONS } from './shared-definitions.js';

export function defineRailLine(sequelize) {
  return sequelize.define(
    'RailLine',
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      name: DataTypes.TEXT,
      stationIds: DataTypes.ARRAY(DataTypes.TEXT),
      timetableSource: DataTypes.TEXT,
      timetableDate: DataTypes.DATEONLY,
      isConfirmed: { type: DataTypes.BOOLEAN, defaultValue: true },
    },
    SOFT_DELETE_OPTIONS,
  );
}
