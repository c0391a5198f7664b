import { SIGN_IN_CODE_LENGTH } from '@trofare/common/limits.js';
import { MINUTE_MS } from '@trofare/common/time.js';
import { randomInt } from 'node:crypto';
import { Op } from 'sequelize';
import { ApiError } from '../utils/errors.js';
import { createAuthSubject, createKeyedHash } from '../utils/hashes.js';
import { consumeRateLimit, refundRateLimit } from './rate-limit.service.js';
import { createSession } from './session.service.js';
import { runTransaction } from './transaction.service.js';
import { findOrCreateUser } from './user.service.js';

const CODE_TTL_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

function hashSignInCode({ settings }, authSubject, code) {
  return createKeyedHash(settings.AUTH_SECRET, 'sign-in-code', `${authSubject}:${code}`);
}

export async function sendSignInCode(context, { email, ipAddress }) {
  const { settings, models, gateways, clock } = context;
  const authSubject = createAuthSubject(settings.AUTH_SECRET, email);
  await consumeRateLimit(context, 'codesPerIp', ipAddress);
  await consumeRateLimit(context, 'codesPerEmail', authSubject);

  const code = Array.from({ length: SIGN_IN_CODE_LENGTH }, () => randomInt(10)).join('');
  try {
    await gateways.mail.sendMail({
      to: email,
      subject: `${code} is your TroFare code`,
      text: `Enter ${code} in TroFare to sign in. It works for ${CODE_TTL_MINUTES} minutes.\n\nIf you did not ask for it, you can ignore this email.`,
    });
  } catch (error) {
    // Retries during a mail outage must not lock the user out for an hour.
    await refundRateLimit(context, 'codesPerEmail', authSubject);
    throw error;
  }

  // Stored after sending, so that a failed send leaves the previous code valid.
  await models.SignInCode.upsert({
    authSubject,
    codeHash: hashSignInCode(context, authSubject, code),
    attemptCount: 0,
    expiresAt: clock.now() + CODE_TTL_MINUTES * MINUTE_MS,
  });
}

/** Deletes a matching code and returns true, or counts a failed attempt and returns false. */
async function redeemSignInCode(scope, authSubject, code) {
  const { models, transaction, now } = scope;
  const signInCode = await models.SignInCode.findByPk(authSubject, { transaction, lock: true });
  if (!signInCode || now >= signInCode.expiresAt || signInCode.attemptCount >= MAX_ATTEMPT_COUNT) {
    throw new ApiError(400, 'code_expired', 'email has no usable code; request a new one');
  }
  if (signInCode.codeHash !== hashSignInCode(scope, authSubject, code)) {
    await signInCode.increment('attemptCount', { transaction });
    return false;
  }
  await signInCode.destroy({ transaction });
  return true;
}

/** Exchanges a code for `{ token, user }`. The first sign-in creates the user. */
export async function signInWithCode(context, { email, code }) {
  const authSubject = createAuthSubject(context.settings.AUTH_SECRET, email);
  const signInResult = await runTransaction(context, async (scope) => {
    if (!(await redeemSignInCode(scope, authSubject, code))) return null;

    const user = await findOrCreateUser(scope, authSubject);
    return { token: await createSession(scope, user.id), user };
  });

  // Thrown outside the transaction, so that the failed attempt is committed.
  if (!signInResult) throw new ApiError(400, 'invalid_code', 'code does not match');
  return signInResult;
}

export async function deleteExpiredSignInCodes({ models, clock }) {
  await models.SignInCode.destroy({ where: { expiresAt: { [Op.lte]: clock.now() } } });
}
