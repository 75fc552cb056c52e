"""A restart or a removal on one device, against a write on another."""

import pytest

from tests.factories import GuideFactory
from tests.helpers import get_current_steps, put_progress


@pytest.fixture
def guide(db):
    return GuideFactory(version=2, step_count=6)


def test_restart_replaces_older_write(member_client, other_device_client, guide):
    put_progress(other_device_client, guide, age_ms=60_000, currentStep=6)

    put_progress(member_client, guide, currentStep=1, restartAgeMs=0)

    assert get_current_steps(member_client) == [1]


def test_restart_replaces_higher_version(member_client, other_device_client, guide):
    put_progress(other_device_client, guide, age_ms=60_000, guideVersion=2, currentStep=6)

    put_progress(member_client, guide, guideVersion=1, currentStep=1, restartAgeMs=0)

    assert get_current_steps(member_client) == [1]


def test_write_older_than_restart_is_ignored(member_client, other_device_client, guide):
    put_progress(member_client, guide, currentStep=1, restartAgeMs=0)
    put_progress(member_client, guide, currentStep=2)

    response = put_progress(other_device_client, guide, age_ms=60_000, currentStep=6)

    assert response.json()["currentStep"] == 2


def test_restart_does_not_replace_newer_write(member_client, other_device_client, guide):
    put_progress(other_device_client, guide, currentStep=6)

    put_progress(member_client, guide, currentStep=2, restartAgeMs=60_000)

    assert get_current_steps(member_client) == [6]


def test_write_newer_than_restart_wins_by_step(member_client, other_device_client, guide):
    put_progress(member_client, guide, currentStep=2, restartAgeMs=120_000)

    put_progress(other_device_client, guide, age_ms=60_000, currentStep=6)

    assert get_current_steps(member_client) == [6]


def test_write_with_superseded_restart_can_win_by_step(member_client, other_device_client, guide):
    put_progress(other_device_client, guide, currentStep=2)

    put_progress(member_client, guide, currentStep=5, restartAgeMs=60_000)

    assert get_current_steps(member_client) == [5]


def test_delayed_restart_does_not_replace_own_later_write(member_client, guide):
    put_progress(member_client, guide, currentStep=3, updatedAt="2020-01-01T00:00:09Z")

    put_progress(member_client, guide, restartAgeMs=0, updatedAt="2020-01-01T00:00:00Z")

    assert get_current_steps(member_client) == [3]


def test_delete_removes_older_progress(member_client, other_device_client, guide):
    put_progress(other_device_client, guide, age_ms=60_000, currentStep=6)

    member_client.delete(f"/progress/{guide.pk}")

    assert get_current_steps(member_client) == []


def test_delete_keeps_newer_progress(member_client, other_device_client, guide):
    put_progress(other_device_client, guide, currentStep=6)

    response = member_client.delete(f"/progress/{guide.pk}?ageMs=60000")

    assert (response.status_code, get_current_steps(member_client)) == (204, [6])


def test_write_older_than_delete_is_ignored(member_client, other_device_client, guide):
    other_device_client.delete(f"/progress/{guide.pk}")

    response = put_progress(member_client, guide, age_ms=60_000, currentStep=6)

    assert (response.status_code, get_current_steps(member_client)) == (204, [])


def test_write_newer_than_delete_is_stored(member_client, other_device_client, guide):
    other_device_client.delete(f"/progress/{guide.pk}?ageMs=60000")

    put_progress(member_client, guide, currentStep=2)

    assert get_current_steps(member_client) == [2]
