from django.core.management import call_command
from django.db import connection
from django.db.migrations.loader import MigrationLoader

from usage_statistics.models import DailyCount

RELEASED_MIGRATION = ("usage_statistics", "0001_initial")


def test_counts_by_step_index_are_linked_to_existing_steps(guide):
    # PostgreSQL cannot alter a table that has deferred checks in the test's transaction.
    connection.cursor().execute("SET CONSTRAINTS ALL IMMEDIATE")
    call_command("migrate", *RELEASED_MIGRATION, verbosity=0)
    apps = MigrationLoader(connection).project_state(RELEASED_MIGRATION).apps
    for step_index, count in [(None, 10), (2, 20), (4, 30)]:
        apps.get_model("usage_statistics", "DailyCount").objects.create(
            date="2027-01-01",
            name="step_viewed",
            guide_id=guide.pk,
            step_index=step_index,
            count=count,
        )

    call_command("migrate", "usage_statistics", verbosity=0)

    assert set(DailyCount.objects.values_list("step__index", "count")) == {(None, 10), (2, 20)}
