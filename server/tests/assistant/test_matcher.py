import pytest

from catalogue.models import Guide
from tests.factories import GuideFactory


@pytest.fixture(autouse=True)
def guides(db):
    GuideFactory(slug="bins", title="Find your bin day", keywords=["garbage", "recycling"])
    GuideFactory(slug="car", title="Check a car", keywords=["road tax"])
    GuideFactory(
        slug="railcard",
        title="Renew a Railcard",
        keywords=["renew"],
        example_queries=["time to renew", "renewing it", "cheap fares", "no more cheap fares"],
        counterexample_queries=["renew a passport"],
    )


def fetch_suggested_slugs(client, text):
    suggestions = client.post("/ask", {"text": text}).json()["suggestions"]
    return sorted(Guide.objects.get(pk=suggestion["guideId"]).slug for suggestion in suggestions)


@pytest.mark.parametrize(
    ("text", "expected_slug"),
    [
        pytest.param("recycling", "bins", id="keyword"),
        pytest.param("what can be recycled", "bins", id="stem"),
        pytest.param("the dustmen", "bins", id="synonym"),
        pytest.param("recylcing", "bins", id="misspelling"),
        pytest.param("roadtax", "car", id="joined words"),
        pytest.param("I want cheap fares", "railcard", id="example query"),
    ],
)
def test_suggests_matching_guide(api_client, text, expected_slug):
    assert fetch_suggested_slugs(api_client, text) == [expected_slug]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("how long to boil an egg", id="unrelated"),
        pytest.param("what a lovely sunny day in the garden", id="one incidental term"),
        pytest.param("renew my passport", id="counterexample"),
        pytest.param("garage", id="English word near a keyword"),
        pytest.param("can you help me please", id="only stop words"),
        pytest.param("🙂", id="no words"),
    ],
)
def test_suggests_nothing_below_min_score(api_client, text):
    assert fetch_suggested_slugs(api_client, text) == []


def test_counterexample_does_not_affect_guide_for_that_need(api_client):
    GuideFactory(slug="passport", title="Renew a passport", keywords=["passport"])

    assert fetch_suggested_slugs(api_client, "renew my passport") == ["passport"]


def test_counterexample_needs_its_distinct_term_in_query(api_client):
    GuideFactory(
        slug="card",
        title="Report a stolen card",
        keywords=["stolen card"],
        counterexample_queries=["my library card was stolen"],
    )

    assert fetch_suggested_slugs(api_client, "my card was stolen") == ["card"]


def test_edit_applies_to_next_query(api_client):
    fetch_suggested_slugs(api_client, "compost")

    Guide.objects.filter(slug="bins").update(keywords=["compost"])

    assert fetch_suggested_slugs(api_client, "compost") == ["bins"]


def test_adding_query_as_counterexample_stops_suggestion(api_client):
    query = "renew a student railcard for cheap fares"
    slugs_before_edit = fetch_suggested_slugs(api_client, query)

    Guide.objects.filter(slug="railcard").update(counterexample_queries=[query])

    assert (slugs_before_edit, fetch_suggested_slugs(api_client, query)) == (["railcard"], [])


def test_empty_catalogue_gives_no_suggestion(api_client):
    Guide.objects.update(status="withdrawn")

    assert fetch_suggested_slugs(api_client, "recycling") == []
