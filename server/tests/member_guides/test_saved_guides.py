from functools import partial
from uuid import uuid4

import pytest

from member_guides.models import SavedGuide
from tests.factories import MemberFactory
from tests.helpers import build_member_client, run_concurrently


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


def test_other_member_cannot_read_saved_guides(member_client, guide):
    member_client.put(f"/saved/{guide.pk}")

    assert get_saved_titles(build_member_client(MemberFactory())) == []


def test_other_member_cannot_delete_saved_guide(member_client, guide):
    member_client.put(f"/saved/{guide.pk}")

    build_member_client(MemberFactory()).delete(f"/saved/{guide.pk}")

    assert get_saved_titles(member_client) == [guide.title]


@pytest.mark.django_db(transaction=True)
def test_save_during_account_deletion_leaves_no_row(guide):
    for member in MemberFactory.create_batch(30):
        delete_account = partial(build_member_client(member).delete, "/account")
        save_guide = partial(build_member_client(member).put, f"/saved/{guide.pk}")

        run_concurrently([delete_account, save_guide])

    assert not SavedGuide.objects.exists()
