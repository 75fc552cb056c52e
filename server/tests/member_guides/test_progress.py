from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from catalogue.models import Guide, GuideStatus
from tests.factories import GuideFactory, MemberFactory
from tests.helpers import build_member_client, put_progress, run_concurrently


def get_current_steps(client):
    return [progress["currentStep"] for progress in client.get("/progress").json()]


def test_list_returns_stored_progress(member_client, guide):
    stored_progress = put_progress(member_client, guide, currentStep=2).json()

    assert member_client.get("/progress").json() == [stored_progress]


@pytest.mark.parametrize(("offset_seconds", "expected_step"), [(-1, 2), (0, 3), (1, 3)])
def test_later_or_equal_timestamp_wins(member_client, guide, offset_seconds, expected_step):
    first_time = timezone.now() - timedelta(minutes=1)
    put_progress(member_client, guide, currentStep=2, updatedAt=first_time)

    second_time = first_time + timedelta(seconds=offset_seconds)
    response = put_progress(member_client, guide, currentStep=3, updatedAt=second_time)

    assert response.json()["currentStep"] == expected_step


def test_future_timestamp_blocks_no_later_write(member_client, guide):
    put_progress(member_client, guide, currentStep=2, updatedAt=timezone.now() + timedelta(days=1))

    put_progress(member_client, guide, currentStep=3)

    assert get_current_steps(member_client) == [3]


@pytest.mark.parametrize(("guide_version", "expected_status"), [(2, 400), (1, 200)])
def test_step_count_bounds_current_version_only(member_client, guide_version, expected_status):
    guide = GuideFactory(version=2, step_count=3)

    response = put_progress(member_client, guide, guideVersion=guide_version, currentStep=4)

    assert response.status_code == expected_status


def test_draft_guide_is_not_found(member_client):
    response = put_progress(member_client, GuideFactory(status=GuideStatus.DRAFT))

    assert response.json()["code"] == "guide_not_found"


def test_list_keeps_title_of_withdrawn_guide(member_client, guide):
    put_progress(member_client, guide)

    Guide.objects.update(status=GuideStatus.WITHDRAWN)

    assert member_client.get("/progress").json()[0]["guideTitle"] == guide.title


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


@pytest.mark.django_db(transaction=True)
def test_latest_of_concurrent_writes_wins(member, member_client):
    guide = GuideFactory(step_count=8)
    start_time = timezone.now() - timedelta(minutes=1)

    def write_step(client, index):
        updated_at = start_time + timedelta(seconds=index)
        put_progress(client, guide, currentStep=index, updatedAt=updated_at)

    run_concurrently(
        [partial(write_step, build_member_client(member), index) for index in range(1, 9)]
    )

    assert get_current_steps(member_client) == [8]
