"""Reads of the catalogue, for this app and those that depend on it."""

from collections.abc import Sequence
from typing import TypedDict
from uuid import UUID

from django.db.models import Count, Max, QuerySet
from django.db.models.functions import Greatest
from django.forms.models import model_to_dict
from django_stubs_ext import WithAnnotations

from catalogue.models import ContentRevision, Guide, GuideStatus, Organisation, Step, Topic


class GuideAnnotations(TypedDict):
    step_count: int


PublishedGuide = WithAnnotations[Guide, GuideAnnotations]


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


def is_guide_published(guide_id: UUID) -> bool:
    return Guide.objects.filter(pk=guide_id, status=GuideStatus.PUBLISHED).exists()


def find_published_step_id(guide_id: UUID | None, index: int) -> UUID | None:
    steps = Step.objects.filter(guide=guide_id, guide__status=GuideStatus.PUBLISHED, index=index)
    return steps.values_list("pk", flat=True).first()


def get_published_prerequisite_guides(guide: Guide) -> QuerySet[Guide]:
    published_guides = guide.prerequisite_guides.filter(status=GuideStatus.PUBLISHED)
    return published_guides.order_by("sort_order", "slug")


def find_guide_by_slug(guides: QuerySet[Guide], slug: str) -> Guide | None:
    """Without an exact match, ignores case and the trailing - or _ that a message can add."""
    return guides.filter(slug=slug).first() or guides.filter(slug__iexact=slug.rstrip("-_")).first()


def have_steps_changed(guide: Guide, steps: Sequence[Step]) -> bool:
    """Returns whether `steps` differ in order or content from the stored steps of `guide`."""
    stored_steps = Step.objects.filter(guide_id=guide.pk)
    return list(map(model_to_dict, steps)) != list(map(model_to_dict, stored_steps))


def get_used_image_names() -> set[str]:
    return {
        *Topic.objects.values_list("picture", flat=True),
        *Organisation.objects.values_list("logo", flat=True),
        *Step.objects.exclude(image="").values_list("image", flat=True),
    }
