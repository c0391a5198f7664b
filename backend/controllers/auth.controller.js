import { serializeUser } from '../serializers/user.serializer.js';
import { sendSignInCode, signInWithCode } from '../services/auth.service.js';
import { deleteSession } from '../services/session.service.js';

export async function requestCode({ context, input, ip }, res) {
  await sendSignInCode(context, { email: input.email, ipAddress: ip });
  res.sendStatus(204);
}

export async function verifyCode({ context, input }, res) {
  const { token, user } = await signInWithCode(context, input);
  res.json({ token, user: serializeUser(user, context.clock.now()) });
}

export async function signOut({ context, session }, res) {
  await deleteSession(context, session.tokenHash);
  res.sendStatus(204);
}
