import pytest
from django.core.management import call_command

from catalogue.models import Guide, GuideStatus, Step
from tests.catalogue.content_files import build_guide_yaml, write_guide


def test_imports_drafts_by_default(content_directory):
    call_command("import_catalogue", content_directory)

    assert Guide.objects.get().status == GuideStatus.DRAFT


def test_publish_option_publishes(imported_guide):
    assert imported_guide.status == GuideStatus.PUBLISHED


def test_stores_image_with_its_dimensions(imported_guide):
    step = imported_guide.steps.first()

    assert (step.image.width, step.image.height) == (step.image_width, step.image_height)


def test_keeps_unquoted_scalars_as_text(imported_guide):
    assert imported_guide.keywords == ["0800", "no"]


def test_links_to_guide_that_is_imported_later(content_directory):
    links = "    branch: {label: Not this, guide: second}\nprerequisiteGuides: [second]\n"
    write_guide(content_directory, build_guide_yaml() + links)
    write_guide(content_directory, build_guide_yaml(), slug="second")

    call_command("import_catalogue", content_directory)

    first, second = Guide.objects.all()
    assert (first.prerequisite_guides.get(), first.steps.last().branch_guide) == (second, second)


def test_imports_target_app(content_directory):
    apps_yaml = "formatVersion: 1\napps: [{slug: nhs, name: the NHS App, androidPackage: uk.nhs}]"
    (content_directory / "apps.yaml").write_text(apps_yaml)
    write_guide(content_directory, build_guide_yaml() + "targetApp: nhs")

    call_command("import_catalogue", content_directory)

    assert Guide.objects.get().target_app.android_package == "uk.nhs"


@pytest.mark.parametrize(
    ("source", "expected_text"),
    [("'Press the # key.'", "Press the # key."), ("Tap “Go”. # A comment", "Tap “Go”.")],
)
def test_accepts_unambiguous_hash_character(content_directory, source, expected_text):
    write_guide(content_directory, build_guide_yaml().replace("Tap “One”.", source))

    call_command("import_catalogue", content_directory)

    assert Step.objects.first().text == expected_text


@pytest.mark.parametrize("title", ["Find a cafe\u0301", "Find\xa0a\xa0café"])
def test_normalizes_pasted_text(content_directory, title):
    write_guide(content_directory, build_guide_yaml().replace("Find a café", title))

    call_command("import_catalogue", content_directory)

    assert Guide.objects.get().title == "Find a café"


def test_prints_progress(content_directory, capsys):
    call_command("import_catalogue", content_directory)

    assert "Read 1 of 1 guides." in capsys.readouterr().out
