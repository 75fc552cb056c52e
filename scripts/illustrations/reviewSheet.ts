import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { RenderedStep } from './guideFiles';
import { captureMarkup } from './page';
import type { Highlight } from './rules';
import { html, type Markup } from './templates/html';

/** Writes one PNG with every step's image, highlight and text. */
export async function writeReviewSheet(
  page: Page,
  steps: RenderedStep[],
  outputPath: string,
): Promise<void> {
  const sheet = html`<main>${steps.map(renderFigure)}</main>`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, await captureMarkup(page, sheet));
}

function renderFigure({ text, image, highlight }: RenderedStep, index: number): Markup {
  return html`<figure>
    <div class="image">
      <img src="data:image/webp;base64,${image.toString('base64')}" />
      ${highlight && renderHighlight(highlight)}
    </div>
    <figcaption>${index + 1}. ${text}</figcaption>
  </figure>`;
}

function renderHighlight({ x, y, w, h }: Highlight): Markup {
  return html`<div class="highlight" style="--x: ${x}; --y: ${y}; --w: ${w}; --h: ${h}"></div>`;
}
