import os
from pathlib import Path

DATA_DIRECTORY = Path(__file__).resolve().parent.parent / "var"

DEFAULT_ENVIRONMENT = {
    "SECRET_KEY": "development-only-key-that-is-long-enough-for-the-start-up-check",
    "ALLOWED_HOSTS": "*",
    "DATABASE_URL": "postgres:///tapalong",
    "REDIS_URL": "memory://",
    "MEDIA_ROOT": str(DATA_DIRECTORY / "media"),
    "STATIC_ROOT": str(DATA_DIRECTORY / "static"),
    "KANNEL_URL": "unused",
    "KANNEL_USERNAME": "unused",
    "KANNEL_PASSWORD": "unused",
    "OPERATOR_NAME": "the Tapalong development team",
    "OPERATOR_CONTACT": "privacy@tapalong.example",
}


def set_default_environment() -> None:
    """Gives a development value to each variable that `config.settings` requires."""
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)
