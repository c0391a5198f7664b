import { SIGN_IN_CODE_LENGTH } from '@trofare/common/limits.js';
import { requireSession } from '../guards.js';
import { ApiError } from '../replies.js';
import { serializeUser } from '../serializers.js';
import { createId, deleteRows, findRow, insertRow } from '../state.js';

export function insertUser(state, fields) {
  const userNumber = state.users.length + 1;
  return insertRow(state.users, {
    email: `rider${userNumber}@trofare.test`,
    displayName: `Rider${userNumber}`,
    role: 'commuter',
    points: 0,
    weeklyPoints: 0,
    savedRouteId: null,
    morningTime: '06:30',
    afternoonTime: '16:30',
    spikeAlerts: true,
    createdAt: new Date(Date.now()),
    ...fields,
  });
}

/** Returns the new session's token. */
export function createSession(state, user) {
  return insertRow(state.sessions, { userId: user.id, token: createId(), pushToken: null }).token;
}

function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

function requestCode({ state, body }) {
  const email = normalizeEmail(body.email);
  deleteRows(state.signInCodes, { email });
  insertRow(state.signInCodes, { email, code: createId().slice(-SIGN_IN_CODE_LENGTH) });
}

function verifyCode({ state, body }) {
  const email = normalizeEmail(body.email);
  const signInCode = findRow(state.signInCodes, { email });
  if (!signInCode) throw new ApiError(400, 'code_expired');
  if (signInCode.code !== body.code) throw new ApiError(400, 'invalid_code');

  deleteRows(state.signInCodes, { email });
  const user = findRow(state.users, { email }) ?? insertUser(state, { email });
  return { body: { token: createSession(state, user), user: serializeUser(user) } };
}

function signOut({ state, session }) {
  deleteRows(state.sessions, { id: session.id });
}

export const AUTH_ENDPOINTS = {
  'POST /auth/request-code': [requestCode],
  'POST /auth/verify-code': [verifyCode],
  'POST /auth/sign-out': [requireSession, signOut],
};
