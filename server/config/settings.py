"""Production settings. `.env.example` describes every environment variable read here."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext

from config.environment import (
    env,
    get_integer_variable,
    get_required_variable,
    get_secret_variable,
    get_url_variable,
)

# Makes generic annotations such as `ModelAdmin[Guide]` valid at run time.
django_stubs_ext.monkeypatch()

BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = get_secret_variable("SECRET_KEY")
ALLOWED_HOSTS = get_required_variable("ALLOWED_HOSTS").split(",")

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "axes",
    "drf_spectacular",
    "accounts",
    "catalogue",
    "member_guides",
    "assistant",
    "usage_statistics",
    "pages",
    # Last, so that the catalogue's templates override the admin's.
    "django.contrib.admin",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "core.middleware.DefaultNoStoreMiddleware",
    "core.middleware.DatabaseErrorMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "axes.middleware.AxesMiddleware",
]

ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
APPEND_SLASH = False

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

DATABASES = {"default": env.db_url_config(get_url_variable("DATABASE_URL"))}
DATABASES["default"] |= {"CONN_MAX_AGE": 600, "CONN_HEALTH_CHECKS": True}
# These free a thread when the database host is unreachable. connect_timeout is in seconds, and
# tcp_user_timeout is in milliseconds.
DATABASES["default"].setdefault("OPTIONS", {}).setdefault("connect_timeout", 3)
DATABASES["default"]["OPTIONS"].setdefault("tcp_user_timeout", 10_000)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

LANGUAGE_CODE = "en-gb"
TIME_ZONE = "UTC"
USE_I18N = False

MEDIA_ROOT = Path(get_required_variable("MEDIA_ROOT"))
MEDIA_URL = env.str("MEDIA_URL", default="/media/")
STATIC_ROOT = Path(get_required_variable("STATIC_ROOT"))
STATIC_URL = "/static/"

# HTTPS. nginx terminates TLS and overwrites the X-Forwarded-* headers.
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

# API
REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "core.exception_handler.handle_exception",
    # Validation messages quote the input, and a lone surrogate cannot be encoded as UTF-8.
    "UNICODE_JSON": False,
    # With the default, `?format=html` gives Django's HTML 404 page.
    "URL_FORMAT_OVERRIDE": None,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Tapalong API",
    "VERSION": "1.1.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {"EventNameEnum": "usage_statistics.models.EventName"},
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "core.openapi.add_error_responses",
    ],
}

# Editors' admin
AUTHENTICATION_BACKENDS = [
    "axes.backends.AxesStandaloneBackend",
    "django.contrib.auth.backends.ModelBackend",
]
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]
# The guide form posts about 20 fields for each of up to 200 steps.
DATA_UPLOAD_MAX_NUMBER_FIELDS = 10_000
AXES_FAILURE_LIMIT = 5
AXES_COOLOFF_TIME = timedelta(minutes=30)
AXES_ENABLE_RETRY_AFTER_HEADER = True
AXES_RESET_ON_SUCCESS = True
AXES_LOCKOUT_PARAMETERS = [["username", "ip_address"]]
AXES_CLIENT_IP_CALLABLE = "core.client_ip.get_client_ip"

# Sign-in
SMS_GATEWAY_CLASS = "accounts.kannel.KannelSmsGateway"
KANNEL_URL = get_url_variable("KANNEL_URL")
KANNEL_USERNAME = get_required_variable("KANNEL_USERNAME")
KANNEL_PASSWORD = get_required_variable("KANNEL_PASSWORD")
SMS_SENDER = env.str("SMS_SENDER", default="Tapalong")
SMS_DAILY_LIMIT = get_integer_variable("SMS_DAILY_LIMIT", default=2000, min_value=1)
# The default allows four codes each for 30 users behind one IP address. 0 means no limit.
SMS_HOURLY_LIMIT_PER_ADDRESS = get_integer_variable(
    "SMS_HOURLY_LIMIT_PER_ADDRESS", default=120, min_value=0
)

# Assistant
ASSISTANT_URL = env.str("ASSISTANT_URL", default="")
ASSISTANT_MODEL = get_required_variable("ASSISTANT_MODEL") if ASSISTANT_URL else ""
ASSISTANT_API_KEY = env.str("ASSISTANT_API_KEY", default="")
ASSISTANT_REASONING_EFFORT = env.str("ASSISTANT_REASONING_EFFORT", default="")
# Must be below the app's 8 s request timeout.
ASSISTANT_TIMEOUT_SECONDS = 4.0
ASSISTANT_CLASS = (
    "assistant.language_model.assistant.LanguageModelAssistant"
    if ASSISTANT_URL
    else "assistant.matcher.assistant.MatcherAssistant"
)

# Web pages and links
OPERATOR_NAME = get_required_variable("OPERATOR_NAME")
OPERATOR_CONTACT = get_required_variable("OPERATOR_CONTACT")
APP_ID = env.str("APP_ID", default="uk.tapalong.app")
APPLE_TEAM_ID = env.str("APPLE_TEAM_ID", default="")
ANDROID_CERTIFICATE_FINGERPRINTS = env.list("ANDROID_CERTIFICATE_FINGERPRINTS", default=[])
APP_STORE_URL = env.str("APP_STORE_URL", default="")
PLAY_STORE_URL = env.str("PLAY_STORE_URL", default="")

# Background tasks
CELERY_BROKER_URL = get_url_variable("REDIS_URL")
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": interval}
    for task_name, interval in {
        "accounts.tasks.delete_expired_codes": timedelta(minutes=10),
        "accounts.tasks.delete_expired_sessions": timedelta(days=1),
        "accounts.tasks.delete_old_code_requests": timedelta(hours=1),
        "assistant.tasks.delete_outdated_explanations": timedelta(hours=1),
        "assistant.tasks.generate_missing_explanations": timedelta(minutes=10),
        "catalogue.tasks.delete_unused_images": timedelta(days=1),
    }.items()
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "ERROR"}},
}
