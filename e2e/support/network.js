export async function setOffline(page, isOffline) {
  await page.context().setOffline(isOffline);
  // NetInfo's browser implementation listens for this event, which emulation does not send.
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

/** Leaves requests to API paths that match `urlGlob` unanswered. */
export async function stallRequests(page, urlGlob) {
  await page.route(urlGlob, () => {});
}

export async function failRequests(
  page,
  urlGlob,
  { status = 503, code = 'database_unavailable' } = {},
) {
  await page.route(urlGlob, (route) =>
    route.fulfill({ status, json: { error: { code, message: code } } }),
  );
}
