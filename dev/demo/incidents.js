import { confirmIncident, createIncident } from '@trofare/backend/services/incident.service.js';
import { createBackdatedItem } from './backdating.js';
import { COMMUTER_NAME } from './users.js';

const INCIDENTS = [
  {
    ageMinutes: 200,
    author: COMMUTER_NAME,
    type: 'traffic',
    stationId: 'okponglo',
    note: 'The traffic light is off.',
  },
  {
    ageMinutes: 100,
    author: 'KaneshieMarketRunner',
    type: 'traffic',
    stationId: 'mallam',
    confirmerNames: ['BoldCocoa', COMMUTER_NAME],
  },
  {
    ageMinutes: 65,
    author: 'QuickDrum',
    type: 'road_work',
    stationId: 'ofankor',
    note: 'One lane closed at the barrier.',
    confirmerNames: ['NeatCanoe'],
  },
  { ageMinutes: 40, author: COMMUTER_NAME, type: 'police_checkpoint', stationId: 'weija' },
  {
    ageMinutes: 18,
    author: 'GladReed',
    type: 'accident',
    stationId: '37',
    note: 'Two cars on the inner lane toward Circle.',
    confirmerNames: ['KeenPalm', 'EarlyKente', 'BrightYam'],
  },
];

export async function addIncidents(demo) {
  const incidents = INCIDENTS.filter(({ stationId }) => demo.stationsById.has(stationId));
  for (const { confirmerNames = [], ...incident } of incidents) {
    const { report } = await createBackdatedItem(demo, createIncident, incident);
    for (const name of confirmerNames) {
      await confirmIncident(demo.context, demo.userIdsByName.get(name), report.id);
    }
  }
}
