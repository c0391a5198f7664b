export async function requestSignInCode(http, email) {
  await http.post('/auth/request-code', { email });
}

/** Resolves to `{ token, user }`. */
export async function verifySignInCode(http, { email, code }) {
  return (await http.post('/auth/verify-code', { email, code })).data;
}

export async function revokeSession(http) {
  await http.post('/auth/sign-out');
}
