import MiniSearch, { type SearchResult } from 'minisearch';

import { STOP_WORDS } from '../i18n/stopWords';
import type { GuideEntry } from './catalogueIndex';
import { splitWords } from './text';

const MAX_RESULT_COUNT = 8;
const MIN_SHARE_OF_BEST_SCORE = 0.3;

export type GuideSearch = (query: string) => GuideEntry[];

/** Hyphens are dropped so that "wifi" and "Wi-Fi" are the same word. */
function tokenizeText(text: string): string[] {
  return splitWords(text.replaceAll('-', '')).filter((word) => !STOP_WORDS.has(word));
}

function getMaxEditDistance(word: string): number {
  if (word.length >= 6) {
    return 2;
  }
  return word.length >= 4 ? 1 : 0;
}

export function createGuideSearch(entries: GuideEntry[]): GuideSearch {
  const index = new MiniSearch({
    fields: ['title', 'organisation', 'keywords', 'summary'],
    tokenize: tokenizeText,
    searchOptions: { boost: { title: 3, organisation: 3, keywords: 2 } },
  });
  index.addAll(
    entries.map(({ guide, organisation }, id) => ({
      id,
      title: guide.title,
      organisation: organisation.name,
      keywords: guide.keywords.join(' '),
      summary: guide.summary,
    })),
  );

  function searchWord(word: string): SearchResult[] {
    const results = index.search(word, { prefix: true });
    return results.length > 0 ? results : index.search(word, { fuzzy: getMaxEditDistance(word) });
  }

  // A keystroke changes one word, so the other words' results are reused from the previous query.
  let resultsByWord = new Map<string, SearchResult[]>();

  return (query) => {
    resultsByWord = new Map(
      tokenizeText(query).map((word) => [word, resultsByWord.get(word) ?? searchWord(word)]),
    );
    const scoresById = new Map<number, number>();
    for (const results of resultsByWord.values()) {
      results.forEach(({ id, score }) => scoresById.set(id, (scoresById.get(id) ?? 0) + score));
    }
    const minScore = Math.max(...scoresById.values()) * MIN_SHARE_OF_BEST_SCORE;
    return [...scoresById]
      .filter(([, score]) => score >= minScore)
      .sort((first, second) => second[1] - first[1])
      .slice(0, MAX_RESULT_COUNT)
      .flatMap(([id]) => entries[id] ?? []);
  };
}
