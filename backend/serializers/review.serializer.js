import { serializeRouteSuggestion } from './network.serializer.js';
import { serializePost } from './post.serializer.js';
import { REPORT_SERIALIZERS } from './report.serializer.js';
import { serializeAuthor } from './user.serializer.js';

const SERIALIZERS_BY_KIND = {
  ...REPORT_SERIALIZERS,
  post: serializePost,
  route_suggestion: serializeRouteSuggestion,
};

export function serializeReviewItem({ kind, isPending, item }, now) {
  return {
    kind,
    ...SERIALIZERS_BY_KIND[kind](item, item.author, now),
    author: serializeAuthor(item.author),
    flagCount: item.flagCount ?? 0,
    isPending,
  };
}
