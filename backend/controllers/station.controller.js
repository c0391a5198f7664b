import { serializeStation } from '../serializers/network.serializer.js';
import { serializeQueue, serializeQueueReport } from '../serializers/report.serializer.js';
import { getStationDetail, listStations } from '../services/station.service.js';
import { CACHE_KEYS, getStationCacheKey } from '../utils/cache.js';
import { sendCachedJson } from '../utils/cached-response.js';

export function getStations(req, res) {
  return sendCachedJson(req, res, CACHE_KEYS.stations, async () => {
    const stations = await listStations(req.context);
    return { body: { stations: stations.map(serializeStation) } };
  });
}

export function getStation(req, res) {
  return sendCachedJson(req, res, getStationCacheKey(req.params.id), async () => {
    const detail = await getStationDetail(req.context, req.params.id);
    const body = {
      station: serializeStation(detail.station),
      queue: serializeQueue(detail.queue),
      queueReports: detail.queueReports.map((report) =>
        serializeQueueReport(report, report.author),
      ),
      queueHistory: detail.queueHistory.map(serializeQueue),
    };
    return { body, validUntil: detail.validUntil };
  });
}
