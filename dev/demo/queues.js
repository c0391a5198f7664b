import { createQueueReport } from '@trofare/backend/services/queue-report.service.js';
import { createBackdatedItem } from './backdating.js';
import { COMMUTER_NAME } from './users.js';

const REPORTS_BY_STATION_ID = {
  madina: [
    { ageMinutes: 168, author: 'GladReed', level: 'none' },
    { ageMinutes: 138, author: 'BoldCocoa', level: 'none', waitMin: 0 },
    { ageMinutes: 123, author: 'NeatCanoe', level: 'none', waitMin: 3 },
    { ageMinutes: 93, author: 'KindMango', level: 'short' },
    { ageMinutes: 78, author: 'CalmShea', level: 'short', waitMin: 8 },
    { ageMinutes: 63, author: 'KaneshieMarketRunner', level: 'short', waitMin: 10 },
    { ageMinutes: 48, author: COMMUTER_NAME, level: 'short', waitMin: 12 },
    { ageMinutes: 33, author: 'WiseVolta', level: 'long', waitMin: 25 },
    { ageMinutes: 18, author: 'EarlyKente', level: 'very_long', waitMin: 35 },
    { ageMinutes: 3, author: 'KeenPalm', level: 'long', waitMin: 20 },
  ],
  adenta: [{ ageMinutes: 11, author: 'GladReed', level: 'short', waitMin: 8 }],
  achimota: [{ ageMinutes: 6, author: 'QuickDrum', level: 'none', waitMin: 0 }],
  37: [{ ageMinutes: 50, author: 'BrightYam', level: 'long', waitMin: 15 }],
  lapaz: [
    { ageMinutes: 40, author: 'SunnyGari', level: 'long', waitMin: 25 },
    { ageMinutes: 2, author: 'NeatCanoe', level: 'very_long', waitMin: 40 },
  ],
  circle: [{ ageMinutes: 8, author: 'MerryKenkey', level: 'short' }],
  kaneshie: [{ ageMinutes: 9, author: 'KaneshieMarketRunner', level: 'very_long' }],
  kasoa: [{ ageMinutes: 14, author: 'BoldCocoa', level: 'long', waitMin: 25 }],
  'tema-station': [{ ageMinutes: 16, author: 'KindMango', level: 'none' }],
  ashaiman: [{ ageMinutes: 19, author: 'BrightYam', level: 'long' }],
  kejetia: [{ ageMinutes: 7, author: 'SunnyGari', level: 'short', waitMin: 10 }],
};

export async function addQueueReports(demo) {
  const stationIds = Object.keys(REPORTS_BY_STATION_ID).filter((id) => demo.stationsById.has(id));
  for (const stationId of stationIds) {
    for (const report of REPORTS_BY_STATION_ID[stationId]) {
      await createBackdatedItem(demo, createQueueReport, { ...report, stationId });
    }
  }
  // A demo spike would otherwise suppress the station's next alert for an hour.
  await demo.context.models.Station.update({ spikeAlertedAt: null }, { where: { id: stationIds } });
}
