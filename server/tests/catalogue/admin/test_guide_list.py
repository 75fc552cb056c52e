from datetime import timedelta

import pytest
from django.utils import timezone

from tests.factories import GuideFactory


def list_slugs(client, **filters):
    guides = client.get("/admin/catalogue/guide/", filters).context["cl"].result_list
    return [guide.slug for guide in guides]


@pytest.mark.parametrize(
    ("value", "expected_slug"), [("never", "unverified"), ("expired", "age-91")]
)
def test_filters_by_verified_on(editor_client, value, expected_slug):
    GuideFactory(slug="unverified")
    GuideFactory(slug="age-90", verified_on=timezone.localdate() - timedelta(days=90))
    GuideFactory(slug="age-91", verified_on=timezone.localdate() - timedelta(days=91))

    assert list_slugs(editor_client, verified=value) == [expected_slug]


def test_filters_by_illustrations(editor_client):
    GuideFactory(slug="illustrations", step_count__image_kind="illustration")
    GuideFactory(slug="screenshots")

    assert list_slugs(editor_client, has_illustrations="yes") == ["illustrations"]
