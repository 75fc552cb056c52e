from dataclasses import dataclass
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

MAX_SUGGESTION_COUNT = 3


@dataclass(frozen=True)
class GuideSuggestion:
    guide_id: str
    reason: str


class AssistantError(Exception):
    """The message must not contain the query or the model's output, because it is logged."""


class Assistant(Protocol):
    """Both methods raise AssistantError on failure."""

    def suggest_guides(self, query: str) -> list[GuideSuggestion]:
        """Returns the guides that match `query`, best first."""

    def explain_step(self, step_text: str) -> str | None:
        """Returns a simpler rewording, or None if the assistant has none to offer."""


def get_assistant() -> Assistant:
    assistant: Assistant = import_string(settings.ASSISTANT_CLASS)()
    return assistant
