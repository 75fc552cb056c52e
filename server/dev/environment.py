import os

DEFAULT_ENVIRONMENT = {
    "SECRET_KEY": "development-only",
    "ALLOWED_HOSTS": "*",
    "DATABASE_URL": "postgres:///tapalong",
    "REDIS_URL": "memory://",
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
