import { serializeReviewItem } from '../../serializers/review.serializer.js';
import { hideItem, listReviewItems, restoreItem } from '../../services/admin/review.service.js';
import { deleteItem } from '../../services/item.service.js';

export async function getReviewItems({ context }, res) {
  const reviewItems = await listReviewItems(context);
  const now = context.clock.now();
  res.json({ reviewItems: reviewItems.map((reviewItem) => serializeReviewItem(reviewItem, now)) });
}

export async function hideReviewItem({ context, params }, res) {
  await hideItem(context, params);
  res.sendStatus(204);
}

export async function restoreReviewItem({ context, params }, res) {
  await restoreItem(context, params);
  res.sendStatus(204);
}

export async function deleteReviewItem({ context, params }, res) {
  await deleteItem(context, params);
  res.sendStatus(204);
}
