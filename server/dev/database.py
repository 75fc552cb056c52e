"""Creates and drops the databases of development, end-to-end tests and benchmarks."""

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def create_database(database_url: str, *, replace_existing: bool = False) -> None:
    database_name = str(conninfo_to_dict(database_url)["dbname"])
    identifier = sql.Identifier(database_name)
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=5
    ) as connection:
        if replace_existing:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if not connection.execute(query, [database_name]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))


def append_to_database_name(database_url: str, suffix: str) -> str:
    address, separator, query = database_url.partition("?")
    return f"{address}{suffix}{separator}{query}"
