import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("catalogue", "0001_initial"), ("usage_statistics", "0001_initial")]

    operations = [
        migrations.AddField(
            model_name="dailycount",
            name="step",
            field=models.ForeignKey(
                null=True, on_delete=django.db.models.deletion.CASCADE, to="catalogue.step"
            ),
        )
    ]
