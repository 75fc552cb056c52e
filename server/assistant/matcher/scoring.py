"""Scores each task for a query: evidence * coverage / penalty. docs/search.md explains each."""

import itertools
import math
from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from assistant.matcher.spelling import load_english_dictionary
from assistant.matcher.terms import parse_terms

# One term, or two adjacent terms in either order.
Feature = frozenset[str]

# A title or keyword counts as this many example queries.
KEY_PHRASE_WEIGHT = 3
# The number of texts at which a feature reaches half of its greatest weight.
HALF_WEIGHT_TEXT_COUNT = 3
SPECIFICITY_EXPONENT = 0.3
# Specificity compares a task with the other tasks plus this many words of general English.
BACKGROUND_WORD_COUNT = 200_000
BACKGROUND_VOCABULARY_SIZE = 3000
PAIR_WEIGHT = 0.5
COVERAGE_EXPONENT = 0.7
PENALTY_WEIGHT = 1.2
MIN_COUNTEREXAMPLE_SIMILARITY = 0.5


@dataclass(frozen=True)
class TaskTexts:
    key_phrases: set[str]
    examples: set[str]
    counterexamples: set[str]


def extract_features(terms: Sequence[str]) -> set[Feature]:
    return {frozenset([term]) for term in terms} | set(map(frozenset, itertools.pairwise(terms)))


def count_features(term_lists: Iterable[Sequence[str]]) -> Counter[Feature]:
    return Counter(feature for terms in term_lists for feature in extract_features(terms))


@cache
def count_background_features() -> Counter[Feature]:
    """Returns how often each common term occurs in BACKGROUND_WORD_COUNT words of English."""
    dictionary = load_english_dictionary()
    word_counts = Counter(dictionary.word_frequency.dictionary)
    counts: Counter[Feature] = Counter()
    for word, _count in word_counts.most_common(BACKGROUND_VOCABULARY_SIZE):
        expected_count = BACKGROUND_WORD_COUNT * dictionary.word_usage_frequency(word)
        counts[frozenset(parse_terms(word))] += round(expected_count)
    return counts


def compute_max_similarity(terms: set[str], term_lists: Iterable[Sequence[str]]) -> float:
    """Returns the greatest Jaccard index of the non-empty `terms` with one of `term_lists`."""
    similarities = (
        len(terms.intersection(other)) / len(terms.union(other)) for other in term_lists
    )
    return max(similarities, default=0)


class TaskProfile:
    """One task's texts, as terms and feature counts."""

    def __init__(self, texts: TaskTexts) -> None:
        key_phrases = [parse_terms(text) for text in texts.key_phrases]
        examples = [parse_terms(text) for text in texts.examples]
        self.examples = key_phrases + examples
        self.counterexamples = [parse_terms(text) for text in texts.counterexamples]
        self.feature_counts = count_features(key_phrases * KEY_PHRASE_WEIGHT + examples)

    def matches_counterexample(self, terms: set[str]) -> bool:
        similarity = compute_max_similarity(terms, self.counterexamples)
        if similarity < MIN_COUNTEREXAMPLE_SIMILARITY:
            return False
        return similarity > compute_max_similarity(terms, self.examples)


class TaskScorer:
    def __init__(self, texts_by_title: Mapping[str, TaskTexts]) -> None:
        self.profiles = {title: TaskProfile(texts) for title, texts in texts_by_title.items()}
        self.example_counts: Counter[Feature] = Counter()
        self.counterexample_counts: Counter[Feature] = Counter()
        for profile in self.profiles.values():
            self.example_counts.update(profile.feature_counts)
            self.counterexample_counts.update(count_features(profile.counterexamples))

    def compute_weight(self, feature: Feature, task_count: int) -> float:
        """Nears 1 for a term that is in many of one task's texts, and rare elsewhere."""
        frequency = task_count / (task_count + HALF_WEIGHT_TEXT_COUNT)
        total_count = self.example_counts[feature] + count_background_features()[feature]
        specificity = math.pow(task_count / total_count, SPECIFICITY_EXPONENT)
        return frequency * specificity * (PAIR_WEIGHT if len(feature) > 1 else 1)

    def compute_counterexample_ratio(self, feature: Feature) -> float:
        """Nears 1 for a feature that is in many counterexamples and in no task's examples."""
        counterexample_count = self.counterexample_counts[feature]
        return counterexample_count / (counterexample_count + self.example_counts[feature] + 1)

    def compute_scores(self, query: str) -> dict[str, float]:
        term_list = parse_terms(query)
        terms, features = set(term_list), extract_features(term_list)
        scores = dict.fromkeys(self.profiles, 0.0)
        if not terms:
            return scores
        ratio_sum = sum(map(self.compute_counterexample_ratio, features))
        # The square root allows for a long query having more counterexample features by chance.
        penalty = math.exp(PENALTY_WEIGHT * ratio_sum / math.sqrt(len(terms)))

        for title, profile in self.profiles.items():
            counts = profile.feature_counts
            matched_features = features & counts.keys()
            if not matched_features or profile.matches_counterexample(terms):
                continue
            evidence = sum(
                self.compute_weight(feature, counts[feature]) for feature in matched_features
            )
            coverage = sum(len(feature) == 1 for feature in matched_features) / len(terms)
            scores[title] = evidence * math.pow(coverage, COVERAGE_EXPONENT) / penalty
        return scores
