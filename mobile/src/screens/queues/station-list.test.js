import { listQueueStations, sortQueueStations } from './station-list';

const STATIONS = [
  { id: 'madina', name: 'Madina', aliases: [], isMajor: true, kind: 'trotro' },
  { id: 'osu', name: 'Osu', aliases: [], isMajor: false, kind: 'trotro' },
  { id: 'dome', name: 'Dome', aliases: [], isMajor: false, kind: 'trotro' },
];

function listStationIds(options) {
  const defaults = { stations: STATIONS, query: '', queuesByStationId: new Map() };
  return listQueueStations({ ...defaults, ...options }).map(({ id }) => id);
}

it('lists only major stations by default', () => {
  expect(listStationIds()).toEqual(['madina']);
});

it('adds both ends of the saved route', () => {
  const savedRoute = { originStationId: 'osu', destStationId: 'dome' };

  expect(listStationIds({ savedRoute })).toEqual(['madina', 'osu', 'dome']);
});

it('sorts the ends of the saved route first without a position', () => {
  const savedRoute = { originStationId: 'osu', destStationId: 'dome' };

  const { sortedStations } = sortQueueStations({ stations: STATIONS, position: null, savedRoute });

  expect(sortedStations.map(({ id }) => id)).toEqual(['dome', 'osu', 'madina']);
});

it('adds a station with a current queue', () => {
  const queuesByStationId = new Map([['dome', { level: 'short' }]]);

  expect(listStationIds({ queuesByStationId })).toEqual(['madina', 'dome']);
});
