import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export const REJECTED_EMAIL = 'rejected@trofare.test';

/** Starts an SMTP server on loopback that records `mails`. It refuses REJECTED_EMAIL. */
export async function startMockSmtpServer() {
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
  const stopSmtpServer = () => new Promise((resolve) => server.close(resolve));
  return { smtpUrl: `smtp://127.0.0.1:${listener.address().port}`, mails, stopSmtpServer };
}
