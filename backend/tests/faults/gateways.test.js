import { mkdir, rm, writeFile } from 'node:fs/promises';
import { createMailGateway } from '../../gateways/mail.gateway.js';
import {
  createPhotoPost,
  createTestUser,
  describeError,
  mailGateway,
  registerCleanup,
  requestCode,
  sendRequest,
  setUpTestServer,
  startExtraInstance,
  testServer,
  uploadPhoto,
  verifyCode,
} from '../support/index.js';
import { startSmtpServer } from '../support/smtp-server.js';
import { startTcpServer } from '../support/tcp-server.js';

setUpTestServer();

const EMAIL = 'ama@trofare.test';

function startSmtpInstance(smtpUrl) {
  const mail = createMailGateway({ smtpUrl, from: 'TroFare <no-reply@trofare.test>' });
  return startExtraInstance({ gateways: { mail } });
}

async function startFaultySmtpInstance(handleConnection = (socket) => socket.resetAndDestroy()) {
  const { port } = await startTcpServer(handleConnection);
  return startSmtpInstance(`smtp://127.0.0.1:${port}`);
}

describe('SMTP', () => {
  it('delivers a code to the requested address only', async () => {
    const { smtpUrl, mails } = await startSmtpServer();

    await requestCode(EMAIL, await startSmtpInstance(smtpUrl));

    expect(mails).toEqual([
      { from: 'no-reply@trofare.test', to: [EMAIL], code: expect.any(String) },
    ]);
  });

  it.each([
    ['resets the connection', (socket) => socket.resetAndDestroy()],
    ['never greets', (socket) => socket.resume()],
    ['hangs after its greeting', (socket) => socket.write('220 ready\r\n')],
  ])('returns 503 when the server %s', async (_description, handleConnection) => {
    const instance = await startFaultySmtpInstance(handleConnection);

    expect(describeError(await requestCode(EMAIL, instance))).toBe('503 mail_unavailable');
  });

  it("does not count failed sends against the address's limit", async () => {
    const instance = await startFaultySmtpInstance();
    await Promise.all(Array.from({ length: 5 }, () => requestCode(EMAIL, instance).expect(503)));

    expect((await requestCode(EMAIL)).status).toBe(204);
  });

  it('keeps the previous code valid after a failed send', async () => {
    await requestCode(EMAIL);

    await requestCode(EMAIL, await startFaultySmtpInstance()).expect(503);

    expect((await verifyCode(EMAIL, mailGateway.findSignInCode(EMAIL))).status).toBe(200);
  });
});

describe('an unwritable media directory', () => {
  async function restoreMediaDirectory() {
    await rm(testServer.mediaDirectory, { recursive: true });
    await mkdir(testServer.mediaDirectory);
  }

  // Permissions do not restrict root, but nobody can write below a regular file.
  async function replaceMediaDirectoryWithFile() {
    await rm(testServer.mediaDirectory, { recursive: true });
    await writeFile(testServer.mediaDirectory, '');
    registerCleanup(restoreMediaDirectory);
  }

  it('gives an upload 503', async () => {
    await replaceMediaDirectoryWithFile();

    expect(describeError(await uploadPhoto(await createTestUser()))).toBe('503 media_unavailable');
  });

  it('accepts uploads again once it is restored', async () => {
    const user = await createTestUser();
    await replaceMediaDirectoryWithFile();
    await uploadPhoto(user).expect(503);

    await restoreMediaDirectory();

    expect((await uploadPhoto(user)).status).toBe(201);
  });

  it('does not prevent deleting a photo post', async () => {
    const { user, url } = await createPhotoPost();
    await replaceMediaDirectoryWithFile();

    expect((await sendRequest(user, 'DELETE', url)).status).toBe(204);
  });
});
