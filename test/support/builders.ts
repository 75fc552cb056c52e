export const TOPIC = {
  id: 'banking',
  name: 'Banking',
  pictureUrl: '/media/banking.webp',
  sortOrder: 1,
};

export function buildOrganisation(name = 'Barclays') {
  return {
    id: name.toLowerCase(),
    name,
    topicId: TOPIC.id,
    logoUrl: '/media/logo.webp',
    independenceNote: `We are not ${name}. Tapalong is independent.`,
  };
}

/** `step` overrides fields of every step. The id is the slug, so that assertions are readable. */
export function buildGuide({
  slug = 'freeze-card',
  stepCount = 6,
  step = {},
  organisation = buildOrganisation(),
  ...overrides
} = {}) {
  const stepIndexes = Array.from({ length: stepCount }, (_, index) => index + 1);
  return {
    id: slug,
    slug,
    title: 'Freeze a lost card',
    status: 'published',
    version: 1,
    verifiedOn: null,
    platform: 'any',
    topicId: TOPIC.id,
    organisationId: organisation.id,
    organisation,
    summary: 'A summary.',
    prerequisites: ['Your phone'],
    keywords: [],
    minutes: 3,
    updatedAt: '2027-01-01T00:00:00Z',
    section: '',
    sortOrder: 100,
    icon: '',
    completionText: 'Your card is frozen.',
    warningText: '',
    helpText: '',
    helpPhoneNumber: '',
    prerequisiteGuideIds: [],
    targetApp: null,
    stepCount,
    steps: stepIndexes.map((index) => ({
      id: `${slug}-${index}`,
      guideId: slug,
      index,
      text: `Instruction ${index}.`,
      altText: `Alternative ${index}.`,
      imageUrl: `/media/${slug}.${index}.webp`,
      imageAlt: `Description ${index}.`,
      imageWidth: 780,
      imageHeight: 1688,
      imageKind: 'illustration',
      highlight: { x: 0.1, y: 0.5, w: 0.8, h: 0.06 },
      passwordWarning: false,
      linkUrl: null,
      branch: null,
      ...step,
    })),
    ...overrides,
  };
}

export function buildGuides(count) {
  return Array.from({ length: count }, (_, index) =>
    buildGuide({ slug: `guide-${index}`, title: `Guide ${index}` }),
  );
}

export function buildSuggestion(candidateGuideIds, overrides = {}) {
  const [guideId] = candidateGuideIds;
  return {
    guideId,
    candidateGuideIds,
    reason: 'A reason.',
    isOrganisationNamed: false,
    ...overrides,
  };
}

export function buildProgress(overrides = {}) {
  return {
    guideId: 'freeze-card',
    guideTitle: 'Freeze a lost card',
    organisationName: 'Barclays',
    guideVersion: 1,
    currentStep: 3,
    state: 'in_progress',
    updatedAt: '2027-02-01T00:00:00.000Z',
    ...overrides,
  };
}
