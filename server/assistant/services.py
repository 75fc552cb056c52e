import logging
from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

from django.conf import settings
from django.db import IntegrityError
from django.utils import timezone

from assistant.interface import AssistantError, get_assistant
from assistant.matcher.brands import find_brands
from assistant.models import Explanation
from assistant.rewording import is_acceptable_rewording
from assistant.selectors import get_current_explanations, get_guide_index, get_published_steps
from assistant.sensitive_input import reject_sensitive_input
from catalogue.models import Step
from core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

MAX_SUGGESTION_COUNT = 3


@dataclass(frozen=True)
class GuideSuggestion:
    """One task. `guide_id` is the first of `candidate_guide_ids`."""

    guide_id: UUID
    reason: str
    candidate_guide_ids: list[UUID]
    is_organisation_named: bool


def suggest_guides(query: str) -> list[GuideSuggestion]:
    """Returns the assistant's tasks that are published and meet the brands that `query` names."""
    reject_sensitive_input(query)
    try:
        slugs = get_assistant().find_guide_slugs(query)
    except AssistantError as error:
        logger.warning("Guide suggestion failed: %s", error)
        raise ApiError(ErrorCode.ASSISTANT_UNAVAILABLE, "The assistant failed.") from error

    index = get_guide_index()
    named_brands = find_brands(index.correct_query(query))
    suggestions = [
        GuideSuggestion(
            guide_id=candidates[0].id,
            reason=candidates[0].summary,
            candidate_guide_ids=[guide.id for guide in candidates],
            is_organisation_named=any(guide.brands & named_brands for guide in candidates),
        )
        for task in index.get_tasks(slugs)
        if (candidates := task.filter_by_brands(named_brands))
    ]
    return suggestions[:MAX_SUGGESTION_COUNT]


def explain_step(*, step_id: UUID, guide_version: int) -> str | None:
    """Returns the cached or a new rewording. None tells the app to show the step's altText."""
    step = get_published_steps().filter(pk=step_id).first()
    if step is None:
        raise ApiError(ErrorCode.STEP_NOT_FOUND, f"No published guide has stepId={step_id}.")
    if step.password_warning or step.guide.version != guide_version:
        return None
    if explanation := get_current_explanations().filter(step=step).first():
        return explanation.text or None
    return generate_explanation(step, timeout_seconds=settings.ASSISTANT_TIMEOUT_SECONDS)


def generate_explanation(step: Step, *, timeout_seconds: float) -> str | None:
    """Caches and returns a rewording. A refused one is cached as empty; a failure is not cached."""
    try:
        rewording = get_assistant().explain_step(step.text, timeout_seconds=timeout_seconds)
    except AssistantError as error:
        logger.warning("Explanation for step_id=%s failed: %s", step.pk, error)
        return None
    if rewording is None:
        return None
    text = rewording if is_acceptable_rewording(step.text, rewording) else ""
    # An editor may have deleted the step during the assistant's call.
    with suppress(IntegrityError):
        Explanation.objects.update_or_create(
            step=step,
            guide_version=step.guide.version,
            defaults={"step_text": step.text, "text": text, "created_at": timezone.now()},
        )
    return text or None
