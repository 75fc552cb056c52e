from datetime import timedelta

from django.utils import timezone

from member_guides.models import Feedback
from tests.factories import GuideFactory, MemberFactory
from usage_statistics.services import record_event

REPORT_URL = "/admin/usage_statistics/dailycount/"


def record_events(guide, names, step_index=None):
    for name in names:
        record_event(name=name, at=timezone.now(), guide_id=guide.pk, step_index=step_index)


def test_counts_starts_and_finishes(editor_client, guide):
    record_events(guide, ["guide_started", "guide_started", "guide_finished"])

    [report] = editor_client.get(REPORT_URL).context["reports"]

    assert (report.start_count, report.finish_count) == (2, 1)


def test_counts_events_of_each_step(editor_client, guide):
    names = ["step_viewed"] * 3 + ["explanation_opened"] * 2 + ["screen_mismatch_reported"]
    record_events(guide, names, step_index=2)

    step = editor_client.get(REPORT_URL).context["reports"][0].steps[1]

    assert (step.view_count, step.explanation_count, step.mismatch_count) == (3, 2, 1)


def test_shows_helpful_share(editor_client, guide):
    for helpful in (True, True, True, False):
        Feedback.objects.create(member=MemberFactory(), guide=guide, helpful=helpful)

    assert "75% of 4" in editor_client.get(REPORT_URL).text


def test_lists_most_mismatches_first(editor_client):
    first_guide, second_guide = GuideFactory(slug="a"), GuideFactory(slug="b")
    record_events(second_guide, ["screen_mismatch_reported"], step_index=1)

    reports = editor_client.get(REPORT_URL).context["reports"]

    assert [report.guide for report in reports] == [second_guide, first_guide]


def test_requires_view_permission(editor, editor_client):
    editor.groups.clear()

    assert editor_client.get(REPORT_URL).status_code == 403


def test_omits_events_before_period(editor_client, guide):
    record_event(name="guide_started", at=timezone.now() - timedelta(days=10), guide_id=guide.pk)

    [report] = editor_client.get(REPORT_URL, {"period": "week"}).context["reports"]

    assert report.start_count == 0
