import { DataTypes } from 'sequelize';

export function defineLike(sequelize) {
  return sequelize.define('Like', {
    postId: { type: DataTypes.UUID, primaryKey: true },
    userId: { type: DataTypes.UUID, primaryKey: true },
  });
}
