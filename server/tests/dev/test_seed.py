import shutil

from django.core.files.storage import default_storage

from catalogue.models import Step
from dev.seed import seed_catalogue


def test_restores_image_files_for_existing_database(db, media_root):
    seed_catalogue()
    shutil.rmtree(media_root)

    seed_catalogue()

    assert default_storage.exists(Step.objects.first().image.name)
