import {
  buildCommuteAlert,
  buildSpikeAlert,
  findNextCommuteTime,
  listCommuteTimes,
} from './alerts.js';
import { EMPTY_ROUTE_FARE } from './routes.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time.js';

const FRIDAY_MORNING = Date.parse('2027-03-12T06:30:00Z');
const ROUTE = {
  id: 'madina_circle',
  originStationId: 'madina',
  destStationId: 'circle',
  label: 'Madina → Circle',
  currentFare: 9.5,
  fareUpdatedAt: FRIDAY_MORNING - HOUR_MS,
};
const RETURN_ROUTE = {
  ...ROUTE,
  id: 'circle_madina',
  originStationId: 'circle',
  destStationId: 'madina',
  label: 'Circle → Madina',
  currentFare: 10,
};
const QUEUE = {
  stationId: 'madina',
  level: 'long',
  waitMin: 20,
  observedAt: FRIDAY_MORNING - 45 * MINUTE_MS,
};

const USER = { morningTime: '06:30', afternoonTime: '16:30' };

describe('listCommuteTimes', () => {
  it('skips the weekend', () => {
    expect(listCommuteTimes(USER, 4, FRIDAY_MORNING + HOUR_MS)).toEqual([
      { slot: 'afternoon', dueAt: Date.parse('2027-03-12T16:30:00Z') },
      { slot: 'morning', dueAt: Date.parse('2027-03-15T06:30:00Z') },
      { slot: 'afternoon', dueAt: Date.parse('2027-03-15T16:30:00Z') },
    ]);
  });

  it.each([
    [-1, 'morning'],
    [0, 'afternoon'],
  ])('%i ms from the morning time starts with the %s', (offsetMs, slot) => {
    expect(listCommuteTimes(USER, 1, FRIDAY_MORNING + offsetMs)[0].slot).toBe(slot);
  });
});

describe('findNextCommuteTime', () => {
  it('is Monday morning on Friday evening', () => {
    expect(findNextCommuteTime(USER, FRIDAY_MORNING + 12 * HOUR_MS)).toEqual({
      slot: 'morning',
      dueAt: Date.parse('2027-03-15T06:30:00Z'),
    });
  });
});

describe('buildCommuteAlert', () => {
  function buildAlert(options) {
    return buildCommuteAlert({
      route: ROUTE,
      routes: [ROUTE, RETURN_ROUTE],
      queues: [QUEUE],
      slot: 'morning',
      dueAt: FRIDAY_MORNING,
      ...options,
    });
  }

  it('describes the saved route in the morning', () => {
    expect(buildAlert()).toMatchObject({
      title: 'Madina → Circle',
      body: 'GHS 9.50 (1 h ago) · Long queue, 20 min wait',
      data: { routeId: 'madina_circle' },
    });
  });

  it('puts the return route first in the afternoon', () => {
    expect(buildAlert({ slot: 'afternoon' })).toMatchObject({
      title: 'Circle → Madina',
      body: 'GHS 10.00 (1 h ago) · No recent queue report\nMadina → Circle: GHS 9.50 (1 h ago) · Long queue, 20 min wait',
      data: { routeId: 'circle_madina' },
    });
  });

  it('keeps the saved route in the afternoon when no return route exists', () => {
    expect(buildAlert({ slot: 'afternoon', routes: [ROUTE] }).title).toBe('Madina → Circle');
  });

  it('omits a queue that is stale when a local alert fires', () => {
    expect(buildAlert({ isLocal: true, dueAt: FRIDAY_MORNING + 1 }).body).toBe(
      'GHS 9.50 (1 h ago)',
    );
  });

  it('gives the age that the fare has when the alert fires', () => {
    expect(buildAlert({ dueAt: FRIDAY_MORNING + 3 * DAY_MS }).body).toContain('(3 days ago)');
  });

  it.each(['isOlderData', 'predatesFareChange'])('marks a fare with %s', (fieldName) => {
    expect(buildAlert({ route: { ...ROUTE, [fieldName]: true } }).body).toContain('older data');
  });

  it.each([
    [false, 'No fare yet · No recent queue report'],
    [true, 'Tap for the latest fare'],
  ])('without reports and with isLocal %s reads "%s"', (isLocal, body) => {
    const route = { ...ROUTE, ...EMPTY_ROUTE_FARE };

    expect(buildAlert({ route, queues: [], isLocal }).body).toBe(body);
  });
});

describe('buildSpikeAlert', () => {
  it('attributes the queue to a rider', () => {
    expect(buildSpikeAlert({ id: 'madina', name: 'Madina' }, { ...QUEUE, id: '1' })).toEqual({
      title: 'The queue is growing at Madina',
      body: 'A rider reported a long queue, 20 min wait.',
      data: { alertId: 'spike-1', stationId: 'madina' },
    });
  });
});
