from datetime import timedelta

import pytest

from accounts.models import SignInCode
from tests.helpers import request_code, run_concurrently

pytestmark = pytest.mark.django_db


def test_returns_resend_cooldown():
    response = request_code()

    assert (response.status_code, response.json()) == (202, {"resendAfterSeconds": 30})


@pytest.mark.parametrize(
    "phone_e164",
    ["", "07700900123", "+441615550000", "+44770090012", "+447700900123\n", "+4477009001٢٣"],
)
def test_rejects_anything_but_uk_mobile_in_e164(phone_e164):
    assert request_code(phone_e164).json()["code"] == "invalid_phone_number"


def test_does_not_store_plain_code(sms_gateway, monkeypatch, clock):
    # A random code could occur by chance within a stored hash.
    monkeypatch.setattr("secrets.randbelow", lambda upper_bound: 482913)

    request_code()

    assert sms_gateway.get_last_code() == "482913"
    assert "482913" not in str(SignInCode.objects.values().get())


def test_refuses_resend_within_thirty_seconds(clock):
    request_code()
    clock.shift(timedelta(seconds=29))

    response = request_code()

    assert response.json()["code"] == "resend_cooldown_active"
    assert (response.status_code, response["Retry-After"]) == (429, "1")


def test_allows_resend_at_thirty_seconds(clock):
    request_code()
    clock.shift(timedelta(seconds=30))

    assert request_code().status_code == 202


@pytest.mark.django_db(transaction=True)
def test_concurrent_resends_send_one_sms(sms_gateway):
    run_concurrently([request_code] * 8)

    assert len(sms_gateway.sent_messages) == 1
