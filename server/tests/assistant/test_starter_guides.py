"""Ask, on the guides in content/."""

from pathlib import Path
from statistics import mean

import pytest

from assistant.matcher.brands import find_brands
from assistant.services import suggest_guides
from benchmarks.ask_evaluation import evaluate_queries, read_labelled_queries
from catalogue.importer.yaml_loader import load_yaml
from catalogue.models import Guide
from tests.factories import OrganisationFactory

SERVER_DIRECTORY = Path(__file__).parents[2]
CONTENT_DIRECTORY = SERVER_DIRECTORY.parent / "content"
HELD_OUT_PATH = SERVER_DIRECTORY / "benchmarks/ask_queries/held_out.csv"


@pytest.fixture(scope="module")
def organisation_records():
    return load_yaml((CONTENT_DIRECTORY / "organisations.yaml").read_bytes())["organisations"]


@pytest.fixture(scope="module")
def guide_records_by_slug():
    paths = CONTENT_DIRECTORY.glob("guides/*/guide.yaml")
    return {path.parent.name: load_yaml(path.read_bytes()) for path in paths}


@pytest.fixture
def starter_guides(db, organisation_records, guide_records_by_slug):
    """Stores only the fields that Ask reads, because importing the images is slow."""
    for record in organisation_records:
        OrganisationFactory(slug=record["slug"], name=record["name"])
    Guide.objects.bulk_create(
        Guide(
            slug=slug,
            status="published",
            organisation_id=record["organisation"],
            platform=record["platform"],
            title=record["title"],
            summary=record["summary"],
            keywords=record["keywords"],
            example_queries=record.get("exampleQueries", []),
            counterexample_queries=record.get("counterexampleQueries", []),
        )
        for slug, record in guide_records_by_slug.items()
    )


@pytest.mark.parametrize(
    ("kind", "min_accuracy"), [("guide", 0.9), ("neighbour", 0.85), ("unrelated", 0.95)]
)
def test_held_out_accuracy_meets_floor(starter_guides, kind, min_accuracy):
    queries = [query for query in read_labelled_queries(HELD_OUT_PATH) if query.kind == kind]

    accuracy = mean(result.is_correct for result in evaluate_queries(queries))

    assert accuracy >= min_accuracy


@pytest.mark.parametrize(
    ("query", "expected_slugs"),
    [
        ("I want to see a doctor", ["nhs-app-book-gp-appointment"]),
        ("See a doctor", ["nhs-app-book-gp-appointment"]),
        ("pay in a cheque at Lloyds", ["lloyds-pay-in-cheque"]),
        ("pay in a cheque at NatWest", []),
        ("set up a direct debit", []),
        ("stop a cheque", []),
        ("pay my water bill", []),
        ("I can't log in to my bank", []),
    ],
)
def test_suggests_only_guides_for_the_need(starter_guides, query, expected_slugs):
    guide_ids = [suggestion.guide_id for suggestion in suggest_guides(query)]

    assert [guide.slug for guide in Guide.objects.filter(pk__in=guide_ids)] == expected_slugs


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("Check my bank balance", ["See your balance"]),
        ("Is this message a scam?", ["Check if a message is a scam"]),
        ("Make the writing bigger", ["Make text bigger"]),
        ("my mobile is on silent", ["Turn off silent mode"]),
        ("put phone on silent", []),
        ("ring Doreen", ["Make a call"]),
        ("bus to Harrogate", ["Get bus directions"]),
        ("I am 84 and have trouble with all this, how do I pay in a cheque", ["Pay in a cheque"]),
    ],
)
def test_suggests_only_tasks_for_the_need(starter_guides, query, expected_titles):
    guides = [Guide.objects.get(pk=suggestion.guide_id) for suggestion in suggest_guides(query)]

    assert [guide.title for guide in guides] == expected_titles


def test_each_title_is_its_own_first_suggestion(starter_guides):
    titles = sorted(set(Guide.objects.values_list("title", flat=True)))

    first_guides = [Guide.objects.get(pk=suggest_guides(title)[0].guide_id) for title in titles]

    assert [guide.title for guide in first_guides] == titles


def test_every_bank_is_a_brand(organisation_records):
    names = [record["name"] for record in organisation_records if record["topic"] == "banking"]

    assert [name for name in names if not find_brands(name)] == ["Any bank"]
