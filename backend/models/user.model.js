import { getWeekStart } from '@trofare/common/time.js';
import { DataTypes } from 'sequelize';
import { createUuidPrimaryKey } from './shared-definitions.js';

export function defineUser(sequelize) {
  const User = sequelize.define('User', {
    id: createUuidPrimaryKey(),
    authSubject: DataTypes.TEXT,
    displayName: {
      type: DataTypes.TEXT,
      set(displayName) {
        this.setDataValue('displayName', displayName);
        this.setDataValue('displayNameKey', displayName.normalize('NFKC').toLowerCase());
      },
    },
    // Lower-cased here, because PostgreSQL's lower() depends on the database's locale.
    displayNameKey: DataTypes.TEXT,
    role: { type: DataTypes.TEXT, defaultValue: 'commuter' },
    points: { type: DataTypes.INTEGER, defaultValue: 0 },
    // The points of the week that begins at weekStart. A new week needs no reset job.
    weeklyPoints: { type: DataTypes.INTEGER, defaultValue: 0 },
    weekStart: DataTypes.DATE,
    savedRouteId: DataTypes.TEXT,
    morningTime: { type: DataTypes.TEXT, defaultValue: '06:30' },
    afternoonTime: { type: DataTypes.TEXT, defaultValue: '16:30' },
    spikeAlerts: { type: DataTypes.BOOLEAN, defaultValue: true },
    createdAt: DataTypes.DATE,
  });

  User.prototype.getWeeklyPoints = function getWeeklyPoints(now) {
    return this.weekStart?.getTime() === getWeekStart(now) ? this.weeklyPoints : 0;
  };

  return User;
}
