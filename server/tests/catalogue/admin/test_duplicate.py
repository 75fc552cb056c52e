import pytest

from catalogue.models import Guide, Organisation
from tests.factories import GuideFactory, OrganisationFactory, TargetAppFactory


@pytest.fixture
def post_duplicate(editor_client):
    OrganisationFactory(slug="halifax")
    return lambda guide: editor_client.post(
        f"/admin/catalogue/guide/{guide.pk}/duplicate/", {"organisation": "halifax"}
    )


def get_duplicate():
    return Guide.objects.get(organisation="halifax", slug="halifax-example-guide")


def test_duplicate_is_unverified_draft(post_duplicate):
    post_duplicate(GuideFactory(verified_on="2027-01-01", version=3))

    duplicate = get_duplicate()
    assert (duplicate.status, duplicate.verified_on, duplicate.version) == ("draft", None, 1)


def test_both_guides_have_the_steps(post_duplicate):
    guide = GuideFactory(step_count=1, step_count__text="Tap “Cards”.")

    post_duplicate(guide)

    assert guide.steps.get().text == get_duplicate().steps.get().text == "Tap “Cards”."


def test_duplicate_omits_phone_number_and_target_app(post_duplicate):
    post_duplicate(GuideFactory(help_phone_number="0345 734 5345", target_app=TargetAppFactory()))

    assert (get_duplicate().help_phone_number, get_duplicate().target_app) == ("", None)


def test_second_duplicate_for_same_organisation_is_refused(post_duplicate, guide):
    post_duplicate(guide)

    assert "There is already a guide" in post_duplicate(guide).text


def test_organisation_with_same_title_under_another_slug_is_refused(post_duplicate, guide):
    halifax = Organisation.objects.get(slug="halifax")
    GuideFactory(organisation=halifax, title=guide.title, slug="halifax-other-slug")

    assert "There is already a guide" in post_duplicate(guide).text


def test_requires_add_permission(editor, post_duplicate, guide):
    editor.groups.clear()

    assert post_duplicate(guide).status_code == 403
