"""Shows a guide of any status as the app does at phone size, one screen a page."""

from uuid import UUID

from django.contrib.auth.decorators import permission_required
from django.core.paginator import Paginator
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, render

from catalogue.models import Guide
from catalogue.selectors import get_published_prerequisite_guides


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
    }
    return render(request, "catalogue/preview/page.html", context)
