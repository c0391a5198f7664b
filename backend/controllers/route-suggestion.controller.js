import { serializeRouteSuggestion } from '../serializers/network.serializer.js';
import { suggestRoute } from '../services/route-suggestion.service.js';

export async function postRouteSuggestion({ context, session, input }, res) {
  const routeSuggestion = await suggestRoute(context, session.userId, input);
  res.status(201).json({ routeSuggestion: serializeRouteSuggestion(routeSuggestion) });
}
