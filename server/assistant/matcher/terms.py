"""Converts text to search terms: stemmed, with synonyms unified and stop words removed."""

from collections.abc import Sequence
from functools import lru_cache
from pathlib import Path

import snowballstemmer
from ruamel.yaml import YAML

from assistant.matcher.brands import BRANDS
from assistant.words import split_words

DATA_DIRECTORY = Path(__file__).parent
STOP_WORDS = frozenset((DATA_DIRECTORY / "stop_words.txt").read_text().split())


@lru_cache(maxsize=20_000)
def stem_word(word: str) -> str:
    # A stemmer is not thread-safe, and is cheap to create.
    return str(snowballstemmer.stemmer("english").stemWord(word))


def stem_words(words: Sequence[str]) -> tuple[str, ...]:
    return tuple(map(stem_word, words))


def load_synonyms() -> dict[tuple[str, ...], str]:
    """Maps each stemmed phrase, including the key itself, to the term that replaces it."""
    phrases_by_key = YAML(typ="base").load(DATA_DIRECTORY / "synonyms.yaml")
    # "Barclays" becomes "bank", so that a brand is no evidence for the tasks that it has.
    terms_by_phrase = {
        name: brand.kind
        for brand in BRANDS
        if brand.kind in {"bank", "phone"}
        for name in brand.names
    }
    for key, phrases in phrases_by_key.items():
        terms_by_phrase |= dict.fromkeys([key, *phrases], key)
    return {stem_words(split_words(phrase)): term for phrase, term in terms_by_phrase.items()}


SYNONYMS = load_synonyms()
MAX_PHRASE_LENGTH = max(map(len, SYNONYMS))


def parse_terms(text: str) -> list[str]:
    words = split_words(text)
    stems = stem_words(words)
    terms = []
    index = 0
    while index < len(stems):
        phrases = (stems[index : index + length] for length in range(MAX_PHRASE_LENGTH, 0, -1))
        if phrase := next((phrase for phrase in phrases if phrase in SYNONYMS), None):
            terms.append(SYNONYMS[phrase])
            index += len(phrase)
            continue
        if words[index] not in STOP_WORDS:
            terms.append(stems[index])
        index += 1
    return terms
