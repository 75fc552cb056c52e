from django.apps import AppConfig
from django.db.models.signals import post_migrate

from catalogue.editors_group import grant_permissions_to_editors


class AssistantConfig(AppConfig):
    name = "assistant"

    def ready(self) -> None:
        post_migrate.connect(grant_permissions_to_editors, sender=self)
