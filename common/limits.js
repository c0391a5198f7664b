// Input limits that the app's forms and the server's validators share.

export const MIN_FARE_PESEWAS = 50;
export const MAX_FARE_PESEWAS = 20_000;
export const MAX_FARE_REPORTS_PER_ROUTE_PER_DAY = 5;
export const MAX_WAIT_MINUTES = 180;
export const MAX_AGE_SECONDS = 365 * 24 * 60 * 60;

export const MAX_NOTE_LENGTH = 140;
export const MAX_POST_LENGTH = 280;
export const MIN_DISPLAY_NAME_LENGTH = 3;
export const MAX_DISPLAY_NAME_LENGTH = 20;
export const SIGN_IN_CODE_LENGTH = 6;

export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;

export const MAX_NAME_LENGTH = 60;
export const MAX_LABEL_LENGTH = 130;
export const MAX_ALIAS_COUNT = 10;
export const MAX_STATIONS_PER_PATH = 40;
export const MIN_FARE_CHANGE_PERCENT = -50;
export const MAX_FARE_CHANGE_PERCENT = 100;

export const MAX_ROOMS_PER_SOCKET = 100;

/** Counts code points, so that an emoji is one character in the app and on the server. */
export function countCharacters(text) {
  return Array.from(text).length;
}
