import { buildCommuteAlert, COMMUTE_SLOTS, isWeekday } from '@trofare/common/alerts.js';
import { indexById } from '@trofare/common/collections.js';
import { DAY_MS, formatClockTime, formatIsoDate, MINUTE_MS } from '@trofare/common/time.js';
import { Op } from 'sequelize';
import { serializeRoute } from '../serializers/route.serializer.js';
import { splitIntoBatches } from '../utils/batches.js';
import { ALERT_TTL_MS, enqueuePushes, PUSH_BATCH_SIZE } from './push.service.js';
import { listCurrentQueues } from './queue.service.js';
import { listRoutes } from './route.service.js';
import { selectRows } from './row.service.js';
import { runTransaction } from './transaction.service.js';

/** An alert that an outage delayed by more than this is not sent. */
const MAX_DELAY_MINUTES = 15;
const TIME_COLUMNS = { morning: 'morning_time', afternoon: 'afternoon_time' };

/** Returns each `{ slot, dueAt }` from the current minute back to MAX_DELAY_MINUTES before it. */
function listDueTimes(now) {
  const minuteStart = now - (now % MINUTE_MS);
  return Array.from(
    { length: MAX_DELAY_MINUTES + 1 },
    (_value, index) => minuteStart - index * MINUTE_MS,
  )
    .filter(isWeekday)
    .flatMap((dueAt) => COMMUTE_SLOTS.map((slot) => ({ slot, dueAt })));
}

async function listUnclaimedUserIds(context, { slot, dueAt }) {
  // A phone that registered after `dueAt` has already shown its local alert.
  const users = await selectRows(
    context,
    `SELECT users.id FROM users JOIN sessions ON user_id = users.id
     WHERE ${TIME_COLUMNS[slot]} = $clockTime AND saved_route_id IS NOT NULL
       AND push_registered_at <= $dueAt
     EXCEPT
     SELECT user_id FROM commute_alerts WHERE date = $date AND slot = $slot`,
    { clockTime: formatClockTime(dueAt), dueAt: new Date(dueAt), date: formatIsoDate(dueAt), slot },
  );
  return users.map(({ id }) => id);
}

/** Resolves to the `{ tokenHash, routeId }` of each session of the users that this call claimed. */
function claimAlerts(scope, userIds, { slot, dueAt }) {
  // Instances insert in the same order, so they cannot deadlock.
  return selectRows(
    scope,
    `WITH claims AS (
       INSERT INTO commute_alerts (user_id, date, slot)
       SELECT id, $date, $slot FROM users WHERE id = ANY($userIds) ORDER BY id FOR KEY SHARE
       ON CONFLICT DO NOTHING
       RETURNING user_id
     )
     SELECT token_hash AS "tokenHash", saved_route_id AS "routeId"
     FROM claims JOIN sessions USING (user_id) JOIN users ON users.id = user_id
     WHERE push_registered_at <= $dueAt`,
    { userIds, date: formatIsoDate(dueAt), slot, dueAt: new Date(dueAt) },
  );
}

async function loadFaresAndQueues(context) {
  const { routes, fareChange } = await listRoutes(context);
  const { queues } = await listCurrentQueues(context);
  return { routes: routes.map((route) => serializeRoute(route, fareChange)), queues };
}

async function enqueueUserAlerts(context, userIds, dueTime) {
  const { routes, queues } = await loadFaresAndQueues(context);
  const routesById = indexById(routes);

  function buildPush({ tokenHash, routeId }) {
    const alert = buildCommuteAlert({ ...dueTime, route: routesById.get(routeId), routes, queues });
    return { tokenHash, alert, expiresAt: dueTime.dueAt + ALERT_TTL_MS };
  }

  for (const batch of splitIntoBatches(userIds, PUSH_BATCH_SIZE)) {
    // A claim and its jobs commit together, so a crash neither loses nor repeats an alert.
    await runTransaction(context, async (scope) => {
      const sessions = await claimAlerts(scope, batch, dueTime);
      const pushes = sessions.filter(({ routeId }) => routesById.has(routeId)).map(buildPush);
      await enqueuePushes(scope, pushes);
    });
  }
}

export async function enqueueCommuteAlerts(context) {
  if (!context.jobQueue) return;

  for (const dueTime of listDueTimes(context.clock.now())) {
    const userIds = await listUnclaimedUserIds(context, dueTime);
    if (userIds.length > 0) await enqueueUserAlerts(context, userIds, dueTime);
  }
}

/** Keeps yesterday's claims, because an alert can still be due just after midnight. */
export async function deleteOldAlertClaims({ models, clock }) {
  await models.CommuteAlert.destroy({
    where: { date: { [Op.lt]: formatIsoDate(clock.now() - DAY_MS) } },
  });
}
