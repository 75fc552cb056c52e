import { readdirSync } from 'node:fs';
import path from 'node:path';

import { parseDocument } from 'yaml';
import { z } from 'zod';

import { GUIDES_DIRECTORY, SOURCES_DIRECTORY } from './constants';
import type { Highlight } from './rules';
import { type Screen, screenSchema } from './screenSchema';
import { readYamlFile, validateValue } from './yamlFiles';

/** Only the fields that the renderer reads. The server's importer validates the rest. */
const guideSchema = z.object({ steps: z.array(z.object({ text: z.string() })) });

const sharedScreensSchema = z.record(z.string(), z.looseObject({}));

const screensFileSchema = z.strictObject({
  defaults: z.looseObject({}).optional(),
  screens: z.array(z.looseObject({ extends: z.string().optional() })),
});

type SharedScreens = z.infer<typeof sharedScreensSchema>;
type ScreensFile = z.infer<typeof screensFileSchema>;

export interface StepSource {
  text: string;
  screen: Screen;
}

export interface RenderedStep {
  text: string;
  image: Buffer;
  highlight: Highlight | undefined;
}

export function listGuideSlugs(): string[] {
  return readdirSync(GUIDES_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

/** `index` is 0-based; the file name is 1-based. */
export function getImageFileName(index: number): string {
  return `step-${index + 1}.webp`;
}

/** `index` is 0-based; the step in the result is 1-based. */
export function formatStepLocation(slug: string, index: number): string {
  return `content/guides/${slug}/screens.yaml, step ${index + 1}`;
}

/** Merges by top-level key: `defaults`, then the screen named by `extends`, then the entry. */
export function resolveScreens(
  slug: string,
  { defaults, screens }: ScreensFile,
  sharedScreens: SharedScreens,
): Screen[] {
  return screens.map(({ extends: baseName, ...overrides }, index) => {
    const location = formatStepLocation(slug, index);
    const baseScreen = baseName === undefined ? {} : sharedScreens[baseName];
    if (baseScreen === undefined) {
      throw new Error(`${location}: extends names an unknown shared screen, "${baseName}"`);
    }
    return validateValue(screenSchema, { ...defaults, ...baseScreen, ...overrides }, location);
  });
}

export function loadStepSources(slug: string): StepSource[] {
  const guideDirectory = path.join(GUIDES_DIRECTORY, slug);
  const { steps } = readYamlFile(path.join(guideDirectory, 'guide.yaml'), guideSchema);
  const screensFile = readYamlFile(path.join(guideDirectory, 'screens.yaml'), screensFileSchema);
  const screens = resolveScreens(slug, screensFile, loadSharedScreens());
  if (screens.length > steps.length) {
    throw new Error(`${formatStepLocation(slug, steps.length)}: guide.yaml has no such step`);
  }
  return steps.map(({ text }, index) => {
    const screen = screens[index];
    if (screen === undefined) {
      throw new Error(`${formatStepLocation(slug, index)}: screen is missing`);
    }
    return { text, screen };
  });
}

/** Returns `guideYaml` with each step's generated fields set. Comments and key order are kept. */
export function setImageFields(guideYaml: string, highlights: (Highlight | undefined)[]): string {
  const document = parseDocument(guideYaml);
  highlights.forEach((highlight, index) => {
    document.setIn(['steps', index, 'image'], getImageFileName(index));
    document.setIn(['steps', index, 'imageKind'], 'illustration');
    if (highlight === undefined) {
      document.deleteIn(['steps', index, 'highlight']);
    } else {
      document.setIn(['steps', index, 'highlight'], document.createNode(highlight, { flow: true }));
    }
  });
  return document.toString({ lineWidth: 0 });
}

function loadSharedScreens(): SharedScreens {
  const directory = path.join(SOURCES_DIRECTORY, 'screens');
  const entries = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.yaml'))
    .map((fileName) => readYamlFile(path.join(directory, fileName), sharedScreensSchema))
    .flatMap((screens) => Object.entries(screens));
  return Object.fromEntries(entries);
}
