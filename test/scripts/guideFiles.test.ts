import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parse } from 'yaml';

import {
  loadSharedScreens,
  resolveScreens,
  setImageFields,
} from '../../scripts/illustrations/guideFiles';

describe('resolveScreens', () => {
  test('prefers the entry to the shared screen, and the shared screen to the defaults', () => {
    const screensFile = {
      defaults: { theme: 'ios', device: 'android', url: 'defaults.example' },
      screens: [{ extends: 'start', url: 'entry.example' }],
    };
    const sharedScreens = { start: { theme: 'gov', url: 'shared.example' } };

    const screens = resolveScreens('example-guide', screensFile, sharedScreens);

    expect(screens).toMatchObject([{ device: 'android', theme: 'gov', url: 'entry.example' }]);
  });

  test('follows a shared screen that extends another', () => {
    const sharedScreens = {
      base: { theme: 'gov', url: 'base.example' },
      derived: { extends: 'base', url: 'derived.example' },
    };

    const screens = resolveScreens(
      'example-guide',
      { screens: [{ extends: 'derived' }] },
      sharedScreens,
    );

    expect(screens).toMatchObject([{ theme: 'gov', url: 'derived.example' }]);
  });

  test('rejects a cycle of shared screens', () => {
    const sharedScreens = { first: { extends: 'second' }, second: { extends: 'first' } };

    expect(() =>
      resolveScreens('example-guide', { screens: [{ extends: 'first' }] }, sharedScreens),
    ).toThrow('shared screen "first" extends itself');
  });

  test('reads a bare string in mark as a fixed label', () => {
    const screensFile = { screens: [{ theme: 'ios', mark: ['Settings'] }] };

    const screens = resolveScreens('example-guide', screensFile, {});

    expect(screens).toMatchObject([{ mark: [{ label: 'Settings' }] }]);
  });

  test('names the file and step of an invalid screen', () => {
    const screensFile = { screens: [{ theme: 'ios' }, { theme: 'unknown' }] };

    expect(() => resolveScreens('example-guide', screensFile, {})).toThrow(
      'content/guides/example-guide/screens.yaml, step 2',
    );
  });

  test.each([
    ['an unknown shared screen', { extends: 'missing' }, 'unknown shared screen, "missing"'],
    ['an unknown block type', { body: [{ banner: 'Hello' }] }, 'body.0.banner: Unknown key'],
    ['a theme without a stylesheet', { theme: 'missing' }, 'has no file "missing.css"'],
    ['an unknown icon', { footer: [{ toolbar: ['missing'] }] }, 'has no file "missing.svg"'],
    ['unknown artwork', { backdrop: ['missing'] }, 'artwork has no file "missing.svg"'],
    ['a gesture without artwork', { gesture: 'missing' }, 'has no file "gesture-missing.svg"'],
    ['a block with two types', { body: [{ heading: 'A', text: 'B' }] }, 'exactly one key'],
    ['a target of two kinds', { mark: [{ label: 'A', control: 'switch' }] }, 'exactly one of'],
  ])('rejects %s', (_description, screen, expectedMessage) => {
    const screensFile = { defaults: { theme: 'ios' }, screens: [screen] };

    expect(() => resolveScreens('example-guide', screensFile, {})).toThrow(expectedMessage);
  });
});

describe('loadSharedScreens', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'shared-screens-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  test('rejects a name that two files define', () => {
    writeFileSync(path.join(directory, 'first.yaml'), 'home: { theme: ios }');
    writeFileSync(path.join(directory, 'second.yaml'), 'home: { theme: android }');

    expect(() => loadSharedScreens(directory)).toThrow('second.yaml: shared screen "home"');
  });
});

describe('setImageFields', () => {
  const highlight = { x: 0.1, y: 0.2, w: 0.3, h: 0.4 };

  test('adds the image, its kind and the highlight to a step', () => {
    const actual = setImageFields('steps:\n  - text: Tap.\n', [highlight]);

    expect(parse(actual)).toEqual({
      steps: [{ text: 'Tap.', image: 'step-1.webp', imageKind: 'illustration', highlight }],
    });
  });

  test('removes the highlight of a step that is no longer marked', () => {
    const guideYaml = setImageFields('steps:\n  - text: Tap.\n', [highlight]);

    expect(setImageFields(guideYaml, [undefined])).not.toContain('highlight');
  });

  test('keeps the existing formatting', () => {
    const guideYaml = `# Comment\nsummary: ${'word '.repeat(40)}end\nsteps:\n  - text: 'Tap.'\n`;

    expect(setImageFields(guideYaml, [highlight])).toContain(guideYaml);
  });

  test('is idempotent', () => {
    const expected = setImageFields('steps:\n  - text: Tap.\n', [highlight]);

    expect(setImageFields(expected, [highlight])).toBe(expected);
  });
});
