import cron from 'node-cron';
import { startScheduledJobs } from '../../jobs/scheduler.js';
import {
  createSubscriber,
  drainJobs,
  MONDAY_MORNING,
  relay,
  setUpAlertServer,
} from '../support/alerts.js';
import { clock, createUpload, listPhotoFiles, requestCode, testServer } from '../support/index.js';

setUpAlertServer();

/** Runs each job that the server scheduled, once, 5 days after START_TIME. */
async function runScheduledJobs() {
  clock.setTime(MONDAY_MORNING);
  await Promise.all([...cron.getTasks().values()].map((task) => task.execute()));
}

it('schedules the commute alerts', async () => {
  await createSubscriber();

  await runScheduledJobs();
  await drainJobs();

  expect(relay.notifications).toHaveLength(1);
});

it('schedules the deletion of unused photos', async () => {
  const { photoKey } = await createUpload();

  await runScheduledJobs();

  expect(await listPhotoFiles(photoKey)).toEqual([]);
});

it('schedules the deletion of expired sign-in codes', async () => {
  await requestCode('ama@trofare.test').expect(204);

  await runScheduledJobs();

  expect(await testServer.context.models.SignInCode.count()).toBe(0);
});

it('finishes the running jobs before it stops', async () => {
  const events = [];
  const { context } = testServer;
  let stopPromise;
  const SignInCode = {
    async destroy() {
      stopPromise = stopScheduledJobs().then(() => events.push('stopped'));
      await context.sequelize.authenticate();
      events.push('finished');
    },
  };
  const stopScheduledJobs = startScheduledJobs({
    ...context,
    models: { ...context.models, SignInCode },
  });

  await runScheduledJobs();
  await stopPromise;

  expect(events).toEqual(['finished', 'stopped']);
});
