import { openTab, pressButton } from './actions';
import { api, device, renderApp } from './app';
import { ROUTE_ID } from './fixtures';

/** Launches the app with notifications allowed, as a user who has saved ROUTE_ID. Returns the user. */
export async function renderCommuterApp(userFields) {
  const user = api.createUser({ savedRouteId: ROUTE_ID, ...userFields });
  device.notifications.status = 'granted';
  await renderApp({ user });
  return user;
}

export async function signOut() {
  await openTab('Me');
  await pressButton('Sign out');
}
