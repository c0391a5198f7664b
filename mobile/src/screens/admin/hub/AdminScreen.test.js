import { screen } from '@testing-library/react-native';
import {
  api,
  fillField,
  getButton,
  pressButton,
  pressControl,
  renderApp,
  START_TIME,
} from '../../../../tests/support';
import { openAdminScreen } from '../../../../tests/support/admin';

function listAdminScreenNames() {
  const { navigation } = screen.UNSAFE_root.findAll(({ props }) => props.navigation?.getState)[0]
    .props;
  return navigation.getState().routeNames.filter((name) => name.startsWith('Admin'));
}

describe('the Admin screens', () => {
  it('are registered for an admin', async () => {
    await renderApp({ user: api.createUser({ role: 'admin' }) });

    expect(listAdminScreenNames()).toContain('AdminReview');
  });

  it('are not registered for a commuter', async () => {
    await renderApp({ user: api.createUser() });

    expect(listAdminScreenNames()).toEqual([]);
  });
});

describe('the hub', () => {
  it('counts what is waiting for review', async () => {
    api.addFlag(api.addPost({ text: 'Buy cheap data here' }));
    api.addRouteSuggestion({ originStationId: 'madina', destName: 'Oyibi' });

    await openAdminScreen('Admin');

    expect(screen.getByText('1 flagged')).toBeVisible();
    expect(screen.getByText('1 route suggestion')).toBeVisible();
  });

  it('counts the records of a section', async () => {
    await openAdminScreen('Admin');

    expect(getButton('Train lines, 1 unconfirmed, 3 in all')).toBeVisible();
  });
});

it('lifts the suspension of a deleted account', async () => {
  api.state.suspensions.push({
    id: crypto.randomUUID(),
    authorId: crypto.randomUUID(),
    createdAt: new Date(START_TIME),
  });
  await openAdminScreen('Admin');
  await pressButton('Suspended riders, 1 in all');

  await pressButton('Lift the suspension of Deleted account');
  await pressButton('Lift suspension');

  expect(screen.getByText('Nobody is suspended')).toBeVisible();
});

describe('a national fare change', () => {
  beforeEach(() => {
    api.addFareChange({ percent: 15, effectiveDate: '2027-01-04' });
    return openAdminScreen('AdminFareChanges');
  });

  it('is announced on Fares once recorded', async () => {
    await pressButton('Add a fare change');
    await pressControl('radio', 'Down');
    await fillField('Percentage', '12,5%');
    await pressButton('Save fare change');

    await pressButton('Back');

    expect(screen.getByText('Fares went down 12.5% on 13 Jan')).toBeVisible();
  });

  it.each([
    ['0', '5/1/27', 'Enter a percentage, like 15 or 12.5'],
    ['100.1', '5/1/27', 'Enter at most 100%'],
    ['10', '4 Jan 2027', 'This date already has a fare change'],
  ])('is rejected with the percentage %s on %s', async (percentText, dateText, expectedMessage) => {
    await pressButton('Add a fare change');
    await fillField('Percentage', percentText);
    await fillField('Start date', dateText);

    await pressButton('Save fare change');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('leaves the list when deleted', async () => {
    await pressButton('Delete the change of 4 Jan 2027');
    await pressButton('Delete');

    expect(screen.getByText('No fare changes yet')).toBeVisible();
  });
});
