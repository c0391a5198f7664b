import { startMockSmtpServer } from '../../../dev/fakes/smtp-server.js';
import { registerCleanup } from './server.js';

/** Runs a mock SMTP server until the current test ends. */
export async function startSmtpServer() {
  const smtpServer = await startMockSmtpServer();
  registerCleanup(smtpServer.stopSmtpServer);
  return smtpServer;
}
