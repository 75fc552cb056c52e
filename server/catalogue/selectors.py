"""Reads of published content, for this app and those that depend on it."""

from uuid import UUID

from django.db import connection
from django.db.models import QuerySet

from catalogue.models import Guide, GuideStatus
from config.errors import ApiError, ErrorCode


def get_content_revision() -> UUID | None:
    """Returns a cache key that changes with any catalogue write; None before the first one."""
    # This is the only query of a cached read, where compiling it in the ORM would dominate.
    with connection.cursor() as cursor:
        cursor.execute("SELECT value FROM catalogue_contentrevision")
        row = cursor.fetchone()
    return row[0] if row else None


def get_published_guides() -> QuerySet[Guide]:
    return Guide.objects.filter(status=GuideStatus.PUBLISHED)


def get_guide_or_raise(guides: QuerySet[Guide], **lookup: object) -> Guide:
    try:
        return guides.get(**lookup)
    except Guide.DoesNotExist as error:
        raise ApiError(ErrorCode.GUIDE_NOT_FOUND, "No published guide matches.") from error
