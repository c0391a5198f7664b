import { flagDepartureDelay, getTimetable } from '@trofare/backend/services/departure.service.js';
import { canFlagDelay } from '@trofare/common/departures.js';

/** Does nothing when no train leaves within the hour. */
export async function addDepartureDelay({ context }) {
  const { departures } = await getTimetable(context);
  const departure = departures.findLast((row) => canFlagDelay(row, context.clock.now()));
  if (departure) await flagDepartureDelay(context, departure.id);
}
