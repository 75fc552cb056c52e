import pytest
from django.core.management import call_command

from catalogue.models import Guide
from tests.catalogue.content_files import write_content_directory


@pytest.fixture
def content_directory(db, tmp_path):
    return write_content_directory(tmp_path / "content")


@pytest.fixture
def imported_guide(content_directory):
    call_command("import_catalogue", content_directory, "--publish")
    return Guide.objects.get()
