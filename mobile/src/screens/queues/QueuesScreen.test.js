import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@trofare/common/time.js';
import {
  advanceTime,
  api,
  fillField,
  getButton,
  NEAR_MADINA,
  openTab,
  pressButton,
  renderApp,
  setOnline,
  triggerEvent,
} from '../../../tests/support';

async function openQueues(options) {
  await renderApp(options);
  await openTab('Queues');
}

function addLongQueue(fields) {
  return api.addQueueReport({ stationId: 'adenta', level: 'long', ...fields });
}

it('describes the current report of a station', async () => {
  addLongQueue({ waitMin: 20, ageSeconds: 3 * 60 });

  await openQueues();

  expect(getButton('Adenta, Accra, 3 min ago, Long queue, 20 min wait')).toBeVisible();
});

it('lists the nearest station first', async () => {
  await openQueues({ position: NEAR_MADINA });

  const [firstRow] = screen.getAllByRole('button', { name: /No recent report/ });
  expect(firstRow).toHaveAccessibleName(/^Madina, Accra, 200 m/);
});

it('offers the location permission when it is not granted', async () => {
  await openQueues();

  expect(screen.getByText('Location is off')).toBeVisible();
});

it('finds a minor station by search', async () => {
  await openQueues();

  await fillField('Find a station', ' legon ');

  expect(getButton(/^Legon, Accra/)).toBeVisible();
});

it('says when no station matches the search', async () => {
  await openQueues();

  await fillField('Find a station', 'zzzzzz');

  expect(screen.getByText('No station found')).toBeVisible();
});

it('expires a report after 45 minutes while the screen stays open', async () => {
  addLongQueue({ ageSeconds: 44.5 * 60 });
  await openQueues();
  expect(getButton(/^Adenta,/)).toHaveTextContent(/Long/);

  await advanceTime(MINUTE_MS);

  expect(getButton(/^Adenta,/)).toHaveTextContent(/No recent report/);
});

it('applies a queue:new event', async () => {
  await openQueues();

  await triggerEvent(() => addLongQueue());

  expect(getButton(/^Adenta,/)).toHaveAccessibleName(/just now, Long queue, 15–30 min wait/);
});

it('does not claim "No recent report" on a first launch offline', async () => {
  await setOnline(false);

  await openQueues();

  expect(getButton('Adenta, Accra, Queue not loaded')).toBeVisible();
});

it('loads the queues on a retry after an error', async () => {
  addLongQueue();
  api.failNextRequest('GET /queues', { status: 400, code: 'invalid_input' });
  await openQueues();

  await pressButton('Try again');

  expect(getButton(/^Adenta,/)).toHaveTextContent(/Long/);
});
