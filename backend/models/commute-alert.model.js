import { DataTypes } from 'sequelize';

/** A row claims one alert, so that no restart or other instance sends it again. */
export function defineCommuteAlert(sequelize) {
  return sequelize.define('CommuteAlert', {
    userId: { type: DataTypes.UUID, primaryKey: true },
    date: { type: DataTypes.DATEONLY, primaryKey: true },
    slot: { type: DataTypes.TEXT, primaryKey: true },
  });
}
