import {
  buildSearchIndex,
  namesPhoneKind,
  searchGuides,
} from '../../../src/utils/search/guideSearch';
import { buildGuide, buildOrganisation, TOPIC } from '../../support/builders';

const GUIDES = [
  ['barclays-freeze', 'Barclays', 'Freeze a lost card'],
  ['hsbc-freeze', 'HSBC UK', 'Freeze a lost card'],
  ['rbs-freeze', 'Royal Bank of Scotland', 'Freeze a lost card'],
  ['barclays-cheque', 'Barclays', 'Pay in a cheque'],
  ['medicine', 'NHS App', 'Order a prescription', { keywords: ['tablets'] }],
  ['gp', 'Surgery', 'Book a GP appointment', { keywords: ['doctor'] }],
  ['council-tax', 'Town hall', 'Find your Council Tax'],
  ['bus', 'Maps', 'Get bus directions'],
  ['whatsapp', 'WhatsApp', 'Send a photo'],
  ['iphone-wifi', 'iPhone', 'Join Wi-Fi', { platform: 'ios' }],
  ['android-wifi', 'Android phones', 'Join Wi-Fi', { platform: 'android' }],
  ['samsung-wifi', 'Samsung', 'Join Wi-Fi', { platform: 'android' }],
  ['iphone-install', 'iPhone', 'Install a game', { platform: 'ios' }],
  ['android-install', 'Android phones', 'Install a game', { platform: 'android' }],
].map(([slug, organisationName, title, overrides]) =>
  buildGuide({ slug, title, organisation: buildOrganisation(organisationName), ...overrides }),
);

function searchSlugs(text, guides = GUIDES) {
  const organisations = guides.map(({ organisation }) => organisation);
  const index = buildSearchIndex({ topics: [TOPIC], organisations, guides });
  return searchGuides(index, text).map(({ slug }) => slug);
}

test.each([
  ['presc', 'medicine'],
  ['perscription', 'medicine'],
  ["I'm out of my tablets", 'medicine'],
  ['nhsapp', 'medicine'],
  ['council-tax', 'council-tax'],
  ['G.P.', 'gp'],
  ['doctors', 'gp'],
  ['buses', 'bus'],
])('"%s" matches only %s', (text, expectedSlug) => {
  expect(searchSlugs(text)).toEqual([expectedSlug]);
});

test('"whats app" ranks WhatsApp first', () => {
  expect(searchSlugs('whats app')[0]).toBe('whatsapp');
});

test.each(['wifi', 'wi-fi', 'Wi Fi'])('"%s" matches the task on every phone', (text) => {
  expect(searchSlugs(text).sort()).toEqual(['android-wifi', 'iphone-wifi', 'samsung-wifi']);
});

test.each(['', 'how do I', 'knitting', 'wife'])('"%s" matches nothing', (text) => {
  expect(searchSlugs(text)).toEqual([]);
});

test('returns every guide of a task that many organisations have', () => {
  const guides = Array.from({ length: 12 }, (_, index) => buildGuide({ slug: `freeze-${index}` }));

  expect(searchSlugs('freeze', guides)).toHaveLength(12);
});

test("a phone's name alone matches its guides", () => {
  expect(searchSlugs('iphone').sort()).toEqual(['iphone-install', 'iphone-wifi']);
});

test.each([
  ['hsbc lost card', 'freeze', ['hsbc-freeze']],
  ['RBS lost card', 'freeze', ['rbs-freeze']],
  ['Royal Bank of Scotland lost card', 'freeze', ['rbs-freeze']],
  ['Bank of Scotland lost card', 'freeze', []],
  ['lost my Monzo card', 'freeze', []],
  ['pay in a cheque at HSBC', 'cheque', []],
  ['wifi on my Samsung', 'wifi', ['samsung-wifi']],
  ['install on my Samsung', 'install', ['android-install']],
  ['wifi on my Pixel', 'wifi', ['android-wifi']],
  ['wifi on my Doro', 'wifi', []],
])('"%s" limits the %s task to %j', (text, slugSuffix, expectedSlugs) => {
  expect(searchSlugs(text).filter((slug) => slug.endsWith(slugSuffix))).toEqual(expectedSlugs);
});

test.each([
  ['bigger text on my iPhone', true],
  ['Motorola ringer', true],
  ['Doro ringer', true],
  ['how do I phone my son', false],
  ['Barclays balance', false],
])('namesPhoneKind("%s") is %s', (text, expected) => {
  expect(namesPhoneKind(text)).toBe(expected);
});
