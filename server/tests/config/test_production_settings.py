import os
import re
import runpy
import string
import subprocess
import sys
from unittest.mock import patch

import pytest
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from config.celery import celery_app
from tests.helpers import PRODUCTION_ENVIRONMENT


def load_production_settings(**variables):
    with patch.dict(os.environ, PRODUCTION_ENVIRONMENT | variables):
        runpy.run_path(settings.BASE_DIR / "config/settings.py")


def test_deploy_check_reports_no_warnings():
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]

    result = subprocess.run(
        command, cwd=settings.BASE_DIR, env=PRODUCTION_ENVIRONMENT, capture_output=True, text=True
    )

    assert (result.returncode, result.stderr) == (0, "")


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "KANNEL_URL"])
def test_missing_variable_stops_start_up_with_its_name(name):
    with pytest.raises(ImproperlyConfigured, match=f"Set the {name} environment variable"):
        load_production_settings(**{name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", string.ascii_letters[:49]),
        ("SECRET_KEY", "ab" * 30),
        ("SMS_DAILY_LIMIT", "2,000"),
        ("SMS_DAILY_LIMIT", ""),
        ("SMS_DAILY_LIMIT", "0"),
        ("SMS_HOURLY_LIMIT_PER_ADDRESS", "-1"),
        ("SMS_HOURLY_LIMIT_PER_ADDRESS", "1.5"),
        ("DATABASE_URL", "postgres://localhost:54x2/tapalong"),
        ("REDIS_URL", "redis://localhost:637900"),
        ("KANNEL_URL", "http://localhost:13O13/cgi-bin/sendsms"),
    ],
)
def test_invalid_variable_stops_start_up_with_its_name(name, value):
    with pytest.raises(ImproperlyConfigured, match=name):
        load_production_settings(**{name: value})


def test_env_example_lists_every_variable():
    source = (settings.BASE_DIR / "config/settings.py").read_text()
    example = (settings.BASE_DIR / ".env.example").read_text()

    read_names = set(re.findall(r'(?:env\.\w+|get_\w+_variable)\(\s*"(\w+)"', source))

    assert read_names == set(re.findall(r"^(?:# )?([A-Z_]+)=", example, re.MULTILINE))


def test_every_scheduled_task_exists():
    celery_app.loader.import_default_modules()

    assert set(settings.CELERY_BEAT_SCHEDULE) <= set(celery_app.tasks)
