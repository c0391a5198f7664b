import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { registerCleanup } from './server.js';

export const REJECTED_EMAIL = 'rejected@trofare.test';

/** Runs an SMTP server on loopback until the current test ends. It refuses REJECTED_EMAIL. */
export async function startSmtpServer() {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address === REJECTED_EMAIL ? new Error(`No mailbox ${address}`) : null);
    },
    async onData(stream, { envelope }, callback) {
      const from = envelope.mailFrom.address;
      const to = envelope.rcptTo.map(({ address }) => address);
      const code = (await text(stream)).match(/^Subject: (\d{6}) /m)?.[1];
      mails.push({ from, to, code });
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  registerCleanup(() => new Promise((resolve) => server.close(resolve)));
  return { smtpUrl: `smtp://127.0.0.1:${listener.address().port}`, mails };
}
