const MAX_SHORT_NAME_LENGTH = 12;
const ZERO_WIDTH_SPACE = '\u200b';

/** Tells whether `displayName` may not fit one line of a narrow column. */
export function isLongName(displayName) {
  return displayName.length > MAX_SHORT_NAME_LENGTH;
}

/** Lets a long name such as "MadinaMorningWatcher" wrap between its words. */
export function insertWordBreaks(displayName) {
  if (!isLongName(displayName)) return displayName;
  return displayName.replace(/([a-z])([A-Z\d])/g, `$1${ZERO_WIDTH_SPACE}$2`);
}
