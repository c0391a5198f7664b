import { randomUUID } from 'node:crypto';
import { REJECTED_EMAIL } from '../../../dev/fakes/smtp-server.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import {
  bindToInstance,
  connectSocket,
  createTestUser,
  createTestUsers,
  dumpTables,
  postFareReport,
  postIncident,
  postQueueReport,
  requestCode,
  setUpTestServer,
  testServer,
  verifyCode,
  waitForEvent,
} from '../support/index.js';
import { runScript, startServerProcess } from '../support/processes.js';
import { runWithRouteLocked, waitForBlockedQueries } from '../support/row-locks.js';
import { startSmtpServer } from '../support/smtp-server.js';

setUpTestServer();

const EMAIL = 'ama.mensah@trofare.test';

async function runServerUntilExit(environment) {
  const { smtpUrl } = await startSmtpServer();
  return runScript('server.js', { environment: { SMTP_URL: smtpUrl, ...environment } });
}

describe('startup', () => {
  it('names every missing setting', async () => {
    const settingNames = [
      'DATABASE_URL',
      'AUTH_SECRET',
      'SMTP_URL',
      'MAIL_FROM',
      'MEDIA_DIRECTORY',
    ];

    const result = await runServerUntilExit(
      Object.fromEntries(settingNames.map((name) => [name, undefined])),
    );

    expect(result).toEqual({
      exitCode: 1,
      output: expect.stringMatching(settingNames.join(' is required. ')),
    });
  });

  it("refuses an AUTH_SECRET that differs from the database's", async () => {
    expect(await runServerUntilExit({ AUTH_SECRET: 'x'.repeat(32) })).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^AUTH_SECRET differs.*\n$/),
    });
  });

  it('reports an unreachable database in one line', async () => {
    const proxy = await startDatabaseProxy();
    proxy.dropAllConnections();

    expect(await runServerUntilExit({ DATABASE_URL: proxy.databaseUrl })).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^Cannot connect.*DATABASE_URL.*\n$/),
    });
  });

  it('reports a port that is in use in one line', async () => {
    expect(await runServerUntilExit({ PORT: new URL(testServer.baseUrl).port })).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^Cannot listen.*PORT.*\n$/),
    });
  });
});

describe('privacy', () => {
  /** Signs in, writes, and causes a logged error. Returns a pattern of the private values. */
  async function runUserSession(server) {
    await requestCode(EMAIL, server).expect(204);
    const { body } = await verifyCode(EMAIL, server.mails[0].code, server).expect(200);
    await postFareReport(bindToInstance({ token: body.token }, server)).expect(201);
    await requestCode(EMAIL, server).expect(204);
    await requestCode(REJECTED_EMAIL, server).expect(503);
    const codePatterns = server.mails.map(({ code }) => `\\b${code}\\b`);
    return new RegExp(
      [EMAIL, REJECTED_EMAIL, '127\\.0\\.0\\.1', body.token, ...codePatterns].join('|'),
    );
  }

  it('logs no email address, IP address, code or token', async () => {
    const server = await startServerProcess();
    const privatePattern = await runUserSession(server);

    const { output } = await server.stopProcess('SIGTERM');

    expect(output).toContain('mail_unavailable');
    expect(output).not.toMatch(privatePattern);
  });

  it('stores no email address, IP address, code or token', async () => {
    const privatePattern = await runUserSession(await startServerProcess());

    const tableText = await dumpTables(testServer.context);

    expect(tableText).toContain('commuter');
    expect(tableText).not.toMatch(privatePattern);
  });
});

describe('SIGTERM', () => {
  it('exits with status 0 while a socket is connected', async () => {
    const server = await startServerProcess();
    await connectSocket(server);

    expect((await server.stopProcess('SIGTERM')).exitCode).toBe(0);
  });

  it('lets a write in progress finish', async () => {
    const server = await startServerProcess();
    const user = bindToInstance(await createTestUser(), server);
    const socket = await connectSocket(server);
    let statusPromise;

    await runWithRouteLocked(async () => {
      statusPromise = postFareReport(user).then(({ status }) => status);
      await waitForBlockedQueries(1);
      server.stopProcess('SIGTERM');
      await waitForEvent(socket, 'disconnect');
    });

    expect(await statusPromise).toBe(201);
  });

  it('exits with status 0 while the Socket.IO adapter is connecting', async () => {
    const proxy = await startDatabaseProxy();
    proxy.stallConnectionAt('LISTEN');
    const server = await startServerProcess({ DATABASE_URL: proxy.databaseUrl });

    expect((await server.stopProcess('SIGTERM')).exitCode).toBe(0);
  });
});

describe('SIGKILL during writes, followed by retries', () => {
  /** Returns the ids of 40 reports, each of which the killed server or the retry acknowledged. */
  async function writeReportsThroughCrash() {
    const server = await startServerProcess();
    const writes = (await createTestUsers(10)).flatMap((user) =>
      [postFareReport, postFareReport, postQueueReport, postIncident].map((postReport) => ({
        user,
        postReport,
        id: randomUUID(),
      })),
    );
    const attempts = writes.map(async ({ user, postReport, id }) =>
      postReport(bindToInstance(user, server), { id }).expect(201),
    );
    await Promise.any(attempts);
    await server.stopProcess('SIGKILL');

    const results = await Promise.allSettled(attempts);
    const failedWrites = writes.filter((_write, index) => results[index].status === 'rejected');
    expect(failedWrites).not.toHaveLength(0);
    await Promise.all(failedWrites.map(({ user, postReport, id }) => postReport(user, { id })));
    return writes.map(({ id }) => id);
  }

  it('stores every report once', async () => {
    const reportIds = await writeReportsThroughCrash();

    const [rows] = await testServer.context.sequelize.query(
      'SELECT id FROM fare_reports UNION ALL SELECT id FROM queue_reports UNION ALL SELECT id FROM incidents',
    );

    expect(rows.map(({ id }) => id).sort()).toEqual(reportIds.sort());
  });

  it("keeps each user's points equal to their point events", async () => {
    await writeReportsThroughCrash();

    const [consistentUsers] = await testServer.context.sequelize.query(
      'SELECT id FROM users WHERE points = (SELECT sum(points) FROM point_events WHERE user_id = users.id)',
    );

    expect(consistentUsers).toHaveLength(10);
  });
});
