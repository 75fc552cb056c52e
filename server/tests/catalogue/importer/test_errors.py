import pytest
from django.core.management import CommandError, call_command

from catalogue.models import Topic
from tests.catalogue.content_files import build_guide_yaml, write_guide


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
        ("x: 0.1", "x: 0.9", "step 1: highlight: The marked button must be inside"),
        ("x: 0.1", "x: left", "step 1: highlight: x: A valid number"),
        ("image.webp", "absent.png", "step 1: image: absent.png: No such file"),
        (
            "image.webp",
            "../../image.webp",
            "step 1: image: ../../image.webp: The path must be inside",
        ),
        ("A list.", "A list.\n    linkUrl: http://a.example", "step 1: linkUrl: Enter an address"),
        ("organisation: nhs", "organisation: absent", "organisation: "),
        ("Tap “Two”.", "Tap it", "step 2: text: Must end as a sentence does, got 'Tap it'"),
        ("Tap “Two”.", "Press the # key.", "line 15: A # starts a comment"),
        ("Touch it once.", "Press # once.", "line 10: A # starts a comment"),
        ("[0800, no]", "[Up to £1,000]", "line 7: A comma ends the item at 'Up to £1'"),
        ("minutes: 3", "minutes: 3\nhelpText: null", "line 5: 'null' would be imported as text"),
        ("minutes: 3", "minutes: 3\nicon: absent", "icon: "),
        ("minutes: 3", "minutes: 3\ntargetApp: absent", "targetApp: "),
        ("minutes: 3", "minutes: 3\nhelpPhoneNumber: 111 or 999", "helpPhoneNumber: Use only"),
        ("minutes: 3", "minutes: 3\nprerequisiteGuides: [absent]", "prerequisiteGuides: No guide"),
        (
            "A list.",
            "A list.\n    branch: {label: Skip, stepIndex: 3}",
            "step 1: branch: stepIndex",
        ),
        ("A list.", "A list.\n    branch: {label: Skip}", "step 1: branch: label: The button must"),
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
