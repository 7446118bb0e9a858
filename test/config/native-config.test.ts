import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../dev/expo-cli';

/** Each Android permission of the built app, with what needs it. */
const PERMISSION_USES = {
  ACCESS_NETWORK_STATE: 'retrying when the network returns',
  ACCESS_WIFI_STATE: 'retrying when the network returns',
  BLUETOOTH: 'headsets in calls before Android 12',
  BLUETOOTH_CONNECT: 'headsets in calls',
  CAMERA: 'photos and calls',
  DETECT_SCREEN_CAPTURE: 'expo-screen-capture, which needs it to start on Android 14',
  INTERNET: 'the server',
  MODIFY_AUDIO_SETTINGS: 'the speaker in calls',
  RECORD_AUDIO: 'calls',
  USE_BIOMETRIC: 'the app lock',
  USE_FINGERPRINT: 'the app lock before Android 9',
  VIBRATE: 'haptics',
  WAKE_LOCK: 'keeping the screen on in calls',
};

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function introspectConfig(projectDirectory) {
  const output = execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
    { cwd: projectDirectory, env: EXPO_ENVIRONMENT, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

/** Gradle merges these into the manifest at build time, so introspection does not show them. */
function listLibraryPermissions() {
  return Object.keys(readJson('package.json').dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? []);
}

function pickPermissionTexts(strings) {
  const entries = Object.entries(strings).filter(([key]) => key.endsWith('UsageDescription'));
  return Object.fromEntries(entries);
}

const config = introspectConfig('.');
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const intentFilters = manifest.application[0].activity[0]['intent-filter'];

function listIntentData(action) {
  return intentFilters
    .filter((filter) => filter.action[0].$['android:name'] === `android.intent.action.${action}`)
    .flatMap((filter) => filter.data ?? [])
    .map((data) => data.$);
}

test('both platforms have the same application identifier', () => {
  assert.equal(config.ios.bundleIdentifier, 'com.traklin.app');
  assert.equal(config.android.package, 'com.traklin.app');
});

test('both platforms open traklin:// links', () => {
  assert.ok(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('traklin'));
  assert.deepEqual(listIntentData('VIEW'), [{ 'android:scheme': 'traklin' }]);
});

test('Android offers the app as a share target for text only', () => {
  assert.deepEqual(listIntentData('SEND'), [{ 'android:mimeType': 'text/plain' }]);
  assert.deepEqual(listIntentData('SEND_MULTIPLE'), []);
});

test('the iOS app and its share extension have the same app group', () => {
  const [extension] = config.extra.eas.build.experimental.ios.appExtensions;
  const groupsKey = 'com.apple.security.application-groups';

  assert.deepEqual(ios.entitlements[groupsKey], [ios.infoPlist.ExpoShareIntoAppGroupId]);
  assert.deepEqual(extension.entitlements[groupsKey], ios.entitlements[groupsKey]);
});

test('the iOS permission texts are the English translations, not plugin defaults', () => {
  assert.deepEqual(pickPermissionTexts(ios.infoPlist), readJson(config.locales.en).ios);
});

test('every iOS permission text has a Hebrew translation', () => {
  const hebrewTexts = readJson(config.locales.he).ios;

  for (const key of Object.keys(pickPermissionTexts(ios.infoPlist))) {
    assert.match(hebrewTexts[key], /\p{Script=Hebrew}/u, key);
  }
});

test('Android requests only permissions that the app uses', () => {
  const declarations = manifest['uses-permission'].map((permission) => permission.$);
  const permissions = new Set(listLibraryPermissions());
  for (const declaration of declarations) {
    if (declaration['tools:node'] === 'remove') permissions.delete(declaration['android:name']);
    else permissions.add(declaration['android:name']);
  }

  const expected = Object.keys(PERMISSION_USES).map((name) => `android.permission.${name}`);
  assert.deepEqual([...permissions].sort(), expected);
});

test('iOS keeps call audio running in the background', () => {
  assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['audio']);
});

test('AsyncStorage may grow to 200 MB on Android', () => {
  const property = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');

  assert.equal(property.value, '200');
});

test('every file that app.json names exists', () => {
  const paths = readFileSync('app.json', 'utf8').match(/\.\/[\w./-]+/g);

  assert.deepEqual(
    paths.filter((path) => !existsSync(path)),
    [],
  );
});

test('the development build requests the same permissions as production', () => {
  const development = introspectConfig('dev/phone')._internal.modResults.android.manifest.manifest;

  assert.deepEqual(development['uses-permission'], manifest['uses-permission']);
});
