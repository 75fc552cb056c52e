"""Reads of published content, for this app and those that depend on it."""

from collections.abc import Mapping
from functools import lru_cache
from typing import TypedDict
from uuid import UUID

from django.db import connection
from django.db.models import Count, QuerySet
from django_stubs_ext import WithAnnotations

from catalogue.models import Guide, GuideStatus
from core.errors import ApiError, ErrorCode


class GuideAnnotations(TypedDict):
    step_count: int


PublishedGuide = WithAnnotations[Guide, GuideAnnotations]


class GuideNotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.GUIDE_NOT_FOUND, "No published guide matches.")


def get_content_revision() -> UUID | None:
    """Returns a cache key that changes with any catalogue write; None before the first one."""
    # This is the only query of a cached read, where compiling it in the ORM would dominate.
    with connection.cursor() as cursor:
        cursor.execute("SELECT value FROM catalogue_contentrevision")
        row = cursor.fetchone()
    return row[0] if row else None


def get_published_guides() -> QuerySet[PublishedGuide]:
    guides = Guide.objects.filter(status=GuideStatus.PUBLISHED).select_related("organisation")
    return guides.annotate(step_count=Count("steps")).order_by("slug")


@lru_cache(maxsize=1)
def load_guides_by_id(revision: UUID | None) -> Mapping[UUID, PublishedGuide]:
    """`revision` is the cache key."""
    return get_published_guides().in_bulk()


def get_published_guides_by_id() -> Mapping[UUID, PublishedGuide]:
    """The instances are shared between requests, and must not be changed."""
    return load_guides_by_id(get_content_revision())


def get_published_guide(guide_id: UUID) -> PublishedGuide:
    guide = get_published_guides_by_id().get(guide_id)
    if guide is None:
        raise GuideNotFoundError
    return guide
