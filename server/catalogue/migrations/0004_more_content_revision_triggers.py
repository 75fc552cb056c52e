"""Adds the trigger of migration 0002 to the tables that migration 0003 creates."""

from django.db import migrations

TABLES = ["catalogue_targetapp", "catalogue_guide_prerequisite_guides"]

CREATE_TRIGGER = """
CREATE TRIGGER replace_content_revision BEFORE INSERT OR UPDATE OR DELETE ON {table}
FOR EACH STATEMENT EXECUTE FUNCTION replace_content_revision()
"""


class Migration(migrations.Migration):
    dependencies = [("catalogue", "0003_guide_help_branches_and_target_apps")]

    operations = [
        migrations.RunSQL(
            sql=CREATE_TRIGGER.format(table=table),
            reverse_sql=f"DROP TRIGGER replace_content_revision ON {table}",
        )
        for table in TABLES
    ]
