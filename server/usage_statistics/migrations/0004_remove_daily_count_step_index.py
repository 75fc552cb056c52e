from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("usage_statistics", "0003_link_counts_to_steps")]

    operations = [
        migrations.RemoveConstraint(model_name="dailycount", name="daily_count_unique"),
        migrations.RemoveField(model_name="dailycount", name="step_index"),
        migrations.AddConstraint(
            model_name="dailycount",
            constraint=models.UniqueConstraint(
                fields=("date", "name", "guide", "step"),
                name="daily_count_unique",
                nulls_distinct=False,
            ),
        ),
    ]
