"""Links each count to the step that now has its `step_index`."""

from django.apps.registry import Apps
from django.db import migrations, models


def link_counts_to_steps(apps: Apps, schema_editor: object) -> None:
    step_counts = apps.get_model("usage_statistics", "DailyCount").objects.exclude(step_index=None)
    steps = apps.get_model("catalogue", "Step").objects.filter(
        guide=models.OuterRef("guide"), index=models.OuterRef("step_index")
    )
    step_counts.update(step=models.Subquery(steps.values("pk")))
    # The report never showed a count whose step does not exist.
    step_counts.filter(step=None).delete()


class Migration(migrations.Migration):
    dependencies = [("usage_statistics", "0002_daily_count_step")]

    operations = [migrations.RunPython(link_counts_to_steps, migrations.RunPython.noop)]
