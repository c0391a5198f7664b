import { readSettings } from '@trofare/backend/config/settings.js';
import { createMediaGateway } from '@trofare/backend/gateways/media.gateway.js';
import { createPushGateway } from '@trofare/backend/gateways/push.gateway.js';
import { startServer } from '@trofare/backend/start-server.js';
import { createLogger } from '@trofare/backend/utils/logger.js';
import { createFakeMailGateway } from './fakes/mail-gateway.js';
import { createFakePushGateway } from './fakes/push-gateway.js';

// A production database holds another secret's fingerprint, so this server refuses to open one.
export const DEV_AUTH_SECRET = 'trofare-development-secret-never-used-in-production';

/**
 * Starts the real server with fake gateways. `environment` holds settings by name, and needs
 * DATABASE_URL and MEDIA_DIRECTORY. `gateways` replaces any of the defaults. The fakes pass what they
 * would send to `log`. With PUSH_RELAY_URL, pushes go to that relay.
 */
export function startDevServer({
  environment,
  gateways,
  log,
  clock = Date,
  logger = createLogger(),
}) {
  const settings = readSettings({
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'TroFare <no-reply@trofare.test>',
    PORT: 0,
    ...environment,
    AUTH_SECRET: DEV_AUTH_SECRET,
  });

  return startServer({
    settings,
    clock,
    logger,
    gateways: {
      mail: createFakeMailGateway({ log }),
      media: createMediaGateway({ mediaDirectory: settings.MEDIA_DIRECTORY }),
      push: settings.PUSH_RELAY_URL
        ? createPushGateway({ settings, clock })
        : createFakePushGateway({ log }),
      ...gateways,
    },
  });
}
