import { DataTypes } from 'sequelize';

export function defineIncidentConfirmation(sequelize) {
  return sequelize.define('IncidentConfirmation', {
    incidentId: { type: DataTypes.UUID, primaryKey: true },
    userId: { type: DataTypes.UUID, primaryKey: true },
  });
}
