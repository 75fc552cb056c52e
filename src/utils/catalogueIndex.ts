import type { Catalogue, GuideSummary, Organisation, Topic } from '../types/api';
import type { PhoneKind } from '../types/phoneKind';
import { groupItems } from './groupItems';

const SAMSUNG_ORGANISATION_ID = 'samsung';

export interface OrganisationEntry {
  organisation: Organisation;
  guides: GuideSummary[];
  /** The number of its guides that are specific to the device's kind of phone. */
  ownPhoneGuideCount: number;
  /** Most of its guides are for another kind of phone. */
  isForOtherPhone: boolean;
}

export interface GuideEntry {
  guide: GuideSummary;
  organisation: Organisation;
}

export interface CatalogueIndex {
  topics: Topic[];
  /** The device's own kind of phone is first, and other kinds are last. */
  organisationEntries: OrganisationEntry[];
  guideEntries: GuideEntry[];
  guideEntriesById: Map<string, GuideEntry>;
  appliesToPhone(guide: GuideSummary): boolean;
}

/** An Android guide also applies to a Samsung, unless Samsung has a guide with its title. */
function createPhoneFilter(
  guides: GuideSummary[],
  phoneKind: PhoneKind,
): CatalogueIndex['appliesToPhone'] {
  const samsungGuides = guides.filter((guide) => guide.organisationId === SAMSUNG_ORGANISATION_ID);
  const samsungTitles = new Set(samsungGuides.map((guide) => guide.title));

  return ({ platform, organisationId, title }) => {
    if (platform !== 'android') {
      return platform === 'any' || phoneKind === 'iphone';
    }
    if (organisationId === SAMSUNG_ORGANISATION_ID) {
      return phoneKind === 'samsung';
    }
    return phoneKind === 'android' || (phoneKind === 'samsung' && !samsungTitles.has(title));
  };
}

/** Each section takes the position of its guide with the lowest `sortOrder`. */
export function sortBySection(guides: GuideSummary[]): GuideSummary[] {
  const sortedGuides = [...guides].sort((first, second) => first.sortOrder - second.sortOrder);
  return [...groupItems(sortedGuides, (guide) => guide.section).values()].flat();
}

export function buildCatalogueIndex(catalogue: Catalogue, phoneKind: PhoneKind): CatalogueIndex {
  const appliesToPhone = createPhoneFilter(catalogue.guides, phoneKind);
  const guidesByOrganisationId = groupItems(catalogue.guides, (guide) => guide.organisationId);

  const organisationEntries = catalogue.organisations
    .map((organisation) => {
      const guides = guidesByOrganisationId.get(organisation.id) ?? [];
      const applicableGuides = guides.filter(appliesToPhone);
      return {
        organisation,
        guides,
        ownPhoneGuideCount: applicableGuides.filter((guide) => guide.platform !== 'any').length,
        isForOtherPhone: applicableGuides.length < guides.length / 2,
      };
    })
    .sort(
      (first, second) =>
        second.ownPhoneGuideCount - first.ownPhoneGuideCount ||
        Number(first.isForOtherPhone) - Number(second.isForOtherPhone),
    );

  const guideEntries = organisationEntries.flatMap(({ organisation, guides }) =>
    guides.map((guide) => ({ guide, organisation })),
  );
  return {
    topics: catalogue.topics,
    organisationEntries,
    guideEntries,
    guideEntriesById: new Map(guideEntries.map((entry) => [entry.guide.id, entry])),
    appliesToPhone,
  };
}
