"""Decides whether a rewording is safe to cache and show to everyone."""

import re

MAX_REWORDING_LENGTH = 600

QUOTED_LABEL_PATTERN = re.compile(r"""["“](.+?)["”]|(?<!\w)['‘](.+?)['’](?!\w)""")
# Digit groups joined by spaces or punctuation count as one number, as in a phone number.
NUMBER_PATTERN = re.compile(r"\d+(?:[ .,-]\d+)*")
LINK_PATTERN = re.compile(r"[\w-]+(?:(?:://|[.@/])[\w-]+)*\.[a-z]{2,}(?:/[\w/-]*)?|\w+://\S+", re.I)


def find_labels(text: str) -> set[str]:
    matches = QUOTED_LABEL_PATTERN.findall(text)
    return {
        (double_quoted or single_quoted).rstrip(".,") for double_quoted, single_quoted in matches
    }


def is_safe_rewording(step_text: str, rewording: str) -> bool:
    """True if `rewording` has exactly the labels and numbers of `step_text`, and no new link."""
    return (
        len(rewording) <= MAX_REWORDING_LENGTH
        and rewording.isprintable()
        and find_labels(rewording) == find_labels(step_text)
        and set(NUMBER_PATTERN.findall(rewording)) == set(NUMBER_PATTERN.findall(step_text))
        and set(LINK_PATTERN.findall(rewording)) <= set(LINK_PATTERN.findall(step_text))
    )
