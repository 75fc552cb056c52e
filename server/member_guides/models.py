from django.db import models
from django.utils import timezone

from accounts.models import Member
from catalogue.models import Guide


class MemberGuideRecord(models.Model):
    """At most one row for each member and guide."""

    member = models.ForeignKey(Member, on_delete=models.CASCADE, db_index=False)
    guide = models.ForeignKey(Guide, on_delete=models.PROTECT)

    class Meta:
        abstract = True
        constraints = [models.UniqueConstraint(name="%(class)s_unique", fields=["member", "guide"])]

    def __str__(self) -> str:
        return f"{type(self).__name__} for guide {self.guide_id}"


class ProgressState(models.TextChoices):
    IN_PROGRESS = "in_progress"
    FINISHED = "finished"


class Progress(MemberGuideRecord):
    guide_version = models.PositiveIntegerField()
    current_step = models.PositiveSmallIntegerField()
    state = models.CharField(max_length=11, choices=ProgressState)
    # Increases with every write, so that it identifies one revision of the record.
    updated_at = models.DateTimeField()
    # The device that wrote the record, and the `updatedAt` that it sent.
    token_hash = models.CharField(max_length=64, blank=True)
    client_updated_at = models.DateTimeField(default=timezone.now)


class SavedGuide(MemberGuideRecord):
    saved_at = models.DateTimeField(default=timezone.now)


class Feedback(MemberGuideRecord):
    helpful = models.BooleanField()
    at = models.DateTimeField(auto_now=True)
