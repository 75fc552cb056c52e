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


@pytest.mark.parametrize(("age_days", "expected_age_days"), [(2, 2), (400, 0), (-5, 0)])
def test_implausible_time_counts_as_today(clock, age_days, expected_age_days):
    post_event(at=timezone.now() - timedelta(days=age_days))

    assert (timezone.localdate() - DailyCount.objects.get().date).days == expected_age_days


def test_unknown_guide_is_ignored():
    assert post_event(guideId=uuid4()).status_code == 204
    assert not DailyCount.objects.exists()


def test_unknown_name_is_rejected():
    assert list(post_event(name="free text").json()["fields"]) == ["name"]
