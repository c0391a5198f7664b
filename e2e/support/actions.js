// Screens stay mounted behind the one in front, so every locator here matches only what is exposed.

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getText(page, text) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export async function pressButton(page, name) {
  await getButton(page, name).first().click();
}

export async function fillField(page, name, text) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Opens the Me tab, and presses its row whose label starts with `title`. */
export async function openMeRow(page, title) {
  await openTab(page, 'Me');
  await pressButton(page, new RegExp(`^${title}`));
}

/** Searches the open station picker, and presses the first result. */
export async function pickStation(page, query) {
  await page.getByRole('searchbox', { name: 'Station name' }).fill(query);
  await getText(page, 'Matching stations').waitFor();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${query},`) })
    .first()
    .click();
}

export async function searchTrip(page, originName, destName) {
  await pressButton(page, /^From which station/);
  await pickStation(page, originName);
  await pressButton(page, /^Where to/);
  await pickStation(page, destName);
}

export async function openRouteDetail(page, originName, destName) {
  await searchTrip(page, originName, destName);
  await pressButton(page, new RegExp(`^Take an? ${destName} car, At`));
}

/** Reports a fare from the open Route detail. */
export async function reportFare(page, amountText) {
  await pressButton(page, 'Report fare');
  await fillField(page, 'Amount paid in GHS', amountText);
  await pressButton(page, 'Send report');
}

export async function signInWithEmail(page, server, email) {
  await fillField(page, 'Email address', email);
  await pressButton(page, 'Send code');
  await getText(page, 'Check your email').waitFor();
  await fillField(page, 'Sign-in code', server.context.gateways.mail.findSignInCode(email));
  await pressButton(page, 'Sign in');
}
