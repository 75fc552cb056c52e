import os

import psycopg
import pytest

from dev.database import create_temporary_database

BASE_URL = os.environ["DATABASE_URL"]


def test_temporary_databases_have_different_names():
    with (
        create_temporary_database(BASE_URL) as first_url,
        create_temporary_database(BASE_URL) as second_url,
    ):
        assert first_url != second_url


def test_temporary_database_is_dropped_on_exit():
    with create_temporary_database(BASE_URL) as database_url:
        psycopg.connect(database_url).close()

    with pytest.raises(psycopg.OperationalError, match="does not exist"):
        psycopg.connect(database_url)
