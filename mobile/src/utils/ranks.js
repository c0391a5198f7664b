import { enUS } from 'date-fns/locale/en-US';

/** Formats `rank` as an ordinal: "1st", "12th". */
export function formatRank(rank) {
  return enUS.localize.ordinalNumber(rank);
}
