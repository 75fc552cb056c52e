import json
from functools import lru_cache
from pathlib import Path
from uuid import UUID

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe

from catalogue.documents import MAX_CACHED_GUIDE_COUNT
from catalogue.models import Guide
from catalogue.selectors import get_content_revision, get_published_guides
from pages.operator import get_operator

# The app's privacy screen imports the same file.
PRIVACY_SECTIONS = json.loads(Path(__file__).with_name("privacy_notice.json").read_bytes())


@lru_cache(maxsize=MAX_CACHED_GUIDE_COUNT)
def find_guide_with_topic(revision: UUID | None, slug: str) -> Guide | None:
    """`revision` is part of the cache key."""
    return get_published_guides().select_related("organisation__topic").filter(slug=slug).first()


@require_safe
def render_guide_page(request: HttpRequest, slug: str) -> HttpResponse:
    guide = find_guide_with_topic(get_content_revision(), slug)
    context = {"app_store_url": settings.APP_STORE_URL, "play_store_url": settings.PLAY_STORE_URL}
    if guide is None:
        return render(request, "pages/guide_unavailable.html", context, status=404)
    context |= {
        "guide": guide,
        "canonical_url": request.build_absolute_uri(f"/g/{slug}"),
        "preview_image_url": request.build_absolute_uri(guide.organisation.topic.picture.url),
    }
    return render(request, "pages/guide.html", context)


@require_safe
def render_privacy_page(request: HttpRequest) -> HttpResponse:
    context = {"sections": PRIVACY_SECTIONS, "operator": get_operator()}
    return render(request, "pages/privacy.html", context)
