import gzip
import shutil

from django.core.files.storage import default_storage

from catalogue.models import Step
from dev.seed import CONTENT_DIRECTORY, seed_catalogue
from tests.catalogue.content_files import write_content_directory

MAX_GZIPPED_CATALOGUE_BYTES = 40_000
NGINX_COMPRESSION_LEVEL = 6


# This is the only test that imports the starter catalogue, because that takes many seconds.
def test_whole_starter_catalogue_is_served_within_size_limit(api_client):
    seed_catalogue()

    response = api_client.get("/catalogue")

    expected_slugs = {path.name for path in CONTENT_DIRECTORY.glob("guides/*/")}
    assert {guide["slug"] for guide in response.json()["guides"]} == expected_slugs
    gzipped_body = gzip.compress(response.content, NGINX_COMPRESSION_LEVEL)
    assert len(gzipped_body) <= MAX_GZIPPED_CATALOGUE_BYTES


def test_restores_image_files_for_existing_database(db, tmp_path, media_root):
    content_directory = write_content_directory(tmp_path / "content")
    seed_catalogue(content_directory)
    shutil.rmtree(media_root)

    seed_catalogue(content_directory)

    assert default_storage.exists(Step.objects.first().image.name)
