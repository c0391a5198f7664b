import { canFlagDelay } from '@trofare/common/departures.js';
import { ApiError } from '../utils/errors.js';
import { publishChangedDeparture } from './event.service.js';
import { getRow } from './row.service.js';

export async function getTimetable({ models }) {
  const [railLines, departures] = await Promise.all([
    models.RailLine.findAll({ order: ['name'], raw: true }),
    models.Departure.findAll({ order: ['departTime', 'id'], raw: true }),
  ]);
  return { railLines, departures };
}

export async function flagDepartureDelay(context, departureId) {
  const now = context.clock.now();
  const departure = await getRow(context.models.Departure, departureId);
  if (!canFlagDelay(departure, now)) {
    const message = `departure ${departureId} can be flagged only from 60 minutes before ${departure.departTime} until 5 minutes after`;
    throw new ApiError(409, 'delay_window_closed', message);
  }
  await departure.update({ delayedFlagAt: now });
  await publishChangedDeparture(context, departure);
  return departure;
}
