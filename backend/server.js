import { readSettings } from './config/settings.js';
import { createMailGateway } from './gateways/mail.gateway.js';
import { createMediaGateway } from './gateways/media.gateway.js';
import { createPushGateway } from './gateways/push.gateway.js';
import { startServer } from './start-server.js';
import { createLogger } from './utils/logger.js';
import { runCommand, stopOnSignal } from './utils/run-command.js';

await runCommand(async () => {
  const settings = readSettings(process.env);
  const logger = createLogger();
  const { port, stopServer } = await startServer({
    settings,
    logger,
    clock: Date,
    gateways: {
      mail: createMailGateway({ smtpUrl: settings.SMTP_URL, from: settings.MAIL_FROM }),
      media: createMediaGateway({ mediaDirectory: settings.MEDIA_DIRECTORY }),
      push: settings.PUSH_RELAY_URL ? createPushGateway({ settings, clock: Date }) : null,
    },
  });
  stopOnSignal(stopServer);
  logger.info('server is listening', { port });
});
