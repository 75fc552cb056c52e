import pytest

from benchmarks.ask_accuracy import main
from tests.factories import GuideFactory


@pytest.fixture
def run_command(db, tmp_path, monkeypatch):
    GuideFactory(slug="bins", keywords=["recycling"])

    def evaluate_csv(csv_text):
        csv_path = tmp_path / "queries.csv"
        csv_path.write_text(csv_text)
        monkeypatch.setattr("sys.argv", ["ask_accuracy", str(csv_path)])
        main()

    return evaluate_csv


def test_prints_accuracy_for_each_kind(run_command, capsys):
    run_command(
        "query,expected_slugs,kind\nrecycling,bins\ncompost,bins\nrecycled,,neighbour\nrain,\n"
    )

    assert capsys.readouterr().out.splitlines() == [
        "guide: 1 of 2 correct (50.0%)",
        "neighbour: 0 of 1 correct (0.0%)",
        "unrelated: 1 of 1 correct (100.0%)",
    ]


@pytest.mark.parametrize(
    ("csv_text", "expected_message"),
    [
        ("query\nrecycling\n", "lacks the columns ['expected_slugs']"),
        ("query,expected_slugs\nrecycling,bims\n", "has the slugs ['bims']"),
        ("query,expected_slugs,kind\nrain,,other\n", "got 'other'"),
    ],
)
def test_names_fault_in_csv_file(run_command, capsys, csv_text, expected_message):
    with pytest.raises(SystemExit):
        run_command(csv_text)

    assert expected_message in capsys.readouterr().err
