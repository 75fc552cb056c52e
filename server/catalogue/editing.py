"""Writes to a guide, for both the admin and the importer."""

from collections.abc import Sequence

from django.db import transaction
from django.utils import timezone

from catalogue.models import Guide, GuideStatus, Step


@transaction.atomic
def save_guide(guide: Guide, steps: Sequence[Step]) -> None:
    """Saves `guide` with exactly `steps`, and updates `version` and `updated_at`."""
    previous_step_ids = list(Step.objects.filter(guide_id=guide.pk).values_list("pk", flat=True))
    step_ids = [step.pk for step in steps]
    # A new version restarts everyone's progress, so a changed word or image does not make one.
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
