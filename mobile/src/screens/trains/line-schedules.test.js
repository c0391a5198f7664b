import { indexById } from '@trofare/common/collections.js';
import {
  STARTER_DEPARTURES,
  STARTER_RAIL_LINES,
  STARTER_STATIONS,
} from '@trofare/common/network/index.js';
import { buildLineSchedules, findNextTrain } from './line-schedules';

const stationsById = indexById(STARTER_STATIONS);

/** At 06:35 the soonest train of all leaves Kojokrom, near Takoradi. */
function buildSchedulesAt(stationId) {
  return buildLineSchedules({
    railLines: STARTER_RAIL_LINES,
    departures: STARTER_DEPARTURES,
    stationsById,
    position: stationsById.get(stationId) ?? null,
    now: Date.parse('2027-01-13T06:35:00Z'),
  });
}

describe('buildLineSchedules', () => {
  it('puts the nearest line first', () => {
    expect(buildSchedulesAt('takoradi')[0].railLine.id).toBe('sekondi-takoradi');
  });

  it('puts an unconfirmed line last even when it is the nearest', () => {
    expect(buildSchedulesAt('circle').at(-1).railLine.id).toBe('accra-tema');
  });
});

describe('findNextTrain', () => {
  it('returns the soonest train without a position', () => {
    expect(findNextTrain(buildSchedulesAt(null)).fromName).toBe('Kojokrom');
  });

  it('prefers a nearby line to a sooner train', () => {
    expect(findNextTrain(buildSchedulesAt('madina')).fromName).toBe('Tema Harbour');
  });

  it('returns the soonest train when no line is nearby', () => {
    expect(findNextTrain(buildSchedulesAt('tamale')).fromName).toBe('Kojokrom');
  });
});
