import { expect } from '@playwright/test';

import { test } from './support/app';
import { ALL_AXE_RULES, CONTRAST_AXE_RULES, findAxeViolations } from './support/axe';
import { findLayoutProblems } from './support/layoutProblems';
import { tourScreens } from './support/screenTour';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
};
const TEXT_SIZES = { default: {}, largest: { fontScale: 3.571, textBoost: 'Extra large' } };
// Only colours differ in the dark scheme.
const AXE_OPTIONS_BY_SCHEME = { dark: CONTRAST_AXE_RULES, light: ALL_AXE_RULES };
const screenshotDirectory = process.env.SCREENSHOT_DIRECTORY;

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const expectedColor = colorScheme === 'dark' ? 'rgb(13, 24, 48)' : 'rgb(251, 246, 234)';
  await expect(page.locator('[role=main]').last()).toHaveCSS('background-color', expectedColor);
}

/** axe compares a button's name with its visible text, which a half-scrolled caption would cut. */
function revealImageCaption(page) {
  return page.evaluate(() =>
    document.querySelector('[aria-label$=Enlarge]')?.scrollIntoView({ block: 'end' }),
  );
}

async function saveScreenshot(page, name) {
  await page.evaluate(() => document.querySelectorAll('div').forEach((div) => (div.scrollTop = 0)));
  await page.screenshot({ path: `${screenshotDirectory}/${name}.png` });
}

async function collectProblems(page, textSize, findProblems) {
  const problems = [];
  await tourScreens(page, textSize, async (stateName) => {
    problems.push(...(await findProblems(stateName)).map((problem) => `${stateName}: ${problem}`));
  });
  return problems;
}

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  for (const [textSizeName, textSize] of Object.entries(TEXT_SIZES)) {
    const configurationName = `${viewportName}-${textSizeName}`;

    test(`every screen passes the audit in light and dark: ${configurationName}`, async ({
      page,
    }) => {
      await page.setViewportSize(viewport);

      const problems = await collectProblems(page, textSize, async (stateName) => {
        const stateProblems = await findLayoutProblems(page);
        await revealImageCaption(page);
        for (const [colorScheme, axeOptions] of Object.entries(AXE_OPTIONS_BY_SCHEME)) {
          await setColorScheme(page, colorScheme);
          stateProblems.push(...(await findAxeViolations(page, axeOptions)));
          if (screenshotDirectory) {
            await saveScreenshot(page, `${configurationName}-${colorScheme}/${stateName}`);
          }
        }
        return stateProblems;
      });

      expect(problems).toEqual([]);
    });
  }
}

// The largest scales at which a 390-point window still has rows, and icons beside text.
for (const fontScale of [1.21, 1.52]) {
  test(`no screen has a layout problem at scale ${fontScale}`, async ({ page }) => {
    expect(await collectProblems(page, { fontScale }, () => findLayoutProblems(page))).toEqual([]);
  });
}
