import { DataTypes } from 'sequelize';
import { createUuidPrimaryKey } from './shared-definitions.js';

/** A point event outlives its report, so that a deletion resets no cooldown or daily limit. */
export function definePointEvent(sequelize) {
  return sequelize.define('PointEvent', {
    id: createUuidPrimaryKey(),
    userId: DataTypes.UUID,
    kind: DataTypes.TEXT,
    refId: DataTypes.UUID,
    // The route or station of the cooldown key. Null for an incident without a station.
    targetId: DataTypes.TEXT,
    // What the event adds to the user's total now: awardedPoints, or 0 once they are removed.
    points: DataTypes.INTEGER,
    awardedPoints: DataTypes.INTEGER,
    reason: DataTypes.TEXT,
    // True when restoring the report must not return the points.
    isForfeited: { type: DataTypes.BOOLEAN, defaultValue: false },
    createdAt: DataTypes.DATE,
  });
}
