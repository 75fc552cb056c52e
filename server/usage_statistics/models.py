from django.db import models


class EventName(models.TextChoices):
    GUIDE_VIEWED = "guide_viewed"
    GUIDE_STARTED = "guide_started"
    STEP_VIEWED = "step_viewed"
    EXPLANATION_OPENED = "explanation_opened"
    SCREEN_MISMATCH_REPORTED = "screen_mismatch_reported"
    GUIDE_FINISHED = "guide_finished"


class DailyCount(models.Model):
    """Only the day is kept, because an exact time could be joined to a member's progress."""

    date = models.DateField()
    name = models.CharField(max_length=30, choices=EventName)
    guide = models.ForeignKey("catalogue.Guide", null=True, on_delete=models.CASCADE)
    step = models.ForeignKey("catalogue.Step", null=True, on_delete=models.CASCADE)
    count = models.PositiveIntegerField(default=0)

    class Meta:
        verbose_name_plural = "usage report"
        default_permissions = ["view"]
        constraints = [
            models.UniqueConstraint(
                name="daily_count_unique",
                fields=["date", "name", "guide", "step"],
                nulls_distinct=False,
            )
        ]

    def __str__(self) -> str:
        return f"{self.name} on {self.date}"
