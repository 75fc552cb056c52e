from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from tests.factories import GuideFactory
from tests.helpers import build_member_client, get_current_steps, put_progress, run_concurrently


@pytest.fixture
def guide(db):
    return GuideFactory(version=2, step_count=8)


def get_version_and_step(response):
    return response.json()["guideVersion"], response.json()["currentStep"]


@pytest.mark.parametrize(("incoming_step", "expected_step"), [(1, 6), (7, 7)])
def test_higher_step_wins_without_base(
    member_client, other_device_client, guide, incoming_step, expected_step
):
    put_progress(other_device_client, guide, currentStep=6)

    response = put_progress(member_client, guide, currentStep=incoming_step, baseUpdatedAt=None)

    assert response.json()["currentStep"] == expected_step


def test_higher_step_wins_over_write_with_outdated_base(member_client, other_device_client, guide):
    base = put_progress(member_client, guide, currentStep=2).json()
    put_progress(other_device_client, guide, currentStep=6)

    put_progress(member_client, guide, currentStep=3, baseUpdatedAt=base["updatedAt"])

    assert get_current_steps(member_client) == [6]


def test_higher_step_wins_although_older(member_client, other_device_client, guide):
    put_progress(other_device_client, guide, currentStep=2)
    updated_at = timezone.now() - timedelta(minutes=1)

    put_progress(member_client, guide, age_ms=60_000, currentStep=6, updatedAt=updated_at)

    assert get_current_steps(member_client) == [6]


@pytest.mark.parametrize("states", [("finished", "in_progress"), ("in_progress", "finished")])
def test_finished_wins_over_last_step(member_client, other_device_client, guide, states):
    put_progress(other_device_client, guide, currentStep=8, state=states[0])

    response = put_progress(member_client, guide, currentStep=8, state=states[1])

    assert response.json()["state"] == "finished"


@pytest.mark.parametrize("incoming_step", [5, 6])
def test_losing_write_returns_unchanged_record(
    member_client, other_device_client, guide, incoming_step
):
    stored = put_progress(other_device_client, guide, currentStep=6).json()

    assert put_progress(member_client, guide, currentStep=incoming_step).json() == stored


def test_lower_step_replaces_its_base(member_client, other_device_client, guide):
    base = put_progress(other_device_client, guide, currentStep=6).json()

    put_progress(member_client, guide, currentStep=5, baseUpdatedAt=base["updatedAt"])

    assert get_current_steps(member_client) == [5]


def test_write_replaces_its_base_after_device_clock_moves_back(member_client, guide):
    base = put_progress(member_client, guide, currentStep=6).json()
    updated_at = timezone.now() - timedelta(days=1)

    put_progress(
        member_client, guide, currentStep=5, baseUpdatedAt=base["updatedAt"], updatedAt=updated_at
    )

    assert get_current_steps(member_client) == [5]


def test_lower_step_replaces_own_write_whose_response_was_lost(member_client, guide):
    base = put_progress(member_client, guide, currentStep=5).json()
    put_progress(member_client, guide, currentStep=6, baseUpdatedAt=base["updatedAt"])

    put_progress(member_client, guide, currentStep=5, baseUpdatedAt=base["updatedAt"])

    assert get_current_steps(member_client) == [5]


def test_higher_version_wins_over_higher_step(member_client, other_device_client, guide):
    put_progress(other_device_client, guide, guideVersion=1, currentStep=7)

    response = put_progress(member_client, guide, guideVersion=2, currentStep=1)

    assert get_version_and_step(response) == (2, 1)


def test_lower_version_loses_despite_higher_step(member_client, other_device_client, guide):
    put_progress(other_device_client, guide, guideVersion=2, currentStep=6)

    response = put_progress(member_client, guide, guideVersion=1, currentStep=7)

    assert get_version_and_step(response) == (2, 6)


def test_lower_version_does_not_replace_its_base(member_client, guide):
    base = put_progress(member_client, guide, guideVersion=2, currentStep=6).json()

    response = put_progress(member_client, guide, guideVersion=1, baseUpdatedAt=base["updatedAt"])

    assert get_version_and_step(response) == (2, 6)


@pytest.mark.parametrize("restart_age_ms", [None, 0])
def test_incoming_version_above_current_loses(member_client, guide, restart_age_ms):
    put_progress(member_client, guide, guideVersion=2, currentStep=2)

    response = put_progress(
        member_client, guide, guideVersion=3, currentStep=7, restartAgeMs=restart_age_ms
    )

    assert get_version_and_step(response) == (2, 2)


def test_stored_version_above_current_loses(member_client, other_device_client, guide):
    put_progress(other_device_client, guide, guideVersion=3, currentStep=7)

    response = put_progress(member_client, guide, guideVersion=2, currentStep=2)

    assert get_version_and_step(response) == (2, 2)


@pytest.mark.django_db(transaction=True)
def test_highest_step_of_concurrent_writes_wins(member, member_client, guide):
    run_concurrently(
        [
            partial(put_progress, build_member_client(member), guide, currentStep=step_index)
            for step_index in range(1, 9)
        ]
    )

    assert get_current_steps(member_client) == [8]
