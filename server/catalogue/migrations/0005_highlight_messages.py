import django.db.models.expressions
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("catalogue", "0004_more_content_revision_triggers"),
    ]

    operations = [
        migrations.AlterConstraint(
            model_name="step",
            name="step_highlight_complete",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(
                        ("highlight_h__isnull", True),
                        ("highlight_w__isnull", True),
                        ("highlight_x__isnull", True),
                        ("highlight_y__isnull", True),
                    ),
                    models.Q(
                        ("highlight_h__isnull", False),
                        ("highlight_w__isnull", False),
                        ("highlight_x__isnull", False),
                        ("highlight_y__isnull", False),
                    ),
                    _connector="OR",
                ),
                name="step_highlight_complete",
                violation_error_message="The marked button needs all four numbers, or none.",
            ),
        ),
        migrations.AlterConstraint(
            model_name="step",
            name="step_highlight_within_image",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("highlight_h__gt", 0),
                    (
                        "highlight_h__lte",
                        django.db.models.expressions.CombinedExpression(
                            models.Value(1.000001), "-", models.F("highlight_y")
                        ),
                    ),
                    ("highlight_w__gt", 0),
                    (
                        "highlight_w__lte",
                        django.db.models.expressions.CombinedExpression(
                            models.Value(1.000001), "-", models.F("highlight_x")
                        ),
                    ),
                    ("highlight_x__range", (0, 1)),
                    ("highlight_y__range", (0, 1)),
                ),
                name="step_highlight_within_image",
                violation_error_message="The marked button must be inside the picture: x and y at least 0, w and h above 0, and x + w and y + h at most 1.",
            ),
        ),
    ]
