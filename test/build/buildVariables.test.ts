import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { HTTPS_ORIGINS, introspectConfig, runExpo, runNodeScript } from './runExpo';

/** Gradle and Xcode run this script to embed the evaluated configuration in the app. */
const EMBED_SCRIPT_PATH = 'node_modules/expo-constants/scripts/getAppConfig.js';
const HTTP_ORIGIN = 'http://lan.test:8000';
const HTTP_ORIGINS = { API_ORIGIN: HTTP_ORIGIN, LINK_ORIGIN: HTTP_ORIGIN };

const outputDirectory = mkdtempSync(join(tmpdir(), 'tapalong-config-'));

function generateEmbeddedConfig(variables) {
  runNodeScript(EMBED_SCRIPT_PATH, [process.cwd(), outputDirectory], variables);
  return JSON.parse(readFileSync(join(outputDirectory, 'app.config'), 'utf8'));
}

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('a release build', () => {
  test('embeds https origins', () => {
    expect(generateEmbeddedConfig(HTTPS_ORIGINS).extra).toEqual({
      apiOrigin: 'https://api.test',
      linkOrigin: 'https://tapalong.test',
    });
  });

  test.each([
    { name: 'API_ORIGIN', NODE_ENV: undefined },
    { name: 'LINK_ORIGIN', NODE_ENV: 'production' },
  ])('rejects an http $name when NODE_ENV is $NODE_ENV', ({ name, NODE_ENV }) => {
    const variables = { ...HTTPS_ORIGINS, [name]: HTTP_ORIGIN, NODE_ENV };

    expect(() => generateEmbeddedConfig(variables)).toThrow(`Set ${name} to an origin`);
  });

  test('rejects http origins when the shell exports NODE_ENV=development', () => {
    const bundleArguments = [
      'export:embed',
      '--platform=android',
      '--dev=false',
      `--bundle-output=${join(outputDirectory, 'index.bundle')}`,
    ];

    expect(() => runExpo(bundleArguments, { ...HTTP_ORIGINS, NODE_ENV: 'development' })).toThrow(
      'Set API_ORIGIN and LINK_ORIGIN to an origin',
    );
  });

  test('rejects missing origins by name', () => {
    expect(() => runExpo(['export'], {})).toThrow('Set API_ORIGIN and LINK_ORIGIN');
  });
});

describe('a development build with http origins', () => {
  const { entitlements, manifest } = introspectConfig(HTTP_ORIGINS);

  test('embeds the origins', () => {
    const config = generateEmbeddedConfig({ ...HTTP_ORIGINS, NODE_ENV: 'development' });

    expect(config.extra).toEqual({ apiOrigin: HTTP_ORIGIN, linkOrigin: HTTP_ORIGIN });
  });

  test('has no iOS entitlement', () => {
    expect(entitlements).toEqual({});
  });

  test('verifies no Android link', () => {
    const filters = manifest.application[0].activity[0]['intent-filter'];

    expect(filters.filter((entry) => entry.$?.['android:autoVerify'])).toEqual([]);
  });
});

test.each(['', '0', '1.5', '2100000001'])('BUILD_NUMBER="%s" is rejected by name', (value) => {
  expect(() => generateEmbeddedConfig({ ...HTTPS_ORIGINS, BUILD_NUMBER: value })).toThrow(
    `Set BUILD_NUMBER to an integer from 1 to 2100000000, got "${value}"`,
  );
});
