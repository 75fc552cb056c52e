import { readdirSync } from 'node:fs';

import { expect } from '@playwright/test';

import { PRESS_LOCK_MS } from '../src/utils/pressLock';
import {
  fetchJson,
  getHeading,
  getVisibleText,
  pressButtons,
  pressControl,
  signIn,
  test,
} from './support/app';
import { findLayoutProblems } from './support/layoutProblems';

const TOPIC_IDS = ['banking', 'health', 'council-and-government', 'travel', 'phone-basics'];
const slugs = readdirSync('content/guides');

async function fetchStarterGuides() {
  return (await fetchJson('/catalogue')).guides.filter(({ slug }) => slugs.includes(slug));
}

/** Skips Playwright's actionability checks, which would dominate the time of 900 presses. */
async function dispatchPress(page, label) {
  await page.locator(`[aria-label="${label}"]`).last().dispatchEvent('click');
  await page.clock.fastForward(PRESS_LOCK_MS);
}

function waitForStep(page, step) {
  return page.waitForFunction(({ text, imageWidth }) => {
    const image = [...document.querySelectorAll('[data-testid=step-image] img')].at(-1);
    // The browser does not load an image that is far below the window.
    image?.scrollIntoView();
    return (
      image?.naturalWidth === imageWidth &&
      document.body.textContent.replaceAll('\u00A0', ' ').includes(text)
    );
  }, step);
}

async function followGuide(page, slug) {
  const { steps } = await fetchJson(`/guides/${slug}`);
  await page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/g/${slug}`);
  await getVisibleText(page, 'Works offline').waitFor();
  expect.soft(await findLayoutProblems(page), slug).toEqual([]);
  await dispatchPress(page, 'Start');
  for (const step of steps) {
    await waitForStep(page, step);
    expect.soft(await findLayoutProblems(page), `${slug} step ${step.index}`).toEqual([]);
    await dispatchPress(page, step.index === steps.length ? 'Finish' : 'Continue');
  }
  await expect(getHeading(page, 'You finished')).toBeVisible();
  expect.soft(await findLayoutProblems(page), `${slug} Done`).toEqual([]);
}

test('the starter catalogue has 150 guides in five topics', async () => {
  const guides = await fetchStarterGuides();

  expect(guides).toHaveLength(150);
  expect(new Set(guides.map((guide) => guide.topicId))).toEqual(new Set(TOPIC_IDS));
});

for (const topicId of TOPIC_IDS) {
  test(`every ${topicId} guide can be followed to Done on a small phone at the largest text`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto('/?fontScale=3.571');
    await pressButtons(page, 'Settings');
    // Statistics are switched off, because other tests check the server's counts.
    await pressControl(page.getByRole('switch', { name: 'Usage statistics' }));
    await pressButtons(page, 'Sign in');
    await signIn(page);

    for (const guide of await fetchStarterGuides()) {
      if (guide.topicId === topicId) {
        await followGuide(page, guide.slug);
      }
    }
  });
}
