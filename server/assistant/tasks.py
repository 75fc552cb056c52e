import logging
import time

from celery import shared_task

from assistant.explanations import (
    generate_explanation,
    get_current_explanations,
    get_published_steps,
)
from assistant.interface import AssistantError
from assistant.models import Explanation

logger = logging.getLogger(__name__)

# Must be below the task's interval, so that it never occupies two worker processes.
GENERATION_TIME_LIMIT_SECONDS = 120


@shared_task
def generate_missing_explanations() -> None:
    deadline = time.monotonic() + GENERATION_TIME_LIMIT_SECONDS
    steps = get_published_steps().filter(password_warning=False)
    # Random order, so that steps that always fail cannot starve the others.
    for step in steps.exclude(pk__in=get_current_explanations().values("step")).order_by("?"):
        if time.monotonic() > deadline:
            return
        try:
            generate_explanation(step)
        except AssistantError as error:
            logger.warning("Explanation for step_id=%s failed: %s", step.pk, error)


@shared_task
def delete_outdated_explanations() -> None:
    Explanation.objects.exclude(pk__in=get_current_explanations()).delete()
