// date-fns/parse would add its whole token parser to the bundle for one field.
import { formatIsoDate } from '@trofare/common/time.js';
import { isExists } from 'date-fns/isExists';
import { formatDate } from '../../../utils/dates';

const CENTURY_START_YEAR = 2000;
const ISO_PATTERN = /^20(\d{2})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const DAY_FIRST_PATTERN =
  /^(\d{1,2})(?:st|nd|rd|th)?[-/.\s]+(\d{1,2}|[a-z]{3,})[-/.,\s]+(?:20)?(\d{2})$/;

/** Returns `[year in the century, month, day]` as typed, or null. */
function splitDate(text) {
  return (
    ISO_PATTERN.exec(text)?.slice(1) ?? DAY_FIRST_PATTERN.exec(text)?.slice(1).reverse() ?? null
  );
}

function findMonthIndex(monthText) {
  if (/^\d/.test(monthText)) return Number(monthText) - 1;

  const monthNames = Array.from({ length: 12 }, (_value, monthIndex) =>
    formatDate(Date.UTC(CENTURY_START_YEAR, monthIndex), 'MMMM'),
  );
  return monthNames.findIndex((name) => name.toLowerCase().startsWith(monthText));
}

/** Parses a date written day first, as in Ghana, or as ISO 8601. Returns "YYYY-MM-DD" or null. */
export function parseDate(text) {
  const dateParts = splitDate(text.trim().toLowerCase());
  if (!dateParts) return null;

  const [yearText, monthText, dayText] = dateParts;
  const year = CENTURY_START_YEAR + Number(yearText);
  const monthIndex = findMonthIndex(monthText);
  const day = Number(dayText);
  return isExists(year, monthIndex, day) ? formatIsoDate(Date.UTC(year, monthIndex, day)) : null;
}

export function formatDateInput(timestamp) {
  return formatDate(timestamp, 'dd/MM/yyyy');
}
