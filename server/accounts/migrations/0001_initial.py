import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="CodeRequest",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("phone_hash", models.CharField(db_index=True, max_length=64)),
                ("address_hash", models.CharField(db_index=True, max_length=64)),
                (
                    "created_at",
                    models.DateTimeField(db_index=True, default=django.utils.timezone.now),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Member",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("phone_e164", models.CharField(max_length=13, unique=True)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("stats_enabled", models.BooleanField(default=True)),
                (
                    "text_boost",
                    models.CharField(
                        choices=[("off", "Off"), ("large", "Large"), ("xlarge", "Xlarge")],
                        default="off",
                        max_length=6,
                    ),
                ),
                (
                    "speech_rate",
                    models.CharField(
                        choices=[("slow", "Slow"), ("normal", "Normal")],
                        default="normal",
                        max_length=6,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="SignInCode",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("phone_e164", models.CharField(db_index=True, max_length=13)),
                ("code_hash", models.CharField(blank=True, max_length=64)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("is_sent", models.BooleanField(default=False)),
                ("failed_attempt_count", models.PositiveSmallIntegerField(default=0)),
            ],
        ),
        migrations.CreateModel(
            name="SessionToken",
            fields=[
                ("token_hash", models.CharField(max_length=64, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "member",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, to="accounts.member"
                    ),
                ),
            ],
        ),
    ]
