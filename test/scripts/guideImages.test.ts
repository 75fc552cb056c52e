import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { GUIDES_DIRECTORY } from '../../scripts/illustrations/constants';
import { loadSharedScreens, loadStepSources } from '../../scripts/illustrations/guideFiles';
import { assertLabelsQuoted, MAX_GUIDE_BYTES } from '../../scripts/illustrations/rules';
import { renderScreen } from '../../scripts/illustrations/templates/screen';
import { type CommittedGuide, loadCommittedGuides } from './committedGuides';

const sharedScreens = loadSharedScreens();

function getAllowedDevices({ organisation, platform }: CommittedGuide): string[] {
  if (organisation === 'samsung') {
    return ['samsung'];
  }
  if (platform === 'android') {
    return ['android', 'android-buttons'];
  }
  return platform === 'ios' ? ['ios'] : ['ios', 'android'];
}

describe.each(loadCommittedGuides())('$slug', (guide) => {
  const guideDirectory = path.join(GUIDES_DIRECTORY, guide.slug);
  const stepSources = loadStepSources(guide.slug, sharedScreens);

  test('quotes every marked label', () => {
    for (const { text, screen } of stepSources) {
      expect(() => assertLabelsQuoted(text, screen.mark)).not.toThrow();
    }
  });

  test('has a mark and a highlight on every step', () => {
    expect(
      stepSources.filter(({ screen }) => screen.mark.length === 0).map(({ text }) => text),
    ).toEqual([]);
    expect(guide.steps.filter((step) => step.highlight === undefined)).toEqual([]);
  });

  test('is drawn on the device that it is for', () => {
    for (const { screen } of stepSources) {
      expect(getAllowedDevices(guide)).toContain(screen.device);
    }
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
});
