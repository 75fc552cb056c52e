from uuid import uuid4

from accounts.services.members import delete_member
from catalogue.models import Guide, GuideStatus
from member_guides.models import SavedGuide
from tests.factories import GuideFactory, MemberFactory
from tests.helpers import build_member_client


def get_saved_titles(client):
    return [saved_guide["guideTitle"] for saved_guide in client.get("/saved").json()]


def test_save_is_idempotent(member_client, guide):
    member_client.put(f"/saved/{guide.pk}")
    member_client.put(f"/saved/{guide.pk}")

    assert get_saved_titles(member_client) == [guide.title]


def test_delete_removes_saved_guide(member_client, guide):
    member_client.put(f"/saved/{guide.pk}")

    member_client.delete(f"/saved/{guide.pk}")

    assert get_saved_titles(member_client) == []


def test_save_rejects_unknown_guide(member_client):
    assert member_client.put(f"/saved/{uuid4()}").json()["code"] == "guide_not_found"


def test_delete_rejects_unknown_guide(member_client):
    assert member_client.delete(f"/saved/{uuid4()}").json()["code"] == "guide_not_found"


def test_delete_accepts_withdrawn_guide(member_client, guide):
    member_client.put(f"/saved/{guide.pk}")
    Guide.objects.update(status=GuideStatus.WITHDRAWN)

    member_client.delete(f"/saved/{guide.pk}")

    assert get_saved_titles(member_client) == []


def test_save_accepts_previously_published_guide(member_client):
    guide = GuideFactory(status=GuideStatus.DRAFT, has_been_published=True)

    member_client.put(f"/saved/{guide.pk}")

    assert get_saved_titles(member_client) == [guide.title]


def test_list_names_organisation(member_client):
    member_client.put(f"/saved/{GuideFactory(organisation__name='NHS').pk}")

    assert member_client.get("/saved").json()[0]["organisationName"] == "NHS"


def test_ignores_delete_older_than_other_devices_save(member_client, other_device_client, guide):
    other_device_client.put(f"/saved/{guide.pk}")

    response = member_client.delete(f"/saved/{guide.pk}?ageMs=60000")

    assert (response.status_code, get_saved_titles(member_client)) == (204, [guide.title])


def test_ignores_save_older_than_other_devices_delete(member_client, other_device_client, guide):
    other_device_client.delete(f"/saved/{guide.pk}")

    response = member_client.put(f"/saved/{guide.pk}?ageMs=60000")

    assert (response.status_code, get_saved_titles(member_client)) == (204, [])


def test_changes_to_different_guides_do_not_conflict(member_client, other_device_client, guide):
    other_device_client.delete(f"/saved/{GuideFactory().pk}")

    member_client.put(f"/saved/{guide.pk}?ageMs=60000")

    assert get_saved_titles(member_client) == [guide.title]


def test_other_member_cannot_read_saved_guides(member_client, guide):
    member_client.put(f"/saved/{guide.pk}")

    assert get_saved_titles(build_member_client(MemberFactory())) == []


def test_other_member_cannot_delete_saved_guide(member_client, guide):
    member_client.put(f"/saved/{guide.pk}")

    build_member_client(MemberFactory()).delete(f"/saved/{guide.pk}")

    assert get_saved_titles(member_client) == [guide.title]


def test_save_is_401_if_account_is_deleted_after_authentication(
    member, member_client, guide, monkeypatch
):
    def delete_member_and_get_guide(guide_id):
        delete_member(member)
        return guide

    monkeypatch.setattr(
        "member_guides.services.get_ever_published_guide", delete_member_and_get_guide
    )

    response = member_client.put(f"/saved/{guide.pk}")

    assert (response.status_code, SavedGuide.objects.count()) == (401, 0)
