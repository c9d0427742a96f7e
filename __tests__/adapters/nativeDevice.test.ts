import { Appearance, AppState, Linking, Platform } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';
import { nativeDevice } from '../../src/adapters/device/nativeDevice';

jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));

it.each([
  [{ languageTag: 'tr', isRTL: false }, 'tr'],
  [undefined, 'en'],
])('prefers, for the best match %j, the language %s', (match, language) => {
  findBestLanguageTag.mockReturnValue(match);

  expect(nativeDevice.getPreferredLanguage()).toBe(language);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('sets the appearance %s as the colour scheme %s', (appearance, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeDevice.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
});

it.each([
  ['ios', 'apps.apple.com'],
  ['android', 'play.google.com'],
])('on %s, manages subscriptions at %s', async (os, host) => {
  jest.replaceProperty(Platform, 'OS', os);

  await nativeDevice.openSubscriptionSettings();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining(host));
});

it('reports only the active state as the foreground', () => {
  const listener = jest.fn();
  nativeDevice.subscribeToForeground(listener);

  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);

  expect(listener).toHaveBeenCalledTimes(1);
});
