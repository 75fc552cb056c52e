"""Imports a content directory, all or nothing."""

from dataclasses import dataclass
from pathlib import Path
from typing import Any
from uuid import uuid4

from django.db import transaction

from catalogue.images import ProcessedImage, store_image
from catalogue.importer.content_file import ContentFile
from catalogue.importer.file_formats import (
    AppsFileSerializer,
    OrganisationsFileSerializer,
    TopicsFileSerializer,
)
from catalogue.importer.guides import import_guide
from catalogue.models import Guide, Organisation, TargetApp, Topic


@dataclass
class ImportSummary:
    added_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0


@transaction.atomic
def import_catalogue(directory: Path, *, publish: bool, update: bool) -> ImportSummary:
    """Adds missing records; with `update`, also replaces existing ones. Raises ContentError."""
    topics_file = ContentFile(directory / "topics.yaml")
    topics = topics_file.read_values(TopicsFileSerializer)["topics"]
    images = import_entries(topics_file, topics, Topic, "picture", update=update)

    organisations_file = ContentFile(directory / "organisations.yaml")
    organisations = organisations_file.read_values(OrganisationsFileSerializer)["organisations"]
    images += import_entries(organisations_file, organisations, Organisation, "logo", update=update)

    apps_file = ContentFile(directory / "apps.yaml")
    if apps_file.path.exists():
        apps = apps_file.read_values(AppsFileSerializer)["apps"]
        import_entries(apps_file, apps, TargetApp, None, update=update)

    summary = ImportSummary()
    existing_slugs = dict(Guide.objects.values_list("slug", "pk"))
    guide_ids = {path.name: uuid4() for path in directory.glob("guides/*/")} | existing_slugs
    for guide_directory in sorted(directory.glob("guides/*/")):
        is_new = guide_directory.name not in existing_slugs
        is_changed = False
        if is_new or update:
            guide_file = ContentFile(guide_directory / "guide.yaml")
            is_changed, guide_images = import_guide(guide_file, guide_ids, publish=publish)
            images += guide_images
        if is_new:
            summary.added_count += 1
        elif is_changed:
            summary.updated_count += 1
        else:
            summary.unchanged_count += 1

    # Last, because a rollback does not remove files.
    for image in images:
        store_image(image)
    return summary


def import_entries(
    content_file: ContentFile,
    entries: list[dict[str, Any]],
    model: type[Topic] | type[Organisation] | type[TargetApp],
    image_field: str | None,
    *,
    update: bool,
) -> list[ProcessedImage]:
    """Saves topics or organisations, and returns the images to store."""
    slugs = [entry["slug"] for entry in entries]
    existing_slugs = set(model.objects.values_list("slug", flat=True))
    images = []
    for slug, entry in zip(slugs, entries, strict=True):
        if slugs.count(slug) > 1:
            raise content_file.build_error(f"{slug}: slug: Must be unique.")
        if slug in existing_slugs and not update:
            continue
        if image_field:
            image = content_file.read_image(entry[image_field], f"{slug}: {image_field}")
            entry[image_field] = image.name
            images.append(image)
        record = model(**entry)
        content_file.validate_record(record, [slug])
        record.save()
    return images
