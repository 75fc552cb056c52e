from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import F
from django.utils import timezone

from catalogue.selectors import find_published_step_id, is_guide_published
from usage_statistics.models import DailyCount

MAX_EVENT_AGE = timedelta(days=30)


def record_event(
    *, name: str, at: datetime, guide_id: UUID | None = None, step_index: int | None = None
) -> None:
    """Drops an event for an unknown guide or step, and counts an implausible `at` as today."""
    step_id = None
    if step_index is not None:
        step_id = find_published_step_id(guide_id, step_index)
        if step_id is None:
            return
    elif guide_id is not None and not is_guide_published(guide_id):
        return

    now = timezone.now()
    date = at.date() if now - MAX_EVENT_AGE <= at <= now else now.date()
    row_key = {"date": date, "name": name, "guide_id": guide_id, "step_id": step_id}
    daily_counts = DailyCount.objects.filter(**row_key)
    if daily_counts.update(count=F("count") + 1) == 0:
        DailyCount.objects.get_or_create(defaults={"count": 0}, **row_key)
        daily_counts.update(count=F("count") + 1)
