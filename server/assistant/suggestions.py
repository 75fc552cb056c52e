import logging
import re
import unicodedata

from assistant.interface import MAX_SUGGESTION_COUNT, AssistantError, GuideSuggestion, get_assistant
from catalogue.selectors import get_published_guides_by_id
from core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

CARD_NUMBER_PATTERN = re.compile(r"(?:\d\s*){13}")
# Format characters, variation selectors and dashes.
SEPARATOR_CATEGORIES = {"Cf", "Mn", "Pd"}


def contains_card_number(text: str) -> bool:
    characters = (char for char in text if unicodedata.category(char) not in SEPARATOR_CATEGORIES)
    return CARD_NUMBER_PATTERN.search("".join(characters)) is not None


def suggest_guides(query: str) -> list[GuideSuggestion]:
    """Returns the assistant's suggestions, without duplicates or ids outside the catalogue."""
    if contains_card_number(query):
        raise ApiError(ErrorCode.CARD_NUMBER_DETECTED, "text has 13 or more consecutive digits.")
    try:
        suggestions = get_assistant().suggest_guides(query)
    except AssistantError as error:
        logger.warning("Guide suggestion failed: %s", error)
        raise ApiError(ErrorCode.ASSISTANT_UNAVAILABLE, "The assistant failed.") from error

    published_ids = {str(pk) for pk in get_published_guides_by_id()}
    suggestions_by_guide_id = {
        suggestion.guide_id: suggestion
        for suggestion in suggestions
        if suggestion.guide_id in published_ids
    }
    return list(suggestions_by_guide_id.values())[:MAX_SUGGESTION_COUNT]
