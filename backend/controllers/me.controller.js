import { serializePostPage } from '../serializers/post.serializer.js';
import { REPORT_SERIALIZERS } from '../serializers/report.serializer.js';
import { serializeRestriction, serializeUser } from '../serializers/user.serializer.js';
import { deleteAccount } from '../services/account-deletion.service.js';
import { countUserItems, getUserReportPage } from '../services/activity.service.js';
import { deleteBlock, listBlocks } from '../services/block.service.js';
import { getUserPostPage } from '../services/feed.service.js';
import { listUserIncidentIds } from '../services/incident.service.js';
import { clearPushTokens, registerPushToken } from '../services/push-token.service.js';
import { getUser, updateUser } from '../services/user.service.js';

export async function getMe({ context, session }, res) {
  const user = await getUser(context, session.userId);
  res.json({ user: serializeUser(user, context.clock.now()) });
}

export async function updateMe({ context, session, input }, res) {
  const user = await updateUser(context, session, input);
  res.json({ user: serializeUser(user, context.clock.now()) });
}

export async function deleteMe({ context, session }, res) {
  await deleteAccount(context, session.userId);
  res.sendStatus(204);
}

export async function putMyPushToken({ context, session, input }, res) {
  res.json(await registerPushToken(context, session.tokenHash, input));
}

export async function deleteMyPushToken({ context, session }, res) {
  await clearPushTokens(context, { tokenHash: session.tokenHash });
  res.sendStatus(204);
}

export async function getMyItemCounts({ context, session }, res) {
  res.json({ itemCounts: await countUserItems(context, session.userId) });
}

export async function getMyReports({ context, session, input }, res) {
  const { items, nextCursor } = await getUserReportPage(context, session.userId, input);
  const serializeReport = REPORT_SERIALIZERS[input.kind];
  const now = context.clock.now();
  res.json({
    reports: items.map((report) => serializeReport(report, report.author, now)),
    nextCursor,
  });
}

export async function getMyPosts({ context, session, input }, res) {
  res.json(serializePostPage(await getUserPostPage(context, session.userId, input)));
}

export async function getMyIncidentIds({ context, session }, res) {
  res.json(await listUserIncidentIds(context, session.userId));
}

export async function getMyBlocks({ context, session }, res) {
  const blocks = await listBlocks(context, session.userId);
  res.json({ blocks: blocks.map(serializeRestriction) });
}

export async function deleteMyBlock({ context, session, params }, res) {
  await deleteBlock(context, session.userId, params.id);
  res.sendStatus(204);
}
