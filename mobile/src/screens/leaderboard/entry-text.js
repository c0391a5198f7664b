import { formatCount } from '@trofare/common/format.js';
import { joinSpokenLabel } from '../../utils/descriptions';
import { formatRank } from '../../utils/ranks';

/** Describes an entry's standing for a screen reader: "4th, 402 points". */
export function describeStanding({ rank, points }) {
  return joinSpokenLabel(formatRank(rank), formatCount(points, 'point'));
}
