"""Deletes the rewordings that were cached without the negation and sensitive-word checks.

The periodic task generates them again. One that an editor has saved in the admin is kept.
"""

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor


def delete_generated_explanations(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    log_entries = apps.get_model("admin", "LogEntry").objects.filter(
        content_type__app_label="assistant", content_type__model="explanation"
    )
    edited_ids = list(log_entries.values_list("object_id", flat=True))
    apps.get_model("assistant", "Explanation").objects.exclude(pk__in=edited_ids).delete()


class Migration(migrations.Migration):
    dependencies = [
        ("admin", "0003_logentry_add_action_flag_choices"),
        ("assistant", "0001_initial"),
        ("contenttypes", "0002_remove_content_type_name"),
    ]

    operations = [migrations.RunPython(delete_generated_explanations, migrations.RunPython.noop)]
