"""Finds the banks, phones and apps that a text names."""

import json
import re
from dataclasses import dataclass
from pathlib import Path

from assistant.words import split_words


@dataclass(frozen=True)
class Brand:
    id: str
    kind: str
    names: frozenset[str]


def load_brands() -> list[Brand]:
    names_by_brand_by_kind = json.loads(Path(__file__).with_name("brands.json").read_bytes())
    return [
        Brand(brand_id, kind, frozenset(names))
        for kind, names_by_brand in names_by_brand_by_kind.items()
        for brand_id, names in names_by_brand.items()
    ]


BRANDS = load_brands()
# Longest first, so that the homonym "first direct debit" does not name First Direct.
BRAND_NAMES = sorted(
    (name for brand in BRANDS for name in sorted(brand.names)), key=len, reverse=True
)
BRAND_NAME_PATTERN = re.compile(rf"\b({'|'.join(BRAND_NAMES)})\b")


def find_brands(text: str) -> frozenset[Brand]:
    """One name can give several brands: "Samsung" gives both samsung and android."""
    found_names = set(BRAND_NAME_PATTERN.findall(" ".join(split_words(text))))
    return frozenset(brand for brand in BRANDS if brand.names & found_names)
