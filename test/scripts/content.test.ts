import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { GUIDES_DIRECTORY } from '../../scripts/illustrations/constants';
import {
  listGuideSlugs,
  loadSharedScreens,
  loadStepSources,
} from '../../scripts/illustrations/guideFiles';
import { assertLabelsQuoted, MAX_GUIDE_BYTES } from '../../scripts/illustrations/rules';
import { renderScreen } from '../../scripts/illustrations/templates/screen';
import { readYamlFile } from '../../scripts/illustrations/yamlFiles';

const guideSchema = v.object({
  exampleQueries: v.array(v.string()),
  steps: v.array(v.object({ image: v.string(), highlight: v.optional(v.object({})) })),
});

const sharedScreens = loadSharedScreens();

describe.each(listGuideSlugs())('%s', (slug) => {
  const guideDirectory = path.join(GUIDES_DIRECTORY, slug);
  const guide = readYamlFile(path.join(guideDirectory, 'guide.yaml'), guideSchema);
  const stepSources = loadStepSources(slug, sharedScreens);

  test('quotes every marked label', () => {
    for (const { text, screen } of stepSources) {
      expect(() => assertLabelsQuoted(text, screen.mark)).not.toThrow();
    }
  });

  test('has a highlight on exactly the marked steps', () => {
    const expected = stepSources.map(({ screen }) => screen.mark.length > 0);

    expect(guide.steps.map((step) => step.highlight !== undefined)).toEqual(expected);
  });

  test('references only icons and artwork that exist', () => {
    expect(() => stepSources.map(({ screen }) => renderScreen(screen))).not.toThrow();
  });

  test('has exactly the image files that its steps name', () => {
    const fileNames = readdirSync(guideDirectory).filter((name) => name.endsWith('.webp'));

    expect(fileNames.sort()).toEqual(guide.steps.map((step) => step.image).sort());
  });

  test('keeps its images within the size limit', () => {
    const byteCount = guide.steps
      .map((step) => statSync(path.join(guideDirectory, step.image)).size)
      .reduce((total, size) => total + size, 0);

    expect(byteCount).toBeLessThanOrEqual(MAX_GUIDE_BYTES);
  });

  test('has at least eight example queries', () => {
    expect(guide.exampleQueries.length).toBeGreaterThanOrEqual(8);
  });
});
