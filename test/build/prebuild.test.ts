/** Covers the native source files and resources, which `expo config` does not introspect. */
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { XML } from 'expo/config-plugins';
import sharp from 'sharp';

import { runExpo } from './runExpo';

const INPUT_PATHS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'content/apps.yaml'];
const ANDROID_MAIN = 'android/app/src/main';

const projectDirectory = mkdtempSync(join(tmpdir(), 'tapalong-prebuild-'));

function readProjectFile(path) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

beforeAll(() => {
  INPUT_PATHS.forEach((path) => cpSync(path, join(projectDirectory, path), { recursive: true }));
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  writeFileSync(
    join(projectDirectory, '.env'),
    'API_ORIGIN=https://api.test\nLINK_ORIGIN=https://tapalong.test\nBUILD_NUMBER=42\n',
  );
  runExpo(['prebuild', projectDirectory, '--no-install'], {});
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('prebuild leaves package.json unchanged', () => {
  expect(readProjectFile('package.json')).toBe(readFileSync('package.json', 'utf8'));
});

describe('the iOS project', () => {
  test('takes CFBundleVersion from BUILD_NUMBER', () => {
    expect(readProjectFile('ios/Tapalong/Info.plist')).toMatch(
      /<key>CFBundleVersion<\/key>\s*<string>42</,
    );
  });

  test("declares Expo's scene delegate", () => {
    expect(readProjectFile('ios/Tapalong/Info.plist')).toMatch(
      /<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
    );
  });

  test('leaves starting React Native to the scene delegate', () => {
    const appDelegate = readProjectFile('ios/Tapalong/AppDelegate.swift');

    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });
});

describe('the Android project', () => {
  test('takes versionCode from BUILD_NUMBER', () => {
    expect(readProjectFile('android/app/build.gradle')).toMatch(/^\s*versionCode 42$/m);
  });

  test('assigns no signing key to the release build type', () => {
    const buildScript = readProjectFile('android/app/build.gradle');

    expect(buildScript).toContain('release {');
    expect(buildScript).not.toMatch(/\bsigningConfig\b/);
  });

  test('moves the task to the background on Back, on every Android version', () => {
    const mainActivity = readProjectFile(`${ANDROID_MAIN}/java/uk/tapalong/app/MainActivity.kt`);

    expect(mainActivity).toContain(`
  override fun invokeDefaultOnBackPressed() {
    if (!moveTaskToBack(false)) {
      super.invokeDefaultOnBackPressed()
    }
  }
}`);
  });

  test('references the data extraction rules', () => {
    expect(readProjectFile(`${ANDROID_MAIN}/AndroidManifest.xml`)).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes every domain from %s', async (mode) => {
    const { 'data-extraction-rules': rules } = await XML.parseXMLAsync(
      readProjectFile(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`),
    );

    expect(rules[mode][0].exclude.map((rule) => rule.$)).toEqual([
      { domain: 'root', path: '.' },
      { domain: 'file', path: '.' },
      { domain: 'database', path: '.' },
      { domain: 'sharedpref', path: '.' },
      { domain: 'external', path: '.' },
      { domain: 'device_root', path: '.' },
      { domain: 'device_file', path: '.' },
      { domain: 'device_database', path: '.' },
      { domain: 'device_sharedpref', path: '.' },
    ]);
  });

  test('has an ic_step icon with both opaque and transparent pixels', async () => {
    const iconPath = join(projectDirectory, ANDROID_MAIN, 'res/drawable-xxxhdpi/ic_step.png');

    const { channels } = await sharp(iconPath).stats();

    const [, , , alphaChannel] = channels;
    expect(alphaChannel).toMatchObject({ min: 0, max: 255 });
  });
});
