import { buildCatalogueIndex } from '../../src/utils/catalogueIndex';
import { buildGuide, buildOrganisation } from '../support/builders';
import { FakeServer } from '../support/FakeServer';

const guides = [
  ['Android', 'android', 'Answer a call'],
  ['Android', 'android', 'Make a call'],
  ['Android', 'android', 'Install an app'],
  ['iPhone', 'ios', 'Answer a call'],
  ['Samsung', 'android', 'Answer a call'],
  ['Samsung', 'android', 'Make a call'],
  ['WhatsApp', 'any', 'Send a photo'],
].map(([name, platform, title]) =>
  buildGuide({ slug: `${name}: ${title}`, title, platform, organisation: buildOrganisation(name) }),
);
const catalogue = new FakeServer(guides).buildCatalogue();

test.each([
  ['iphone', ['iPhone', 'WhatsApp', 'Android', 'Samsung']],
  ['android', ['Android', 'WhatsApp', 'iPhone', 'Samsung']],
  ['samsung', ['Samsung', 'Android', 'WhatsApp', 'iPhone']],
])('orders the organisations for phoneKind %s as %j', (phoneKind, expectedNames) => {
  const { organisationEntries } = buildCatalogueIndex(catalogue, phoneKind);

  expect(organisationEntries.map(({ organisation }) => organisation.name)).toEqual(expectedNames);
});

test('an Android guide applies to a Samsung unless Samsung has one with its title', () => {
  const { appliesToPhone } = buildCatalogueIndex(catalogue, 'samsung');

  expect(guides.filter(appliesToPhone).map(({ slug }) => slug)).toEqual([
    'Android: Install an app',
    'Samsung: Answer a call',
    'Samsung: Make a call',
    'WhatsApp: Send a photo',
  ]);
});
