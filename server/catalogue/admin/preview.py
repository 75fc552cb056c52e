"""Shows a guide of any status as the app does on a 390 by 844 phone, one screen a page."""

from dataclasses import dataclass
from uuid import UUID

from django.contrib.auth.decorators import permission_required
from django.core.paginator import Paginator
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, render

from catalogue.models import Guide, Step
from catalogue.selectors import get_published_prerequisite_guides

# In CSS pixels. preview.css gives the viewport this size.
VIEWPORT_WIDTH = 352
VIEWPORT_HEIGHT = 280
HIGHLIGHT_MARGIN = 20


@dataclass(frozen=True)
class ImageCrop:
    """The displayed width of the image, and how much of its top is outside the viewport."""

    width: int
    top_offset: int


def compute_image_crop(step: Step) -> ImageCrop:
    """Contains the whole highlight, and as much as fits above it."""
    highlight_height = (step.highlight_h or 0) * step.image_height
    highlight_bottom = (step.highlight_y or 0) * step.image_height + highlight_height
    scale = VIEWPORT_WIDTH / step.image_width
    if highlight_height:
        scale = min(scale, (VIEWPORT_HEIGHT - 2 * HIGHLIGHT_MARGIN) / highlight_height)
    crop_bottom = min(highlight_bottom * scale + HIGHLIGHT_MARGIN, step.image_height * scale)
    return ImageCrop(round(step.image_width * scale), max(0, round(crop_bottom - VIEWPORT_HEIGHT)))


@permission_required("catalogue.view_guide", raise_exception=True)
def render_preview(request: HttpRequest, guide_id: UUID) -> HttpResponse:
    guide = get_object_or_404(Guide, pk=guide_id)
    steps = list(guide.steps.all())
    # The first page is the overview and the last is the completion screen. Neither has a step.
    page = Paginator([None, *steps, None], per_page=1).get_page(request.GET.get("page"))
    [step] = page
    context = {
        "guide": guide,
        "prerequisite_guides": get_published_prerequisite_guides(guide),
        "steps": steps,
        "page": page,
        "step": step,
        "crop": compute_image_crop(step) if step and step.image else None,
    }
    return render(request, "catalogue/preview/page.html", context)
