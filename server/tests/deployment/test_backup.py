import os
import time

import psycopg
import pytest

from dev.database import append_to_database_name, create_database
from tests.deployment.stack import DATABASE_URL

pytestmark = pytest.mark.deployment

RESTORED_DATABASE_URL = append_to_database_name(DATABASE_URL, "_restored")


@pytest.fixture(scope="module")
def restored_media_root(stack, tmp_path_factory):
    """Backs the stack up, and restores it to an empty database and a missing media directory."""
    directory = tmp_path_factory.mktemp("restore")
    media_root = directory / "new-host/media"
    stack.run_shell_command(f"../deploy/backup.sh {directory}")
    create_database(RESTORED_DATABASE_URL, replace_existing=True)
    stack.run_shell_command(
        f"../deploy/restore.sh {directory}/tapalong-* && python manage.py migrate --check",
        DATABASE_URL=RESTORED_DATABASE_URL,
        MEDIA_ROOT=str(media_root),
    )
    return media_root


def read_steps(database_url):
    with psycopg.connect(database_url) as connection:
        return connection.execute("SELECT * FROM catalogue_step ORDER BY id").fetchall()


def list_files(directory):
    return sorted(path.relative_to(directory) for path in directory.rglob("*"))


@pytest.mark.usefixtures("restored_media_root")
def test_restores_database():
    assert read_steps(RESTORED_DATABASE_URL) == read_steps(DATABASE_URL) != []


def test_restores_media(stack, restored_media_root):
    assert list_files(restored_media_root) == list_files(stack.directory / "media") != []


@pytest.mark.parametrize(
    ("directory_name", "age_days", "is_kept"),
    [
        ("tapalong-2020-01-01", 28, True),
        ("tapalong-2020-01-01", 29, False),
        ("unrelated", 29, True),
    ],
)
def test_backup_deletes_only_expired_backups(stack, tmp_path, directory_name, age_days, is_kept):
    old_directory = tmp_path / directory_name
    old_directory.mkdir()
    modified_time = time.time() - age_days * 24 * 60 * 60
    os.utime(old_directory, (modified_time, modified_time))

    stack.run_shell_command(f"../deploy/backup.sh {tmp_path}")

    assert old_directory.exists() is is_kept
