import { deleteAccount } from '@trofare/backend/services/account-deletion.service.js';
import { findOrCreateUser } from '@trofare/backend/services/user.service.js';
import { createAuthSubject } from '@trofare/backend/utils/hashes.js';
import { DAY_MS } from '@trofare/common/time.js';
import { TEST_LOGINS } from './test-logins.js';

export const COMMUTER_NAME = 'SwiftOkra';
export const COMMUTE_ROUTE_ID = 'madina_circle';

const ACCOUNT_AGE_MS = 120 * DAY_MS;

/** They report across the network. `pastReportCount` sets the level, `dailyReportCount` the weekly rank. */
export const FREQUENT_RIDERS = [
  { name: 'BoldCocoa', pastReportCount: 510, dailyReportCount: 14 },
  { name: 'KeenPalm', pastReportCount: 240, dailyReportCount: 12 },
  { name: 'WiseVolta', pastReportCount: 95, dailyReportCount: 10 },
  { name: 'BrightYam', pastReportCount: 160, dailyReportCount: 8 },
  { name: 'QuickDrum', pastReportCount: 80, dailyReportCount: 6 },
  { name: 'KindMango', pastReportCount: 62, dailyReportCount: 5 },
  { name: 'KaneshieMarketRunner', pastReportCount: 150, dailyReportCount: 4 },
  { name: 'EarlyKente', pastReportCount: 8, dailyReportCount: 3 },
  { name: 'SunnyGari', pastReportCount: 45, dailyReportCount: 2 },
  { name: 'NeatCanoe', pastReportCount: 5, dailyReportCount: 2 },
  { name: 'GladReed', pastReportCount: 9, dailyReportCount: 1 },
];

export const RIDER_NAMES = [
  ...FREQUENT_RIDERS.map(({ name }) => name),
  'CalmShea',
  COMMUTER_NAME,
  'MerryKenkey',
  'LoudHorn',
  'FastCash247',
];

function listDemoAccounts(routesById) {
  const savedRouteId = routesById.has(COMMUTE_ROUTE_ID) ? COMMUTE_ROUTE_ID : null;
  return [
    { email: TEST_LOGINS.commuter, displayName: COMMUTER_NAME, savedRouteId },
    { email: TEST_LOGINS.admin, displayName: 'StationMaster', role: 'admin' },
    ...RIDER_NAMES.filter((name) => name !== COMMUTER_NAME).map((name) => ({
      email: `${name}@demo.trofare.test`,
      displayName: name,
    })),
  ];
}

/** Deletes the account and everything that it created. Returns its sessions. */
async function deleteDemoAccount(context, userId) {
  const { FareReport, Session } = context.models;
  const sessions = await Session.findAll({ where: { userId }, raw: true });
  // deleteAccount would recalculate each route once per user. addNetworkFareReports does it once.
  await FareReport.destroy({ where: { userId } });
  await deleteAccount(context, userId);
  return sessions;
}

/** The new account keeps the id and sessions of the previous one, so that a phone stays signed in. */
async function replaceDemoUser(context, { email, ...values }) {
  const { Session, Suspension, User } = context.models;
  const authSubject = createAuthSubject(context.settings.AUTH_SECRET, email);
  const previousUser = await User.findOne({ where: { authSubject } });
  const sessions = previousUser ? await deleteDemoAccount(context, previousUser.id) : [];
  await Suspension.destroy({ where: { authSubject } });

  // If another account has the name, this inserts nothing and findOrCreateUser generates one.
  await User.bulkCreate([{ ...values, id: previousUser?.id, authSubject }], {
    ignoreDuplicates: true,
  });
  const { id: userId } = await findOrCreateUser(context, authSubject);
  const { displayName, ...otherValues } = values;
  await User.update(otherValues, { where: { id: userId } });
  await Session.bulkCreate(sessions.map((session) => ({ ...session, userId })));
  return userId;
}

/** Returns a Map from each demo user's name to its id. */
export async function replaceDemoUsers({ context, now, routesById }) {
  const userIdsByName = new Map();
  for (const account of listDemoAccounts(routesById)) {
    const userId = await replaceDemoUser(context, { ...account, createdAt: now - ACCOUNT_AGE_MS });
    userIdsByName.set(account.displayName, userId);
  }
  return userIdsByName;
}
