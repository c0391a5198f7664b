import { DataTypes } from 'sequelize';
import { createItemAttributes } from './shared-definitions.js';

export function definePost(sequelize) {
  return sequelize.define('Post', {
    ...createItemAttributes(),
    text: DataTypes.TEXT,
    photoKey: DataTypes.UUID,
    stationId: DataTypes.TEXT,
    routeId: DataTypes.TEXT,
    likeCount: { type: DataTypes.INTEGER, defaultValue: 0 },
    // False for a post that is hidden only by its flags.
    isHiddenByAdmin: { type: DataTypes.BOOLEAN, defaultValue: false },
  });
}
