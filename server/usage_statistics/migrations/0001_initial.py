import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("catalogue", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="DailyCount",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("date", models.DateField()),
                (
                    "name",
                    models.CharField(
                        choices=[
                            ("guide_viewed", "Guide Viewed"),
                            ("guide_started", "Guide Started"),
                            ("step_viewed", "Step Viewed"),
                            ("explanation_opened", "Explanation Opened"),
                            ("screen_mismatch_reported", "Screen Mismatch Reported"),
                            ("guide_finished", "Guide Finished"),
                        ],
                        max_length=30,
                    ),
                ),
                ("step_index", models.PositiveSmallIntegerField(null=True)),
                ("count", models.PositiveIntegerField(default=0)),
                (
                    "guide",
                    models.ForeignKey(
                        null=True, on_delete=django.db.models.deletion.CASCADE, to="catalogue.guide"
                    ),
                ),
            ],
            options={
                "verbose_name_plural": "usage report",
                "default_permissions": ["view"],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("date", "name", "guide", "step_index"),
                        name="daily_count_unique",
                        nulls_distinct=False,
                    )
                ],
            },
        ),
    ]
