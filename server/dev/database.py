"""Creates and drops the databases of development, end-to-end tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from secrets import token_hex

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)


def get_database_name(database_url: str) -> str:
    return str(conninfo_to_dict(database_url)["dbname"])


def drop_database(database_url: str) -> None:
    identifier = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))


def create_database(database_url: str, *, replace_existing: bool = False) -> None:
    if replace_existing:
        drop_database(database_url)
    database_name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if not connection.execute(query, [database_name]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


@contextmanager
def create_temporary_database(base_url: str) -> Iterator[str]:
    """Yields the URL of a new database, named like `base_url`'s with a random suffix."""
    database_url = append_to_database_name(base_url, f"_{token_hex(4)}")
    create_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def append_to_database_name(database_url: str, suffix: str) -> str:
    address, separator, query = database_url.partition("?")
    return f"{address}{suffix}{separator}{query}"
