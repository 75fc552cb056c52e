"""Development settings: the production ones, with fakes for every service except PostgreSQL."""

from dev.environment import set_default_environment

set_default_environment()

from config.settings import *

DEBUG = True
ROOT_URLCONF = "dev.urls"

SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

# The default hasher is slow by design, and each of the admin's browser tests logs in.
PASSWORD_HASHERS = [
    "django.contrib.auth.hashers.MD5PasswordHasher",
    "django.contrib.auth.hashers.PBKDF2PasswordHasher",
]

SMS_GATEWAY_CLASS = "dev.sms.RecordingSmsGateway"
SMS_HOURLY_LIMIT_PER_ADDRESS = 0
CELERY_TASK_ALWAYS_EAGER = True

# The browser preview is served from another origin.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = ["Authorization", "Content-Type", "If-None-Match"]
CORS_EXPOSE_HEADERS = ["ETag", "Retry-After"]

# The request log would scroll the sign-in codes and the QR code out of the terminal.
LOGGING["loggers"]["django.server"] = {"level": "ERROR"}

# runserver starts a thread for each client connection, so persistent connections would leak.
DATABASES["default"]["CONN_MAX_AGE"] = 0
