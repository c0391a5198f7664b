import { formatCount } from '@trofare/common/format.js';
import { formatFare } from '@trofare/common/money.js';
import { formatDate } from '../../utils/dates';
import { findFareCaveat } from '../../utils/descriptions';

/** Returns the stations passed or, when none is known, the areas at each end. */
export function describeRoutePath(route, stationsById) {
  const viaNames = route.viaStationIds.map((id) => stationsById.get(id)?.name).filter(Boolean);
  if (viaNames.length > 0) return `via ${viaNames.join(', ')}`;

  const areas = [route.originStationId, route.destStationId].map(
    (id) => stationsById.get(id)?.area,
  );
  return [...new Set(areas.filter(Boolean))].join(' to ');
}

/** The text gives a date instead of an age, because it can be read much later. */
export function buildShareText(route, now) {
  const caveat = findFareCaveat(route, now);
  const fareText = caveat
    ? `${formatFare(route.currentFare)} (${caveat})`
    : formatFare(route.currentFare);
  const sourceText = `From ${formatCount(route.reportCount, 'rider report')} on TroFare`;
  return `${route.label}: ${fareText}. ${sourceText}, latest ${formatDate(route.fareUpdatedAt)}.`;
}
