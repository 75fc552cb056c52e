from datetime import timedelta

from celery import shared_task
from django.core.files.storage import default_storage
from django.utils import timezone

from catalogue.images import IMAGE_DIRECTORY
from catalogue.services import delete_images_if_unused

# An image is uploaded before the form that refers to it is saved.
MIN_UNUSED_IMAGE_AGE = timedelta(days=7)


@shared_task
def delete_unused_images() -> None:
    """Deletes the uploads of forms that were never saved."""
    if not default_storage.exists(IMAGE_DIRECTORY):
        return
    _, file_names = default_storage.listdir(IMAGE_DIRECTORY)
    image_names = {f"{IMAGE_DIRECTORY}/{file_name}" for file_name in file_names}
    max_modified_time = timezone.now() - MIN_UNUSED_IMAGE_AGE
    delete_images_if_unused(
        {
            name
            for name in image_names
            if default_storage.get_modified_time(name) < max_modified_time
        }
    )
