import { fireEvent, screen } from '@testing-library/react-native';
import { api, triggerEvent } from './app';
import { ROUTE_ID } from './fixtures';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

/** Presses the first control with this role and name. */
export async function pressControl(role, name) {
  await triggerEvent(() => {
    fireEvent.press(screen.getAllByRole(role, { name })[0]);
  });
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export function fillField(label, text) {
  return triggerEvent(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Searches the open station picker for `query`, and presses the station called `name`. */
export async function pickStation(query, name = query) {
  await fillField('Station name', query);
  await pressButton(new RegExp(`^${name}, Tr`));
}

export async function searchTrip(originName, destName) {
  await pressButton(/^From which station/);
  await pickStation(originName);
  await pressButton(/^Where to/);
  await pickStation(destName);
}

/** Opens a screen directly. Tapping through to it would render every screen on the way. */
export function openScreen(name, params) {
  const { navigation } = screen.UNSAFE_root.findAll(({ props }) => props.navigation?.navigate)[0]
    .props;
  return triggerEvent(() => navigation.navigate(name, params));
}

export function openRouteDetail(routeId = ROUTE_ID) {
  return openScreen('RouteDetail', { routeId });
}

export async function signInWithEmail(email = 'rider@trofare.test') {
  await fillField('Email address', email);
  await pressButton('Send code');
  await fillField('Sign-in code', api.findSignInCode(email));
  await pressButton('Sign in');
}

/** Reports a fare from the open Route detail. */
export async function reportFare(amountText) {
  await pressButton('Report fare');
  await fillField('Amount paid in GHS', amountText);
  await pressButton('Send report');
}
