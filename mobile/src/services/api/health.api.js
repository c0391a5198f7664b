/** Makes one small request and never rejects. The HTTP client records whether the server answered. */
export async function probeServer(http) {
  await http.get('/health').catch(() => {});
}
