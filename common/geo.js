// A position is `{ lat, lng }` in degrees.

const { cos, hypot, PI } = Math;

const EARTH_RADIUS_METERS = 6_371_000;
const METERS_PER_DEGREE = (EARTH_RADIUS_METERS * PI) / 180;
const GHANA_BOUNDS = { minLat: 4.5, maxLat: 11.2, minLng: -3.3, maxLng: 1.2 };
const STORED_COORDINATE_DECIMALS = 3;

/** Projects `position` onto a plane around `origin`. Within Ghana the error is under 0.1%. */
function projectPosition(position, origin) {
  const meanLatRadians = (((position.lat + origin.lat) / 2) * PI) / 180;
  return {
    x: (position.lng - origin.lng) * cos(meanLatRadians) * METERS_PER_DEGREE,
    y: (position.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function calculateDistanceMeters(fromPosition, toPosition) {
  const { x, y } = projectPosition(toPosition, fromPosition);
  return hypot(x, y);
}

export function calculateSegmentDistanceMeters(position, segmentStart, segmentEnd) {
  const point = projectPosition(position, segmentStart);
  const end = projectPosition(segmentEnd, segmentStart);
  const squaredLength = end.x ** 2 + end.y ** 2;
  if (squaredLength === 0) return hypot(point.x, point.y);

  const projectedFraction = (point.x * end.x + point.y * end.y) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projectedFraction));
  return hypot(point.x - fraction * end.x, point.y - fraction * end.y);
}

/** Returns up to `count` of `{ station, distanceMeters }`, nearest first. */
export function findNearestStations(stations, position, count = stations.length) {
  return stations
    .map((station) => ({ station, distanceMeters: calculateDistanceMeters(position, station) }))
    .sort((left, right) => left.distanceMeters - right.distanceMeters)
    .slice(0, count);
}

/** Tests against Ghana's bounding box. */
export function isInGhana({ lat, lng }) {
  const { minLat, maxLat, minLng, maxLng } = GHANA_BOUNDS;
  return lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng;
}

/** Rounds to about 110 m, so that no exact user location is sent or stored. */
export function roundPosition({ lat, lng }) {
  return {
    lat: Number(lat.toFixed(STORED_COORDINATE_DECIMALS)),
    lng: Number(lng.toFixed(STORED_COORDINATE_DECIMALS)),
  };
}
