"""Development data: the starter catalogue, published, and an editor's login."""

from django.conf import settings
from django.contrib.auth.models import Group, User
from django.core.files.storage import default_storage
from django.core.management import call_command

from catalogue.editors_group import EDITORS_GROUP_NAME
from catalogue.images import process_image, store_image
from catalogue.models import Topic

CONTENT_DIRECTORY = settings.BASE_DIR.parent / "content"
EDITOR_USERNAME = "editor"
EDITOR_PASSWORD = "tapalong-editor"


def seed_catalogue() -> None:
    call_command("import_catalogue", CONTENT_DIRECTORY, "--publish")
    # A new clone that reuses an existing database has the rows, but not their image files.
    if not all(map(default_storage.exists, Topic.objects.values_list("picture", flat=True))):
        for image_path in CONTENT_DIRECTORY.rglob("*.webp"):
            with image_path.open("rb") as image_file:
                store_image(process_image(image_file, keep_simple_webp=True))


def seed_editor() -> None:
    if not User.objects.filter(username=EDITOR_USERNAME).exists():
        editor = User.objects.create_user(EDITOR_USERNAME, password=EDITOR_PASSWORD, is_staff=True)
        editor.groups.add(Group.objects.get(name=EDITORS_GROUP_NAME))
