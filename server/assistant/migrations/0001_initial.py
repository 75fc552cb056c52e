import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("catalogue", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Explanation",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("guide_version", models.PositiveIntegerField()),
                ("step_text", models.TextField(verbose_name="instruction that was reworded")),
                (
                    "text",
                    models.TextField(
                        blank=True,
                        help_text="Leave empty to show the step’s own “Another way to say it” instead.",
                        verbose_name="rewording",
                    ),
                ),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "step",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, to="catalogue.step"
                    ),
                ),
            ],
            options={
                "default_permissions": ["view", "change", "delete"],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("step", "guide_version"), name="explanation_unique"
                    )
                ],
            },
        ),
    ]
