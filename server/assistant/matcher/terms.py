"""Converts text to search terms: stems, with one term for each group of synonyms."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

import snowballstemmer
from ruamel.yaml import YAML

from assistant.matcher.brands import BRANDS
from assistant.words import split_words

DATA_DIRECTORY = Path(__file__).parent


def read_words(file_name: str) -> list[str]:
    return (DATA_DIRECTORY / file_name).read_text().split()


@lru_cache(maxsize=20_000)
def stem_word(word: str) -> str:
    # A stemmer is not thread-safe, and is cheap to create.
    return str(snowballstemmer.stemmer("english").stemWord(word))


def stem_words(words: Sequence[str]) -> tuple[str, ...]:
    return tuple(map(stem_word, words))


def load_synonyms() -> dict[str, str]:
    """Maps each phrase to the term that replaces it."""
    # "Barclays" becomes "bank", so that a brand is no evidence for the tasks that it has.
    terms_by_phrase = {
        name: brand.kind
        for brand in BRANDS
        if brand.kind in {"bank", "phone"}
        for name in brand.names
    }
    terms_by_phrase |= dict.fromkeys(read_words("first_names.txt"), "family")
    terms_by_phrase |= dict.fromkeys(read_words("place_names.txt"), "town")
    for term, phrases in YAML(typ="base").load(DATA_DIRECTORY / "synonyms.yaml").items():
        terms_by_phrase |= dict.fromkeys([term, *phrases], term)
    return terms_by_phrase


STOP_WORDS = frozenset(read_words("stop_words.txt"))
TERMS_BY_PHRASE = load_synonyms()
TERMS_BY_STEMS = {stem_words(split_words(phrase)): term for phrase, term in TERMS_BY_PHRASE.items()}
MAX_PHRASE_LENGTH = max(map(len, TERMS_BY_STEMS))


@dataclass(frozen=True)
class Token:
    term: str
    is_stop_word: bool


def parse_tokens(text: str) -> list[Token]:
    """Returns a token for each synonym phrase, longest first, and for each other word."""
    words = split_words(text)
    stems = stem_words(words)
    tokens = []
    index = 0
    while index < len(stems):
        phrases = (stems[index : index + length] for length in range(MAX_PHRASE_LENGTH, 0, -1))
        if phrase := next((phrase for phrase in phrases if phrase in TERMS_BY_STEMS), None):
            tokens.append(Token(TERMS_BY_STEMS[phrase], is_stop_word=False))
            index += len(phrase)
        else:
            tokens.append(Token(stems[index], is_stop_word=words[index] in STOP_WORDS))
            index += 1
    return tokens


def parse_terms(text: str) -> set[str]:
    return {token.term for token in parse_tokens(text) if not token.is_stop_word}
