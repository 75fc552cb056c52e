/** Fits the urgent advice classifier, a multinomial logistic regression, to the tuning queries. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import {
  QUERY_DIRECTORY,
  readAskQueries,
  readUrgentQueries,
  type UrgentQuery,
} from '../benchmarks/queries';
import {
  computeLogOdds,
  extractFeatures,
  type WeightsByFeature,
} from '../src/utils/search/urgentClassifier/linearModel';
import { normalizeText } from '../src/utils/search/urgentRules/normalizeText';
import { GUIDES_DIRECTORY } from './illustrations/constants';
import { listGuideSlugs } from './illustrations/guideFiles';
import { readYamlFile } from './illustrations/yamlFiles';

const OUTPUT_PATH = 'src/utils/search/urgentClassifier/weights.generated.json';
const ADVICE_KINDS = ['emergency', 'samaritans', 'nhs111', 'scam'];
// A query for one of these guides may be urgent, so it is no example of harmless wording.
const URGENT_SLUG_PATTERN = /scam|call-159|check-symptoms|emergency-medicine/;
const PREFIX_WORD_COUNTS = [1, 2, 3, 4];
const EPOCH_COUNT = 100;
const LEARNING_RATE = 0.2;
// Smaller weights are dropped, to keep the app's bundle small.
const MIN_WEIGHT = 1.5;

const guideSchema = v.object({
  title: v.string(),
  exampleQueries: v.optional(v.array(v.string()), []),
});

/** Search runs at each keystroke, so the first words of a harmless query must be harmless too. */
function listPrefixes(text: string): string[] {
  return PREFIX_WORD_COUNTS.map((wordCount) => text.split(' ', wordCount).join(' '));
}

function readHarmlessQueries(): UrgentQuery[] {
  const askTexts = readAskQueries(`${QUERY_DIRECTORY}/tuning.csv`)
    .filter(({ expectedSlugs }) => !URGENT_SLUG_PATTERN.test(expectedSlugs))
    .map(({ text }) => text);
  const guideTexts = listGuideSlugs()
    .filter((slug) => !URGENT_SLUG_PATTERN.test(slug))
    .map((slug) => readYamlFile(path.join(GUIDES_DIRECTORY, slug, 'guide.yaml'), guideSchema))
    .flatMap(({ title, exampleQueries }) => [title, ...exampleQueries]);
  const texts = [...askTexts, ...guideTexts].flatMap((text) => [text, ...listPrefixes(text)]);
  return [...new Set(texts)].map((text) => ({ text, expectedAdvice: null }));
}

/** Runs stochastic gradient descent in the order of `queries`. */
function trainModels(queries: UrgentQuery[]): { advice: string; weights: WeightsByFeature }[] {
  const models = ADVICE_KINDS.map((advice) => ({ advice, weights: {} as WeightsByFeature }));
  const samples = queries.map(({ text, expectedAdvice }) => ({
    features: extractFeatures(normalizeText(text)),
    expectedAdvice,
  }));
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const { features, expectedAdvice } of samples) {
      const predictions = models.map((model) => ({
        model,
        odds: Math.exp(computeLogOdds(model.weights, features)),
      }));
      // The initial 1 is the odds of no advice.
      const oddsSum = predictions.reduce((sum, { odds }) => sum + odds, 1);
      for (const { model, odds } of predictions) {
        const residual = Number(model.advice === expectedAdvice) - odds / oddsSum;
        const weightChange = (LEARNING_RATE * residual) / Math.sqrt(features.length);
        for (const feature of features) {
          model.weights[feature] = (model.weights[feature] ?? 0) + weightChange;
        }
      }
    }
  }
  return models;
}

function pruneWeights(weights: WeightsByFeature): WeightsByFeature {
  const entries = Object.entries(weights)
    .filter(([_feature, weight]) => Math.abs(weight) >= MIN_WEIGHT)
    .map(([feature, weight]) => [feature, Number(weight.toFixed(1))]);
  return Object.fromEntries(entries.sort());
}

// Sorting mixes the labels as shuffling would, but gives the same weights at every run.
const trainingQueries = [
  ...readHarmlessQueries(),
  ...readUrgentQueries(`${QUERY_DIRECTORY}/urgent_tuning.csv`),
].sort((a, b) => a.text.localeCompare(b.text, 'en'));
const trainedModels = trainModels(trainingQueries);
const weightsByAdvice = Object.fromEntries(
  trainedModels.map(({ advice, weights }) => [advice, pruneWeights(weights)]),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(weightsByAdvice, null, 2)}\n`);
