import { DataTypes } from 'sequelize';

export function defineSignInCode(sequelize) {
  return sequelize.define('SignInCode', {
    authSubject: { type: DataTypes.TEXT, primaryKey: true },
    codeHash: DataTypes.TEXT,
    attemptCount: DataTypes.INTEGER,
    expiresAt: DataTypes.DATE,
  });
}
