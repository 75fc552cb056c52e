"""Totals for the editors' report."""

from collections import Counter
from dataclasses import dataclass
from datetime import date

from django.db.models import Count, Q, Sum

from catalogue.models import Guide, Step
from usage_statistics.models import DailyCount, EventName


@dataclass(frozen=True)
class StepReport:
    step: Step
    view_count: int
    explanation_count: int
    mismatch_count: int


@dataclass(frozen=True)
class GuideReport:
    guide: Guide
    start_count: int
    finish_count: int
    feedback_count: int
    helpful_count: int
    steps: list[StepReport]

    @property
    def mismatch_count(self) -> int:
        return sum(step.mismatch_count for step in self.steps)


def build_guide_reports(start_date: date) -> list[GuideReport]:
    """Returns each guide's totals since `start_date`, most screen mismatches first."""
    rows = (
        DailyCount.objects.filter(date__gte=start_date)
        .values_list("guide", "step_index", "name")
        .annotate(total=Sum("count"))
    )
    totals = Counter({(guide_id, index, name): total for guide_id, index, name, total in rows})

    is_recent = Q(feedback__at__date__gte=start_date)
    guides = (
        Guide.objects.filter(has_been_published=True)
        .select_related("organisation")
        .prefetch_related("steps")
        .annotate(
            feedback_count=Count("feedback", filter=is_recent),
            helpful_count=Count("feedback", filter=is_recent & Q(feedback__helpful=True)),
        )
        .order_by("slug")
    )
    reports = [
        GuideReport(
            guide=guide,
            start_count=totals[guide.pk, None, EventName.GUIDE_STARTED],
            finish_count=totals[guide.pk, None, EventName.GUIDE_FINISHED],
            feedback_count=guide.feedback_count,
            helpful_count=guide.helpful_count,
            steps=[
                StepReport(
                    step=step,
                    view_count=totals[guide.pk, step.index, EventName.STEP_VIEWED],
                    explanation_count=totals[guide.pk, step.index, EventName.EXPLANATION_OPENED],
                    mismatch_count=totals[guide.pk, step.index, EventName.SCREEN_MISMATCH_REPORTED],
                )
                for step in guide.steps.all()
            ],
        )
        for guide in guides
    ]
    return sorted(reports, key=lambda report: (-report.mismatch_count, -report.start_count))
