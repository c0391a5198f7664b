import { formatCount } from '@trofare/common/format.js';
import { DAILY_POINT_LIMIT } from '@trofare/common/points.js';

const AWARD_REASON_MESSAGES = {
  outlier: 'That is far from the usual fare. It counts once 2 other riders agree.',
  cooldown: 'You earned points for this in the last 30 minutes.',
  daily_limit: `You have reached the ${DAILY_POINT_LIMIT} points for today.`,
  stale: 'It arrived too late to earn points.',
};

/** Returns the toast for the result of `submitWrite`. */
export function describeWriteResult({ isPending, award }, successMessage) {
  if (isPending) {
    return {
      icon: 'clock-outline',
      title: 'Saved on your phone',
      message: 'It sends when you are back online.',
    };
  }
  if (!award) return { title: 'Sent', message: successMessage };

  const message = AWARD_REASON_MESSAGES[award.reason] ?? successMessage;
  if (award.points === 0) return { title: 'Report sent · 0 points', message };
  return {
    badgeText: `+${award.points}`,
    title: `You earned ${formatCount(award.points, 'point')}`,
    message,
  };
}
