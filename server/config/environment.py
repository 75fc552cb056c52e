"""Reads environment variables. An invalid one stops start-up with an error that names it."""

from urllib.parse import urlsplit

import environ
from django.core.exceptions import ImproperlyConfigured

# The thresholds of Django's `check --deploy`.
MIN_SECRET_LENGTH = 50
MIN_SECRET_UNIQUE_CHARACTERS = 5

env = environ.Env()


def get_required_variable(name: str) -> str:
    value: str = env.str(name, default="")
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable")
    return value


def get_secret_variable(name: str) -> str:
    value = get_required_variable(name)
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_UNIQUE_CHARACTERS:
        raise ImproperlyConfigured(
            f"{name} must have at least {MIN_SECRET_LENGTH} random characters"
        )
    return value


def get_integer_variable(name: str, *, default: int, min_value: int) -> int:
    value: str = env.str(name, default=str(default))
    if not value.isdecimal() or int(value) < min_value:
        raise ImproperlyConfigured(f"{name} must be an integer >= {min_value}, got {value!r}")
    return int(value)


def get_url_variable(name: str) -> str:
    value = get_required_variable(name)
    try:
        # `urlsplit` validates the port only when it is read.
        _ = urlsplit(value).port
    except ValueError:
        # The ValueError is omitted, because its message can quote part of a password.
        raise ImproperlyConfigured(f"{name} has a malformed host or port") from None
    return value
