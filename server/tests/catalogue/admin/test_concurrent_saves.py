import pytest

from tests.factories import OrganisationFactory
from tests.helpers import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def post_twice_concurrently(post_form):
    """Returns the sorted status codes. The admin answers 302 to a save and 200 to a refusal."""
    return sorted(response.status_code for response in run_concurrently([post_form] * 2))


def test_only_one_of_two_guide_changes_is_saved(submit_form, guide):
    assert post_twice_concurrently(lambda: submit_form([{}, {}, {}], guide)) == [200, 302]


def test_only_one_of_two_new_guides_with_same_slug_is_saved(submit_form):
    assert post_twice_concurrently(lambda: submit_form([{}])) == [200, 302]


def test_only_one_of_two_organisation_changes_is_saved(editor_client, image_name):
    organisation = OrganisationFactory()
    url = f"/admin/catalogue/organisation/{organisation.pk}/change/"
    data = {
        "name": "Edited",
        "topic": organisation.topic_id,
        "logo": image_name,
        "independence_note": "We are not Edited.",
        "loaded_updated_at": organisation.updated_at.isoformat(),
    }

    assert post_twice_concurrently(lambda: editor_client.post(url, data)) == [200, 302]
