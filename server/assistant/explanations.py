import logging
from contextlib import suppress
from functools import lru_cache
from uuid import UUID

from django.db import IntegrityError
from django.db.models import F, QuerySet
from django.utils import timezone

from assistant.interface import AssistantError, get_assistant
from assistant.models import Explanation
from assistant.rewording import is_safe_rewording
from catalogue.models import GuideStatus, Step
from catalogue.selectors import get_content_revision
from core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

MAX_CACHED_STEP_COUNT = 1000


def get_published_steps() -> QuerySet[Step]:
    return Step.objects.filter(guide__status=GuideStatus.PUBLISHED).select_related("guide")


def get_current_explanations() -> QuerySet[Explanation]:
    return Explanation.objects.filter(
        guide_version=F("step__guide__version"), step_text=F("step__text")
    )


@lru_cache(maxsize=MAX_CACHED_STEP_COUNT)
def find_published_step(revision: UUID | None, step_id: UUID) -> Step | None:
    """`revision` is part of the cache key."""
    return get_published_steps().filter(pk=step_id).first()


def explain_step(*, step_id: UUID, guide_version: int) -> str | None:
    """Returns the cached or a new rewording. None tells the app to show the step's altText."""
    step = find_published_step(get_content_revision(), step_id)
    if step is None:
        raise ApiError(ErrorCode.STEP_NOT_FOUND, "No step of a published guide has stepId.")
    if step.password_warning or step.guide.version != guide_version:
        return None
    cache_key = {"step": step, "guide_version": guide_version, "step_text": step.text}
    if explanation := Explanation.objects.filter(**cache_key).first():
        return explanation.text or None
    try:
        return generate_explanation(step)
    except AssistantError as error:
        logger.warning("Explanation for step_id=%s failed: %s", step_id, error)
        return None


def generate_explanation(step: Step) -> str | None:
    rewording = get_assistant().explain_step(step.text)
    if rewording is None:
        return None
    text = rewording if is_safe_rewording(step.text, rewording) else ""
    # An editor may have removed the step during the call.
    with suppress(IntegrityError):
        Explanation.objects.update_or_create(
            step=step,
            guide_version=step.guide.version,
            defaults={"step_text": step.text, "text": text, "created_at": timezone.now()},
        )
    return text or None
