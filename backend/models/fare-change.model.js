import { DataTypes } from 'sequelize';
import { createUuidPrimaryKey } from './shared-definitions.js';

export function defineFareChange(sequelize) {
  return sequelize.define('FareChange', {
    id: createUuidPrimaryKey(),
    percent: DataTypes.DOUBLE,
    effectiveDate: DataTypes.DATEONLY,
  });
}
