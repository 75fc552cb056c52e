"""Triggers rather than signals, so that bulk updates and SQL also invalidate cached responses.

The revision is random rather than a counter, so a rollback or a restore never reuses one.
"""

from django.db import migrations

TABLES = ["catalogue_topic", "catalogue_organisation", "catalogue_guide", "catalogue_step"]

CREATE_FUNCTION = """
CREATE FUNCTION replace_content_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO catalogue_contentrevision (id, value) VALUES (1, gen_random_uuid())
    ON CONFLICT (id) DO UPDATE SET value = excluded.value;
    RETURN NULL;
END $$
"""

CREATE_TRIGGER = """
CREATE TRIGGER replace_content_revision BEFORE INSERT OR UPDATE OR DELETE ON {table}
FOR EACH STATEMENT EXECUTE FUNCTION replace_content_revision()
"""


class Migration(migrations.Migration):
    dependencies = [("catalogue", "0001_initial")]

    operations = [
        migrations.RunSQL(
            sql=[CREATE_FUNCTION, *(CREATE_TRIGGER.format(table=table) for table in TABLES)],
            reverse_sql="DROP FUNCTION replace_content_revision CASCADE",
        )
    ]
