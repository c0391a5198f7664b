import { fireEvent, screen } from '@testing-library/react-native';
import {
  api,
  device,
  openScreen,
  pressButton,
  pressControl,
  renderApp,
  ROUTE_ID,
  setOnline,
  triggerEvent,
} from '../../../tests/support';
import { renderCommuterApp } from '../../../tests/support/alerts';

const SPIKE_SWITCH_NAME = /^Sudden queues/;

describe('for a commuter who allows notifications', () => {
  let user;

  async function moveMorningTimeOneHourEarlier() {
    await pressButton('Morning, 06:30');
    await triggerEvent(() =>
      fireEvent(screen.getByLabelText('Time'), 'accessibilityAction', {
        nativeEvent: { actionName: 'decrementHour' },
      }),
    );
    await pressButton('Save');
  }

  beforeEach(async () => {
    user = await renderCommuterApp();
    await openScreen('NotificationSettings');
  });

  it('shows when the next alert is due', () => {
    expect(screen.getByText('Today at 16:30')).toBeVisible();
  });

  it('saves a new morning time', async () => {
    await moveMorningTimeOneHourEarlier();

    expect(user.morningTime).toBe('05:30');
  });

  it("moves Monday's local alert to the new time", async () => {
    await moveMorningTimeOneHourEarlier();

    const mondayTimes = device.notifications.scheduledAlerts
      .map(({ dueAt }) => new Date(dueAt).toISOString())
      .filter((timestamp) => timestamp.startsWith('2027-01-18'));
    expect(mondayTimes).toEqual(['2027-01-18T05:30:00.000Z', '2027-01-18T16:30:00.000Z']);
  });

  it('saves the spike switch', async () => {
    await pressControl('switch', SPIKE_SWITCH_NAME);

    expect(user.spikeAlerts).toBe(false);
  });

  it('moves the switch before the server answers', async () => {
    api.stallNextRequest('PATCH /me');

    await pressControl('switch', SPIKE_SWITCH_NAME);

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('moves the switch back when offline', async () => {
    await setOnline(false);

    await pressControl('switch', SPIKE_SWITCH_NAME);

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('says that queue alerts need the open app without a relay', () => {
    expect(screen.getByText('While the app is open')).toBeVisible();
  });
});

describe('without permission', () => {
  async function openSettings(status) {
    device.notifications.status = status;
    await renderApp({ user: api.createUser({ savedRouteId: ROUTE_ID }) });
    await openScreen('NotificationSettings');
  }

  it('schedules alerts once the prompt is accepted', async () => {
    await openSettings('requestable');

    await pressButton('Allow notifications');

    expect(device.notifications.scheduledAlerts).not.toEqual([]);
  });

  it('opens the system settings when the prompt is blocked', async () => {
    await openSettings('blocked');

    await pressButton('Allow in Settings');

    expect(device.calls).toContainEqual({ name: 'openSettings' });
  });
});

it('says that no commute is saved', async () => {
  await renderCommuterApp({ savedRouteId: null });

  await openScreen('NotificationSettings');

  expect(screen.getByText('No commute saved')).toBeVisible();
});

it('asks a guest to sign in', async () => {
  await renderApp();

  await openScreen('NotificationSettings');

  expect(screen.getByText('Sign in to get alerts')).toBeVisible();
});
