import { serializeDeparture, serializeRailLine } from '../serializers/network.serializer.js';
import { flagDepartureDelay, getTimetable } from '../services/departure.service.js';
import { CACHE_KEYS } from '../utils/cache.js';
import { sendCachedJson } from '../utils/cached-response.js';

export function getDepartures(req, res) {
  return sendCachedJson(req, res, CACHE_KEYS.departures, async () => {
    const { railLines, departures } = await getTimetable(req.context);
    return {
      body: {
        railLines: railLines.map(serializeRailLine),
        departures: departures.map(serializeDeparture),
      },
    };
  });
}

export async function postDelay({ context, params }, res) {
  res.json({ departure: serializeDeparture(await flagDepartureDelay(context, params.id)) });
}
