import { isOccurrenceDelayed, listUpcomingOccurrences } from '@trofare/common/departures.js';
import { DAY_MS } from '@trofare/common/time.js';
import {
  clock,
  createTestUser,
  DEPARTURE_ID,
  describeError,
  getBody,
  sendAdminRequest,
  sendRequest,
  setUpTestServer,
} from '../support/index.js';

setUpTestServer();

async function flagDelayAt(timestamp) {
  clock.setTime(timestamp);
  return sendRequest(await createTestUser(), 'POST', `/departures/${DEPARTURE_ID}/delay`);
}

async function isNextTrainDelayed() {
  const { departures } = await getBody('/departures');
  return isOccurrenceDelayed(listUpcomingOccurrences(departures, clock.now())[0]);
}

it.each([
  ['2027-03-10T08:59:59Z', 409],
  ['2027-03-10T09:00:00Z', 200],
  ['2027-03-10T10:04:59Z', 200],
  ['2027-03-10T10:05:00Z', 409],
])('answers a flag on the 10:00 train at %s with %i', async (timestamp, status) => {
  expect((await flagDelayAt(timestamp)).status).toBe(status);
});

it('rejects a flag on a day without service', async () => {
  expect(describeError(await flagDelayAt('2027-03-14T09:30:00Z'))).toBe('409 delay_window_closed');
});

it('shows a flag in a cached timetable', async () => {
  await getBody('/departures');

  await flagDelayAt('2027-03-10T09:30:00Z');

  expect(await isNextTrainDelayed()).toBe(true);
});

it('does not carry a flag to the next day', async () => {
  await flagDelayAt('2027-03-10T09:30:00Z');

  clock.advanceTime(DAY_MS);

  expect(await isNextTrainDelayed()).toBe(false);
});

it('lets an admin clear a flag', async () => {
  await flagDelayAt('2027-03-10T09:30:00Z');

  await sendAdminRequest('PATCH', `/admin/departures/${DEPARTURE_ID}`, { delayedFlagAt: null });

  expect(await isNextTrainDelayed()).toBe(false);
});
