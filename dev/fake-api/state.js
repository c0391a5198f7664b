import {
  STARTER_DEPARTURES,
  STARTER_RAIL_LINES,
  STARTER_ROUTES,
  STARTER_STATIONS,
} from '@trofare/common/network/index.js';
import { ApiError } from './replies.js';

let idCount = 0;

/** Returns a new id in the format of a UUID. */
export function createId() {
  idCount += 1;
  return `fa4e0000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function cloneJson(value) {
  return JSON.parse(JSON.stringify(value));
}

/** Rows are in insertion order and have the API's field names, plus private ones such as `userId`. */
export function createState() {
  return {
    stations: cloneJson(STARTER_STATIONS),
    routes: cloneJson(STARTER_ROUTES),
    railLines: cloneJson(STARTER_RAIL_LINES),
    departures: cloneJson(STARTER_DEPARTURES).map((row) => ({ ...row, delayedFlagAt: null })),
    fareChanges: [],
    routeSuggestions: [],
    users: [],
    sessions: [],
    signInCodes: [],
    pointEvents: [],
    fareReports: [],
    queueReports: [],
    incidents: [],
    confirmations: [],
    posts: [],
    photos: [],
    likes: [],
    flags: [],
    blocks: [],
    suspensions: [],
    isPushEnabled: false,
  };
}

function matchesFields(row, fields) {
  return Object.entries(fields).every(([name, value]) => row[name] === value);
}

export function findRow(rows, fields) {
  return rows.find((row) => matchesFields(row, fields));
}

export function listRows(rows, fields) {
  return rows.filter((row) => matchesFields(row, fields));
}

/** Returns the row with `id`, or throws a 404 whose code is `ENTITY_NAME_not_found`. */
export function getRow(rows, id, entityName) {
  const row = findRow(rows, { id });
  if (!row) throw new ApiError(404, `${entityName}_not_found`);
  return row;
}

export function insertRow(rows, { id = createId(), ...fields }) {
  const row = { id, ...fields };
  rows.push(row);
  return row;
}

export function deleteRows(rows, fields) {
  for (const row of listRows(rows, fields)) rows.splice(rows.indexOf(row), 1);
}

export function findSession(state, authorization) {
  return state.sessions.find(({ token }) => authorization === `Bearer ${token}`);
}
