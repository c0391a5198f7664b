import { QUEUE_LEVELS } from '@trofare/common/queues.js';
import { EMPTY_ROUTE_FARE } from '@trofare/common/routes.js';
import { buildWatchPayload } from '@trofare/common/watch-payload.js';
import { readMobileFile } from './native-project';

const NOW = Date.parse('2027-01-11T06:42:00Z');
const MODEL_SOURCE = readMobileFile('targets/_shared/WatchPayload.swift');
const ROUTE_WITHOUT_FARE = { id: 'madina_circle', label: 'Madina → Circle', ...EMPTY_ROUTE_FARE };
const INPUT = {
  apiUrl: 'https://api.example.com',
  route: { ...ROUTE_WITHOUT_FARE, currentFare: 9.5, fareUpdatedAt: NOW, isOlderData: true },
  queue: { level: 'long', waitMin: null, observedAt: NOW },
  stations: [{ id: 'madina', name: 'Madina', lat: 5.683, lng: -0.168 }],
  position: { lat: 5.681, lng: -0.168 },
};
const SCALAR_VALIDATORS = {
  Int: (value) => Number.isInteger(value),
  String: (value) => typeof value === 'string',
  URL: (value) => URL.canParse(value),
};

/** Returns the Swift type of each stored property of `structName`, by property name. */
function readPropertyTypes(structName) {
  const [body] = MODEL_SOURCE.match(new RegExp(`^struct ${structName}:.*?^}`, 'ms'));
  const declarations = [...body.matchAll(/^ {2}(?:let|var) (\w+): (\S+)$/gm)];
  return Object.fromEntries(declarations.map(([, name, type]) => [name, type]));
}

/** Returns the key paths at which `value` differs from `swiftType`, in keys or in type. */
function listMismatches(value, swiftType, keyPath) {
  if (value === undefined || swiftType === undefined) return [keyPath];
  if (value === null) return swiftType.endsWith('?') ? [] : [keyPath];

  const [typeName] = swiftType.match(/\w+/);
  if (swiftType.startsWith('[')) {
    return value.flatMap((element) => listMismatches(element, typeName, `${keyPath}[]`));
  }
  if (typeName in SCALAR_VALIDATORS) return SCALAR_VALIDATORS[typeName](value) ? [] : [keyPath];

  const propertyTypes = readPropertyTypes(typeName);
  return Object.keys({ ...value, ...propertyTypes }).flatMap((key) =>
    listMismatches(value[key], propertyTypes[key], `${keyPath}.${key}`),
  );
}

it.each([
  ['every value', {}],
  ['no saved commute', { route: null }],
  ['no fare', { route: ROUTE_WITHOUT_FARE }],
  ['no queue report', { queue: null }],
  ['no location', { position: null }],
])('matches the Swift model with %s', (_description, overrides) => {
  const payload = buildWatchPayload({ ...INPUT, ...overrides }, NOW);

  expect(listMismatches(payload, 'WatchPayload', 'payload')).toEqual([]);
});

it('has the version that the Swift model supports', () => {
  const { version } = buildWatchPayload(INPUT, NOW);

  expect(MODEL_SOURCE).toContain(`supportedVersion = ${version}\n`);
});

it.each(QUEUE_LEVELS)('has watch colours for queue level %s', (level) => {
  expect(readMobileFile('targets/_shared/Theme.swift')).toContain(`case "${level}":`);
});
