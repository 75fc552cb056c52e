from datetime import timedelta

import pytest
from django.utils import timezone

from catalogue.services import save_guide
from member_guides.models import Feedback, Progress
from tests.factories import GuideFactory, MemberFactory
from usage_statistics.services import record_event

REPORT_URL = "/admin/usage_statistics/dailycount/"


def record_events(guide, names, step_index=None):
    for name in names:
        record_event(name=name, at=timezone.now(), guide_id=guide.pk, step_index=step_index)


def create_progress(guide, *, stats_enabled=True, **overrides):
    values = {
        "guide_version": 1,
        "current_step": 1,
        "state": "in_progress",
        "updated_at": timezone.now(),
    }
    member = MemberFactory(stats_enabled=stats_enabled)
    Progress.objects.create(member=member, guide=guide, **values | overrides)


def get_step_reports(client, guide):
    return client.get(f"{REPORT_URL}{guide.pk}/").context["reports"]


def test_counts_starts_and_finishes(editor_client, guide):
    record_events(guide, ["guide_started", "guide_started", "guide_finished"])

    [report] = editor_client.get(REPORT_URL).context["reports"]

    assert (report.start_count, report.finish_count) == (2, 1)


def test_counts_events_of_each_step(editor_client, guide):
    names = ["step_viewed"] * 3 + ["explanation_opened"] * 2 + ["screen_mismatch_reported"]
    record_events(guide, names, step_index=2)

    step = get_step_reports(editor_client, guide)[1]

    assert (step.view_count, step.explanation_count, step.mismatch_count) == (3, 2, 1)


def test_counts_unfinished_progress_by_step(editor_client, guide):
    for current_step in (2, 2, 3):
        create_progress(guide, current_step=current_step)

    assert [step.stop_count for step in get_step_reports(editor_client, guide)] == [0, 2, 1]


@pytest.mark.parametrize(
    "overrides",
    [
        {"stats_enabled": False},
        {"state": "finished"},
        {"guide_version": 2},
        {"updated_at": "2020-01-01T00:00Z"},
    ],
)
def test_stop_count_omits_ineligible_progress(editor_client, guide, overrides):
    create_progress(guide)
    create_progress(guide, **overrides)

    [report] = editor_client.get(REPORT_URL).context["reports"]

    assert report.stop_count == 1


def test_event_counts_follow_reordered_step(editor_client, guide):
    record_events(guide, ["step_viewed"], step_index=1)
    first, second, third = guide.steps.all()
    first.index, third.index = 3, 1

    save_guide(guide, [third, second, first])

    assert [step.view_count for step in get_step_reports(editor_client, guide)] == [0, 0, 1]


def test_shows_helpful_percentage(editor_client, guide):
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
