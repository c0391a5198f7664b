import { DataTypes } from 'sequelize';

/** Keeps a deleted post's id, so that a late retry of its request does not publish it again. */
export function defineDeletedPost(sequelize) {
  return sequelize.define('DeletedPost', {
    id: { type: DataTypes.UUID, primaryKey: true },
    userId: DataTypes.UUID,
  });
}
