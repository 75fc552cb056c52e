import pytest
from django.core.management import CommandError, call_command

from catalogue.models import Guide, GuideStatus, Step, Topic
from catalogue.selectors import get_content_revision
from tests.factories import build_image_bytes

pytestmark = pytest.mark.django_db

TOPICS_YAML = """\
formatVersion: 1
topics: [{slug: health, name: Health, sortOrder: 1, picture: image.png}]
"""
ORGANISATIONS_YAML = """\
formatVersion: 1
organisations:
  - {slug: nhs, name: NHS, topic: health, logo: image.png, independenceNote: We are not the NHS.}
"""
STEP_YAML = """\
  - text: Tap “{label}”.
    altText: Touch it once.
    image: image.png
    imageAlt: A list.
    imageKind: illustration
    highlight: {{x: 0.1, y: 0.2, w: 0.5, h: 0.1}}
"""
GUIDE_YAML = """\
formatVersion: 1
title: Find a café
organisation: nhs
minutes: 3
summary: A summary.
completionText: It worked.
keywords: [0800, no]
steps:
"""


def build_guide_yaml(labels=("One", "Two")):
    return GUIDE_YAML + "".join(STEP_YAML.format(label=label) for label in labels)


def write_guide(directory, yaml_text, slug="first", **write_options):
    guide_directory = directory / "guides" / slug
    guide_directory.mkdir(parents=True, exist_ok=True)
    (guide_directory / "image.png").write_bytes(build_image_bytes())
    (guide_directory / "guide.yaml").write_text(yaml_text, **{"encoding": "utf-8"} | write_options)


@pytest.fixture
def content_directory(tmp_path):
    directory = tmp_path / "content"
    write_guide(directory, build_guide_yaml())
    (directory / "image.png").write_bytes(build_image_bytes())
    (directory / "topics.yaml").write_text(TOPICS_YAML)
    (directory / "organisations.yaml").write_text(ORGANISATIONS_YAML)
    return directory


@pytest.fixture
def imported_guide(content_directory):
    call_command("import_catalogue", content_directory, "--publish")
    return Guide.objects.get()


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


def test_second_run_writes_nothing(content_directory, imported_guide):
    revision = get_content_revision()

    call_command("import_catalogue", content_directory, "--publish")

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


def test_one_bad_file_imports_nothing(content_directory, media_root):
    write_guide(content_directory, "title: [", slug="second")

    with pytest.raises(CommandError):
        call_command("import_catalogue", content_directory)

    assert not Topic.objects.exists()
    assert not media_root.exists()


@pytest.mark.parametrize(
    ("original", "replacement", "expected_message"),
    [
        ("    altText: Touch it once.\n", "", "step 1: altText: This field is required"),
        ("imageAlt", "imageAlts", "step 1: imageAlts: Unknown field"),
        ("Tap “Two”.", "A. B. C. D.", "step 2: text: Has 4 sentences"),
        ("x: 0.1", "x: 0.9", "step 1: highlight: The highlight must be inside"),
        ("x: 0.1", "x: left", "step 1: highlight: x: A valid number"),
        ("image.png", "absent.png", "step 1: image: absent.png: No such file"),
        ("image.png", "../../image.png", "step 1: image: ../../image.png: The path must be inside"),
        ("A list.", "A list.\n    linkUrl: http://a.example", "step 1: linkUrl: Enter an address"),
        ("organisation: nhs", "organisation: absent", "organisation: "),
        ("formatVersion: 1", "formatVersion: 2", "formatVersion: "),
        ("minutes: 3", "minutes: 3\nminutes: 4", "while constructing a mapping"),
    ],
)
def test_error_names_file_step_and_field(
    content_directory, original, replacement, expected_message
):
    write_guide(content_directory, build_guide_yaml().replace(original, replacement))

    with pytest.raises(CommandError) as raised:
        call_command("import_catalogue", content_directory)

    assert f"guides/first/guide.yaml: {expected_message}" in str(raised.value)


def test_links_to_guide_that_is_imported_later(content_directory):
    links = "    branch: {label: Not this, guide: second}\nprerequisiteGuides: [second]\n"
    write_guide(content_directory, build_guide_yaml() + links)
    write_guide(content_directory, build_guide_yaml(), slug="second")

    call_command("import_catalogue", content_directory)

    first, second = Guide.objects.all()
    assert (first.prerequisite_guides.get(), first.steps.last().branch_guide) == (second, second)
