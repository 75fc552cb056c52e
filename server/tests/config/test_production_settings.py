import re
import subprocess
import sys

import pytest
from django.conf import settings

from config.celery import celery_app
from tests.helpers import PRODUCTION_ENVIRONMENT


def run_deploy_check(environment):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    return subprocess.run(
        command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )


def test_deploy_check_is_clean():
    result = run_deploy_check(PRODUCTION_ENVIRONMENT)

    assert (result.returncode, result.stderr) == (0, "")


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "KANNEL_URL"])
def test_missing_variable_stops_start_up_with_its_name(name):
    result = run_deploy_check(PRODUCTION_ENVIRONMENT | {name: ""})

    assert result.returncode != 0
    assert f"Set the {name} environment variable" in result.stderr


def test_env_example_lists_every_variable():
    source = (settings.BASE_DIR / "config/settings.py").read_text()
    example = (settings.BASE_DIR / ".env.example").read_text()

    read_names = set(re.findall(r'(?:env\.\w+|get_required_variable)\("(\w+)"', source))

    assert read_names == set(re.findall(r"^(?:# )?([A-Z_]+)=", example, re.MULTILINE))


def test_every_scheduled_task_exists():
    celery_app.loader.import_default_modules()

    assert set(settings.CELERY_BEAT_SCHEDULE) <= set(celery_app.tasks)
