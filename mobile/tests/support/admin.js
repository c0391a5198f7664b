import { fillField, openScreen, pickStation, pressButton } from './actions';
import { api, renderApp } from './app';

/** Opens a screen as an admin. The socket is unreachable, so no event can refresh the screen. */
export async function openAdminScreen(name, { params, position } = {}) {
  api.setSocketsReachable(false);
  await renderApp({ user: api.createUser({ role: 'admin' }), position });
  await openScreen(name, params);
}

export async function openRecord(searchLabel, title) {
  await fillField(searchLabel, title);
  await pressButton(new RegExp(`^${title},`));
}

export async function chooseStation(fieldLabel, stationName) {
  await pressButton(new RegExp(`^${fieldLabel}, `));
  await pickStation(stationName);
}

export async function appendStation(stationName) {
  await pressButton('Add a station');
  await pickStation(stationName);
}
