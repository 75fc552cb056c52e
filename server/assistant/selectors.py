import threading
from functools import lru_cache
from uuid import UUID

from django.db.models import F, QuerySet

from assistant.matcher.index import GuideIndex
from assistant.models import Explanation
from catalogue.models import GuideStatus, Step
from catalogue.selectors import get_content_revision, get_published_guides

guide_index_lock = threading.Lock()


@lru_cache(maxsize=1)
def build_guide_index(revision: UUID | None) -> GuideIndex:
    """`revision` is the cache key."""
    return GuideIndex(list(get_published_guides()))


def get_guide_index() -> GuideIndex:
    revision = get_content_revision()
    # Without the lock, every thread that misses the cache would build its own index.
    with guide_index_lock:
        return build_guide_index(revision)


def get_published_steps() -> QuerySet[Step]:
    return Step.objects.filter(guide__status=GuideStatus.PUBLISHED).select_related("guide")


def get_current_explanations() -> QuerySet[Explanation]:
    return Explanation.objects.filter(
        guide_version=F("step__guide__version"), step_text=F("step__text")
    )


def get_unexplained_steps() -> QuerySet[Step]:
    steps = get_published_steps().filter(password_warning=False)
    return steps.exclude(pk__in=get_current_explanations().values("step"))
