"""Reads of published content, for this app and those that depend on it."""

from collections.abc import Mapping
from functools import lru_cache
from typing import TypedDict
from uuid import UUID

from django.db.models import Count, Max, QuerySet
from django.db.models.functions import Greatest
from django_stubs_ext import WithAnnotations

from catalogue.models import ContentRevision, Guide, GuideStatus
from core.errors import ApiError, ErrorCode


class GuideAnnotations(TypedDict):
    step_count: int


PublishedGuide = WithAnnotations[Guide, GuideAnnotations]


class GuideNotFoundError(ApiError):
    def __init__(self, field: str, value: str) -> None:
        super().__init__(ErrorCode.GUIDE_NOT_FOUND, f"No published guide has {field}={value!r}.")


def get_content_revision() -> UUID | None:
    """Returns a cache key that changes with any catalogue write; None before the first one."""
    return ContentRevision.objects.values_list("value", flat=True).first()


def get_published_guides() -> QuerySet[PublishedGuide]:
    guides = Guide.objects.filter(status=GuideStatus.PUBLISHED).select_related("organisation")
    return guides.annotate(step_count=Count("steps", distinct=True)).order_by("slug")


def get_document_guides() -> QuerySet[Guide]:
    """Returns published guides with `document_updated_at`, by which the app refreshes its cache.

    That is the latest `updated_at` of all the records that the guide's document depends on.
    """
    return get_published_guides().annotate(
        document_updated_at=Greatest(
            "updated_at",
            "organisation__updated_at",
            "target_app__updated_at",
            Max("prerequisite_guides__updated_at"),
            Max("steps__branch_guide__updated_at"),
        )
    )


@lru_cache(maxsize=1)
def load_guides_by_id(revision: UUID | None) -> Mapping[UUID, PublishedGuide]:
    """`revision` is the cache key."""
    return get_published_guides().in_bulk()


def get_published_guides_by_id() -> Mapping[UUID, PublishedGuide]:
    """The instances are shared between requests, and must not be changed."""
    return load_guides_by_id(get_content_revision())


def get_published_guide(guide_id: UUID) -> PublishedGuide:
    guide = get_published_guides().filter(pk=guide_id).first()
    if guide is None:
        raise GuideNotFoundError("id", str(guide_id))
    return guide
