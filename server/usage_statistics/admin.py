from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, render
from django.urls import URLPattern, path
from django.utils import timezone

from catalogue.models import Guide
from usage_statistics.models import DailyCount
from usage_statistics.selectors import build_guide_reports, build_step_reports

DAY_COUNTS_BY_PERIOD = {"week": 7, "month": 30, "year": 365}


def get_period(request: HttpRequest) -> str:
    period = request.GET.get("period", "")
    return period if period in DAY_COUNTS_BY_PERIOD else "month"


def get_start_date(request: HttpRequest) -> date:
    return timezone.localdate() - timedelta(days=DAY_COUNTS_BY_PERIOD[get_period(request)] - 1)


@admin.register(DailyCount)
class UsageReportAdmin(admin.ModelAdmin[DailyCount]):
    def get_urls(self) -> list[URLPattern]:
        require_staff = self.admin_site.admin_view
        return [
            path(
                "",
                require_staff(self.render_guide_reports),
                name="usage_statistics_dailycount_changelist",
            ),
            path("<uuid:guide_id>/", require_staff(self.render_step_reports), name="step_reports"),
        ]

    def render_guide_reports(self, request: HttpRequest) -> HttpResponse:
        context = self.build_context(request, title="Usage report")
        context["reports"] = build_guide_reports(get_start_date(request))
        return render(request, "usage_statistics/guide_reports.html", context)

    def render_step_reports(self, request: HttpRequest, guide_id: UUID) -> HttpResponse:
        guide = get_object_or_404(Guide, pk=guide_id)
        context = self.build_context(request, title=str(guide))
        reports = build_step_reports(guide, get_start_date(request))
        max_stop_count = max((report.stop_count for report in reports), default=0)
        context |= {"guide": guide, "reports": reports, "max_stop_count": max_stop_count}
        return render(request, "usage_statistics/step_reports.html", context)

    def build_context(self, request: HttpRequest, *, title: str) -> dict[str, Any]:
        """Raises PermissionDenied unless the user may view the report."""
        if not self.has_view_permission(request):
            raise PermissionDenied
        return self.admin_site.each_context(request) | {
            "title": title,
            "periods": DAY_COUNTS_BY_PERIOD,
            "selected_period": get_period(request),
        }
