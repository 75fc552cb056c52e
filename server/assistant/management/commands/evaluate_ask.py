import csv
from pathlib import Path

from django.core.management.base import BaseCommand, CommandError, CommandParser

from assistant.evaluation import QueryResult, compute_false_match_rate, compute_hit_rate
from assistant.suggestions import contains_card_number, suggest_guides
from catalogue.selectors import get_published_guides


def read_labelled_queries(csv_path: Path) -> list[tuple[str, frozenset[str]]]:
    try:
        with csv_path.open(encoding="utf-8-sig", newline="") as csv_file:
            return [
                (row["query"], frozenset(row["expected_slugs"].replace("|", " ").split()))
                for row in csv.DictReader(csv_file, restval="")
            ]
    except (OSError, UnicodeDecodeError) as error:
        raise CommandError(f"Cannot read {csv_path}: {error}") from error
    except KeyError as error:
        raise CommandError(f"{csv_path} has no column named {error}.") from error


def format_rate(rate: float | None) -> str:
    return "no queries" if rate is None else f"{rate:.1%}"


class Command(BaseCommand):
    help = "Measures Ask on a CSV file with the columns query and expected_slugs."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("csv_path", type=Path)
        parser.add_argument("--show-misses", action="store_true", help="List each wrong result.")

    def handle(self, *args: object, csv_path: Path, show_misses: bool, **options: object) -> None:
        slugs_by_id = {str(guide.pk): guide.slug for guide in get_published_guides()}
        results = []
        for query, expected_slugs in read_labelled_queries(csv_path):
            suggestions = [] if contains_card_number(query) else suggest_guides(query)
            suggested_slugs = [slugs_by_id[suggestion.guide_id] for suggestion in suggestions]
            result = QueryResult(expected_slugs, frozenset(suggested_slugs))
            results.append(result)
            if show_misses and not result.is_correct:
                self.stdout.write(
                    f"{query}: expected {sorted(expected_slugs)}, got {suggested_slugs}"
                )

        self.stdout.write(f"Right guide suggested: {format_rate(compute_hit_rate(results))}")
        false_match_rate = compute_false_match_rate(results)
        self.stdout.write(f"Unrelated query matched: {format_rate(false_match_rate)}")
