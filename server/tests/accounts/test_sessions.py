from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.models import SessionToken
from accounts.tasks import delete_expired_sessions
from tests.factories import MemberFactory
from tests.helpers import build_member_client, request_code, verify_code


def get_account_status_code(client):
    return client.get("/account").status_code


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer unknown"}])
def test_requires_valid_token(api_client, headers):
    response = api_client.get("/account", headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


def test_logout_revokes_token(member_client):
    member_client.post("/auth/logout")

    assert get_account_status_code(member_client) == 401


def test_logout_keeps_other_tokens(member_client, other_device_client):
    member_client.post("/auth/logout")

    assert get_account_status_code(other_device_client) == 200


def test_logout_others_revokes_other_tokens(member_client, other_device_client):
    member_client.post("/auth/logout-others")

    assert get_account_status_code(other_device_client) == 401


def test_logout_others_keeps_own_token(member_client):
    response = member_client.post("/auth/logout-others")

    assert (response.status_code, get_account_status_code(member_client)) == (204, 200)


def test_logout_others_keeps_other_members_tokens(member_client):
    other_member_client = build_member_client(MemberFactory())

    member_client.post("/auth/logout-others")

    assert get_account_status_code(other_member_client) == 200


def test_account_counts_only_own_other_sessions(member_client, other_device_client):
    build_member_client(MemberFactory())

    assert member_client.get("/account").json()["otherSessionCount"] == 1


def test_verify_counts_other_sessions(member, member_client, sms_gateway):
    request_code(member.phone_e164)

    response = verify_code(sms_gateway.get_last_code(), member.phone_e164)

    assert response.json()["member"]["otherSessionCount"] == 1


def test_account_does_not_count_expired_session(clock, member, other_device_client):
    clock.shift(timedelta(days=366))

    assert build_member_client(member).get("/account").json()["otherSessionCount"] == 0


@pytest.mark.parametrize(("idle_days", "expected_status"), [(365, 200), (366, 401)])
def test_token_expires_after_idle_year(clock, member_client, idle_days, expected_status):
    clock.shift(timedelta(days=idle_days))

    assert get_account_status_code(member_client) == expected_status


def test_request_restarts_idle_timeout(clock, member_client):
    clock.shift(timedelta(days=300))
    member_client.get("/saved")
    clock.shift(timedelta(days=300))

    assert get_account_status_code(member_client) == 200


def test_records_use_once_a_day(clock, member_client):
    clock.shift(timedelta(days=1))

    with CaptureQueriesContext(connection) as queries:
        for _ in range(3):
            member_client.get("/saved")

    assert sum(query["sql"].startswith("UPDATE") for query in queries) == 1


def test_cleanup_deletes_only_expired_sessions(clock, member, other_device_client):
    clock.shift(timedelta(days=1))
    active_client = build_member_client(member)
    clock.shift(timedelta(days=365))

    delete_expired_sessions()

    assert (SessionToken.objects.count(), get_account_status_code(active_client)) == (1, 200)
