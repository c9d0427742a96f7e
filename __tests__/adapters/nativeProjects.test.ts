// The native projects repeat a few facts of the JavaScript side, and nothing compiles them in CI.
import { readdirSync, readFileSync } from 'node:fs';
import { name as appName, version } from '../../app.json';

const INFO_PLIST = 'ios/Sayfa/Info.plist';
const XCODE_PROJECT = 'ios/Sayfa.xcodeproj/project.pbxproj';
const APP_GRADLE = 'android/app/build.gradle';

function readText(path) {
  return readFileSync(path, 'utf8');
}

it('registers exactly the bundled template fonts with iOS', () => {
  const registeredFonts = readText(INFO_PLIST).match(/(?<=<string>ttf\/)[^<]+/g);

  expect(registeredFonts.sort()).toEqual(readdirSync('assets/fonts/ttf').sort());
});

it.each([
  ['ios/Sayfa/SceneDelegate.swift', `withModuleName: "${appName}"`],
  ['android/app/src/main/java/com/sayfa/cv/MainActivity.kt', `String = "${appName}"`],
])('starts the registered component in %s', (path, expectedText) => {
  expect(readText(path)).toContain(expectedText);
});

it.each([
  [XCODE_PROJECT, `MARKETING_VERSION = ${version};`],
  [APP_GRADLE, `versionName "${version}"`],
])('has the version of app.json in %s', (path, expectedText) => {
  expect(readText(path)).toContain(expectedText);
});

it('compiles every Swift file', () => {
  const compiledNames = new Set(readText(XCODE_PROJECT).match(/\w+\.swift(?= in Sources)/g));
  const swiftNames = readdirSync('ios/Sayfa').filter(name => name.endsWith('.swift'));

  expect(compiledNames).toEqual(new Set(swiftNames));
});

it.each(['en', 'tr'])('words every iOS usage description in %s', language => {
  const usageKey = /NS\w+UsageDescription/g;

  expect(readText(`ios/Sayfa/${language}.lproj/InfoPlist.strings`).match(usageKey)).toEqual(
    readText(INFO_PLIST).match(usageKey),
  );
});

it('has no App Transport Security exception in a release build', () => {
  expect(readText(INFO_PLIST)).not.toMatch(/NSAllowsLocalNetworking|NSExceptionDomains/);
});

// A recreated activity mounts a new `App`, whose store has no unsaved draft.
it.each(['fontScale', 'locale', 'uiMode'])('keeps the Android activity when %s changes', name => {
  expect(readText('android/app/src/main/AndroidManifest.xml')).toMatch(
    new RegExp(`android:configChanges="[^"]*\\b${name}\\b`),
  );
});
