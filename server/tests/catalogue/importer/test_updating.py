import pytest
from django.core.management import CommandError, call_command

from catalogue.models import Guide, GuideStatus, Organisation, Step
from catalogue.selectors import get_content_revision
from tests.catalogue.content_files import build_guide_yaml, write_guide


@pytest.mark.parametrize("option", ["--publish", "--update"])
def test_second_run_writes_nothing(content_directory, imported_guide, option):
    revision = get_content_revision()

    call_command("import_catalogue", content_directory, option)

    assert get_content_revision() == revision


@pytest.mark.parametrize(("options", "expected"), [([], "Edited"), (["--update"], "Find a café")])
def test_only_update_option_overwrites_edits(content_directory, imported_guide, options, expected):
    Guide.objects.update(title="Edited")

    call_command("import_catalogue", content_directory, *options)

    assert Guide.objects.get().title == expected


def test_update_does_not_republish_withdrawn_guide(content_directory, imported_guide):
    Guide.objects.update(status=GuideStatus.WITHDRAWN)

    call_command("import_catalogue", content_directory, "--update", "--publish")

    assert Guide.objects.get().status == GuideStatus.WITHDRAWN


@pytest.mark.parametrize(
    ("labels", "expected_version"),
    [
        (["One", "Fixed"], 1),
        (["One", "One"], 1),
        (["Two", "One"], 2),
        (["One"], 2),
        (["One", "Two", "Three"], 2),
    ],
)
def test_update_changes_version_only_for_new_step_structure(
    content_directory, imported_guide, labels, expected_version
):
    write_guide(content_directory, build_guide_yaml(labels))

    call_command("import_catalogue", content_directory, "--update")

    assert Guide.objects.get().version == expected_version


def test_update_replaces_steps(content_directory, imported_guide):
    write_guide(content_directory, build_guide_yaml(["Two", "One"]))

    call_command("import_catalogue", content_directory, "--update")

    assert [step.text for step in Step.objects.all()] == ["Tap “Two”.", "Tap “One”."]


def test_update_clears_verified_on(content_directory, imported_guide):
    Guide.objects.update(title="Edited", verified_on="2027-01-01")

    call_command("import_catalogue", content_directory, "--update")

    assert Guide.objects.get().verified_on is None


def test_windows_file_imports_identically(content_directory, imported_guide):
    write_guide(content_directory, build_guide_yaml(), encoding="utf-8-sig", newline="\r\n")

    call_command("import_catalogue", content_directory, "--update")

    assert Guide.objects.get().updated_at == imported_guide.updated_at


def test_update_with_slug_replaces_only_that_guide(content_directory):
    write_guide(content_directory, build_guide_yaml(), slug="second")
    call_command("import_catalogue", content_directory)
    Guide.objects.update(title="Edited")

    call_command("import_catalogue", content_directory, "--update", "second")

    assert [guide.title for guide in Guide.objects.all()] == ["Edited", "Find a café"]


@pytest.mark.parametrize(("slug", "expected_name"), [("first", "Edited"), ("nhs", "NHS")])
def test_update_with_slug_replaces_organisation_only_if_named(
    content_directory, imported_guide, slug, expected_name
):
    Organisation.objects.update(name="Edited")

    call_command("import_catalogue", content_directory, "--update", slug)

    assert Organisation.objects.get().name == expected_name


def test_update_refuses_unknown_slug(content_directory):
    with pytest.raises(CommandError, match="unknown slugs: absent"):
        call_command("import_catalogue", content_directory, "--update", "first", "absent")


def test_update_option_may_precede_directory(content_directory, imported_guide):
    Guide.objects.update(title="Edited")

    call_command("import_catalogue", "--update", content_directory)

    assert Guide.objects.get().title == "Find a café"


def test_moved_step_keeps_its_id(content_directory, imported_guide):
    step_id = Step.objects.get(index=1).pk
    write_guide(content_directory, build_guide_yaml(["New", "Two", "One"]))

    call_command("import_catalogue", content_directory, "--update")

    assert Step.objects.get(index=3).pk == step_id
