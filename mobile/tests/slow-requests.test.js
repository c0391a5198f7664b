import { fireEvent, screen } from '@testing-library/react-native';
import {
  api,
  fillField,
  getButton,
  listRequests,
  openRouteDetail,
  openScreen,
  pressButton,
  renderApp,
  reportFare,
  signInWithEmail,
  triggerEvent,
} from './support';

it('closes no screen when a sign-in finishes after its own was closed', async () => {
  await renderApp();
  await openRouteDetail();
  await pressButton('Report fare');
  const resumeRequest = api.stallNextRequest('POST /auth/verify-code');
  await signInWithEmail();
  await pressButton('Back');

  await triggerEvent(resumeRequest);

  expect(getButton('Report fare')).toBeVisible();
});

describe('a form that is saved under another screen', () => {
  beforeEach(async () => {
    await renderApp({ user: api.createUser() });
    await openRouteDetail();
    const resumeRequest = api.stallNextRequest('POST /fare-reports');
    await reportFare('6');
    await openScreen('StationDetail', { stationId: 'madina' });
    await triggerEvent(resumeRequest);
  });

  it('leaves that screen open', () => {
    expect(getButton('Report queue')).toBeVisible();
  });

  it('closes', () => {
    expect(screen.queryByText('How much did you pay?', { includeHiddenElements: true })).toBeNull();
  });
});

it('sends one request when a form is submitted twice', async () => {
  await renderApp({ user: api.createUser() });
  await openScreen('EditNickname', { displayName: 'Ama' });
  await fillField('Nickname', 'Abena');
  api.stallNextRequest('PATCH /me');

  await pressButton('Save nickname');
  await triggerEvent(() => {
    fireEvent(screen.getByLabelText('Nickname'), 'submitEditing');
  });

  expect(listRequests('PATCH /me')).toHaveLength(1);
});
