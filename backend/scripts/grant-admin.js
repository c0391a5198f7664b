import { assertDatabaseMigrated } from '../config/migrator.js';
import { readSettings } from '../config/settings.js';
import { verifyAuthSecret } from '../services/auth-secret.service.js';
import { grantAdminRole } from '../services/user.service.js';
import { SetupError } from '../utils/errors.js';
import { emailAddress } from '../validators/auth.validator.js';
import { runDatabaseCommand } from './run-database-command.js';

await runDatabaseCommand(async (database) => {
  const { value: email, error } = emailAddress.label('EMAIL').validate(process.argv[2]);
  if (error) throw new SetupError(`${error.message}. Usage: npm run admin:grant -- EMAIL`);

  const context = {
    ...database,
    settings: readSettings(process.env, ['AUTH_SECRET']),
    clock: Date,
  };
  await assertDatabaseMigrated(database.sequelize);
  await verifyAuthSecret(context);
  const user = await grantAdminRole(context, email);
  console.log(`${user.displayName} has the admin role.`);
});
