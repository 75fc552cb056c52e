import uuid

import django.contrib.postgres.fields
import django.core.validators
import django.db.models.constraints
import django.db.models.deletion
import django.db.models.expressions
import django.db.models.functions.text
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="ContentRevision",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("value", models.UUIDField()),
            ],
        ),
        migrations.CreateModel(
            name="Organisation",
            fields=[
                ("slug", models.SlugField(primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=80)),
                ("logo", models.ImageField(upload_to="")),
                ("independence_note", models.TextField()),
            ],
            options={
                "ordering": [django.db.models.functions.text.Lower("name")],
            },
        ),
        migrations.CreateModel(
            name="Topic",
            fields=[
                ("slug", models.SlugField(primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=60)),
                ("picture", models.ImageField(upload_to="")),
                ("sort_order", models.PositiveSmallIntegerField(default=0)),
            ],
            options={
                "ordering": ["sort_order", "name"],
            },
        ),
        migrations.CreateModel(
            name="Guide",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("slug", models.SlugField(max_length=80, unique=True)),
                ("title", models.CharField(max_length=100)),
                (
                    "platform",
                    models.CharField(
                        choices=[("any", "Any phone"), ("ios", "iPhone"), ("android", "Android")],
                        default="any",
                        max_length=7,
                    ),
                ),
                ("summary", models.CharField(blank=True, max_length=300)),
                (
                    "prerequisites",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=300),
                        blank=True,
                        default=list,
                        size=None,
                    ),
                ),
                (
                    "minutes",
                    models.PositiveSmallIntegerField(
                        default=5,
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(120),
                        ],
                    ),
                ),
                ("completion_text", models.TextField(blank=True)),
                (
                    "keywords",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=60),
                        blank=True,
                        default=list,
                        size=None,
                    ),
                ),
                (
                    "example_queries",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=300),
                        blank=True,
                        default=list,
                        size=None,
                    ),
                ),
                (
                    "source_references",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=500),
                        blank=True,
                        default=list,
                        size=None,
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("draft", "Draft"),
                            ("published", "Published"),
                            ("withdrawn", "Withdrawn"),
                        ],
                        default="draft",
                        max_length=9,
                    ),
                ),
                ("has_been_published", models.BooleanField(default=False, editable=False)),
                ("verified_on", models.DateField(blank=True, null=True)),
                ("version", models.PositiveIntegerField(default=1, editable=False)),
                (
                    "updated_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                (
                    "organisation",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, to="catalogue.organisation"
                    ),
                ),
            ],
            options={
                "ordering": ["slug"],
            },
        ),
        migrations.AddField(
            model_name="organisation",
            name="topic",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT, to="catalogue.topic"
            ),
        ),
        migrations.CreateModel(
            name="Step",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("index", models.PositiveSmallIntegerField(editable=False)),
                ("text", models.TextField(blank=True)),
                ("alt_text", models.TextField(blank=True)),
                ("image", models.ImageField(blank=True, upload_to="")),
                ("image_width", models.PositiveSmallIntegerField(default=0, editable=False)),
                ("image_height", models.PositiveSmallIntegerField(default=0, editable=False)),
                (
                    "image_kind",
                    models.CharField(
                        choices=[("screenshot", "Screenshot"), ("illustration", "Drawing")],
                        default="screenshot",
                        max_length=12,
                    ),
                ),
                ("image_alt", models.TextField(blank=True)),
                ("highlight_x", models.FloatField(blank=True, null=True)),
                ("highlight_y", models.FloatField(blank=True, null=True)),
                ("highlight_w", models.FloatField(blank=True, null=True)),
                ("highlight_h", models.FloatField(blank=True, null=True)),
                ("password_warning", models.BooleanField(default=False)),
                (
                    "link_url",
                    models.CharField(
                        blank=True,
                        max_length=300,
                        validators=[
                            django.core.validators.URLValidator(
                                ["https"], message="Enter an address that starts with https://."
                            )
                        ],
                    ),
                ),
                (
                    "guide",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="steps",
                        to="catalogue.guide",
                    ),
                ),
            ],
            options={
                "ordering": ["index"],
                "constraints": [
                    models.UniqueConstraint(
                        deferrable=django.db.models.constraints.Deferrable["DEFERRED"],
                        fields=("guide", "index"),
                        name="step_index_unique",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("index__gte", 1)), name="step_index_from_one"
                    ),
                    models.CheckConstraint(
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
                        violation_error_message="The highlight needs all four numbers, or none.",
                    ),
                    models.CheckConstraint(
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
                        violation_error_message="The highlight must be inside the image: x and y at least 0, w and h above 0, and x + w and y + h at most 1.",
                    ),
                ],
            },
        ),
        migrations.AddConstraint(
            model_name="organisation",
            constraint=models.CheckConstraint(
                condition=models.Q(("independence_note__regex", "\\S")),
                name="organisation_has_independence_note",
            ),
        ),
    ]
