from datetime import timedelta

import pytest
from django.utils import timezone

from catalogue.models import Guide, GuideStatus
from tests.factories import GuideFactory, MemberFactory
from tests.helpers import build_member_client, get_current_steps, put_progress


def test_list_returns_stored_progress(member_client, guide):
    stored_progress = put_progress(member_client, guide, currentStep=2).json()

    assert member_client.get("/progress").json() == [stored_progress]


@pytest.mark.parametrize(("offset_seconds", "expected_step"), [(-1, 2), (0, 3), (1, 3)])
def test_later_or_equal_timestamp_of_same_device_wins(
    member_client, guide, offset_seconds, expected_step
):
    first_time = timezone.now() - timedelta(minutes=1)
    put_progress(member_client, guide, currentStep=2, updatedAt=first_time)

    second_time = first_time + timedelta(seconds=offset_seconds)
    response = put_progress(member_client, guide, currentStep=3, updatedAt=second_time)

    assert response.json()["currentStep"] == expected_step


def test_future_timestamp_blocks_no_later_write(member_client, guide):
    put_progress(member_client, guide, currentStep=2, updatedAt=timezone.now() + timedelta(days=1))

    put_progress(member_client, guide, currentStep=3)

    assert get_current_steps(member_client) == [3]


def test_each_write_increases_updated_at_in_whole_milliseconds(member_client, guide):
    responses = [
        put_progress(member_client, guide, updatedAt="2020-01-01T00:00:00.123456Z")
        for _ in range(3)
    ]

    assert [response.json()["updatedAt"] for response in responses] == [
        "2020-01-01T00:00:00.123000Z",
        "2020-01-01T00:00:00.124000Z",
        "2020-01-01T00:00:00.125000Z",
    ]


@pytest.mark.parametrize(("guide_version", "expected_status"), [(2, 400), (1, 200)])
def test_step_count_bounds_current_version_only(member_client, guide_version, expected_status):
    guide = GuideFactory(version=2, step_count=3)

    response = put_progress(member_client, guide, guideVersion=guide_version, currentStep=4)

    assert response.status_code == expected_status


def test_never_published_guide_is_not_found(member_client):
    response = put_progress(member_client, GuideFactory(status=GuideStatus.DRAFT))

    assert response.json()["code"] == "guide_not_found"


@pytest.mark.parametrize("status", [GuideStatus.DRAFT, GuideStatus.WITHDRAWN])
def test_accepts_previously_published_guide(member_client, status):
    put_progress(member_client, GuideFactory(status=status, has_been_published=True), currentStep=2)

    assert get_current_steps(member_client) == [2]


def test_list_names_organisation(member_client):
    put_progress(member_client, GuideFactory(organisation__name="NHS"))

    assert member_client.get("/progress").json()[0]["organisationName"] == "NHS"


def test_list_keeps_title_of_withdrawn_guide(member_client, guide):
    put_progress(member_client, guide)

    Guide.objects.update(status=GuideStatus.WITHDRAWN)

    assert member_client.get("/progress").json()[0]["guideTitle"] == guide.title


def test_delete_rejects_never_published_guide(member_client):
    response = member_client.delete(f"/progress/{GuideFactory(status=GuideStatus.DRAFT).pk}")

    assert response.json()["code"] == "guide_not_found"


def test_delete_is_idempotent(member_client, guide):
    put_progress(member_client, guide)

    responses = [member_client.delete(f"/progress/{guide.pk}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert get_current_steps(member_client) == []


def test_other_member_cannot_read_progress(member_client, guide):
    put_progress(member_client, guide)

    assert get_current_steps(build_member_client(MemberFactory())) == []


def test_other_member_cannot_change_progress(member_client, guide):
    put_progress(member_client, guide, currentStep=2)
    other_client = build_member_client(MemberFactory())

    put_progress(other_client, guide, currentStep=3)
    other_client.delete(f"/progress/{guide.pk}")

    assert get_current_steps(member_client) == [2]
