import time

from celery import shared_task

from assistant.models import Explanation
from assistant.selectors import get_current_explanations, get_unexplained_steps
from assistant.services import generate_explanation

# The sum of these two must be below the task's interval, so that two runs never overlap.
GENERATION_TIME_LIMIT_SECONDS = 120
# Long enough for the model to load: Ollama cancels loading when its client disconnects.
BACKGROUND_TIMEOUT_SECONDS = 180


@shared_task
def generate_missing_explanations() -> None:
    deadline = time.monotonic() + GENERATION_TIME_LIMIT_SECONDS
    # Random order, so that steps that always fail cannot starve the others.
    for step in get_unexplained_steps().order_by("?"):
        if time.monotonic() > deadline:
            return
        generate_explanation(step, timeout_seconds=BACKGROUND_TIMEOUT_SECONDS)


@shared_task
def delete_outdated_explanations() -> None:
    Explanation.objects.exclude(pk__in=get_current_explanations()).delete()
