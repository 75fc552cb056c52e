import { expect, test } from '@playwright/test';

import { computeImageCrop } from '../../server/catalogue/static/catalogue/admin/image_crop';
import { computeImageRect } from '../../src/utils/cropRect';

const VIEWPORT = { width: 352, height: 280 };
const TALL_IMAGE = { width: 780, height: 1688 };
const SHORT_IMAGE = { width: 780, height: 300 };

const HIGHLIGHTS = [
  { x: 0, w: 1, y: 0, h: 0.05 },
  { x: 0, w: 1, y: 0.5, h: 0.05 },
  { x: 0, w: 1, y: 0.94, h: 0.05 },
  { x: 0, w: 1, y: 0.1, h: 0.8 },
];

for (const highlight of HIGHLIGHTS) {
  test(`Preview's crop contains highlight ${JSON.stringify(highlight)}`, () => {
    const { width, y } = computeImageCrop(TALL_IMAGE, highlight, VIEWPORT);

    const height = (width * TALL_IMAGE.height) / TALL_IMAGE.width;
    expect(y + highlight.y * height).toBeGreaterThanOrEqual(0);
    expect(y + (highlight.y + highlight.h) * height).toBeLessThanOrEqual(VIEWPORT.height);
  });
}

for (const image of [TALL_IMAGE, SHORT_IMAGE]) {
  for (const highlight of [null, ...HIGHLIGHTS]) {
    test(`Preview crops as the app does for ${JSON.stringify({ image, highlight })}`, () => {
      const expected = computeImageRect(image, highlight, VIEWPORT);

      expect(computeImageCrop(image, highlight, VIEWPORT)).toEqual({
        width: expect.closeTo(expected.width),
        y: expect.closeTo(expected.y),
      });
    });
  }
}
