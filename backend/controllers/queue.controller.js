import { serializeQueue } from '../serializers/report.serializer.js';
import { listCurrentQueues } from '../services/queue.service.js';
import { CACHE_KEYS } from '../utils/cache.js';
import { sendCachedJson } from '../utils/cached-response.js';

export function getQueues(req, res) {
  return sendCachedJson(req, res, CACHE_KEYS.queues, async () => {
    const { queues, validUntil } = await listCurrentQueues(req.context);
    const body = {
      queues: queues.map((queue) => ({ stationId: queue.stationId, ...serializeQueue(queue) })),
    };
    return { body, validUntil };
  });
}
