// A `demo` is `{ context, now, userIdsByName, routesById, stationsById }`. Its maps omit the routes
// and stations that an admin deleted.
import { indexById } from '@trofare/common/collections.js';
import { addCommuteFareReports } from './commute-fares.js';
import { addDepartureDelay } from './departure-delay.js';
import { replaceFareChange } from './fare-change.js';
import { addIncidents } from './incidents.js';
import { addNetworkFareReports } from './network-fares.js';
import { recalculatePoints } from './points.js';
import { addPosts } from './posts.js';
import { addQueueReports } from './queues.js';
import { addRouteSuggestions } from './route-suggestions.js';
import { replaceDemoUsers } from './users.js';

/** Replaces the demo accounts and their activity, with times relative to `context.clock.now()`. */
export async function loadDemoData(context) {
  const now = context.clock.now();
  const routesById = indexById(await context.models.Route.findAll({ raw: true }));
  const stationsById = indexById(await context.models.Station.findAll({ raw: true }));
  const userIdsByName = await replaceDemoUsers({ context, now, routesById });
  const demo = { context, now, userIdsByName, routesById, stationsById };

  await replaceFareChange(demo);
  await addNetworkFareReports(demo);
  await addCommuteFareReports(demo);
  await addQueueReports(demo);
  await addIncidents(demo);
  await addDepartureDelay(demo);
  await addPosts(demo);
  await addRouteSuggestions(demo);
  await recalculatePoints(demo);
  context.cache.invalidateAll();
}
