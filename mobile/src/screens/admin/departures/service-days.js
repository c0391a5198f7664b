import { DAYS_PER_WEEK } from '@trofare/common/time.js';

export const WEEKDAYS = [1, 2, 3, 4, 5];

/** In the order of a timetable. In a departure's `days`, 0 is Sunday. */
export const DAY_OPTIONS = [
  { day: 1, name: 'Monday', abbreviation: 'Mon' },
  { day: 2, name: 'Tuesday', abbreviation: 'Tue' },
  { day: 3, name: 'Wednesday', abbreviation: 'Wed' },
  { day: 4, name: 'Thursday', abbreviation: 'Thu' },
  { day: 5, name: 'Friday', abbreviation: 'Fri' },
  { day: 6, name: 'Saturday', abbreviation: 'Sat' },
  { day: 0, name: 'Sunday', abbreviation: 'Sun' },
];

/** Formats a departure's `days`: "Every day", "Mon to Fri" or "Mon, Wed". */
export function formatServiceDays(days) {
  if (days.length === DAYS_PER_WEEK) return 'Every day';

  const options = DAY_OPTIONS.filter(({ day }) => days.includes(day));
  const spanLength = DAY_OPTIONS.indexOf(options.at(-1)) - DAY_OPTIONS.indexOf(options[0]) + 1;
  const names = options.map(({ abbreviation }) => abbreviation);
  const isRange = names.length > 2 && spanLength === names.length;
  return isRange ? `${names[0]} to ${names.at(-1)}` : names.join(', ');
}
