// Version 1 of each stored format, written out. Every later release must still open these values.
import { screen } from '@testing-library/react-native';
import { api, device, renderApp, setOnline, START_TIME } from './support';

const ENTRY_ID = '7c1d0c5e-3f0a-4b7e-9a51-2d6f8e4b1a90';

function storeJson(storage, key, value) {
  storage.values.set(key, JSON.stringify(value));
}

it('sends a version 1 outbox entry with a version 1 session', async () => {
  const { id: userId, token } = api.createUser();
  storeJson(device.secureStorage, 'trofare.session', { version: 1, value: { token, userId } });
  storeJson(device.storage, `trofare.outbox.${ENTRY_ID}`, {
    version: 1,
    value: {
      id: ENTRY_ID,
      sequenceNumber: 1,
      userId,
      kind: 'fare',
      body: { routeId: 'madina_circle', amount: 6.5, vehicle: 'bus', note: null, replacedIds: [] },
      createdAt: START_TIME,
      status: 'pending',
    },
  });

  await renderApp();

  expect(api.state.fareReports).toMatchObject([{ id: ENTRY_ID, userId, amountPesewas: 650 }]);
});

it('shows a fare from a version 1 cache', async () => {
  const route = {
    id: 'madina_circle',
    originStationId: 'madina',
    destStationId: 'circle',
    viaStationIds: [],
    label: 'Madina → Circle',
    isConfirmed: true,
    currentFare: 9.5,
    fareUpdatedAt: '2027-01-13T06:38:00.000Z',
    reportCount: 14,
    isOlderData: false,
    predatesFareChange: false,
  };
  const state = {
    data: { routes: [route], fareChange: null },
    dataUpdatedAt: START_TIME,
    status: 'success',
    isInvalidated: true,
  };
  storeJson(device.storage, 'trofare.cache', {
    buster: '1',
    timestamp: START_TIME,
    clientState: {
      mutations: [],
      queries: [{ queryKey: ['routes'], queryHash: '["routes"]', state }],
    },
  });
  await setOnline(false);

  await renderApp();

  expect(screen.getByText('GHS 9.50')).toBeVisible();
});
