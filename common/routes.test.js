import { indexById } from './collections.js';
import {
  createRouteId,
  findReverseRoute,
  formatRouteLabel,
  listLegStationIds,
  listRouteStationIds,
  listRouteStations,
} from './routes.js';

const route = {
  originStationId: 'madina',
  viaStationIds: ['legon', 'airport', '37'],
  destStationId: 'circle',
};

describe('createRouteId', () => {
  it('joins the station ids in travel order', () => {
    expect(createRouteId('korle-bu', '37')).toBe('korle-bu_37');
  });
});

describe('formatRouteLabel', () => {
  it('joins the station names with an arrow', () => {
    expect(formatRouteLabel({ name: 'Madina' }, { name: 'Circle' })).toBe('Madina → Circle');
  });
});

describe('listRouteStationIds', () => {
  it('lists every station in travel order', () => {
    expect(listRouteStationIds(route)).toEqual(['madina', 'legon', 'airport', '37', 'circle']);
  });
});

describe('listRouteStations', () => {
  it('omits unknown stations', () => {
    const stationsById = indexById([{ id: 'circle' }, { id: 'legon' }]);

    expect(listRouteStations(route, stationsById)).toEqual([{ id: 'legon' }, { id: 'circle' }]);
  });
});

describe('listLegStationIds', () => {
  it.each([
    ['madina', 'legon', ['madina', 'legon']],
    ['legon', '37', ['legon', 'airport', '37']],
    ['37', 'circle', ['37', 'circle']],
  ])('from %s to %s is %j', (fromStationId, toStationId, expected) => {
    expect(listLegStationIds({ fromStationId, toStationId }, route)).toEqual(expected);
  });
});

describe('findReverseRoute', () => {
  const otherRoute = { originStationId: 'circle', destStationId: 'osu' };

  it('returns the route with swapped ends', () => {
    const reverseRoute = { originStationId: 'circle', destStationId: 'madina' };

    expect(findReverseRoute([route, otherRoute, reverseRoute], route)).toBe(reverseRoute);
  });

  it('returns null for a one-way route', () => {
    expect(findReverseRoute([route, otherRoute], route)).toBeNull();
  });
});
