import { DataTypes } from 'sequelize';
import { createItemAttributes } from './shared-definitions.js';

export function defineQueueReport(sequelize) {
  return sequelize.define('QueueReport', {
    ...createItemAttributes(),
    stationId: DataTypes.TEXT,
    level: DataTypes.TEXT,
    waitMin: DataTypes.INTEGER,
    observedAt: DataTypes.DATE,
  });
}
