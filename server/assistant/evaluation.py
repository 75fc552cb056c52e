"""Measures an assistant's suggestions against labelled queries."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from statistics import mean

MIN_GROUP_SIZE = 15


@dataclass(frozen=True)
class QueryResult:
    expected_slugs: frozenset[str]
    suggested_slugs: frozenset[str]

    @property
    def is_correct(self) -> bool:
        if self.expected_slugs:
            return bool(self.expected_slugs & self.suggested_slugs)
        return not self.suggested_slugs


def compute_hit_rate(results: Sequence[QueryResult]) -> float | None:
    """Averages over groups of equal `expected_slugs`, pooling those below MIN_GROUP_SIZE."""
    groups: dict[frozenset[str], list[bool]] = defaultdict(list)
    for result in results:
        if result.expected_slugs:
            groups[result.expected_slugs].append(result.is_correct)
    rates = [mean(group) for group in groups.values() if len(group) >= MIN_GROUP_SIZE]
    if pooled_outcomes := [
        hit for group in groups.values() if len(group) < MIN_GROUP_SIZE for hit in group
    ]:
        rates.append(mean(pooled_outcomes))
    return mean(rates) if rates else None


def compute_false_match_rate(results: Sequence[QueryResult]) -> float | None:
    outcomes = [not result.is_correct for result in results if not result.expected_slugs]
    return mean(outcomes) if outcomes else None
