import { isInGhana } from '@trofare/common/geo.js';

// About 1 m.
const COORDINATE_DECIMALS = 5;

const LINK_PATTERN = /https?:\/\/|geo:/i;
// A link can hold both a pin and the map's centre, so the pin patterns come first.
const LINK_POSITION_PATTERNS = [
  /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/,
  /mlat=(-?\d+\.\d+)&mlon=(-?\d+\.\d+)/,
  /map=[\d.]+\/(-?\d+\.\d+)\/(-?\d+\.\d+)/,
  /(-?\d+\.\d+)(?:,|%2C)(?:\+|%20)?(-?\d+\.\d+)/i,
];

const AXIS_LABEL_PATTERN = /\b(latitude|longitude|lat|long|lon|lng)\b/gi;
const SEPARATOR_PATTERN = /^[\s,;:=/()[\]]*$/;
// Groups: sign, degrees, minutes, seconds, hemisphere.
const ANGLE_PATTERN =
  /([-+])?\s*(\d+(?:\.\d+)?)\s*(?:°\s*(?:([\d.]+)'\s*(?:([\d.]+)"\s*)?)?)?([NSEW])?/gi;

function normalizeText(text) {
  const asciiText = text
    .replace(AXIS_LABEL_PATTERN, '')
    .replace(/[−–—]/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"');
  // A comma between digits is a decimal comma only in text that has no decimal point.
  return asciiText.includes('.') ? asciiText : asciiText.replace(/(\d+),(\d+)/g, '$1.$2');
}

function toDegrees([, sign, degrees, minutes = 0, seconds = 0, hemisphere = '']) {
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign === '-' || /[SW]/i.test(hemisphere) ? -magnitude : magnitude;
}

function listTextAngles(text) {
  const normalizedText = normalizeText(text);
  if (!SEPARATOR_PATTERN.test(normalizedText.replace(ANGLE_PATTERN, ''))) return [];
  return Array.from(normalizedText.matchAll(ANGLE_PATTERN), toDegrees);
}

function listLinkAngles(link) {
  const match = LINK_POSITION_PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean);
  return match ? match.slice(1).map(Number) : [];
}

function roundAngle(angle) {
  return Number(angle.toFixed(COORDINATE_DECIMALS));
}

export function formatCoordinates({ lat, lng }) {
  return `${roundAngle(lat)}, ${roundAngle(lng)}`;
}

/**
 * Parses decimal degrees, degrees with minutes and seconds, or a map link. Returns `{ position }`,
 * or `{ errorCode }`, which is `unreadable`, `link_without_position` or `outside_ghana`.
 */
export function parseCoordinates(text) {
  const isLink = LINK_PATTERN.test(text);
  const angles = (isLink ? listLinkAngles(text) : listTextAngles(text)).map(roundAngle);
  if (angles.length !== 2) return { errorCode: isLink ? 'link_without_position' : 'unreadable' };

  // Every latitude in Ghana exceeds every longitude, so the order of the angles does not matter.
  const position = { lat: Math.max(...angles), lng: Math.min(...angles) };
  return isInGhana(position) ? { position } : { errorCode: 'outside_ghana' };
}
