from datetime import timedelta

from celery import shared_task
from django.core.files.storage import default_storage
from django.utils import timezone

from catalogue.images import IMAGE_DIRECTORY
from catalogue.models import Organisation, Step, Topic

# An image is uploaded before the form that refers to it is saved.
MIN_UNUSED_IMAGE_AGE = timedelta(days=7)


@shared_task
def delete_unused_images() -> None:
    if not default_storage.exists(IMAGE_DIRECTORY):
        return
    _, file_names = default_storage.listdir(IMAGE_DIRECTORY)
    stored_names = {f"{IMAGE_DIRECTORY}/{file_name}" for file_name in file_names}
    used_names = {
        *Topic.objects.values_list("picture", flat=True),
        *Organisation.objects.values_list("logo", flat=True),
        *Step.objects.values_list("image", flat=True),
    }
    for name in stored_names - used_names:
        if default_storage.get_modified_time(name) < timezone.now() - MIN_UNUSED_IMAGE_AGE:
            default_storage.delete(name)
