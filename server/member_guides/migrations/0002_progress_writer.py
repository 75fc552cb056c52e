import django.utils.timezone
from django.apps.registry import Apps
from django.db import migrations, models
from django.db.models import Count, F, OuterRef, Subquery


def set_progress_writers(apps: Apps, schema_editor: object) -> None:
    """A member's only device is taken as the writer, so that it does not conflict with itself."""
    members = apps.get_model("accounts", "Member").objects
    sessions = apps.get_model("accounts", "SessionToken").objects
    records = apps.get_model("member_guides", "Progress").objects

    records.update(client_updated_at=F("updated_at"))
    single_device_members = members.alias(count=Count("sessiontoken")).filter(count=1)
    token_hashes = sessions.filter(member=OuterRef("member")).values("token_hash")
    records.filter(member__in=single_device_members).update(token_hash=Subquery(token_hashes))


class Migration(migrations.Migration):
    dependencies = [("member_guides", "0001_initial")]

    operations = [
        migrations.AddField(
            model_name="progress",
            name="client_updated_at",
            field=models.DateTimeField(default=django.utils.timezone.now),
        ),
        migrations.AddField(
            model_name="progress",
            name="token_hash",
            field=models.CharField(blank=True, max_length=64),
        ),
        migrations.RunPython(set_progress_writers, migrations.RunPython.noop),
    ]
