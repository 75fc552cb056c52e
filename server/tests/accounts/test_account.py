from functools import partial

import pytest
from django.apps import apps
from django.core.management import CommandError, call_command

from accounts.models import Member
from tests.factories import MemberFactory
from tests.helpers import build_member_client, put_progress, request_code, run_concurrently


def dump_database():
    return str([list(model._default_manager.values()) for model in apps.get_models()])


def test_response_forbids_caching(member_client):
    assert member_client.get("/account")["Cache-Control"] == "no-store"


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


def test_status_is_open_after_token_is_revoked(api_client, member, member_client):
    member_client.post("/auth/logout")

    response = api_client.post("/account/status", {"memberId": member.pk})

    assert response.json() == {"isOpen": True}


def test_status_is_closed_after_delete_despite_rejected_token(member, member_client):
    member_client.delete("/account")

    response = member_client.post("/account/status", {"memberId": member.pk})

    assert response.json() == {"isOpen": False}


def test_status_stays_closed_after_number_signs_up_again(api_client, member, member_client):
    member_client.delete("/account")
    MemberFactory(phone_e164=member.phone_e164)

    response = api_client.post("/account/status", {"memberId": member.pk})

    assert response.json() == {"isOpen": False}


def test_delete_member_command_deletes_account(member):
    call_command("delete_member", member.phone_e164)

    assert not Member.objects.exists()


def test_delete_member_command_rejects_unknown_number(db):
    with pytest.raises(CommandError, match="No member has phone_e164='07700900123'"):
        call_command("delete_member", "07700900123")
