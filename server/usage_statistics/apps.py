from django.apps import AppConfig
from django.db.models.signals import post_migrate

from catalogue.editors_group import grant_permissions_to_editors


class UsageStatisticsConfig(AppConfig):
    name = "usage_statistics"
    verbose_name = "Usage statistics"

    def ready(self) -> None:
        post_migrate.connect(grant_permissions_to_editors, sender=self)
