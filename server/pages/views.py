import json
from pathlib import Path

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe

from catalogue.selectors import find_guide_by_slug, get_published_guides
from pages.operator import get_operator
from pages.selectors import get_guides_by_topic

# The app's copy of the notice is generated from the same file.
PRIVACY_SECTIONS = json.loads(Path(__file__).with_name("privacy_notice.json").read_bytes())


def get_install_context() -> dict[str, object]:
    """Returns the variables of install_panel.html."""
    return {
        "app_store_url": settings.APP_STORE_URL,
        "play_store_url": settings.PLAY_STORE_URL,
        "operator": get_operator(),
    }


@require_safe
def render_home_page(request: HttpRequest) -> HttpResponse:
    context = get_install_context() | {"guides": get_guides_by_topic()}
    return render(request, "pages/home.html", context)


@require_safe
def render_guide_page(request: HttpRequest, slug: str) -> HttpResponse:
    guide = find_guide_by_slug(get_published_guides(), slug)
    if guide is None:
        return render(request, "pages/guide_unavailable.html", status=404)
    context = get_install_context() | {
        "guide": guide,
        "canonical_url": request.build_absolute_uri(f"/g/{guide.slug}"),
        "preview_image_url": request.build_absolute_uri(guide.organisation.topic.picture.url),
    }
    return render(request, "pages/guide.html", context)


@require_safe
def render_privacy_page(request: HttpRequest) -> HttpResponse:
    context = {"sections": PRIVACY_SECTIONS, "operator": get_operator()}
    return render(request, "pages/privacy.html", context)
