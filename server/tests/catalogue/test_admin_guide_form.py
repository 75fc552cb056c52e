from io import BytesIO

import pytest

from catalogue.models import Guide, GuideStatus
from tests.factories import GuideFactory, OrganisationFactory, build_image_bytes

ADD_URL = "/admin/catalogue/guide/add/"
UPLOAD_URL = "/admin/catalogue/guide/upload-image/"


@pytest.fixture
def image_name(editor_client):
    return editor_client.post(UPLOAD_URL, {"image": BytesIO(build_image_bytes())}).json()["name"]


@pytest.fixture
def submit_form(editor_client, image_name):
    """Posts the guide form. `step_overrides` has one dict for each step, stored ones first."""

    def post_form(step_overrides, guide=None, **guide_overrides):
        step_ids = list(guide.steps.values_list("pk", flat=True)) if guide else []
        data = {
            "title": "Typed title",
            "slug": "typed-slug",
            "organisation": OrganisationFactory().pk,
            "status": "published",
            "summary": "A summary.",
            "completion_text": "It worked.",
            "loaded_updated_at": guide.updated_at.isoformat() if guide else "",
            "minutes": 3,
            "sort_order": 10,
            "platform": "any",
            "steps-TOTAL_FORMS": len(step_overrides),
            "steps-INITIAL_FORMS": len(step_ids),
        }
        for form_index, overrides in enumerate(step_overrides):
            values = {
                "id": step_ids[form_index] if form_index < len(step_ids) else "",
                "ORDER": form_index + 1,
                "text": f"Text {form_index + 1}.",
                "alt_text": "Typed alternative.",
                "image": image_name,
                "image_alt": "A screen.",
                "image_kind": "screenshot",
            } | overrides
            data |= {f"steps-{form_index}-{name}": value for name, value in values.items()}
        url = f"/admin/catalogue/guide/{guide.pk}/change/" if guide else ADD_URL
        return editor_client.post(url, data | guide_overrides)

    return post_form


def test_new_guide_is_served_with_uploaded_image(submit_form, api_client):
    submit_form([{}])

    [step] = api_client.get("/guides/typed-slug").json()["steps"]

    assert (step["imageWidth"], step["imageHeight"]) == (200, 400)


def test_first_publication_is_version_one(submit_form):
    submit_form([{}, {}])

    assert Guide.objects.get().version == 1


def test_list_field_has_one_item_for_each_non_blank_line(submit_form):
    submit_form([{}], prerequisites="A card, or its number\r\n\r\nThe app\r\n")

    assert Guide.objects.get().prerequisites == ["A card, or its number", "The app"]


def test_draft_may_be_incomplete(submit_form):
    submit_form([{"text": "", "image": ""}], status="draft", summary="")

    assert Guide.objects.get().status == GuideStatus.DRAFT


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"image_alt": ""}, "Step 2: Picture description: Must not be empty."),
        ({"highlight_x": 0.5}, "Step 2: The highlight needs all four numbers"),
        ({"image": "../settings.py"}, "Step 2: Screenshot: "),
    ],
)
def test_error_names_step(submit_form, overrides, expected_message):
    assert expected_message in submit_form([{}, overrides]).text


def test_error_keeps_typed_text_and_upload(submit_form, image_name):
    page = submit_form([{"text": ""}]).text

    assert "Typed alternative." in page
    assert f'value="{image_name}"' in page


def test_steps_are_renumbered_after_reordering_and_removal(submit_form, guide):
    submit_form([{"ORDER": 3}, {"DELETE": "on"}, {"ORDER": 1}], guide)

    assert list(guide.steps.values_list("index", "text")) == [(1, "Text 3."), (2, "Text 1.")]


@pytest.mark.parametrize(
    ("step_overrides", "expected_version"),
    [
        ([{"text": "Reworded."}, {}, {}], 1),
        ([{}, {}, {}, {}, {}], 2),
        ([{}, {"DELETE": "on"}, {}], 2),
        ([{"ORDER": 2}, {"ORDER": 1}, {}], 2),
    ],
)
def test_version_changes_once_for_new_step_structure(
    submit_form, guide, step_overrides, expected_version
):
    response = submit_form(step_overrides, guide)

    assert (response.status_code, Guide.objects.get().version) == (302, expected_version)


def test_rewording_changes_updated_at(submit_form, guide):
    submit_form([{"text": "Reworded."}, {}, {}], guide)

    assert Guide.objects.get().updated_at > guide.updated_at


@pytest.mark.parametrize(
    ("status", "expected_slug"),
    [("draft", "typed-slug"), ("published", "original"), ("withdrawn", "original")],
)
def test_slug_is_read_only_once_published(submit_form, status, expected_slug):
    submit_form([{}, {}, {}], GuideFactory(slug="original", status=status))

    assert Guide.objects.get(title="Typed title").slug == expected_slug


def test_upload_refusal_names_cause(editor_client):
    response = editor_client.post(UPLOAD_URL, {"image": BytesIO(b"text")})

    assert response.json()["detail"].startswith("The file is not a PNG, JPEG or WebP image.")


def test_upload_requires_sign_in(client, db):
    assert client.post(UPLOAD_URL).url.startswith("/admin/login/")


def test_stale_form_does_not_undo_another_save(submit_form, guide):
    submit_form([{}, {}, {}], guide, status="withdrawn")

    response = submit_form([{}, {}, {}], guide, status="published")

    assert "has been changed since you opened it" in response.text
    assert Guide.objects.get().status == GuideStatus.WITHDRAWN


def test_upload_requires_change_permission(editor, editor_client):
    editor.groups.clear()

    assert (
        editor_client.post(UPLOAD_URL, {"image": BytesIO(build_image_bytes())}).status_code == 403
    )


def test_typed_highlight_is_rounded(submit_form):
    submit_form([{"highlight_x": 0.7, "highlight_y": 0, "highlight_w": 0.300001, "highlight_h": 1}])

    assert Guide.objects.get().steps.get().highlight_w == 0.3
