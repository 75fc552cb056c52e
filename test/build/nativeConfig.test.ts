import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

import { introspectConfig } from './runExpo';

const { infoPlist, entitlements, manifest } = introspectConfig();
const [application] = manifest.application;
const [mainActivity] = application.activity;

function readContentFile(name) {
  return parse(readFileSync(`content/${name}`, 'utf8'));
}

test('iOS has no usage string', () => {
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('iOS associates the link domain', () => {
  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:tapalong.test',
  ]);
});

test('iOS has no other entitlement', () => {
  expect(Object.keys(entitlements)).toEqual(['com.apple.developer.associated-domains']);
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

describe('target apps', () => {
  const { apps } = readContentFile('apps.yaml');

  test('Android queries each androidPackage in apps.yaml', () => {
    const packageNames = manifest.queries
      .flatMap((query) => query.package ?? [])
      .map((entry) => entry.$['android:name']);

    expect(packageNames).toContain('com.nhs.online.nhsonline');
    expect(packageNames).toEqual(apps.flatMap((app) => app.androidPackage ?? []));
  });

  test("Android keeps the template's query for web browsers", () => {
    const intents = manifest.queries.flatMap((query) => query.intent ?? []);

    expect(intents.map((intent) => intent.data[0].$['android:scheme'])).toEqual(['https']);
  });

  test('iOS queries the scheme of each iosUrl in apps.yaml', () => {
    const expectedSchemes = apps.flatMap((app) => app.iosUrl?.split(':')[0] ?? []);

    expect(infoPlist.LSApplicationQueriesSchemes).toContain('whatsapp');
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(expectedSchemes);
  });

  test("no bank's app has an iosUrl", () => {
    const bankSlugs = readContentFile('organisations.yaml')
      .organisations.filter((organisation) => organisation.topic === 'banking')
      .map((organisation) => organisation.slug);

    const bankApps = apps.filter((app) => bankSlugs.includes(app.slug));

    expect(bankApps.map((app) => app.slug)).toContain('barclays');
    expect(bankApps.filter((app) => app.iosUrl)).toEqual([]);
  });
});
