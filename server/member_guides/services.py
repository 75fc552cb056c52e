from dataclasses import replace
from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.services.changes import (
    Change,
    accept_change,
    convert_age_to_timestamp,
    is_superseded,
    record_change,
)
from accounts.services.members import lock_member
from catalogue.models import Guide
from member_guides.models import Feedback, Progress, SavedGuide
from member_guides.progress_conflicts import should_replace_progress
from member_guides.selectors import get_ever_published_guide


def save_progress(
    *,
    change: Change,
    guide_id: UUID,
    guide_version: int,
    current_step: int,
    state: str,
    updated_at: datetime,
    base_updated_at: datetime | None = None,
    restart_age_ms: int | None = None,
) -> Progress | None:
    """Returns the stored record, or None if another device removed it after `change`."""
    guide = get_ever_published_guide(guide_id)
    if guide_version == guide.version:
        validate_current_step(guide, current_step)
    updated_at = clamp_to_server_clock(updated_at)
    incoming = Progress(
        member=change.member,
        guide=guide,
        guide_version=guide_version,
        current_step=current_step,
        state=state,
        updated_at=updated_at,
        token_hash=change.token_hash,
        client_updated_at=updated_at,
    )
    with lock_member(change.member):
        stored = guide.progress_set.filter(member=change.member).first()
        if is_superseded(change, f"progress_reset:{guide_id}"):
            return stored
        record_change(change, f"progress:{guide_id}")
        is_restart = False
        if restart_age_ms is not None:
            restart = replace(change, changed_at=convert_age_to_timestamp(restart_age_ms))
            is_restart = accept_progress_reset(restart, guide_id)

        if stored is not None:
            if not should_replace_progress(
                stored=stored,
                incoming=incoming,
                base_updated_at=base_updated_at,
                is_restart=is_restart,
            ):
                return stored
            incoming.pk = stored.pk
            incoming.updated_at = max(updated_at, stored.updated_at + timedelta(milliseconds=1))
        incoming.save()
    return incoming


def remove_progress(*, change: Change, guide_id: UUID) -> None:
    guide = get_ever_published_guide(guide_id)
    with lock_member(change.member):
        if accept_progress_reset(change, guide_id):
            Progress.objects.filter(member=change.member, guide=guide).delete()


def accept_progress_reset(change: Change, guide_id: UUID) -> bool:
    """Records a restart or removal and returns True, unless another device wrote progress later."""
    if is_superseded(change, f"progress:{guide_id}"):
        return False
    record_change(change, f"progress_reset:{guide_id}")
    return True


def validate_current_step(guide: Guide, current_step: int) -> None:
    step_count = guide.steps.count()
    if current_step > step_count:
        raise ValidationError({"currentStep": [f"Must be <= {step_count}, got {current_step}."]})


def clamp_to_server_clock(timestamp: datetime) -> datetime:
    """Also truncates to milliseconds, the precision at which the app returns `baseUpdatedAt`."""
    clamped = min(timestamp, timezone.now())
    return clamped.replace(microsecond=clamped.microsecond // 1000 * 1000)


def add_saved_guide(*, change: Change, guide_id: UUID) -> None:
    guide = get_ever_published_guide(guide_id)
    with lock_member(change.member):
        if accept_change(change, f"saved:{guide_id}"):
            SavedGuide.objects.get_or_create(member=change.member, guide=guide)


def remove_saved_guide(*, change: Change, guide_id: UUID) -> None:
    guide = get_ever_published_guide(guide_id)
    with lock_member(change.member):
        if accept_change(change, f"saved:{guide_id}"):
            SavedGuide.objects.filter(member=change.member, guide=guide).delete()


def save_feedback(*, change: Change, guide_id: UUID, helpful: bool) -> None:
    guide = get_ever_published_guide(guide_id)
    with lock_member(change.member):
        if accept_change(change, f"feedback:{guide_id}"):
            Feedback.objects.update_or_create(
                member=change.member, guide=guide, defaults={"helpful": helpful}
            )
