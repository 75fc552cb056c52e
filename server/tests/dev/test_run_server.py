import subprocess
import sys

from django.conf import settings


def test_unreachable_database_gives_one_line_with_fix(tmp_path):
    result = subprocess.run(
        [sys.executable, "-m", "dev.run_server"],
        cwd=settings.BASE_DIR,
        env={"DATABASE_URL": f"postgres:///absent?host={tmp_path}"},
        capture_output=True,
        text=True,
    )

    [line] = result.stderr.splitlines()
    assert "set DATABASE_URL" in line
