from assistant.selectors import get_guide_index

# Tuned on benchmarks/ask_queries/tuning.csv; docs/search.md has the method.
MIN_SCORE = 2.25
MIN_SCORE_RATIO = 0.65


class MatcherAssistant:
    """The default assistant. It needs no model, and offers no rewording."""

    def find_guide_slugs(self, query: str) -> list[str]:
        matches = get_guide_index().rank_tasks(query)
        best_score = max((score for _task, score in matches), default=0)
        min_score = max(MIN_SCORE, best_score * MIN_SCORE_RATIO)
        return [task.guides[0].slug for task, score in matches if score >= min_score]

    def explain_step(self, step_text: str, *, timeout_seconds: float) -> str | None:
        return None
