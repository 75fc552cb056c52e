from pathlib import Path

from django.core.management.base import BaseCommand, CommandError, CommandParser

from catalogue.importer.directory import import_catalogue
from catalogue.importer.errors import ContentError


class Command(BaseCommand):
    help = "Imports topics, organisations and guides from YAML and images, all or nothing."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("directory", type=Path)
        parser.add_argument(
            "--publish", action="store_true", help="Publish new guides instead of adding drafts."
        )
        parser.add_argument(
            "--update", action="store_true", help="Replace existing records, and editors' changes."
        )

    def handle(
        self, *args: object, directory: Path, publish: bool, update: bool, **options: object
    ) -> None:
        try:
            summary = import_catalogue(directory, publish=publish, update=update)
        except ContentError as error:
            raise CommandError(f"Nothing was imported.\n{error}") from error
        self.stdout.write(
            f"Guides: {summary.added_count} added, {summary.updated_count} updated, "
            f"{summary.unchanged_count} unchanged."
        )
