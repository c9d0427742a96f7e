import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createBlankCv } from '../../src/cv/blankCv';
import { createFakeServer } from './fakeServer';
import { createPhone } from './fakeServerPhone';

/** A blank English CV titled "Main", with `fields` set. */
export function createCv(fields = {}) {
  return { ...createBlankCv('Main', 'en'), ...fields };
}

/** The fakes answer without timers, so one turn of the event loop finishes what has started. */
export async function flushPendingWork() {
  await act(() => new Promise(resolve => setImmediate(resolve)));
}

/** Starts the app on `services`, which hold the phone's storage. */
async function launchApp(services) {
  render(<App services={services} />);
  await flushPendingWork();
}

/** Force-quits the app and starts it again: memory is lost, storage stays. */
export async function relaunchApp(services) {
  screen.unmount();
  await launchApp(services);
}

/** Renders the real app over fake services and the fake server, by default on the loaded list. */
export async function renderApp({
  cvs = [],
  server = createFakeServer(),
  services: serviceOverrides = {},
  isSignedIn = true,
  isOnline = true,
  language = 'en',
} = {}) {
  const phone = createPhone(server, serviceOverrides);
  const { services } = phone;
  const storedCvs = cvs.map(fields => server.seedCv(createCv(fields)));
  services.device.getPreferredLanguage.mockReturnValue(language);
  if (isSignedIn) {
    server.setAccount({ user: { uiLanguage: language } });
    await phone.signIn();
    phone.quit();
  }
  services.network.setOnline(isOnline);
  await launchApp(services);
  return { server, services, phone, storedCvs };
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushPendingWork();
}

export async function setOnline(services, isOnline: boolean) {
  act(() => services.network.setOnline(isOnline));
  await flushPendingWork();
}

/** A card's accessible name is its title, a comma, and its details. */
function getCvCardName(title: string): RegExp {
  return new RegExp(`^${title.replace(/[^\p{L}\p{N} ]/gu, character => `[${character}]`)},`, 'u');
}

export async function openCv(title: string) {
  await pressButton(getCvCardName(title));
}

export function getCvCard(title: string) {
  return screen.getByRole('button', { name: getCvCardName(title) });
}

/** Runs a card's action as a screen reader does. */
export async function runCardAction(title: string, actionName: 'duplicate' | 'delete') {
  fireEvent(getCvCard(title), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushPendingWork();
}
