from dataclasses import dataclass
from uuid import UUID

from assistant.matcher.brands import Brand


@dataclass(frozen=True)
class IndexedGuide:
    id: UUID
    slug: str
    summary: str
    brands: frozenset[Brand]


@dataclass(frozen=True)
class GuideTask:
    """The published guides that have one title."""

    title: str
    guides: list[IndexedGuide]

    def filter_by_brands(self, named_brands: frozenset[Brand]) -> list[IndexedGuide]:
        """Drops rival brands' guides, and the Android guide when a named Samsung has its own."""
        named_kinds = {brand.kind for brand in named_brands}
        matches = [
            guide
            for guide in self.guides
            if all(brand in named_brands for brand in guide.brands if brand.kind in named_kinds)
        ]
        max_brand_count = max((len(guide.brands & named_brands) for guide in matches), default=0)
        return [guide for guide in matches if len(guide.brands & named_brands) == max_brand_count]
