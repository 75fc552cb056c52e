from datetime import timedelta
from typing import Any

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest
from django.template.response import TemplateResponse
from django.urls import URLPattern, path
from django.utils import timezone

from usage_statistics.models import DailyCount
from usage_statistics.report import build_guide_reports

DAY_COUNTS_BY_PERIOD = {"week": 7, "month": 30, "year": 365}


@admin.register(DailyCount)
class UsageReportAdmin(admin.ModelAdmin[DailyCount]):
    def get_urls(self) -> list[URLPattern]:
        report_view = self.admin_site.admin_view(self.changelist_view)
        return [path("", report_view, name="usage_statistics_dailycount_changelist")]

    def changelist_view(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> TemplateResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        day_count = DAY_COUNTS_BY_PERIOD.get(request.GET.get("period", ""), 30)
        context = self.admin_site.each_context(request) | {
            "title": f"Usage in the last {day_count} days",
            "periods": DAY_COUNTS_BY_PERIOD,
            "reports": build_guide_reports(timezone.localdate() - timedelta(days=day_count - 1)),
        }
        return TemplateResponse(request, "usage_statistics/report.html", context)
