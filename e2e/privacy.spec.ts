import { expect } from '@playwright/test';

import { finishGuide, recordRequestUrls, startGuide, test } from './support/app';
import { API_ORIGIN, PREVIEW_ORIGIN } from './support/origins';
import { tourScreens } from './support/screenTour';
import { fetchEventNames } from './support/usageEvents';

test('usage events reach the server while statistics are on', async ({ page }) => {
  const slug = 'nhs-app-find-nhs-number';
  await startGuide(page, { slug });

  await finishGuide(page);

  await expect
    .poll(() => fetchEventNames(slug))
    .toEqual(['guide_viewed', 'guide_started', 'step_viewed', 'step_viewed', 'guide_finished']);
});

test('the app contacts no host but its own server', async ({ page }) => {
  const urls = recordRequestUrls(page);

  await tourScreens(page, {}, () => {});

  expect(new Set(urls.map((url) => url.origin))).toEqual(new Set([PREVIEW_ORIGIN, API_ORIGIN]));
});
