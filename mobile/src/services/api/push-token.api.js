/** `pushToken` is `{ token, platform }`. Resolves to whether the server will push to it. */
export async function putPushToken(http, pushToken) {
  return (await http.put('/me/push-token', pushToken)).data.isPushEnabled;
}

export async function deletePushToken(http) {
  await http.delete('/me/push-token');
}
