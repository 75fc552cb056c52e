import pytest

from tests.factories import GuideFactory


def get_preview(client, guide, page_number=1):
    return client.get(f"/admin/catalogue/guide/{guide.pk}/preview/", {"page": page_number})


@pytest.mark.parametrize(
    ("page_number", "expected_text"),
    [(1, "An example summary."), (2, "No picture yet."), (3, "It worked.")],
)
def test_shows_each_screen_of_incomplete_draft(editor_client, page_number, expected_text):
    guide = GuideFactory(status="draft", step_count=1, step_count__image="")

    assert expected_text in get_preview(editor_client, guide, page_number).text


def test_requires_view_permission(editor, editor_client, guide):
    editor.groups.clear()

    assert get_preview(editor_client, guide).status_code == 403


@pytest.mark.parametrize("password_warning", [True, False])
def test_shows_password_warning_only_on_flagged_step(editor_client, password_warning):
    guide = GuideFactory(step_count__password_warning=password_warning)

    page = get_preview(editor_client, guide, page_number=2).text

    assert ("Never type passwords here in Tapalong." in page) is password_warning
