from pathlib import Path

from django.core.management.base import BaseCommand, CommandError, CommandParser

from catalogue.importer.directory import DirectoryImporter
from catalogue.importer.errors import ContentError

GUIDES_PER_PROGRESS_LINE = 20


class Command(BaseCommand):
    help = "Imports topics, organisations, apps and guides from YAML and images, all or nothing."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("directory", nargs="?", help="The directory that has topics.yaml.")
        parser.add_argument(
            "--publish", action="store_true", help="Publish new guides instead of adding drafts."
        )
        parser.add_argument(
            "--update",
            nargs="*",
            metavar="SLUG",
            help="Replace these existing records, or all if none is named, and editors' changes.",
        )

    def handle(
        self,
        *args: object,
        directory: str | None,
        publish: bool,
        update: list[str] | None,
        **options: object,
    ) -> None:
        if directory is None and update:
            # argparse reads the directory of `--update <directory>` as a slug.
            *update, directory = update
        if directory is None:
            raise CommandError("The directory argument is required.")
        importer = DirectoryImporter(
            Path(directory),
            publish=publish,
            update_all=update == [],
            update_slugs=set(update or []),
            report_progress=self.write_progress,
        )
        try:
            summary = importer.import_directory()
        except (ContentError, OSError) as error:
            raise CommandError(f"Nothing was imported.\n{error}") from error
        self.stdout.write(
            f"Guides: {summary.added_count} added, {summary.updated_count} updated, "
            f"{summary.unchanged_count} unchanged."
        )

    def write_progress(self, read_count: int, total_count: int) -> None:
        if read_count % GUIDES_PER_PROGRESS_LINE == 0 or read_count == total_count:
            self.stdout.write(f"Read {read_count} of {total_count} guides.")
            self.stdout.flush()
