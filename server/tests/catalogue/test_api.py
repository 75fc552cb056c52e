import pytest

from catalogue.models import Guide, GuideStatus
from tests.factories import GuideFactory


def test_catalogue_lists_guide_with_step_count(api_client):
    guide = GuideFactory(step_count=4)

    [summary] = api_client.get("/catalogue").json()["guides"]

    assert (summary["slug"], summary["stepCount"]) == (guide.slug, 4)


def test_catalogue_includes_independence_note(api_client):
    GuideFactory(organisation__name="Barclays")

    [organisation] = api_client.get("/catalogue").json()["organisations"]

    assert organisation["independenceNote"] == "We are not Barclays."


@pytest.mark.parametrize("status", [GuideStatus.DRAFT, GuideStatus.WITHDRAWN])
def test_catalogue_omits_unpublished_guide_and_its_organisation(api_client, status):
    GuideFactory(status=status)

    catalogue = api_client.get("/catalogue").json()

    assert (catalogue["guides"], catalogue["organisations"]) == ([], [])


@pytest.mark.parametrize("status", [GuideStatus.DRAFT, GuideStatus.WITHDRAWN])
def test_unpublished_guide_is_not_found(api_client, status):
    response = api_client.get(f"/guides/{GuideFactory(status=status).slug}")

    assert (response.status_code, response.json()["code"]) == (404, "guide_not_found")


def test_guide_serializes_highlight_or_null(api_client, guide):
    guide.steps.filter(index=1).update(
        highlight_x=0.1, highlight_y=0.2, highlight_w=0.3, highlight_h=0.4
    )

    steps = api_client.get(f"/guides/{guide.slug}").json()["steps"]

    expected = [{"x": 0.1, "y": 0.2, "w": 0.3, "h": 0.4}, None, None]
    assert [step["highlight"] for step in steps] == expected


def test_guide_omits_editorial_fields(api_client):
    guide = GuideFactory(example_queries=["private"], source_references=["private"])

    response = api_client.get(f"/guides/{guide.slug}")

    assert response.status_code == 200
    assert "private" not in response.text


def test_public_endpoint_ignores_invalid_token(api_client):
    assert api_client.get("/catalogue", headers={"Authorization": "Bearer x"}).status_code == 200


def test_catalogue_omits_topic_without_published_guide(api_client, guide):
    GuideFactory(status=GuideStatus.DRAFT)

    topics = api_client.get("/catalogue").json()["topics"]

    assert [topic["id"] for topic in topics] == [guide.organisation.topic_id]


def test_guide_is_not_modified_after_another_guide_changes(api_client, guide):
    etag = api_client.get(f"/guides/{guide.slug}")["ETag"]
    GuideFactory()

    response = api_client.get(f"/guides/{guide.slug}", headers={"If-None-Match": etag})

    assert response.status_code == 304


@pytest.mark.parametrize("path", ["/catalogue", "/guides/example"])
def test_warm_read_makes_one_query(api_client, django_assert_num_queries, path):
    GuideFactory(slug="example")
    api_client.get(path)

    with django_assert_num_queries(1):
        api_client.get(path)


def test_bulk_withdrawal_shows_on_next_request(api_client, guide):
    api_client.get("/catalogue")

    Guide.objects.update(status=GuideStatus.WITHDRAWN)

    assert api_client.get("/catalogue").json()["guides"] == []


def test_step_edit_shows_on_next_request(api_client, guide):
    api_client.get(f"/guides/{guide.slug}")

    guide.steps.update(text="Edited.")

    assert api_client.get(f"/guides/{guide.slug}").json()["steps"][0]["text"] == "Edited."


def test_guide_slug_ignores_case(api_client):
    GuideFactory(slug="TfL-plan-journey")

    assert api_client.get("/guides/tfl-plan-journey").json()["slug"] == "TfL-plan-journey"
