"""Writes to the catalogue, for both the admin and the importer."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from uuid import uuid4

from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from catalogue.models import ContentRevision, Guide, GuideStatus, Organisation, Step
from catalogue.selectors import get_used_image_names


@contextmanager
def lock_content() -> Iterator[None]:
    """Opens a transaction that no other catalogue write can overlap."""
    with transaction.atomic():
        ContentRevision.objects.select_for_update().get_or_create(pk=1, defaults={"value": uuid4()})
        yield


@contextmanager
def edit_content() -> Iterator[None]:
    """Like `lock_content`, and also deletes the images that the edit leaves unused."""
    with lock_content():
        delete_unused_images_on_commit(get_used_image_names())
        yield


def delete_unused_images_on_commit(image_names: set[str]) -> None:
    # `robust` logs a failure instead of raising it, because the edit itself has been saved.
    transaction.on_commit(lambda: delete_images_if_unused(image_names), robust=True)


@lock_content()
def delete_images_if_unused(image_names: set[str]) -> None:
    for image_name in image_names - get_used_image_names():
        default_storage.delete(image_name)


@transaction.atomic
def save_guide(guide: Guide, steps: Sequence[Step]) -> None:
    """Saves `guide` with exactly `steps`, and updates `version` and `updated_at`."""
    previous_step_ids = list(Step.objects.filter(guide_id=guide.pk).values_list("pk", flat=True))
    step_ids = [step.pk for step in steps]
    # A new version resets all progress, so only adding, removing or reordering steps makes one.
    if guide.has_been_published and step_ids != previous_step_ids:
        guide.version += 1
    if guide.status == GuideStatus.PUBLISHED:
        guide.has_been_published = True
    guide.updated_at = timezone.now()
    guide.save()

    guide.steps.exclude(pk__in=step_ids).delete()
    for step in steps:
        step.guide = guide
        step.save()


def duplicate_guide(source: Guide, *, organisation: Organisation, slug: str) -> Guide:
    """Copies `source` as a draft, without the fields that lead to its own organisation.

    Those are the target app, the phone number, the sources and every link to a website or guide.
    """
    guide = Guide(
        slug=slug,
        organisation=organisation,
        title=source.title,
        platform=source.platform,
        section=source.section,
        sort_order=source.sort_order,
        icon=source.icon,
        summary=source.summary,
        warning_text=source.warning_text,
        prerequisites=source.prerequisites,
        minutes=source.minutes,
        completion_text=source.completion_text,
        help_text=source.help_text,
        keywords=source.keywords,
        example_queries=source.example_queries,
        counterexample_queries=source.counterexample_queries,
    )
    steps = list(Step.objects.filter(guide=source))
    for step in steps:
        step.pk = uuid4()
        step._state.adding = True
        step.link_url = ""
        step.branch_guide = None
    save_guide(guide, steps)
    return guide
