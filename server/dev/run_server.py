"""Prepares the development database and serves it. Reads DATABASE_URL, API_HOST and API_PORT."""

import argparse
import os
import sys
from importlib.util import find_spec

if find_spec("rest_framework") is None:
    sys.exit("The server's packages are not installed. Run: poetry -C server install")

import django
import psycopg
from django.core.management import CommandError, call_command

from dev.database import append_to_database_name, create_database
from dev.environment import set_default_environment


def prepare_database(*, is_e2e: bool) -> None:
    database_url = os.environ["DATABASE_URL"]
    if is_e2e:
        database_url = append_to_database_name(database_url, "_e2e")
    os.environ["DATABASE_URL"] = database_url
    try:
        create_database(database_url, replace_existing=is_e2e)
    except psycopg.Error as error:
        sys.exit(
            f"PostgreSQL is not usable ({str(error).splitlines()[0]}). "
            "Start it, or set DATABASE_URL to a server and role that may create databases."
        )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--e2e", action="store_true", help="Use a new database named <name>_e2e.")
    arguments = parser.parse_args()
    # All interfaces by default, so that a phone on the same Wi-Fi can connect.
    host = os.environ.get("API_HOST", "0.0.0.0")
    port = int(os.environ.get("API_PORT", "8000"))

    set_default_environment()
    prepare_database(is_e2e=arguments.e2e)
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    django.setup()
    # Imports models, so it must follow django.setup().
    from dev import seed

    call_command("migrate", verbosity=0)
    try:
        seed.seed_catalogue()
    except CommandError as error:
        sys.exit(str(error))
    seed.seed_editor()

    print(
        f"Admin:         http://localhost:{port}/admin/ "
        f"(username {seed.EDITOR_USERNAME}, password {seed.EDITOR_PASSWORD})\n"
        f"Sign-in codes: printed here, and listed at http://localhost:{port}/dev/sms",
        flush=True,
    )
    reload_options = ["--noreload"] if arguments.e2e else []
    command = [sys.executable, "manage.py", "runserver", f"{host}:{port}", *reload_options]
    os.execve(sys.executable, command, os.environ | {"DJANGO_RUNSERVER_HIDE_WARNING": "true"})


if __name__ == "__main__":
    main()
