import { readdirSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';
import { parseDocument } from 'yaml';

import { GUIDES_DIRECTORY, SOURCES_DIRECTORY } from './constants';
import type { Highlight } from './rules';
import { type Screen, screenSchema } from './screenSchema';
import { readYamlFile, validateValue } from './yamlFiles';

/** Only the fields that the renderer reads. The server's importer validates the rest. */
const guideSchema = v.object({ steps: v.array(v.object({ text: v.string() })) });

const partialScreenSchema = v.looseObject({ extends: v.optional(v.string()) });
const sharedScreensSchema = v.record(v.string(), partialScreenSchema);

const screensFileSchema = v.strictObject({
  defaults: v.optional(v.looseObject({})),
  screens: v.array(partialScreenSchema),
});

type PartialScreen = v.InferOutput<typeof partialScreenSchema>;
type ScreensFile = v.InferOutput<typeof screensFileSchema>;
export type SharedScreens = v.InferOutput<typeof sharedScreensSchema>;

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
  return screens.map((entry, index) => {
    const location = formatStepLocation(slug, index);
    const screen = { ...defaults, ...mergeBaseScreens(entry, sharedScreens, location) };
    return validateValue(screenSchema, screen, location);
  });
}

/** Follows `extends` recursively. `visitedNames` holds the shared screens already followed. */
function mergeBaseScreens(
  { extends: baseName, ...overrides }: PartialScreen,
  sharedScreens: SharedScreens,
  location: string,
  visitedNames: string[] = [],
): Record<string, unknown> {
  if (baseName === undefined) {
    return overrides;
  }
  const baseScreen = sharedScreens[baseName];
  if (baseScreen === undefined) {
    throw new Error(`${location}: extends names an unknown shared screen, "${baseName}"`);
  }
  if (visitedNames.includes(baseName)) {
    throw new Error(`${location}: shared screen "${baseName}" extends itself`);
  }
  return {
    ...mergeBaseScreens(baseScreen, sharedScreens, location, [...visitedNames, baseName]),
    ...overrides,
  };
}

export function loadStepSources(slug: string, sharedScreens: SharedScreens): StepSource[] {
  const guideDirectory = path.join(GUIDES_DIRECTORY, slug);
  const { steps } = readYamlFile(path.join(guideDirectory, 'guide.yaml'), guideSchema);
  const screensFile = readYamlFile(path.join(guideDirectory, 'screens.yaml'), screensFileSchema);
  const screens = resolveScreens(slug, screensFile, sharedScreens);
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

export function loadSharedScreens(
  directory: string = path.join(SOURCES_DIRECTORY, 'screens'),
): SharedScreens {
  const sharedScreens: SharedScreens = {};
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.yaml'))) {
    const screens = readYamlFile(path.join(directory, fileName), sharedScreensSchema);
    const duplicateName = Object.keys(screens).find((name) => name in sharedScreens);
    if (duplicateName !== undefined) {
      throw new Error(`${fileName}: shared screen "${duplicateName}" is also in another file`);
    }
    Object.assign(sharedScreens, screens);
  }
  return sharedScreens;
}
