"""Totals for the editors' report. Each function counts from `start_date` to today."""

from collections import Counter
from dataclasses import dataclass
from datetime import date
from typing import Literal
from uuid import UUID

from django.db.models import Count, F, Q, QuerySet, Sum

from catalogue.models import Guide, Step
from member_guides.models import Progress, ProgressState
from usage_statistics.models import DailyCount, EventName


@dataclass(frozen=True)
class StepReport:
    step: Step
    stop_count: int
    view_count: int
    explanation_count: int
    mismatch_count: int


@dataclass(frozen=True)
class GuideReport:
    guide: Guide
    start_count: int
    finish_count: int
    stop_count: int
    mismatch_count: int
    feedback_count: int
    helpful_count: int


def count_events(start_date: date, field: Literal["guide", "step"]) -> Counter[tuple[UUID, str]]:
    """Returns totals keyed by the id in `field` and the event's name."""
    daily_counts = DailyCount.objects.filter(date__gte=start_date)
    rows = daily_counts.values_list(field, "name").annotate(total=Sum("count"))
    return Counter({(record_id, name): total for record_id, name, total in rows})


def get_unfinished_progress(start_date: date) -> QuerySet[Progress]:
    """Omits records of an earlier guide version, whose `current_step` may be another step."""
    return Progress.objects.filter(
        state=ProgressState.IN_PROGRESS,
        member__stats_enabled=True,
        guide_version=F("guide__version"),
        updated_at__date__gte=start_date,
    )


def build_guide_reports(start_date: date) -> list[GuideReport]:
    """Returns a report for each guide that was ever published, most screen mismatches first."""
    event_counts = count_events(start_date, "guide")
    stop_counts = Counter(get_unfinished_progress(start_date).values_list("guide", flat=True))
    is_recent = Q(feedback__at__date__gte=start_date)
    guides = (
        Guide.objects.filter(has_been_published=True)
        .select_related("organisation")
        .annotate(
            feedback_count=Count("feedback", filter=is_recent),
            helpful_count=Count("feedback", filter=is_recent & Q(feedback__helpful=True)),
        )
        .order_by("slug")
    )
    reports = [
        GuideReport(
            guide=guide,
            start_count=event_counts[guide.pk, EventName.GUIDE_STARTED],
            finish_count=event_counts[guide.pk, EventName.GUIDE_FINISHED],
            stop_count=stop_counts[guide.pk],
            mismatch_count=event_counts[guide.pk, EventName.SCREEN_MISMATCH_REPORTED],
            feedback_count=guide.feedback_count,
            helpful_count=guide.helpful_count,
        )
        for guide in guides
    ]
    return sorted(reports, key=lambda report: (-report.mismatch_count, -report.start_count))


def build_step_reports(guide: Guide, start_date: date) -> list[StepReport]:
    event_counts = count_events(start_date, "step")
    unfinished_progress = get_unfinished_progress(start_date).filter(guide=guide)
    stop_counts = Counter(unfinished_progress.values_list("current_step", flat=True))
    return [
        StepReport(
            step=step,
            stop_count=stop_counts[step.index],
            view_count=event_counts[step.pk, EventName.STEP_VIEWED],
            explanation_count=event_counts[step.pk, EventName.EXPLANATION_OPENED],
            mismatch_count=event_counts[step.pk, EventName.SCREEN_MISMATCH_REPORTED],
        )
        for step in guide.steps.all()
    ]
