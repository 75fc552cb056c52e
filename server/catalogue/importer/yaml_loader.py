"""Loads YAML with every scalar as text, so that "0800" and "no" are not reinterpreted."""

import re
import unicodedata

from ruamel.yaml import YAML
from ruamel.yaml.constructor import BaseConstructor
from ruamel.yaml.error import YAMLError
from ruamel.yaml.nodes import ScalarNode

from catalogue.sentences import has_sentence_ending


def find_ambiguity(value: str, following_source: str) -> str | None:
    """Returns why the unquoted scalar `value` may not be what its author meant, or None."""
    is_prose = " " in value or value.istitle()
    if is_prose and not has_sentence_ending(value) and re.match(r"[ \t]+#", following_source):
        return f"A # starts a comment, which cuts the text at {value!r}. Put the text in quotes."
    if value[-1:].isdigit() and re.match(r",\d{3}", following_source):
        return f"A comma ends the item at {value!r}. Put the item in quotes, or use a block list."
    if value.lower() in {"null", "~"}:
        return f"{value!r} would be imported as text. Omit the key instead."
    return None


def normalize_text(value: str) -> str:
    """Composes accents, and replaces no-break spaces so that pasted text can wrap.

    A no-break space between digits is kept, because a telephone number must not wrap.
    """
    return re.sub(r"(?<!\d)\xa0|\xa0(?!\d)", " ", unicodedata.normalize("NFC", value))


class StrictConstructor(BaseConstructor):
    def construct_scalar(self, node: ScalarNode) -> str:
        value: str = super().construct_scalar(node)
        following_source = node.end_mark.buffer[node.end_mark.pointer :]
        if node.style is None and (ambiguity := find_ambiguity(value, following_source)):
            raise YAMLError(f"line {node.end_mark.line + 1}: {ambiguity}")
        return normalize_text(value)


def load_yaml(content: bytes) -> object:
    """Raises YAMLError for invalid YAML, and for a scalar that `find_ambiguity` reports."""
    # Only the pure Python parser keeps the source in its marks.
    yaml = YAML(typ="base", pure=True)
    yaml.Constructor = StrictConstructor
    return yaml.load(content)
