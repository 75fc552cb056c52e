from io import StringIO

from django.core.management import call_command


def test_no_migration_is_missing(db):
    output = StringIO()

    call_command("makemigrations", "--dry-run", "--no-input", stdout=output)

    assert output.getvalue() == "No changes detected\n"
