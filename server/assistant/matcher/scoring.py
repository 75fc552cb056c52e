"""Scores each task for a query: evidence * coverage * resemblance. See docs/search.md."""

import math
from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from statistics import fmean

from assistant.matcher.similarity import SimilarityIndex
from assistant.matcher.spelling import load_english_dictionary
from assistant.matcher.terms import parse_terms
from assistant.words import split_words

# A title or keyword counts as this many example queries.
KEY_PHRASE_WEIGHT = 2
# The number of texts at which a term reaches half of its greatest weight.
HALF_WEIGHT_TEXT_COUNT = 3
SPECIFICITY_EXPONENT = 0.3
# Specificity compares a task with the other tasks plus this many words of general English.
BACKGROUND_WORD_COUNT = 200_000
BACKGROUND_VOCABULARY_SIZE = 3000
# Resemblance weighs the mean similarity of the nearest examples against the nearest counterexample.
NEAREST_EXAMPLE_COUNT = 3
EXAMPLE_WEIGHT = 4
COUNTEREXAMPLE_WEIGHT = 1.75
# A task scores 0 if its own counterexample is more similar than this, and than every example.
EXCLUSION_THRESHOLD = 0.35


@dataclass(frozen=True)
class TaskTexts:
    key_phrases: set[str]
    examples: set[str]
    counterexamples: set[str]


@cache
def count_background_terms() -> Counter[str]:
    """Returns how often each common term occurs in BACKGROUND_WORD_COUNT words of English."""
    dictionary = load_english_dictionary()
    word_counts = Counter(dictionary.word_frequency.dictionary)
    term_counts: Counter[str] = Counter()
    for word, _count in word_counts.most_common(BACKGROUND_VOCABULARY_SIZE):
        for term in parse_terms(word):
            term_counts[term] += round(
                BACKGROUND_WORD_COUNT * dictionary.word_usage_frequency(word)
            )
    return term_counts


class TaskProfile:
    def __init__(self, texts: TaskTexts) -> None:
        self.examples = [*texts.key_phrases] * KEY_PHRASE_WEIGHT + [*texts.examples]
        self.term_counts = Counter(term for text in self.examples for term in parse_terms(text))
        # The terms that no example has: "passport", in a stolen card's "my passport was stolen".
        self.distinct_terms_by_counterexample = {
            text: parse_terms(text) - self.term_counts.keys() for text in texts.counterexamples
        }

    def find_example_similarities(self, similarities: Mapping[str, float]) -> list[float]:
        """Returns the similarities of the nearest examples, greatest first."""
        values = [similarities.get(text, 0.0) for text in self.examples]
        return sorted(values, reverse=True)[:NEAREST_EXAMPLE_COUNT]

    def find_counterexample_similarity(
        self, similarities: Mapping[str, float], query_terms: set[str]
    ) -> float:
        """Skips each counterexample whose distinct terms are all absent from `query_terms`."""
        values = (
            similarities.get(text, 0.0)
            for text, distinct_terms in self.distinct_terms_by_counterexample.items()
            if not distinct_terms or distinct_terms & query_terms
        )
        return max(values, default=0)


class TaskScorer:
    def __init__(self, texts_by_title: Mapping[str, TaskTexts]) -> None:
        self.profiles = {title: TaskProfile(texts) for title, texts in texts_by_title.items()}
        self.similarity_index = SimilarityIndex(
            {
                text
                for texts in texts_by_title.values()
                for text in texts.key_phrases | texts.examples | texts.counterexamples
            }
        )
        self.total_term_counts = count_background_terms().copy()
        for profile in self.profiles.values():
            self.total_term_counts.update(profile.term_counts)

    def compute_weight(self, term: str, profile: TaskProfile) -> float:
        """Nears 1 for a term that is in many of one task's texts, and rare elsewhere."""
        text_count = profile.term_counts[term]
        frequency = text_count / (text_count + HALF_WEIGHT_TEXT_COUNT)
        specificity = math.pow(text_count / self.total_term_counts[term], SPECIFICITY_EXPONENT)
        return frequency * specificity

    def compute_scores(self, query: str) -> dict[str, float]:
        terms = parse_terms(query)
        word_count = len(split_words(query))
        similarities = self.similarity_index.compute_similarities(query)
        counterexample_similarities = {
            title: profile.find_counterexample_similarity(similarities, terms)
            for title, profile in self.profiles.items()
        }
        # Any task's counterexample counts against all, as most name a need that has no guide.
        penalty = COUNTEREXAMPLE_WEIGHT * max(counterexample_similarities.values(), default=0)

        scores = dict.fromkeys(self.profiles, 0.0)
        for title, profile in self.profiles.items():
            matched_terms = terms & profile.term_counts.keys()
            if not matched_terms:
                continue
            example_similarities = profile.find_example_similarities(similarities)
            if counterexample_similarities[title] > max(EXCLUSION_THRESHOLD, *example_similarities):
                continue
            weight_sum = sum(self.compute_weight(term, profile) for term in matched_terms)
            # word_count offsets the lower coverage and similarity of a query with a long preamble.
            evidence = math.sqrt(weight_sum * word_count)
            coverage = len(matched_terms) / len(terms)
            resemblance = math.exp(EXAMPLE_WEIGHT * fmean(example_similarities) - penalty)
            scores[title] = evidence * coverage * resemblance
        return scores
