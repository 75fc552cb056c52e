"""The parts of a guide's document that come from other records."""

import pytest
from django.utils import timezone

from catalogue.models import Guide, TargetApp
from tests.factories import GuideFactory, TargetAppFactory


@pytest.fixture
def get_document(api_client):
    return lambda guide: api_client.get(f"/guides/{guide.slug}").json()


def add_branch(guide, linked_guide):
    guide.steps.filter(index=1).update(branch_label="Not this", branch_guide=linked_guide)


def add_prerequisite(guide, linked_guide):
    guide.prerequisite_guides.add(linked_guide)


def test_serializes_branch_to_step(get_document, guide):
    guide.steps.filter(index=1).update(branch_label="Skip", branch_step_index=3)

    branches = [step["branch"] for step in get_document(guide)["steps"]]

    assert branches == [{"label": "Skip", "stepIndex": 3, "guideId": None}, None, None]


def test_serializes_branch_to_published_guide(get_document, guide):
    linked_guide = GuideFactory()
    add_branch(guide, linked_guide)

    branch = get_document(guide)["steps"][0]["branch"]

    assert branch == {"label": "Not this", "stepIndex": None, "guideId": str(linked_guide.pk)}


def test_omits_branch_to_unpublished_guide(get_document, guide):
    add_branch(guide, GuideFactory(status="withdrawn"))

    assert get_document(guide)["steps"][0]["branch"] is None


def test_lists_only_published_prerequisite_guides(get_document, guide):
    published_guide = GuideFactory()
    guide.prerequisite_guides.add(published_guide, GuideFactory(status="draft"))

    assert get_document(guide)["prerequisiteGuideIds"] == [str(published_guide.pk)]


def test_step_count_ignores_prerequisite_guides(get_document, guide):
    guide.prerequisite_guides.add(GuideFactory(), GuideFactory())

    assert get_document(guide)["stepCount"] == 3


@pytest.mark.parametrize(("topic", "expected_ios_url"), [("health", "example://"), ("banking", "")])
def test_target_app_has_ios_url_except_in_banking(get_document, topic, expected_ios_url):
    guide = GuideFactory(organisation__topic__slug=topic, target_app=TargetAppFactory())

    assert get_document(guide)["targetApp"] == {
        "name": "the Example app",
        "androidPackage": "com.example.app",
        "iosUrl": expected_ios_url,
    }


def test_target_app_edit_shows_on_next_request(get_document):
    guide = GuideFactory(target_app=TargetAppFactory())
    get_document(guide)

    TargetApp.objects.update(name="Edited")

    assert get_document(guide)["targetApp"]["name"] == "Edited"


def test_new_prerequisite_shows_on_next_request(get_document, guide):
    linked_guide = GuideFactory()
    get_document(guide)

    add_prerequisite(guide, linked_guide)

    assert get_document(guide)["prerequisiteGuideIds"] == [str(linked_guide.pk)]


@pytest.mark.parametrize("relation", ["organisation", "target_app"])
def test_updated_at_changes_when_related_record_is_saved(get_document, relation):
    guide = GuideFactory(target_app=TargetAppFactory())
    initial_updated_at = get_document(guide)["updatedAt"]

    getattr(guide, relation).save()

    assert get_document(guide)["updatedAt"] > initial_updated_at


@pytest.mark.parametrize("add_link", [add_branch, add_prerequisite])
def test_updated_at_changes_when_linked_guide_is_withdrawn(get_document, guide, add_link):
    linked_guide = GuideFactory()
    add_link(guide, linked_guide)
    initial_updated_at = get_document(guide)["updatedAt"]

    Guide.objects.filter(pk=linked_guide.pk).update(status="withdrawn", updated_at=timezone.now())

    assert get_document(guide)["updatedAt"] > initial_updated_at
