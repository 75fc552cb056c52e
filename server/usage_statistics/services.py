from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import F
from django.utils import timezone

from catalogue.selectors import get_published_guides_by_id
from usage_statistics.models import DailyCount

MAX_EVENT_AGE = timedelta(days=30)


def record_event(
    *, name: str, at: datetime, guide_id: UUID | None = None, step_index: int | None = None
) -> None:
    """Ignores an unknown guide and counts an implausible `at` as today, which bounds the rows."""
    if guide_id is not None and guide_id not in get_published_guides_by_id():
        return
    now = timezone.now()
    date = at.date() if now - MAX_EVENT_AGE <= at <= now else now.date()
    row_key = {"date": date, "name": name, "guide_id": guide_id, "step_index": step_index}
    daily_counts = DailyCount.objects.filter(**row_key)
    if daily_counts.update(count=F("count") + 1) == 0:
        DailyCount.objects.get_or_create(defaults={"count": 0}, **row_key)
        daily_counts.update(count=F("count") + 1)
