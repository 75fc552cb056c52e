"""Orders the changes of a member's devices by when they were made, not when they arrived.

The functions that take a `subject` must be called inside `lock_member`.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db.models.functions import Greatest
from django.utils import timezone

from accounts.models import ChangeRecord, Member, SessionToken

# Ten years. A larger age comes from a wrong device clock, and could overflow `datetime`.
MAX_AGE_MS = 10 * 365 * 24 * 60 * 60 * 1000


@dataclass(frozen=True)
class Change:
    """Who made a change, on which device, and when by the server's clock."""

    member: Member
    token_hash: str
    changed_at: datetime


def convert_age_to_timestamp(age_ms: int) -> datetime:
    return timezone.now() - timedelta(milliseconds=min(age_ms, MAX_AGE_MS))


def build_change(*, session: SessionToken, age_ms: int) -> Change:
    return Change(session.member, session.token_hash, convert_age_to_timestamp(age_ms))


def is_superseded(change: Change, subject: str) -> bool:
    """Returns whether another device changed `subject` after `change` was made."""
    later_records = ChangeRecord.objects.filter(
        member=change.member, subject=subject, changed_at__gt=change.changed_at
    )
    return later_records.exclude(token_hash=change.token_hash).exists()


def record_change(change: Change, subject: str) -> None:
    row_key = {"member": change.member, "subject": subject, "token_hash": change.token_hash}
    records = ChangeRecord.objects.filter(**row_key)
    if records.update(changed_at=Greatest("changed_at", change.changed_at)) == 0:
        ChangeRecord.objects.create(changed_at=change.changed_at, **row_key)


def accept_change(change: Change, subject: str) -> bool:
    """Records `change` and returns True, unless it is superseded."""
    if is_superseded(change, subject):
        return False
    record_change(change, subject)
    return True
