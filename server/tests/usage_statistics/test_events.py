from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from tests.helpers import run_concurrently
from usage_statistics.models import DailyCount

pytestmark = pytest.mark.django_db


def post_event(**overrides):
    return APIClient().post("/events", {"name": "guide_viewed", "at": timezone.now()} | overrides)


@pytest.mark.django_db(transaction=True)
def test_concurrent_events_share_one_daily_count(clock):
    run_concurrently([post_event] * 8)

    assert DailyCount.objects.get().count == 8


def test_delayed_event_counts_on_its_own_day(clock):
    post_event(at=timezone.now() - timedelta(days=2))

    assert DailyCount.objects.get().date == timezone.localdate() - timedelta(days=2)


@pytest.mark.parametrize("age_days", [400, -5])
def test_implausible_time_counts_as_today(clock, age_days):
    post_event(at=timezone.now() - timedelta(days=age_days))

    assert DailyCount.objects.get().date == timezone.localdate()


def test_unknown_guide_is_ignored():
    assert post_event(guideId=uuid4()).status_code == 204
    assert not DailyCount.objects.exists()


def test_unknown_step_is_ignored(guide):
    assert post_event(name="step_viewed", guideId=guide.pk, stepIndex=4).status_code == 204
    assert not DailyCount.objects.exists()


def test_unknown_name_is_rejected():
    assert list(post_event(name="free text").json()["fields"]) == ["name"]
