"""Development data: the starter catalogue, published, and an editor's login."""

from pathlib import Path

from django.conf import settings
from django.contrib.auth.models import Group, User
from django.core.files.storage import default_storage
from django.core.management import call_command

from catalogue.editors_group import EDITORS_GROUP_NAME
from catalogue.images import build_image_name, store_image
from catalogue.selectors import get_used_image_names

CONTENT_DIRECTORY = settings.BASE_DIR.parent / "content"
EDITOR_USERNAME = "editor"
EDITOR_PASSWORD = "tapalong-editor"


def seed_catalogue(content_directory: Path = CONTENT_DIRECTORY) -> None:
    call_command("import_catalogue", content_directory, "--publish")
    # A new clone that reuses an existing database has the rows, but not their image files.
    if missing_names := find_missing_image_names():
        restore_images(content_directory, missing_names)
    if missing_names := find_missing_image_names():
        print(
            f"{len(missing_names)} images in the database are not in {content_directory}. "
            "Drop the database to start again from that directory."
        )


def find_missing_image_names() -> set[str]:
    return {name for name in get_used_image_names() if not default_storage.exists(name)}


def restore_images(content_directory: Path, image_names: set[str]) -> None:
    for image_path in content_directory.rglob("*.webp"):
        content = image_path.read_bytes()
        if build_image_name(content) in image_names:
            store_image(content)


def seed_editor() -> None:
    if not User.objects.filter(username=EDITOR_USERNAME).exists():
        editor = User.objects.create_user(EDITOR_USERNAME, password=EDITOR_PASSWORD, is_staff=True)
        editor.groups.add(Group.objects.get(name=EDITORS_GROUP_NAME))
