import { openTab, pickStation, pressButton } from './actions.js';

export async function openAdminHub(page) {
  await openTab(page, 'Me');
  await pressButton(page, /^Admin/);
}

export async function chooseStation(page, fieldLabel, stationName) {
  await pressButton(page, new RegExp(`^${fieldLabel}, `));
  await pickStation(page, stationName);
}
