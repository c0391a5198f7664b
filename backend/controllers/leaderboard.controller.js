import { serializeLeaderboardEntry } from '../serializers/user.serializer.js';
import * as leaderboardService from '../services/leaderboard.service.js';

export async function getLeaderboard({ context, session, input }, res) {
  const { topEntries, ownEntry } = await leaderboardService.getLeaderboard(context, {
    period: input.period,
    userId: session?.userId,
  });
  res.json({
    leaderboardEntries: topEntries.map(serializeLeaderboardEntry),
    ownEntry: ownEntry && serializeLeaderboardEntry(ownEntry),
  });
}
