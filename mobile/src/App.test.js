import { screen } from '@testing-library/react-native';
import {
  api,
  device,
  listRequests,
  pressButton,
  renderApp,
  restartApp,
  setForeground,
  signInWithEmail,
} from '../tests/support';

describe('onboarding', () => {
  beforeEach(() => renderApp({ isOnboarded: false }));

  it('leads a guest to Fares without any permission', async () => {
    await pressButton('Continue as guest');
    await pressButton('See fares');

    expect(screen.getByText('From major stations')).toBeVisible();
  });

  it('continues after sign-in', async () => {
    await pressButton('Sign in');
    await signInWithEmail();

    expect(screen.getByText('Two things that help')).toBeVisible();
  });

  it.each(['location', 'notifications'])('requests the %s permission', async (serviceName) => {
    await pressButton('Continue as guest');
    await pressButton(`Allow ${serviceName}`);

    expect(screen.getByText(`You allowed ${serviceName}`)).toBeVisible();
  });

  it('prompts again for a permission whose prompt was dismissed', async () => {
    Object.assign(device.location, { status: 'blocked', wasPromptDismissed: true });
    await pressButton('Continue as guest');

    await pressButton('Allow location in Settings');

    expect(screen.getByText('You allowed location')).toBeVisible();
  });

  it('does not show after a restart', async () => {
    await pressButton('Continue as guest');
    await pressButton('See fares');

    await restartApp();

    expect(screen.getByRole('tab', { name: 'Fares' })).toBeSelected();
  });
});

it('starts when the storage cannot list its keys', async () => {
  jest.spyOn(device.storage, 'getAllKeys').mockRejectedValue(new Error('database is locked'));

  await renderApp();

  expect(screen.getByRole('tab', { name: 'Fares' })).toBeSelected();
});

it('does not download a fresh profile again when the socket reconnects', async () => {
  await renderApp({ user: api.createUser() });

  await setForeground(false);
  await setForeground(true);

  expect(listRequests('GET /me')).toHaveLength(1);
});

describe('the session', () => {
  it('is restored before the first request', async () => {
    const user = api.createUser();

    await renderApp({ user });

    expect(api.requests[0].authorization).toBe(`Bearer ${user.token}`);
  });

  it('leaves no stored replies when it ended while the app was closed', async () => {
    const user = api.createUser();
    await renderApp({ user });

    await restartApp(() => device.secureStorage.values.clear());
    await restartApp();

    expect(device.storage.values.get('trofare.cache')).not.toContain(user.id);
  });

  describe('when the server refuses its token', () => {
    beforeEach(() => renderApp({ user: { ...api.createUser(), token: 'revoked' } }));

    it('opens sign-in', () => {
      expect(screen.getByText('Sign in to continue')).toBeVisible();
    });

    it('is removed from secure storage', () => {
      expect(device.secureStorage.values.size).toBe(0);
    });
  });
});
