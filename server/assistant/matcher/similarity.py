"""Compares a query with whole texts. Stop words and word order count: "on" is not "off"."""

import itertools
import math
from collections import Counter, defaultdict
from collections.abc import Iterable

from assistant.matcher.terms import parse_tokens

# A feature in more texts, such as "how do", says nothing. Skipping it bounds a query's cost.
MAX_TEXT_COUNT = 250


def extract_features(text: str) -> set[str]:
    """Returns each token of `text`, and each pair of adjacent tokens."""
    tokens = [token.term for token in parse_tokens(text)]
    return {*tokens, *map(" ".join, itertools.pairwise(tokens))}


class SimilarityIndex:
    """An inverted index of TF-IDF vectors."""

    def __init__(self, texts: Iterable[str]) -> None:
        features_by_text = {text: extract_features(text) for text in texts}
        self.total_text_count = len(features_by_text)
        self.text_counts = Counter(itertools.chain.from_iterable(features_by_text.values()))
        self.postings: dict[str, list[tuple[str, float]]] = {}
        for text, features in features_by_text.items():
            for feature, weight in self.build_unit_vector(features).items():
                self.postings.setdefault(feature, []).append((text, weight))

    def compute_idf(self, feature: str) -> float:
        return 1 + math.log((1 + self.total_text_count) / (1 + self.text_counts[feature]))

    def build_unit_vector(self, features: set[str]) -> dict[str, float]:
        vector = {
            feature: self.compute_idf(feature)
            for feature in features
            if self.text_counts[feature] <= MAX_TEXT_COUNT
        }
        norm = math.hypot(*vector.values())
        return {feature: idf / norm for feature, idf in vector.items()}

    def compute_similarities(self, query: str) -> dict[str, float]:
        """Returns the cosine similarity to `query` of each text that shares a feature with it."""
        similarities: dict[str, float] = defaultdict(float)
        for feature, query_weight in self.build_unit_vector(extract_features(query)).items():
            for text, text_weight in self.postings.get(feature, []):
                similarities[text] += query_weight * text_weight
        return similarities
