"""Decides whether a language model's rewording may be cached and shown to everyone."""

import re
from collections import Counter

from assistant.matcher.terms import STOP_WORDS
from assistant.words import split_words

MAX_REWORDING_LENGTH = 600

QUOTED_LABEL_PATTERN = re.compile(r"""["“](.+?)["”]|(?<!\w)['‘](.+?)['’](?!\w)""")
# Digit groups joined by spaces or punctuation count as one number, as in a phone number.
NUMBER_PATTERN = re.compile(r"\d+(?:[ .,-]\d+)*")
LINK_PATTERN = re.compile(r"[\w-]+(?:(?:://|[.@/])[\w-]+)*\.[a-z]{2,}(?:/[\w/-]*)?|\w+://\S+", re.I)

# These two apply to lower-case words without apostrophes.
NEGATION_PATTERN = re.compile(
    r"\b(?:no|not|never|none|nothing|nobody|neither|nor|without|avoid|cannot"
    r"|(?:do|does|did|ca|could|wo|would|sha|should|must|need|is|are|was|were|has|have|had)nt)\b"
)
SENSITIVE_WORD_PATTERN = re.compile(r"\b(pin|pass ?word|passcode|code|card|tap ?along)s?\b")


def find_labels(text: str) -> set[str]:
    matches = QUOTED_LABEL_PATTERN.findall(text)
    return {
        (double_quoted or single_quoted).rstrip(".,") for double_quoted, single_quoted in matches
    }


def count_words(pattern: re.Pattern[str], text: str) -> Counter[str]:
    return Counter(pattern.findall(" ".join(split_words(text))))


def repeats_step(step_text: str, rewording: str) -> bool:
    return set(split_words(rewording)) - STOP_WORDS <= set(split_words(step_text))


def changes_facts(step_text: str, rewording: str) -> bool:
    """True if a label, number or negation is added or dropped, or a link is added."""
    return (
        find_labels(rewording) != find_labels(step_text)
        or set(NUMBER_PATTERN.findall(rewording)) != set(NUMBER_PATTERN.findall(step_text))
        or count_words(NEGATION_PATTERN, rewording).total()
        != count_words(NEGATION_PATTERN, step_text).total()
        or not set(LINK_PATTERN.findall(rewording)) <= set(LINK_PATTERN.findall(step_text))
    )


def adds_sensitive_word(step_text: str, rewording: str) -> bool:
    step_counts = count_words(SENSITIVE_WORD_PATTERN, step_text)
    return not count_words(SENSITIVE_WORD_PATTERN, rewording) <= step_counts


def is_acceptable_rewording(step_text: str, rewording: str) -> bool:
    return (
        len(rewording) <= MAX_REWORDING_LENGTH
        and rewording.isprintable()
        and not repeats_step(step_text, rewording)
        and not changes_facts(step_text, rewording)
        and not adds_sensitive_word(step_text, rewording)
    )
