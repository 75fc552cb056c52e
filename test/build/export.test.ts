import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runExpo } from './runExpo';

const outputDirectory = mkdtempSync(join(tmpdir(), 'tapalong-export-'));

function readJson(path) {
  return JSON.parse(readFileSync(join(outputDirectory, path), 'utf8'));
}

function getFileSize(path) {
  return statSync(join(outputDirectory, path)).size;
}

beforeAll(() => {
  runExpo(['export', '--source-maps', '--output-dir', outputDirectory]);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s export', (platform) => {
  let metadata;

  beforeAll(() => {
    metadata = readJson('metadata.json').fileMetadata[platform];
  });

  test('has at most 4.8 MB of Hermes bytecode', () => {
    expect(metadata.bundle).toMatch(/\.hbc$/);
    expect(getFileSize(metadata.bundle)).toBeLessThanOrEqual(4_800_000);
  });

  test('has at most 1.5 MB of assets', () => {
    const totalSize = metadata.assets.reduce((total, { path }) => total + getFileSize(path), 0);

    expect(totalSize).toBeLessThanOrEqual(1_500_000);
  });

  test('has no development code', () => {
    const { sources } = readJson(`${metadata.bundle}.map`);

    expect(sources).toContain('/src/App.tsx');
    expect(sources.filter((path) => /^\/(dev|test|e2e)\/|react-native-web/.test(path))).toEqual([]);
  });
});
