import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="SmsStatus",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("unsent_since", models.DateTimeField(null=True)),
            ],
        ),
        migrations.RenameField(
            model_name="coderequest",
            old_name="address_hash",
            new_name="client_ip_hash",
        ),
        migrations.RemoveField(
            model_name="signincode",
            name="is_sent",
        ),
        migrations.AddField(
            model_name="sessiontoken",
            name="last_used_on",
            field=models.DateField(default=django.utils.timezone.localdate),
        ),
        migrations.AddField(
            model_name="signincode",
            name="client_ip_hash",
            field=models.CharField(default="", max_length=64),
        ),
        migrations.CreateModel(
            name="ChangeRecord",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("subject", models.CharField(max_length=64)),
                ("token_hash", models.CharField(max_length=64)),
                ("changed_at", models.DateTimeField()),
                (
                    "member",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to="accounts.member",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("member", "subject", "token_hash"), name="change_record_unique"
                    )
                ],
            },
        ),
    ]
