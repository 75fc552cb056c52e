import { loadOrganisations } from '../../scripts/illustrations/organisationFiles';

const organisations = loadOrganisations();
const topics = [...new Set(organisations.map(({ topic }) => topic))];

/** The WCAG 2 contrast ratio between white and `colour`, given as `#rrggbb`. */
function computeContrastWithWhite(colour: string): number {
  const luminance = [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
    const channel = parseInt(colour.slice(2 * index + 1, 2 * index + 3), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return total + weight * linear;
  }, 0);
  return 1.05 / (luminance + 0.05);
}

test.each(organisations)('$slug has 7:1 contrast with its white glyph', ({ glyph }) => {
  expect(computeContrastWithWhite(glyph.background)).toBeGreaterThanOrEqual(7);
});

describe.each(topics)('%s', (topic) => {
  const glyphs = organisations
    .filter((organisation) => organisation.topic === topic)
    .map(({ glyph }) => glyph);

  test('has a different background for each organisation', () => {
    const backgrounds = glyphs.map((glyph) => glyph.background);

    expect(backgrounds).toEqual([...new Set(backgrounds)]);
  });

  test('has different initials or a different icon for each organisation', () => {
    const symbols = glyphs.map((glyph) => ('icon' in glyph ? glyph.icon : glyph.initials));

    expect(symbols).toEqual([...new Set(symbols)]);
  });
});
