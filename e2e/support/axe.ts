import axe from 'axe-core';

export const ALL_AXE_RULES = { rules: { 'color-contrast-enhanced': { enabled: true } } };
export const CONTRAST_AXE_RULES = { runOnly: ['color-contrast', 'color-contrast-enhanced'] };

/** Returns a description of each violation. axe is loaded once a page, because that is slow. */
export async function findAxeViolations(page, options = ALL_AXE_RULES) {
  if (await page.evaluate(() => window.axe === undefined)) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async (runOptions) => {
    const { violations } = await window.axe.run({ ...runOptions, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }, options);
}
