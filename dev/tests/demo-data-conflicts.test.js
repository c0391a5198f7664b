import { listRouteStationIds } from '@trofare/common/routes.js';
import { loadDemoData } from '../demo/index.js';
import { startDemoServer } from './demo-server.js';

describe('a load after conflicting changes', () => {
  let server;
  let otherUser;

  beforeAll(async () => {
    server = await startDemoServer('2027-01-11T00:20:00Z');
    const { Route, Station, User } = server.context.models;
    for (const route of await Route.findAll()) {
      if (listRouteStationIds(route).includes('madina')) await route.destroy();
    }
    await Station.destroy({ where: { id: 'madina' } });
    otherUser = await server.signInUser('ama@trofare.test');
    await User.update({ displayName: 'Renamed' }, { where: { displayName: 'SwiftOkra' } });
    await User.update({ displayName: 'SwiftOkra' }, { where: { id: otherUser.id } });

    await loadDemoData(server.context);
  });

  afterAll(() => server.stopServer());

  it.each([
    ['FareReport', { routeId: 'madina_circle' }],
    ['QueueReport', { stationId: 'madina' }],
    ['Post', { stationId: 'madina' }],
    ['User', { savedRouteId: 'madina_circle' }],
  ])('creates no %s that refers to the deleted %j', async (modelName, where) => {
    expect(await server.context.models[modelName].count({ where })).toBe(0);
  });

  it('leaves a demo name with the account that took it', async () => {
    expect((await server.getJson('/me', otherUser)).user.displayName).toBe('SwiftOkra');
  });
});
