import pytest

from catalogue.admin.preview import VIEWPORT_HEIGHT, compute_image_crop
from tests.factories import GuideFactory, StepFactory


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


@pytest.mark.parametrize(("y", "h"), [(0, 0.05), (0.5, 0.05), (0.94, 0.05), (0.1, 0.8)])
def test_crop_contains_highlight(y, h):
    step = StepFactory.build(index=1, highlight_y=y, highlight_h=h)

    crop = compute_image_crop(step)

    displayed_height = crop.width * step.image_height / step.image_width
    assert crop.top_offset <= y * displayed_height
    assert (y + h) * displayed_height <= crop.top_offset + VIEWPORT_HEIGHT
