import { runExpo } from './runExpo';

const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;
const [mainActivity] = application.activity;

test('iOS has no usage string', () => {
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('iOS associates the link domain', () => {
  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:tapalong.test',
  ]);
});

test("netinfo's Wi-Fi permission is removed", () => {
  expect(manifest['uses-permission']).toContainEqual({
    $: { 'android:name': 'android.permission.ACCESS_WIFI_STATE', 'tools:node': 'remove' },
  });
});

test("the app's Android manifest requests only internet access", () => {
  const names = manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);

  expect(names).toEqual(['android.permission.INTERNET']);
});

test('Android backup is off', () => {
  expect(application.$['android:allowBackup']).toBe('false');
});

test('Android verifies guide links', () => {
  const filter = mainActivity['intent-filter'].find((entry) => entry.$?.['android:autoVerify']);

  expect(filter.data[0].$).toEqual({
    'android:scheme': 'https',
    'android:host': 'tapalong.test',
    'android:pathPrefix': '/g/',
  });
});

test.each(['fontScale', 'density', 'fontWeightAdjustment'])(
  'an Android %s change does not restart the activity',
  (change) => {
    expect(mainActivity.$['android:configChanges'].split('|')).toContain(change);
  },
);
