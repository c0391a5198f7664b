import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import {
  advanceTime,
  api,
  openRouteDetail,
  openScreen,
  pressButton,
  renderApp,
  reportFare,
  restartApp,
  ROUTE_ID,
  setOnline,
  signInWithEmail,
} from '../../../tests/support';

function queryBanner() {
  return screen.queryByText(/^You are now a/);
}

async function reportFareAtPoints(points) {
  await renderApp({ user: api.createUser({ points }) });
  await openRouteDetail();
  await reportFare('6');
}

describe('a report that reaches a level', () => {
  beforeEach(() => reportFareAtPoints(95));

  it('shows the banner', () => {
    expect(queryBanner()).toHaveTextContent('You are now a Regular');
  });

  it('still shows the points toast', () => {
    expect(screen.getByText('You earned 10 points')).toBeVisible();
  });

  it('disables pointer events on the banner', () => {
    expect(screen.getByRole('status')).toHaveStyle({ pointerEvents: 'none' });
  });

  it('hides the banner after 3.5 seconds', async () => {
    await advanceTime(3500);

    expect(queryBanner()).toBeNull();
  });
});

it('shows the banner when a pending report is delivered', async () => {
  await renderApp({ user: api.createUser({ points: 95 }) });
  await openRouteDetail();
  await setOnline(false);
  await reportFare('6');

  await setOnline(true);

  expect(queryBanner()).toBeVisible();
});

describe('with reduced motion', () => {
  beforeEach(() => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  });

  afterEach(() => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  });

  it('shows the banner without a spring animation', async () => {
    const springSpy = jest.spyOn(Animated, 'spring');

    await reportFareAtPoints(95);

    expect(queryBanner()).toBeVisible();
    expect(springSpy).not.toHaveBeenCalled();
  });
});

describe('the banner is not shown', () => {
  it('after points within a level', async () => {
    await reportFareAtPoints(89);

    expect(queryBanner()).toBeNull();
  });

  it('after a launch that finds a higher level than the cached one', async () => {
    const user = api.createUser({ points: 95 });
    await renderApp({ user });

    await restartApp(() => api.addFareReport({ user, routeId: ROUTE_ID, amount: 6 }));

    expect(queryBanner()).toBeNull();
  });

  it('after sign-in', async () => {
    const { email } = api.createUser({ points: 500 });
    await renderApp();
    await openScreen('SignIn', { purpose: 'continue' });

    await signInWithEmail(email);

    expect(queryBanner()).toBeNull();
  });

  it('after a drop to a lower level', async () => {
    const user = api.createUser({ points: 95 });
    api.addFareReport({ user, routeId: ROUTE_ID, amount: 6 });
    await renderApp({ user });
    await openScreen('MyReports');

    await pressButton(/^GHS 6.00/);
    await pressButton('Delete report');
    await pressButton('Delete');

    expect(queryBanner()).toBeNull();
  });
});
