import { groupByKey } from '@trofare/common/collections.js';
import { isInGhana } from '@trofare/common/geo.js';

function formatNewStation(station) {
  const { name, id, area, lat, lng } = station;
  const warning = isInGhana(station) ? '' : ' (outside Ghana)';
  return `${name} [${id}]: ${area ?? 'no area'}, at ${lat}, ${lng}${warning}`;
}

/** Returns one line for each station, with the names of the terminals that joined it. */
function formatMatchedStations(matchedTerminals) {
  return [...groupByKey(matchedTerminals, (match) => match.station)].map(([station, matches]) => {
    const terminalNames = new Set(matches.map((match) => match.terminal.name));
    return `${station.name} [${station.id}]: ${[...terminalNames].join('; ')}`;
  });
}

function formatNewRoute({ label, viaStationIds }) {
  return viaStationIds.length > 0 ? `${label}, via ${viaStationIds.join(', ')}` : label;
}

function formatSkippedRoute({ feedRouteId, reason }) {
  return `${reason} (route_id ${feedRouteId})`;
}

function formatOutcome({ newStations, newRoutes }, isDryRun) {
  if (isDryRun) return 'Dry run: nothing was saved.';
  if (newStations.length === 0 && newRoutes.length === 0) return 'The network is unchanged.';
  return 'The changes are saved.';
}

/** Lists what `plan` creates, matches and skips. The totals come last, where a terminal shows them. */
export function formatReport(plan, { isDryRun }) {
  const sections = Object.entries({
    'Stations created': plan.newStations.map(formatNewStation),
    'Stations matched': formatMatchedStations(plan.matchedTerminals),
    'Routes created': plan.newRoutes.map(formatNewRoute),
    'Routes matched': plan.matchedRoutes.map((route) => route.label),
    'Routes skipped': plan.skippedRoutes.map(formatSkippedRoute),
  });
  const details = sections
    .filter(([, lines]) => lines.length > 0)
    .map(([title, lines]) => [title, ...lines.toSorted()].join('\n  '));
  const totals = sections.map(([title, lines]) => `${title}: ${lines.length}`).join('\n');
  return [...details, totals, formatOutcome(plan, isDryRun)].join('\n\n');
}
