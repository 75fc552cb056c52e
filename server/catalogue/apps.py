from django.apps import AppConfig
from django.db.models.signals import post_migrate

from catalogue.editors_group import grant_permissions_to_editors


class CatalogueConfig(AppConfig):
    name = "catalogue"

    def ready(self) -> None:
        post_migrate.connect(grant_permissions_to_editors, sender=self)
