import MiniSearch from 'minisearch';

import { STOP_WORDS } from '../../i18n/stopWords';
import type { Catalogue, GuideSummary } from '../../types/api';
import { type BrandedGuide, filterByBrands, findBrands } from './brands';
import { splitWords } from './words';

const MIN_SCORE_RATIO = 0.25;
// Shorter words have too many near neighbours: "wife" is one edit from "wifi".
const MIN_FUZZY_TERM_LENGTH = 5;
const MAX_EDITS_PER_LETTER = 0.2;
const DETERMINERS = ['a', 'an', 'the', 'my', 'your'];
const WORD_FIELDS = ['title', 'organisation', 'topic', 'keywords', 'summary'];

export interface SearchIndex {
  /** A document's id is its index in `entries`. */
  miniSearch: MiniSearch;
  entries: BrandedGuide[];
}

/** Joins each word to the next, so that "whats app" finds "WhatsApp" and "nhsapp" finds "NHS App". */
function joinAdjacentWords(text: string): string[] {
  const words = splitWords(text).filter((word) => !DETERMINERS.includes(word));
  return words.slice(1).map((word, index) => `${words[index]}${word}`);
}

/** Returns null for a stop word, and otherwise the singular: "buses" gives "bus". */
function convertToTerm(word: string): string | null {
  if (word.length < 2 || STOP_WORDS.has(word)) {
    return null;
  }
  return word.replace(/(bus|ss|x|sh)es$/, '$1').replace(/(..[^su])s$/, '$1');
}

export function buildSearchIndex({ topics, organisations, guides }: Catalogue): SearchIndex {
  const miniSearch = new MiniSearch({
    fields: [...WORD_FIELDS, 'joinedWords', 'brandIds'],
    tokenize: splitWords,
    processTerm: convertToTerm,
    searchOptions: {
      boost: { title: 3, organisation: 2, topic: 2, keywords: 2, brandIds: 0.2 },
      maxFuzzy: 2,
    },
  });
  const entries: BrandedGuide[] = [];
  for (const guide of guides) {
    const organisationName =
      organisations.find(({ id }) => id === guide.organisationId)?.name ?? '';
    const brands = findBrands(`${organisationName} ${guide.platform}`);
    miniSearch.add({
      id: entries.length,
      title: guide.title,
      organisation: organisationName,
      brandIds: brands.map(({ id }) => id).join(' '),
      topic: topics.find(({ id }) => id === guide.topicId)?.name,
      keywords: guide.keywords.join(' '),
      summary: guide.summary,
      joinedWords: [guide.title, organisationName, ...guide.keywords]
        .flatMap(joinAdjacentWords)
        .join(' '),
    });
    entries.push({ guide, brands });
  }
  return { miniSearch, entries };
}

/** Returns the matching guides, best first. Matching guides with one title are kept or cut together. */
export function searchGuides({ miniSearch, entries }: SearchIndex, text: string): GuideSummary[] {
  const namedBrands = findBrands(text);
  const results = miniSearch.search({
    queries: [
      {
        queries: [text],
        fields: WORD_FIELDS,
        prefix: true,
        fuzzy: (term) => term.length >= MIN_FUZZY_TERM_LENGTH && MAX_EDITS_PER_LETTER,
      },
      { queries: [text], fields: ['joinedWords'] },
      ...joinAdjacentWords(text),
      { queries: namedBrands.map(({ id }) => id), fields: ['brandIds'] },
    ],
  });
  const minScore = (results[0]?.score ?? 0) * MIN_SCORE_RATIO;
  const matchingTitles = new Set(
    results.filter(({ score }) => score >= minScore).map(({ id }) => entries[id]?.guide.title),
  );
  const candidates = results
    .flatMap(({ id }) => entries[id] ?? [])
    .filter(({ guide }) => matchingTitles.has(guide.title));
  return filterByBrands(candidates, namedBrands);
}

/** True if `text` names a phone, in which case results must not be narrowed to the device's kind. */
export function namesPhoneKind(text: string): boolean {
  return findBrands(text).some(({ kind }) => kind === 'phone');
}
