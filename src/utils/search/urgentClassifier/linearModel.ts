export type WeightsByFeature = Record<string, number>;

// Truncation replaces a stemmer: "bleed", "bleeds" and "bleeding" are one feature.
const STEM_LENGTH = 5;
// The log-odds of a text that has no weighted feature.
const BIAS = -4;

/** Returns the distinct stems of `normalizedText`, and its pairs of adjacent stems. */
export function extractFeatures(normalizedText: string): string[] {
  const stems = normalizedText.split(' ').map((word) => word.slice(0, STEM_LENGTH));
  const pairs = stems.slice(1).map((stem, index) => `${stems[index]} ${stem}`);
  return [...new Set([...stems, ...pairs])];
}

/** Returns the log-odds of the advice that `weights` belongs to, against no advice. */
export function computeLogOdds(weights: WeightsByFeature, features: string[]): number {
  const weightSum = features.reduce((sum, feature) => sum + (weights[feature] ?? 0), 0);
  return BIAS + weightSum / Math.sqrt(features.length);
}
