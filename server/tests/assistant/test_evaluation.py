import pytest
from django.core.management import CommandError, call_command

from assistant.evaluation import QueryResult, compute_hit_rate
from tests.factories import GuideFactory


def build_results(slug, *, hit_count=0, miss_count=0):
    slugs = frozenset([slug])
    return [QueryResult(slugs, slugs)] * hit_count + [QueryResult(slugs, frozenset())] * miss_count


def test_hit_rate_weighs_large_groups_equally():
    results = build_results("a", hit_count=100) + build_results("b", miss_count=15)

    assert compute_hit_rate(results) == 0.5


def test_hit_rate_pools_small_groups():
    results = build_results("a", hit_count=3) + build_results("b", miss_count=1)

    assert compute_hit_rate(results) == 0.75


def test_command_prints_both_rates(db, tmp_path, capsys):
    GuideFactory(slug="bins", keywords=["recycling"])
    csv_path = tmp_path / "queries.csv"
    csv_path.write_text("query,expected_slugs\nrecycling,bins|other\ncompost,bins\nweather,\n")

    call_command("evaluate_ask", csv_path)

    expected_output = "Right guide suggested: 50.0%\nUnrelated query matched: 0.0%\n"
    assert capsys.readouterr().out == expected_output


def test_command_names_missing_column(db, tmp_path):
    csv_path = tmp_path / "queries.csv"
    csv_path.write_text("query\nrecycling\n")

    with pytest.raises(CommandError, match="expected_slugs"):
        call_command("evaluate_ask", csv_path)
