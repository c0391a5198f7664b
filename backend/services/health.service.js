export async function checkDatabase({ sequelize }) {
  await sequelize.authenticate();
}
