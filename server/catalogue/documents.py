"""The catalogue and guide documents, rendered once for each content revision in each process."""

import hashlib
from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

from rest_framework.renderers import JSONRenderer

from catalogue.models import Organisation, Topic
from catalogue.selectors import find_guide_by_slug, get_document_guides
from catalogue.serializers import CatalogueSerializer, GuideSerializer
from core.errors import ApiError, ErrorCode

MAX_CACHED_GUIDE_COUNT = 1000


@dataclass(frozen=True)
class Document:
    body: bytes
    etag: str


def build_document(data: object) -> Document:
    body = JSONRenderer().render(data)
    # Derived from the body, so that editing one guide leaves the others' ETags unchanged.
    etag = f'W/"{hashlib.sha256(body).hexdigest()[:20]}"'
    return Document(body, etag)


@lru_cache(maxsize=1)
def render_catalogue(revision: UUID | None) -> Document:
    """`revision` is the cache key."""
    guides = list(get_document_guides())
    organisations = Organisation.objects.filter(pk__in={guide.organisation_id for guide in guides})
    topics = Topic.objects.filter(pk__in={guide.organisation.topic_id for guide in guides})
    catalogue = {"topics": topics, "organisations": organisations, "guides": guides}
    return build_document(CatalogueSerializer(catalogue).data)


@lru_cache(maxsize=MAX_CACHED_GUIDE_COUNT)
def render_guide(revision: UUID | None, slug: str) -> Document:
    """`revision` is part of the cache key."""
    guide = find_guide_by_slug(get_document_guides(), slug)
    if guide is None:
        raise ApiError(ErrorCode.GUIDE_NOT_FOUND, f"No published guide has slug={slug!r}.")
    return build_document(GuideSerializer(guide).data)
