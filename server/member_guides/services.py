from datetime import datetime
from uuid import UUID

from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.members import lock_member
from accounts.models import Member
from catalogue.selectors import get_guide_or_raise, get_published_guides
from member_guides.models import Feedback, Progress, SavedGuide


def clamp_to_server_clock(timestamp: datetime) -> datetime:
    """Truncates to milliseconds, the app's precision, so that the app can reproduce a tie."""
    clamped = min(timestamp, timezone.now())
    return clamped.replace(microsecond=clamped.microsecond // 1000 * 1000)


def save_progress(
    *,
    member: Member,
    guide_id: UUID,
    guide_version: int,
    current_step: int,
    state: str,
    updated_at: datetime,
) -> Progress:
    """Returns the stored record. The later `updated_at` wins, and a tie goes to this write."""
    guide = get_guide_or_raise(get_published_guides().only("title", "version"), pk=guide_id)
    if guide_version == guide.version and current_step > (step_count := guide.steps.count()):
        raise ValidationError({"currentStep": [f"Must be <= {step_count}, got {current_step}."]})
    updated_at = clamp_to_server_clock(updated_at)

    with lock_member(member):
        progress = Progress.objects.filter(member=member, guide=guide).first()
        if progress is not None and progress.updated_at > updated_at:
            return progress
        progress = progress or Progress(member=member)
        progress.guide = guide
        progress.guide_version = guide_version
        progress.current_step = current_step
        progress.state = state
        progress.updated_at = updated_at
        progress.save()
    return progress


def add_saved_guide(*, member: Member, guide_id: UUID) -> None:
    guide = get_guide_or_raise(get_published_guides(), pk=guide_id)
    with lock_member(member):
        SavedGuide.objects.get_or_create(member=member, guide=guide)


def save_feedback(*, member: Member, guide_id: UUID, helpful: bool) -> None:
    guide = get_guide_or_raise(get_published_guides(), pk=guide_id)
    with lock_member(member):
        Feedback.objects.update_or_create(member=member, guide=guide, defaults={"helpful": helpful})
