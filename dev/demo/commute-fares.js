import { hideItem } from '@trofare/backend/services/admin/review.service.js';
import { suspendItemAuthor } from '@trofare/backend/services/admin/suspension.service.js';
import { createFareReport } from '@trofare/backend/services/fare-report.service.js';
import { flagItem } from '@trofare/backend/services/flag.service.js';
import { createBackdatedItem } from './backdating.js';
import { COMMUTE_ROUTE_ID, COMMUTER_NAME } from './users.js';

const REPORTS = [
  { ageMinutes: 260, author: 'GladReed', amount: 9.5 },
  { ageMinutes: 215, author: 'SunnyGari', amount: 9, vehicle: 'bus' },
  { ageMinutes: 170, author: 'NeatCanoe', amount: 10 },
  { ageMinutes: 140, author: 'KindMango', amount: 9.5 },
  {
    ageMinutes: 118,
    author: 'QuickDrum',
    amount: 9,
    vehicle: 'bus',
    note: 'Aayalolo. I got a seat.',
  },
  { ageMinutes: 97, author: 'BrightYam', amount: 9.5 },
  {
    ageMinutes: 83,
    author: 'KaneshieMarketRunner',
    amount: 10.5,
    note: 'The mate added one cedi because of the rain. We all complained but he would not hear it, so hold some extra coins today.',
  },
  { ageMinutes: 71, author: 'MerryKenkey', amount: 9.5 },
  { ageMinutes: 58, author: 'WiseVolta', amount: 9.5 },
  { ageMinutes: 44, author: 'BoldCocoa', amount: 9.5, note: 'Mate had no change for 50.' },
  // Older than the point cooldown, so that the test login's first report earns points.
  { ageMinutes: 35, author: COMMUTER_NAME, amount: 9.5 },
  { ageMinutes: 27, author: 'CalmShea', amount: 35 },
  { ageMinutes: 21, author: 'EarlyKente', amount: 9, vehicle: 'bus' },
  { ageMinutes: 4, author: 'KeenPalm', amount: 9.5 },
];
const FLAGGED_REPORT = {
  ageMinutes: 190,
  author: 'LoudHorn',
  amount: 10,
  note: 'All the mates on this road are thieves.',
};
const HIDDEN_REPORT = {
  ageMinutes: 300,
  author: 'FastCash247',
  amount: 5,
  note: 'Loans in 5 minutes! No guarantor. Message me now.',
};

/** Returns the item key of the new report. */
async function addReport(demo, values) {
  const input = { routeId: COMMUTE_ROUTE_ID, vehicle: 'trotro', ...values };
  const { report } = await createBackdatedItem(demo, createFareReport, input);
  return { kind: 'fare', id: report.id };
}

export async function addCommuteFareReports(demo) {
  const { context, routesById, userIdsByName } = demo;
  if (!routesById.has(COMMUTE_ROUTE_ID)) return;

  for (const report of REPORTS) await addReport(demo, report);
  await flagItem(context, userIdsByName.get('KindMango'), await addReport(demo, FLAGGED_REPORT));

  const hiddenItemKey = await addReport(demo, HIDDEN_REPORT);
  await hideItem(context, hiddenItemKey);
  await suspendItemAuthor(context, hiddenItemKey);
}
