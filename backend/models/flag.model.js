import { DataTypes } from 'sequelize';

export function defineFlag(sequelize) {
  return sequelize.define('Flag', {
    kind: { type: DataTypes.TEXT, primaryKey: true },
    itemId: { type: DataTypes.UUID, primaryKey: true },
    userId: { type: DataTypes.UUID, primaryKey: true },
    authorId: DataTypes.UUID,
    // A dismissed flag no longer counts. Its row stops the same user from flagging again.
    isDismissed: { type: DataTypes.BOOLEAN, defaultValue: false },
  });
}
