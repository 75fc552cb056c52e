import type { Catalogue, GuideSummary, Organisation, Topic } from '../types/api';

export interface OrganisationEntry {
  organisation: Organisation;
  guides: GuideSummary[];
}

export interface GuideEntry {
  guide: GuideSummary;
  organisation: Organisation;
}

export interface CatalogueIndex {
  topics: Topic[];
  organisationEntries: OrganisationEntry[];
  guideEntries: GuideEntry[];
  guideEntriesById: Map<string, GuideEntry>;
}

export function isForPlatform(guide: GuideSummary, platform: string): boolean {
  return guide.platform === 'any' || guide.platform === platform;
}

/** A stable sort that puts the items for which `predicate` is true first. */
export function sortMatchesFirst<Item>(items: Item[], predicate: (item: Item) => boolean): Item[] {
  return [...items.filter(predicate), ...items.filter((item) => !predicate(item))];
}

export function sortOrganisationsForPlatform(
  entries: OrganisationEntry[],
  platform: string,
): OrganisationEntry[] {
  return sortMatchesFirst(entries, ({ guides }) =>
    guides.some((guide) => isForPlatform(guide, platform)),
  );
}

/** Groups and orders the catalogue, listing content for `platform` before that for other phones. */
export function buildCatalogueIndex(catalogue: Catalogue, platform: string): CatalogueIndex {
  const entriesByOrganisationId = new Map<string, OrganisationEntry>(
    catalogue.organisations.map((organisation) => [organisation.id, { organisation, guides: [] }]),
  );
  for (const guide of sortMatchesFirst(catalogue.guides, (item) => isForPlatform(item, platform))) {
    entriesByOrganisationId.get(guide.organisationId)?.guides.push(guide);
  }
  const organisationEntries = sortOrganisationsForPlatform(
    [...entriesByOrganisationId.values()],
    platform,
  );
  const guideEntries = organisationEntries.flatMap(({ organisation, guides }) =>
    guides.map((guide) => ({ guide, organisation })),
  );
  return {
    topics: catalogue.topics,
    organisationEntries,
    guideEntries,
    guideEntriesById: new Map(guideEntries.map((entry) => [entry.guide.id, entry])),
  };
}
