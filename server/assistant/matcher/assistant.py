from assistant.interface import MAX_SUGGESTION_COUNT, GuideSuggestion
from assistant.matcher.index import get_guide_index

# Both thresholds were tuned with `manage.py evaluate_ask`; docs/search.md has the method.
MIN_BEST_SCORE = 0.65
MIN_SHARE_OF_BEST_SCORE = 0.5


class MatcherAssistant:
    """The default assistant. It needs no model, and offers no rewording."""

    def suggest_guides(self, query: str) -> list[GuideSuggestion]:
        matches = get_guide_index().rank_guides(query)[:MAX_SUGGESTION_COUNT]
        if not matches or matches[0].score < MIN_BEST_SCORE:
            return []
        return [
            GuideSuggestion(guide_id=str(match.guide.pk), reason=match.guide.summary)
            for match in matches
            if match.score >= matches[0].score * MIN_SHARE_OF_BEST_SCORE
        ]

    def explain_step(self, step_text: str) -> str | None:
        return None
