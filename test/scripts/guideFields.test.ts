import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { CONTENT_DIRECTORY } from '../../scripts/illustrations/constants';
import { loadOrganisations } from '../../scripts/illustrations/organisationFiles';
import { iconNameSchema } from '../../scripts/illustrations/valueSchemas';
import { readYamlFile } from '../../scripts/illustrations/yamlFiles';
import { type CommittedGuide, loadCommittedGuides } from './committedGuides';

const MAX_SENTENCES_PER_STEP = 3;
const MAX_WORDS_PER_SENTENCE = 20;
/** Three or more digits with any further groups, except a price, a year or a keyboard key's name. */
const PHONE_NUMBER_PATTERN = /(?<![£\w,])(?!(?:19|20)\d\d\b)\d{3,}(?: \d{2,})*\b(?! key)/g;

const guides = loadCommittedGuides();
const guideSlugs = guides.map((guide) => guide.slug);
const { apps } = readYamlFile(
  path.join(CONTENT_DIRECTORY, 'apps.yaml'),
  v.object({ apps: v.array(v.object({ slug: v.string() })) }),
);
const highRiskOrganisationSlugs = loadOrganisations()
  .filter(({ topic }) => topic === 'banking' || topic === 'health')
  .map(({ slug }) => slug);

function isHighRisk({ slug, organisation }: CommittedGuide): boolean {
  return highRiskOrganisationSlugs.includes(organisation) || slug.includes('scam');
}

function findPhoneNumbers(guide: CommittedGuide): string[] {
  const texts = [
    guide.title,
    guide.summary,
    guide.warningText,
    guide.helpText,
    guide.helpPhoneNumber,
    guide.completionText,
    ...guide.prerequisites,
    ...guide.steps.flatMap((step) => [step.text, step.altText, step.branch?.label]),
  ];
  return texts.join('\n').match(PHONE_NUMBER_PATTERN) ?? [];
}

describe.each(guides)('$slug', (guide) => {
  test.each(['helpText', 'section'] as const)('has %s', (field) => {
    expect(guide[field]).not.toBe('');
  });

  test('has an Ionicons outline icon', () => {
    expect(v.parse(iconNameSchema, guide.icon)).toMatch(/-outline$/);
  });

  test('references only guides that exist', () => {
    const branchSlugs = guide.steps.flatMap((step) => step.branch?.guide ?? []);

    expect(guideSlugs).toEqual(
      expect.arrayContaining([...guide.prerequisiteGuides, ...branchSlugs]),
    );
  });

  test('has no step with both a branch and a linkUrl', () => {
    expect(guide.steps.filter((step) => step.branch && step.linkUrl)).toEqual([]);
  });

  test('keeps each step within the sentence and word limits', () => {
    const longSteps = guide.steps
      .map((step) => step.text.split(/(?<=[.?!]) /))
      .filter(
        (sentences) =>
          sentences.length > MAX_SENTENCES_PER_STEP ||
          sentences.some((sentence) => sentence.split(' ').length > MAX_WORDS_PER_SENTENCE),
      );

    expect(longSteps).toEqual([]);
  });
});

test.each(guides.filter(isHighRisk))('$slug has warningText', (guide) => {
  expect(guide.warningText).not.toBe('');
});

test.each(guides.filter((guide) => guide.targetApp))('$slug has a known targetApp', (guide) => {
  expect(apps.map((app) => app.slug)).toContain(guide.targetApp);
});

test('docs/illustrations.md has a table row for exactly the phone numbers in the guides', () => {
  const markdown = readFileSync(path.join(__dirname, '../../docs/illustrations.md'), 'utf8');
  const documentedNumbers = markdown.match(/(?<=^\| )\d+(?: \d+)*(?= +\|)/gm);

  expect(new Set(documentedNumbers)).toEqual(new Set(guides.flatMap(findPhoneNumbers)));
});
