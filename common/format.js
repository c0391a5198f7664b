// Display text that the app, alerts and the watch share.
import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { calculateAgeMs, DAY_MS, HOUR_MS, MINUTE_MS } from './time.js';

/** Formats a count with a noun whose plural adds "s": "1 report", "3 reports". */
export function formatCount(count, noun) {
  return count === 1 ? `1 ${noun}` : `${count} ${noun}s`;
}

export function formatReportAge(timestamp, now) {
  const ageMs = calculateAgeMs(timestamp, now);
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${millisecondsToMinutes(ageMs)} min ago`;
  if (ageMs < DAY_MS) return `${millisecondsToHours(ageMs)} h ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}

export function formatDistance(distanceMeters) {
  const roundedMeters = Math.max(50, Math.round(distanceMeters / 50) * 50);
  if (roundedMeters < 1000) return `${roundedMeters} m`;

  const kilometers = Math.round(distanceMeters / 100) / 10;
  return `${kilometers.toFixed(kilometers < 10 ? 1 : 0)} km`;
}

/** Joins the non-empty `parts` of a caption: "200 m · 9 reports". */
export function joinCaption(...parts) {
  return parts.filter(Boolean).join(' · ');
}
