from functools import partial

import pytest
from django.apps import apps
from django.core.management import CommandError, call_command

from accounts.models import Member
from tests.factories import MemberFactory
from tests.helpers import build_member_client, put_progress, request_code, run_concurrently


def dump_database():
    return str([list(model._default_manager.values()) for model in apps.get_models()])


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer unknown"}])
def test_requires_valid_token(api_client, headers):
    response = api_client.get("/account", headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


def test_patch_changes_only_given_settings(member_client):
    member_client.patch("/account", {"statsEnabled": False})

    account = member_client.patch("/account", {"textBoost": "xlarge"}).json()

    assert (account["statsEnabled"], account["textBoost"]) == (False, "xlarge")


def test_logout_revokes_token(member_client):
    member_client.post("/auth/logout")

    assert member_client.get("/account").status_code == 401


def test_logout_leaves_other_devices_signed_in(member, member_client):
    build_member_client(member).post("/auth/logout")

    assert member_client.get("/account").status_code == 200


def test_delete_leaves_no_number_or_id_in_any_table(member, member_client, guide):
    request_code(member.phone_e164)
    put_progress(member_client, guide)
    member_client.put(f"/saved/{guide.pk}")
    member_client.post("/feedback", {"guideId": guide.pk, "helpful": True})

    member_client.delete("/account")

    assert member.phone_e164[3:] not in dump_database()
    assert str(member.pk) not in dump_database()


@pytest.mark.django_db(transaction=True)
def test_delete_succeeds_during_concurrent_write(guide):
    for _ in range(20):
        member = MemberFactory()
        writer, deleter = build_member_client(member), build_member_client(member)

        run_concurrently(
            [partial(put_progress, writer, guide), partial(deleter.delete, "/account")]
        )

    assert not Member.objects.exists()


def test_delete_member_command_deletes_account(member):
    call_command("delete_member", member.phone_e164)

    assert not Member.objects.exists()


def test_delete_member_command_rejects_unknown_number(db):
    with pytest.raises(CommandError, match="No member has that number"):
        call_command("delete_member", "07700900123")
