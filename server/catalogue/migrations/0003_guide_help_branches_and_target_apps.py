import django.contrib.postgres.fields
import django.core.validators
import django.db.models.deletion
from django.db import migrations, models

import catalogue.icons


class Migration(migrations.Migration):
    dependencies = [
        ("catalogue", "0002_content_revision_triggers"),
    ]

    operations = [
        migrations.CreateModel(
            name="TargetApp",
            fields=[
                ("slug", models.SlugField(primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=60)),
                (
                    "android_package",
                    models.CharField(
                        blank=True,
                        max_length=200,
                        validators=[
                            django.core.validators.RegexValidator(
                                "(?a)^[A-Za-z]\\w*(\\.[A-Za-z]\\w*)+\\Z",
                                "Enter a name such as com.example.app.",
                            )
                        ],
                    ),
                ),
                (
                    "ios_url",
                    models.CharField(
                        blank=True,
                        max_length=300,
                        validators=[
                            django.core.validators.RegexValidator(
                                "^[a-z][a-z0-9+.-]*:\\S*\\Z",
                                "Enter an address such as whatsapp://.",
                            )
                        ],
                    ),
                ),
                ("updated_at", models.DateTimeField(auto_now=True)),
            ],
            options={
                "verbose_name": "app",
                "ordering": ["slug"],
            },
        ),
        migrations.AddField(
            model_name="guide",
            name="counterexample_queries",
            field=django.contrib.postgres.fields.ArrayField(
                base_field=models.CharField(max_length=300), blank=True, default=list, size=None
            ),
        ),
        migrations.AddField(
            model_name="guide",
            name="help_phone_number",
            field=models.CharField(
                blank=True,
                max_length=20,
                validators=[
                    django.core.validators.RegexValidator(
                        "^[0-9][0-9 ]+[0-9]\\Z", "Use only digits and spaces."
                    )
                ],
            ),
        ),
        migrations.AddField(
            model_name="guide",
            name="help_text",
            field=models.TextField(blank=True),
        ),
        migrations.AddField(
            model_name="guide",
            name="icon",
            field=models.CharField(
                blank=True, choices=catalogue.icons.get_icon_choices, max_length=60
            ),
        ),
        migrations.AddField(
            model_name="guide",
            name="prerequisite_guides",
            field=models.ManyToManyField(blank=True, to="catalogue.guide"),
        ),
        migrations.AddField(
            model_name="guide",
            name="section",
            field=models.CharField(blank=True, max_length=60),
        ),
        migrations.AddField(
            model_name="guide",
            name="sort_order",
            field=models.PositiveSmallIntegerField(default=100),
        ),
        migrations.AddField(
            model_name="guide",
            name="warning_text",
            field=models.CharField(blank=True, max_length=300),
        ),
        migrations.AddField(
            model_name="organisation",
            name="updated_at",
            field=models.DateTimeField(auto_now=True),
        ),
        migrations.AddField(
            model_name="step",
            name="branch_guide",
            field=models.ForeignKey(
                blank=True,
                null=True,
                on_delete=django.db.models.deletion.RESTRICT,
                related_name="+",
                to="catalogue.guide",
            ),
        ),
        migrations.AddField(
            model_name="step",
            name="branch_label",
            field=models.CharField(blank=True, max_length=60),
        ),
        migrations.AddField(
            model_name="step",
            name="branch_step_index",
            field=models.PositiveSmallIntegerField(blank=True, null=True),
        ),
        migrations.AddField(
            model_name="topic",
            name="updated_at",
            field=models.DateTimeField(auto_now=True),
        ),
        migrations.AddField(
            model_name="guide",
            name="target_app",
            field=models.ForeignKey(
                blank=True,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                to="catalogue.targetapp",
            ),
        ),
    ]
