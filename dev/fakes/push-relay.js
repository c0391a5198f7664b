import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const MAX_NOTIFICATION_COUNT = 100;

function identifyByNotificationId(notification) {
  return { notif_id: notification.notif_id, token: '***' };
}

/**
 * Starts a loopback mock of Gorush's `POST /api/push` in sync mode. `notifications` holds what it
 * delivered. The next requests fail with `failureStatuses`, and a token in `errorsByToken` fails
 * with that APNs or FCM error. `identifyFailure(notification)` gives the fields of a failure's log
 * entry that tell which notification it is.
 */
export async function startMockPushRelay(identifyFailure = identifyByNotificationId) {
  const relay = { requestHeaders: [], notifications: [], failureStatuses: [], errorsByToken: {} };

  function deliverNotifications(notifications) {
    const logs = [];
    for (const notification of notifications) {
      const error = relay.errorsByToken[notification.tokens[0]];
      if (error) logs.push({ type: 'failed-push', ...identifyFailure(notification), error });
      else relay.notifications.push(notification);
    }
    return { success: 'ok', counts: notifications.length, logs };
  }

  function getReplyStatus(url, notifications) {
    if (url !== '/api/push') return 404;
    if (notifications.length > MAX_NOTIFICATION_COUNT) return 400;
    return relay.failureStatuses.shift() ?? 200;
  }

  const server = createServer(async (req, res) => {
    const { notifications } = await json(req);
    relay.requestHeaders.push(req.headers);
    const status = getReplyStatus(req.url, notifications);
    const body = status === 200 ? deliverNotifications(notifications) : { code: status };
    res.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(relay, {
    url: `http://127.0.0.1:${server.address().port}`,
    stopRelay: () => once(server.close(), 'close'),
  });
}
