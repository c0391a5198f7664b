import { HOUR_MS } from '@trofare/common/time.js';
import { clock, createItem, recordEvents, sendRequest, setUpTestServer } from '../support/index.js';

setUpTestServer();

async function countSpikes(runAction) {
  const events = await recordEvents(['station:madina'], runAction);
  return events.filter(({ name }) => name === 'queue:spike').length;
}

function countReportSpikes(fields) {
  return countSpikes(() => createItem('queue', fields));
}

it.each([
  ['short', 'very_long', 1],
  ['long', 'very_long', 1],
  ['none', 'long', 1],
  ['short', 'long', 0],
  ['long', 'none', 0],
])('from %s to %s emits %i spikes', async (previousLevel, level, spikeCount) => {
  await createItem('queue', { level: previousLevel });

  expect(await countReportSpikes({ level })).toBe(spikeCount);
});

it('emits a spike for very_long at a station without reports', async () => {
  expect(await countReportSpikes({ level: 'very_long' })).toBe(1);
});

it('emits no spike for very_long after very_long', async () => {
  await createItem('queue', { level: 'very_long', ageSeconds: 20 * 60 });

  expect(await countReportSpikes({ level: 'very_long' })).toBe(0);
});

it.each([
  [1800, 1],
  [1801, 0],
])('for a gradual rise of 2 steps in %i s emits %i spikes', async (ageSeconds, spikeCount) => {
  await createItem('queue', { level: 'none', ageSeconds });
  await createItem('queue', { level: 'short' });

  expect(await countReportSpikes({ level: 'long' })).toBe(spikeCount);
});

it.each([
  [600, 1],
  [601, 0],
])('for a report that is %i s old on arrival emits %i spikes', async (ageSeconds, spikeCount) => {
  expect(await countReportSpikes({ level: 'very_long', ageSeconds })).toBe(spikeCount);
});

it.each([
  [HOUR_MS - 1, 0],
  [HOUR_MS, 1],
])('%i ms after a spike emits %i more', async (elapsedMs, spikeCount) => {
  await createItem('queue', { level: 'very_long' });
  clock.advanceTime(elapsedMs);

  expect(await countReportSpikes({ level: 'very_long' })).toBe(spikeCount);
});

it('limits spikes per station', async () => {
  await createItem('queue', { stationId: 'circle', level: 'very_long' });

  expect(await countReportSpikes({ stationId: 'madina', level: 'very_long' })).toBe(1);
});

it('emits no spike for an edit', async () => {
  const { user, url } = await createItem('queue', { level: 'none' });

  expect(
    await countSpikes(() => sendRequest(user, 'PATCH', url, { level: 'very_long' }).expect(200)),
  ).toBe(0);
});
