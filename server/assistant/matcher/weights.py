"""Weighs how strongly each feature points to a group of guides."""

import itertools
import math
from collections import Counter
from collections.abc import Iterable, Mapping, Sequence

# One term, or two adjacent terms in either order.
Feature = frozenset[str]

# The number of texts at which a feature reaches half of its greatest weight.
HALF_WEIGHT_TEXT_COUNT = 2
PAIR_WEIGHT = 0.5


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
