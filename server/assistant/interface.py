from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string


class AssistantError(Exception):
    """The message must not contain the query or the model's output, because it is logged."""


class Assistant(Protocol):
    """Both methods raise AssistantError on failure."""

    def find_guide_slugs(self, query: str) -> list[str]:
        """Returns the slug of any one guide for each task that matches `query`, best first."""

    def explain_step(self, step_text: str, *, timeout_seconds: float) -> str | None:
        """Returns a simpler rewording, or None if the assistant does not reword steps."""


def get_assistant() -> Assistant:
    assistant: Assistant = import_string(settings.ASSISTANT_CLASS)()
    return assistant
