import { DataTypes } from 'sequelize';
import { createItemAttributes } from './shared-definitions.js';

export function defineFareReport(sequelize) {
  return sequelize.define('FareReport', {
    ...createItemAttributes(),
    routeId: DataTypes.TEXT,
    amountPesewas: DataTypes.INTEGER,
    vehicle: DataTypes.TEXT,
    note: DataTypes.TEXT,
    isOutlier: DataTypes.BOOLEAN,
    // False for an outlier until other users corroborate it.
    isCounted: DataTypes.BOOLEAN,
    observedAt: DataTypes.DATE,
  });
}
