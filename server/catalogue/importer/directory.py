"""Imports a content directory, all or nothing."""

from collections.abc import Callable, Set
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any
from uuid import uuid4

from django.forms.models import model_to_dict
from rest_framework.serializers import Serializer

from catalogue.images import store_image
from catalogue.importer import file_formats
from catalogue.importer.content_file import ContentFile
from catalogue.importer.errors import ContentError
from catalogue.importer.guides import GuideImporter
from catalogue.models import Guide, Organisation, TargetApp, Topic
from catalogue.services import edit_content

IMAGE_KEYS = {"picture", "logo"}


@dataclass(frozen=True)
class ImportSummary:
    added_count: int
    updated_count: int
    unchanged_count: int


@dataclass
class DirectoryImporter:
    """Adds missing records, and replaces those that `update_all` or `update_slugs` selects."""

    directory: Path
    publish: bool
    update_all: bool
    update_slugs: Set[str]
    # Called after each guide with the number of guides read, and the number to read.
    report_progress: Callable[[int, int], None]

    content_files: list[ContentFile] = field(default_factory=list, init=False)
    found_slugs: set[str] = field(default_factory=set, init=False)

    @edit_content()
    def import_directory(self) -> ImportSummary:
        """Raises ContentError for the first invalid file."""
        self.import_entries("topics", file_formats.TopicsFileSerializer, Topic)
        self.import_entries("organisations", file_formats.OrganisationsFileSerializer, Organisation)
        if (self.directory / "apps.yaml").exists():
            self.import_entries("apps", file_formats.AppsFileSerializer, TargetApp)
        summary = self.import_guides()
        if unknown_slugs := ", ".join(sorted(self.update_slugs - self.found_slugs)):
            raise ContentError(f"{self.directory}: --update names unknown slugs: {unknown_slugs}")

        # Images are stored after all validation, because a rollback does not remove files.
        for content_file in self.content_files:
            for image in content_file.images:
                store_image(image.content)
        return summary

    def import_entries(
        self,
        list_key: str,
        serializer_class: type[Serializer[Any]],
        model: type[Topic | Organisation | TargetApp],
    ) -> None:
        """Imports the entries under `list_key` in the file of that name."""
        content_file = self.add_content_file(f"{list_key}.yaml")
        entries = content_file.read_values(serializer_class)[list_key]
        slugs = [entry["slug"] for entry in entries]
        self.found_slugs.update(slugs)
        stored_values = {record.pk: model_to_dict(record) for record in model.objects.all()}
        for slug, entry in zip(slugs, entries, strict=True):
            if slugs.count(slug) > 1:
                raise content_file.build_error(f"{slug}: slug: Must be unique.")
            if slug in stored_values and not self.should_update(slug):
                continue
            for key in IMAGE_KEYS & entry.keys():
                entry[key] = content_file.read_image(entry[key], f"{slug}: {key}").name
            record = model(**entry)
            content_file.validate_record(record, [slug])
            # Saving changes `updated_at`, which makes every phone fetch the related guides again.
            if model_to_dict(record) != stored_values.get(slug):
                record.save()

    def import_guides(self) -> ImportSummary:
        slugs = {path.name for path in self.directory.glob("guides/*/")}
        self.found_slugs.update(slugs)
        stored_ids = dict(Guide.objects.values_list("slug", "pk"))
        new_ids = {slug: uuid4() for slug in slugs - stored_ids.keys()}
        selected_slugs = sorted(
            slug for slug in slugs if slug in new_ids or self.should_update(slug)
        )

        changed_count = 0
        for read_count, slug in enumerate(selected_slugs, start=1):
            guide_file = self.add_content_file(f"guides/{slug}/guide.yaml")
            if GuideImporter(guide_file, stored_ids | new_ids).import_guide(publish=self.publish):
                changed_count += 1
            self.report_progress(read_count, len(selected_slugs))
        return ImportSummary(
            added_count=len(new_ids),
            updated_count=changed_count - len(new_ids),
            unchanged_count=len(slugs) - changed_count,
        )

    def should_update(self, slug: str) -> bool:
        return self.update_all or slug in self.update_slugs

    def add_content_file(self, relative_path: str) -> ContentFile:
        content_file = ContentFile(self.directory / relative_path)
        self.content_files.append(content_file)
        return content_file
