from collections import Counter
from collections.abc import Sequence

from assistant.matcher.terms import parse_terms
from assistant.matcher.weights import Feature, count_features
from catalogue.models import Guide


def list_key_texts(guide: Guide) -> list[str]:
    return [guide.title, guide.organisation.name, *guide.keywords]


def list_texts(guide: Guide) -> list[str]:
    return [*list_key_texts(guide), guide.summary, *guide.example_queries]


class GuideGroup:
    """Guides with one title: the same task at several organisations. They share their evidence."""

    def __init__(self, guides: Sequence[Guide]) -> None:
        self.guides = guides
        counts_by_guide = {
            guide: count_features(map(parse_terms, list_texts(guide))) for guide in guides
        }
        self.feature_counts: Counter[Feature] = sum(counts_by_guide.values(), Counter())

        # An organisation is named by the first term of its name that no other guide here uses:
        # "Lloyds", but not "Bank".
        self.guides_by_name_term: dict[str, Guide] = {}
        for guide, counts in counts_by_guide.items():
            for term in parse_terms(guide.organisation.name):
                if counts[frozenset([term])] == self.feature_counts[frozenset([term])]:
                    self.guides_by_name_term[term] = guide
                    break

        key_texts = [text for guide in guides for text in list_key_texts(guide)]
        self.key_phrases = {frozenset(parse_terms(text)) for text in key_texts}
        # A whole keyword counts twice, so that it is enough evidence without any example query.
        self.feature_counts.update(self.key_phrases)

    def select_guides(self, terms: set[str]) -> Sequence[Guide]:
        """Returns the guides whose organisation `terms` names, or all if it names none."""
        named_guides = [guide for term, guide in self.guides_by_name_term.items() if term in terms]
        return named_guides or self.guides
