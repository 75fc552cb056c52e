from django.db import models
from django.utils import timezone

from catalogue.models import Step


class Explanation(models.Model):
    step = models.ForeignKey(Step, on_delete=models.CASCADE)
    guide_version = models.PositiveIntegerField()
    step_text = models.TextField("instruction that was reworded")
    # An empty value also records a declined or rejected rewording, so it is not requested again.
    text = models.TextField(
        "rewording",
        blank=True,
        help_text="Leave empty to show the step’s own “Another way to say it” instead.",
    )
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        default_permissions = ["view", "change", "delete"]
        constraints = [
            models.UniqueConstraint(name="explanation_unique", fields=["step", "guide_version"])
        ]

    def __str__(self) -> str:
        return f"{self.step.guide}, step {self.step.index}"
