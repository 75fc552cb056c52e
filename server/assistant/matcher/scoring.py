"""Scores each task for a query: evidence * coverage / penalty. docs/search.md explains each."""

import itertools
import math
from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass

from assistant.matcher.terms import parse_terms

# One term, or two adjacent terms in either order.
Feature = frozenset[str]

# A title or keyword counts as this many example queries.
KEY_PHRASE_WEIGHT = 3
# The number of texts at which a feature reaches half of its greatest weight.
HALF_WEIGHT_TEXT_COUNT = 3
SPECIFICITY_EXPONENT = 0.3
PAIR_WEIGHT = 0.5
COVERAGE_EXPONENT = 0.7
PENALTY_WEIGHT = 1.2


@dataclass(frozen=True)
class TaskTexts:
    key_phrases: set[str]
    examples: set[str]
    counterexamples: set[str]


def extract_features(terms: Sequence[str]) -> set[Feature]:
    return {frozenset([term]) for term in terms} | set(map(frozenset, itertools.pairwise(terms)))


def count_features(texts: Iterable[str]) -> Counter[Feature]:
    return Counter(feature for text in texts for feature in extract_features(parse_terms(text)))


def compute_weight(feature: Feature, task_count: int, total_count: int) -> float:
    """Nears 1 for a term that is in many of one task's texts and in few of the others'."""
    frequency = task_count / (task_count + HALF_WEIGHT_TEXT_COUNT)
    specificity = math.pow(task_count / total_count, SPECIFICITY_EXPONENT)
    return frequency * specificity * (PAIR_WEIGHT if len(feature) > 1 else 1)


def list_excluded_term_sets(texts: TaskTexts) -> list[set[str]]:
    """Returns the terms of each counterexample, unless one of the examples has them all too."""
    example_sets = [set(parse_terms(text)) for text in texts.key_phrases | texts.examples]
    counterexample_sets = [set(parse_terms(text)) for text in texts.counterexamples]
    return [terms for terms in counterexample_sets if not any(map(terms.issubset, example_sets))]


class TaskScorer:
    def __init__(self, texts_by_title: Mapping[str, TaskTexts]) -> None:
        self.example_counts: Counter[Feature] = Counter()
        self.counterexample_counts: Counter[Feature] = Counter()
        counts_by_title = {}
        for title, texts in texts_by_title.items():
            counts = count_features([*texts.key_phrases] * KEY_PHRASE_WEIGHT + [*texts.examples])
            counts_by_title[title] = counts
            self.example_counts.update(counts)
            self.counterexample_counts.update(count_features(texts.counterexamples))
        self.weights_by_title = {
            title: {
                feature: compute_weight(feature, count, self.example_counts[feature])
                for feature, count in counts.items()
            }
            for title, counts in counts_by_title.items()
        }
        self.excluded_term_sets_by_title = {
            title: list_excluded_term_sets(texts) for title, texts in texts_by_title.items()
        }

    def compute_counterexample_ratio(self, feature: Feature) -> float:
        """Nears 1 for a feature that is in many counterexamples and in no task's examples."""
        counterexample_count = self.counterexample_counts[feature]
        return counterexample_count / (counterexample_count + self.example_counts[feature] + 1)

    def compute_scores(self, query: str) -> dict[str, float]:
        term_list = parse_terms(query)
        terms, features = set(term_list), extract_features(term_list)
        scores = dict.fromkeys(self.weights_by_title, 0.0)
        if not terms:
            return scores
        ratio_sum = sum(map(self.compute_counterexample_ratio, features))
        # A long query meets more counterexample features by chance, hence the square root.
        penalty = math.exp(PENALTY_WEIGHT * ratio_sum / math.sqrt(len(terms)))

        for title, weights in self.weights_by_title.items():
            if any(map(terms.issuperset, self.excluded_term_sets_by_title[title])):
                continue
            evidence = sum(weights.get(feature, 0) for feature in features)
            coverage = sum(frozenset([term]) in weights for term in terms) / len(terms)
            scores[title] = evidence * math.pow(coverage, COVERAGE_EXPONENT) / penalty
        return scores
