import { fillField, getText, pressButton } from '../support/actions.js';
import { setOffline } from '../support/network.js';
import { captureScreen } from './support/capture.js';
import { test } from './support/fixtures.js';

test('onboarding', async ({ openApp }) => {
  const page = await openApp({ isOnboarded: false });
  await getText(page, 'Continue as guest').waitFor();
  await captureScreen(page, 'welcome');

  await pressButton(page, 'Continue as guest');
  await pressButton(page, 'Allow notifications');
  await captureScreen(page, 'permissions');
});

test('sign-in', async ({ openApp }) => {
  const page = await openApp({ isOnboarded: false });
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in');

  await fillField(page, 'Email address', 'rider@example.com');
  await pressButton(page, 'Send code');
  await fillField(page, 'Sign-in code', '482913');
  await pressButton(page, 'Sign in');
  await getText(page, /not right/).waitFor();
  await captureScreen(page, 'sign-in-wrong-code');

  await setOffline(page, true);
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-offline');
});
