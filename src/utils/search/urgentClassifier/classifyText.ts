/** Catches wording that no rule lists. scripts/trainUrgentClassifier.ts fits the weights. */
import { computeLogOdds, extractFeatures } from './linearModel';
import WEIGHTS_BY_ADVICE from './weights.generated.json';

// Below 0, because missing an urgent need costs more than a false alarm.
const MIN_LOG_ODDS = -0.8;
// In a shorter text, one word such as "money" or "pills" would decide the result.
const MIN_WORD_COUNT = 5;

/** Returns the likeliest kind of advice for the output of normalizeText, or null. */
export function classifyText(normalizedText: string): string | null {
  if (normalizedText.split(' ').length < MIN_WORD_COUNT) {
    return null;
  }
  const features = extractFeatures(normalizedText);
  const [best] = Object.entries(WEIGHTS_BY_ADVICE)
    .map(([advice, weights]) => ({ advice, logOdds: computeLogOdds(weights, features) }))
    .filter(({ logOdds }) => logOdds >= MIN_LOG_ODDS)
    .sort((a, b) => b.logOdds - a.logOdds);
  return best?.advice ?? null;
}
