import { screen } from '@testing-library/react-native';
import {
  api,
  fillField,
  listRequests,
  openScreen,
  pressButton,
  renderApp,
  signInWithEmail,
} from '../../../tests/support';
import { chooseStation } from '../../../tests/support/admin';

describe('a route suggestion', () => {
  beforeEach(async () => {
    await renderApp({ user: api.createUser() });
    await openScreen('SuggestRoute', {
      origin: api.state.stations.find(({ id }) => id === 'madina'),
    });
  });

  it('sends two listed stations by id', async () => {
    await chooseStation('To', 'Tamale');
    await fillField('Where do the cars load? (optional)', ' Behind the market ');

    await pressButton('Send suggestion');

    expect(listRequests('POST /route-suggestions')[0].body).toEqual({
      originStationId: 'madina',
      destStationId: 'tamale',
      note: 'Behind the market',
    });
  });

  it('sends a missing station by name after a rejected attempt', async () => {
    await pressButton('Send suggestion');
    await pressButton(/^To: Not listed/);
    await fillField('To', ' Oyibi ');

    await pressButton('Send suggestion');

    expect(listRequests('POST /route-suggestions').map(({ body }) => body)).toEqual([
      { originStationId: 'madina', destName: 'Oyibi', note: null },
    ]);
  });

  it('takes the name of a missing station from the picker', async () => {
    await pressButton('To, Choose a station');
    await fillField('Station name', 'Zuarungu');

    await pressButton('Use “Zuarungu”');

    expect(screen.getByLabelText('To')).toHaveDisplayValue('Zuarungu');
  });

  it.each([
    ['Madina', 'Choose two different stations'],
    ['Circle', 'That route is already there'],
  ])('is rejected from Madina to %s', async (destName, expectedMessage) => {
    await chooseStation('To', destName);

    await pressButton('Send suggestion');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});

it("keeps a guest's search text through sign-in", async () => {
  await renderApp();
  await pressButton('Where to?');
  await fillField('Station name', 'Zuarungu');
  await pressButton('Suggest a route');

  await signInWithEmail();

  expect(screen.getByLabelText('To')).toHaveDisplayValue('Zuarungu');
});
