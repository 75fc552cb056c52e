"""Prepares the development database and serves it. Reads DATABASE_URL, API_HOST and API_PORT."""

import argparse
import os
import signal
import sys
from importlib.util import find_spec
from tempfile import TemporaryDirectory

if find_spec("rest_framework") is None:
    sys.exit("The server's packages are not installed. Run: poetry -C server install")

import django
import psycopg
from django.core.management import CommandError, call_command

from dev.database import append_to_database_name, create_database, create_temporary_database
from dev.environment import set_default_environment

# All interfaces by default, so that a phone on the same Wi-Fi can connect.
HOST = os.environ.get("API_HOST", "0.0.0.0")
PORT = int(os.environ.get("API_PORT", "8000"))


def prepare_data() -> None:
    django.setup()
    # Imports models, so it must follow django.setup().
    from dev import seed

    call_command("migrate", verbosity=0)
    seed.seed_catalogue()
    seed.seed_editor()
    print(
        f"Admin:         http://localhost:{PORT}/admin/ "
        f"(username {seed.EDITOR_USERNAME}, password {seed.EDITOR_PASSWORD})\n"
        f"Sign-in codes: printed here, and listed at http://localhost:{PORT}/dev/sms",
        flush=True,
    )


def run_development_server() -> None:
    create_database(os.environ["DATABASE_URL"])
    prepare_data()
    # Not `call_command`, because the autoreloader would run `prepare_data` on every restart.
    os.execv(sys.executable, [sys.executable, "manage.py", "runserver", f"{HOST}:{PORT}"])


def run_e2e_server() -> None:
    # SIGTERM's default action would skip the removal of the database and the directory.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    base_url = append_to_database_name(os.environ["DATABASE_URL"], "_e2e")
    with (
        create_temporary_database(base_url) as database_url,
        TemporaryDirectory(prefix="tapalong-e2e-") as media_directory,
    ):
        os.environ.update(DATABASE_URL=database_url, MEDIA_ROOT=media_directory)
        prepare_data()
        call_command("runserver", f"{HOST}:{PORT}", "--noreload")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--e2e", action="store_true", help="Use a temporary database and media directory."
    )
    run_server = run_e2e_server if parser.parse_args().e2e else run_development_server

    set_default_environment()
    os.environ.update(DJANGO_SETTINGS_MODULE="dev.settings", DJANGO_RUNSERVER_HIDE_WARNING="true")
    try:
        run_server()
    except CommandError as error:
        sys.exit(str(error))
    except psycopg.Error as error:
        sys.exit(
            f"PostgreSQL is not usable ({str(error).splitlines()[0]}). "
            "Start it, or set DATABASE_URL to a server and role that may create databases."
        )


if __name__ == "__main__":
    main()
