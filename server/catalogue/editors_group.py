from django.apps import AppConfig, apps

EDITORS_GROUP_NAME = "Editors"


def grant_permissions_to_editors(sender: AppConfig, **kwargs: object) -> None:
    """post_migrate receiver that gives the Editors group every permission of the `sender` app."""
    group, _ = apps.get_model("auth", "Group").objects.get_or_create(name=EDITORS_GROUP_NAME)
    permissions = apps.get_model("auth", "Permission").objects
    group.permissions.add(*permissions.filter(content_type__app_label=sender.label))
