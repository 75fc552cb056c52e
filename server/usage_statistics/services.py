from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import F
from django.utils import timezone

from catalogue.selectors import get_published_guides
from usage_statistics.models import DailyCount

MAX_EVENT_AGE = timedelta(days=30)


def record_event(
    *, name: str, at: datetime, guide_id: UUID | None = None, step_index: int | None = None
) -> None:
    """Ignores an unknown guide and counts an implausible `at` as today, which bounds the rows."""
    if guide_id is not None and not get_published_guides().filter(pk=guide_id).exists():
        return
    now = timezone.now()
    date = at.date() if now - MAX_EVENT_AGE <= at <= now else now.date()
    daily_count, _ = DailyCount.objects.get_or_create(
        date=date, name=name, guide_id=guide_id, step_index=step_index
    )
    DailyCount.objects.filter(pk=daily_count.pk).update(count=F("count") + 1)
