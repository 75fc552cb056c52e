import { strings } from '../../i18n/en';
import { palette } from '../../theme';
import type { Guide, Step } from '../../types/api';
import type { Rect } from '../../types/geometry';
import { computeHighlightRect, computeImageRect, computeRingRect, getImageSize } from '../cropRect';
import { escapeHtml } from '../escapeHtml';
import { getHelpText } from '../guideText';
import { joinPhoneNumberGroups } from '../numbersInText';
import { PRINT_STYLES, PRINTED_IMAGE_SIZE } from './printStyles';

const RING_WIDTH = 8;

export interface PrintSources {
  guide: Guide;
  guideUrl: string;
  /** One for each step, in order. */
  imageDataUris: string[];
  findGuideTitle(guideId: string): string | undefined;
}

function renderParagraph(text: string, className = ''): string {
  return text && `<p class="${className}">${escapeHtml(joinPhoneNumberGroups(text))}</p>`;
}

function renderSection(heading: string, bodyHtml: string): string {
  return `<section><h2>${heading}</h2>${bodyHtml}</section>`;
}

function formatRectAttributes({ x, y, width, height }: Rect): string {
  return `x="${x}" y="${y}" width="${width}" height="${height}"`;
}

function renderRing(rect: Rect): string {
  const attributes = `${formatRectAttributes(rect)} rx="12" fill="none"`;
  return `<rect ${attributes} stroke="black" stroke-width="${RING_WIDTH}"/>
    <rect ${attributes} stroke="${palette.gold}" stroke-width="3"/>`;
}

function renderImage(step: Step, dataUri: string): string {
  const imageRect = computeImageRect(getImageSize(step), step.highlight, PRINTED_IMAGE_SIZE);
  const ringRect =
    step.highlight &&
    computeRingRect(
      computeHighlightRect(step.highlight, imageRect),
      RING_WIDTH,
      PRINTED_IMAGE_SIZE,
    );
  return `<svg role="img" aria-label="${escapeHtml(step.imageAlt)}">
    <image href="${dataUri}" ${formatRectAttributes(imageRect)}/>
    ${ringRect ? renderRing(ringRect) : ''}
  </svg>`;
}

function describeBranch({ branch }: Step, { findGuideTitle }: PrintSources): string {
  if (branch?.stepIndex) {
    return strings.print.branchToStep(branch.label, branch.stepIndex);
  }
  const title = branch?.guideId && findGuideTitle(branch.guideId);
  return title ? strings.print.branchToGuide(branch.label, title) : '';
}

function renderStep(step: Step, sources: PrintSources): string {
  return `<section class="step">
    <div class="tick-box"></div>
    <div class="text">
      <h2>${strings.stepList.step(step.index)}</h2>
      ${renderParagraph(step.text, 'instruction')}
      ${renderParagraph(step.linkUrl ? strings.print.website(step.linkUrl) : '')}
      ${renderParagraph(step.passwordWarning ? strings.print.passwordWarning : '', 'warning')}
      ${renderParagraph(describeBranch(step, sources))}
    </div>
    ${renderImage(step, sources.imageDataUris[step.index - 1] ?? '')}
  </section>`;
}

/** Returns a self-contained, large-type A4 document. */
export function renderGuideHtml(sources: PrintSources): string {
  const { guide, guideUrl } = sources;
  const prerequisiteItems = guide.prerequisites
    .map((text) => `<li>${escapeHtml(text)}</li>`)
    .join('');
  const callText = guide.helpPhoneNumber && `${strings.common.call(guide.helpPhoneNumber)}.`;
  const hasIllustrations = guide.steps.some((step) => step.imageKind === 'illustration');

  return `<!doctype html>
  <html lang="en-GB">
    <head><meta charset="utf-8"><title>${escapeHtml(guide.title)}</title><style>${PRINT_STYLES}</style></head>
    <body>
      <p><b>${strings.appName}</b> · ${escapeHtml(guide.organisation.name)}</p>
      <h1>${escapeHtml(guide.title)}</h1>
      ${renderParagraph(guide.organisation.independenceNote)}
      ${renderParagraph(hasIllustrations ? strings.print.illustrationCaveat : '')}
      ${renderParagraph(guide.warningText, 'warning')}
      ${prerequisiteItems && renderSection(strings.overview.prerequisites, `<ul>${prerequisiteItems}</ul>`)}
      ${guide.steps.map((step) => renderStep(step, sources)).join('')}
      ${renderSection(strings.print.completionHeading, renderParagraph(guide.completionText))}
      ${renderSection(strings.print.helpHeading, [getHelpText(guide), callText, strings.print.link(guideUrl)].map((text) => renderParagraph(text)).join(''))}
    </body>
  </html>`;
}
