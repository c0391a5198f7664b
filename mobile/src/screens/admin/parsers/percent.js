const PERCENT_PATTERN = /^(\d+(?:\.\d0*)?)\s*%?$/;

/** Parses an unsigned percentage with at most one decimal, such as "12,5 %". Returns null otherwise. */
export function parsePercent(text) {
  const match = PERCENT_PATTERN.exec(text.trim().replace(',', '.'));
  return match ? Number(match[1]) : null;
}
