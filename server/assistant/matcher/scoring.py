"""Weighs how strongly each feature points to a group of guides."""

import itertools
import math
from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass

from assistant.matcher.terms import parse_terms

# One term, or two adjacent terms in either order.
Feature = frozenset[str]

# The number of texts at which a feature reaches half of its greatest weight.
HALF_WEIGHT_TEXT_COUNT = 2
PAIR_WEIGHT = 0.5
BONUS_PER_KEY_PHRASE_TERM = 0.2
UNMATCHED_TERM_PENALTY = 0.45
COUNTEREXAMPLE_PENALTY = 0.5


def extract_features(terms: Sequence[str]) -> set[Feature]:
    return {frozenset([term]) for term in terms} | set(map(frozenset, itertools.pairwise(terms)))


def count_features(term_lists: Iterable[Sequence[str]]) -> Counter[Feature]:
    return Counter(feature for terms in term_lists for feature in extract_features(terms))


def compute_weight(feature: Feature, group_text_count: int, total_text_count: int) -> float:
    """Nears 1 for a term that is in many of the group's texts and in few of the others'."""
    frequency = group_text_count / (group_text_count + HALF_WEIGHT_TEXT_COUNT)
    specificity = math.sqrt(group_text_count / total_text_count)
    return frequency * specificity * (PAIR_WEIGHT if len(feature) > 1 else 1)


def compute_weights(
    counts_by_title: Mapping[str, Counter[Feature]],
) -> dict[str, dict[Feature, float]]:
    total_counts: Counter[Feature] = Counter()
    for counts in counts_by_title.values():
        total_counts.update(counts)
    return {
        title: {
            feature: compute_weight(feature, count, total_counts[feature])
            for feature, count in counts.items()
        }
        for title, counts in counts_by_title.items()
    }


@dataclass(frozen=True)
class TaskTexts:
    key_phrases: set[str]
    examples: set[str]
    counterexamples: set[str]


class TaskScorer:
    def __init__(self, texts_by_title: Mapping[str, TaskTexts]) -> None:
        self.key_phrases: dict[str, set[Feature]] = {}
        self.counterexample_terms: dict[str, set[str]] = {}
        counts_by_title = {}
        for title, texts in texts_by_title.items():
            self.key_phrases[title] = {frozenset(parse_terms(text)) for text in texts.key_phrases}
            self.counterexample_terms[title] = set().union(*map(parse_terms, texts.counterexamples))
            counts = count_features(map(parse_terms, [*texts.key_phrases, *texts.examples]))
            counts_by_title[title] = counts + Counter(self.key_phrases[title])
        self.weights = compute_weights(counts_by_title)

    def compute_scores(self, query: str) -> dict[str, float]:
        term_list = parse_terms(query)
        terms, features = set(term_list), extract_features(term_list)
        scores = {}
        for title, weights in self.weights.items():
            matched_phrases = [phrase for phrase in self.key_phrases[title] if phrase <= terms]
            unmatched_terms = {term for term in terms if frozenset([term]) not in weights}
            scores[title] = (
                sum(weights.get(feature, 0) for feature in features)
                + BONUS_PER_KEY_PHRASE_TERM * max(map(len, matched_phrases), default=0)
                - UNMATCHED_TERM_PENALTY * math.log1p(len(unmatched_terms))
                - COUNTEREXAMPLE_PENALTY * len(unmatched_terms & self.counterexample_terms[title])
            )
        return scores
