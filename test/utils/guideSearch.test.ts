import { createGuideSearch } from '../../src/utils/guideSearch';
import { buildGuide, buildOrganisation } from '../support/builders';

const guides = [
  buildGuide({ slug: 'barclays' }),
  buildGuide({ slug: 'hsbc', organisation: buildOrganisation('HSBC') }),
  buildGuide({ slug: 'medicine', title: 'Order a prescription', keywords: ['tablets'] }),
  buildGuide({ slug: 'wifi', title: 'Join Wi-Fi' }),
];

test.each([
  ['presc', ['medicine']],
  ['perscription', ['medicine']],
  ["I'm out of my tablets", ['medicine']],
  ['wifi', ['wifi']],
  ['hsbc lost card', ['hsbc', 'barclays']],
  ['how do I', []],
  ['knitting', []],
])('"%s" matches %j', (query, expectedSlugs) => {
  const entries = guides.map((guide) => ({ guide, organisation: guide.organisation }));

  const matches = createGuideSearch(entries)(query);

  expect(matches.map(({ guide }) => guide.slug)).toEqual(expectedSlugs);
});
