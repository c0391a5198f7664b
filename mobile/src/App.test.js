import { screen } from '@testing-library/react-native';
import { api, device, pressButton, renderApp, restartApp, signInWithEmail } from '../tests/support';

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

  it('does not show after a restart', async () => {
    await pressButton('Continue as guest');
    await pressButton('See fares');

    await restartApp();

    expect(screen.getByRole('tab', { name: 'Fares' })).toBeSelected();
  });
});

describe('the session', () => {
  it('is restored before the first request', async () => {
    const user = api.createUser();

    await renderApp({ user });

    expect(api.requests[0].authorization).toBe(`Bearer ${user.token}`);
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
