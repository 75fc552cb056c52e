import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { FREEZE_CARD_SLUG, test } from './support/app';
import { findLayoutProblems } from './support/layoutProblems';
import { API_ORIGIN } from './support/origins';
import { tourScreens } from './support/screenTour';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
};
const TEXT_SIZES = { default: {}, largest: { fontScale: 3.571, textBoost: 'Extra large' } };
const screenshotDirectory = process.env.SCREENSHOT_DIRECTORY;

async function findAxeViolations(page) {
  const rules = { 'color-contrast-enhanced': { enabled: true } };
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ rules })
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function saveScreenshot(page, name) {
  await page.evaluate(() => document.querySelectorAll('div').forEach((div) => (div.scrollTop = 0)));
  await page.screenshot({ path: `${screenshotDirectory}/${name}.png` });
}

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  for (const [textSizeName, textSize] of Object.entries(TEXT_SIZES)) {
    for (const colorScheme of ['light', 'dark']) {
      const configurationName = `${viewportName}-${textSizeName}-${colorScheme}`;

      test(`every screen passes the audit: ${configurationName}`, async ({ page }) => {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        const problems = [];

        await tourScreens(page, textSize, async (stateName) => {
          if (screenshotDirectory) {
            await saveScreenshot(page, `${configurationName}/${stateName}`);
          }
          const screenProblems = [
            ...(await findLayoutProblems(page)),
            ...(await findAxeViolations(page)),
          ];
          problems.push(...screenProblems.map((problem) => `${stateName}: ${problem}`));
        });

        expect(problems).toEqual([]);
      });
    }
  }
}

for (const path of [`/g/${FREEZE_CARD_SLUG}`, '/g/unknown', '/privacy']) {
  test(`web page ${path} passes axe`, async ({ page }) => {
    await page.goto(API_ORIGIN + path);

    expect(await findAxeViolations(page)).toEqual([]);
  });
}
