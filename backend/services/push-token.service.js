import { acquireAdvisoryLock, runTransaction } from './transaction.service.js';

/** Removes the push token of each session that matches `where`. */
export async function clearPushTokens({ models, transaction }, where) {
  await models.Session.update(
    { pushToken: null, pushPlatform: null, pushRegisteredAt: null },
    { where, transaction },
  );
}

async function movePushToken(scope, tokenHash, { token: pushToken, platform }) {
  const { models, transaction, now } = scope;
  await acquireAdvisoryLock(scope, `push-token:${pushToken}`);
  if (await models.Session.findOne({ where: { tokenHash, pushToken }, transaction })) return;

  await clearPushTokens(scope, { pushToken });
  await models.Session.update(
    { pushToken, pushPlatform: platform, pushRegisteredAt: now },
    { where: { tokenHash }, transaction },
  );
}

/**
 * Moves the token to the session `tokenHash`. When `isPushEnabled` is false, the phone schedules its
 * own alerts. A server that cannot push stores no token, so adding a relay later duplicates none.
 */
export async function registerPushToken(context, tokenHash, input) {
  if (context.gateways.push) {
    await runTransaction(context, (scope) => movePushToken(scope, tokenHash, input));
  }
  return { isPushEnabled: Boolean(context.settings.PUSH_RELAY_URL) };
}
