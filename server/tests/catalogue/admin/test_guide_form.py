from datetime import date, timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from catalogue.models import Guide, GuideStatus
from tests.factories import GuideFactory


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
        ({"highlight_x": 0.5}, "Step 2: The marked button needs all four numbers"),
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


@pytest.mark.parametrize("slug", ["Plan-journey", "plan-journey-", "plan-journey_"])
def test_slug_with_capitals_or_trailing_punctuation_is_refused(submit_form, slug):
    assert "Use lower-case words" in submit_form([{}], slug=slug).text


def test_stale_form_does_not_undo_another_save(submit_form, guide):
    submit_form([{}, {}, {}], guide, status="withdrawn")

    response = submit_form([{}, {}, {}], guide, status="published")

    assert "has been changed since you opened it" in response.text
    assert Guide.objects.get().status == GuideStatus.WITHDRAWN


def test_stale_form_names_step_that_another_save_removed(submit_form, guide):
    page = submit_form([{}, {"id": uuid4()}, {}], guide).text

    assert "Step 2: Another save has removed this step." in page


def test_typed_highlight_is_rounded(submit_form):
    submit_form([{"highlight_x": 0.7, "highlight_y": 0, "highlight_w": 0.300001, "highlight_h": 1}])

    assert Guide.objects.get().steps.get().highlight_w == 0.3


def test_list_field_error_names_line(submit_form):
    page = submit_form([{}], keywords="card\n" + "x" * 61).text

    assert "Line 2: Has 61 characters; the limit is 60." in page


def test_too_many_steps_is_form_error_that_keeps_them(submit_form):
    page = submit_form([{}] * 76).text

    assert "A guide needs 1 to 50 steps, but has 76." in page
    assert "Text 76." in page


def test_branch_follows_its_target_step_when_reordered(submit_form, guide):
    branch = {"branch_label": "Skip", "branch_step_index": 3}

    submit_form([branch, {"ORDER": 3}, {"ORDER": 2}], guide)

    assert guide.steps.first().branch_step_index == 2


@pytest.mark.parametrize(
    ("target_overrides", "expected_message"),
    [({"DELETE": "on"}, "That step is removed."), ({"ORDER": 0}, "Must be a later step")],
)
def test_branch_to_removed_or_earlier_step_is_refused(
    submit_form, guide, target_overrides, expected_message
):
    branch = {"branch_label": "Skip", "branch_step_index": 3}

    page = submit_form([branch, {}, target_overrides], guide).text

    assert f"Step that it opens: {expected_message}" in page


def test_future_verified_on_is_refused(submit_form):
    page = submit_form([{}], verified_on=timezone.localdate() + timedelta(days=2)).text

    assert "This date is in the future." in page


@pytest.mark.parametrize(
    ("step_overrides", "posted_date", "expected_date"),
    [
        ([{}, {}], date(2026, 1, 1), date(2026, 1, 1)),
        ([{"text": "Reworded."}, {}], date(2026, 1, 1), None),
        ([{"ORDER": 3}, {}], date(2026, 1, 1), None),
        ([{"text": "Reworded."}, {}], date(2026, 2, 1), date(2026, 2, 1)),
    ],
)
def test_step_change_clears_verified_on_unless_it_also_changed(
    submit_form, step_overrides, posted_date, expected_date
):
    submit_form([{}, {}], verified_on=date(2026, 1, 1))

    submit_form(step_overrides, Guide.objects.get(), title="Edited", verified_on=posted_date)

    assert Guide.objects.get(title="Edited").verified_on == expected_date


def test_form_shows_full_shared_link(editor_client, guide):
    page = editor_client.get(f"/admin/catalogue/guide/{guide.pk}/change/").text

    assert f"http://testserver/g/{guide.slug}" in page
