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


def test_does_not_store_plain_code(sms_gateway):
    request_code()

    assert sms_gateway.get_last_code() not in SignInCode.objects.values().get().values()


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


def test_limits_number_to_ten_codes_a_day(clock):
    status_codes = []
    for _ in range(11):
        status_codes.append(request_code().status_code)
        clock.shift(timedelta(hours=1))

    assert status_codes == [202] * 10 + [429]


def test_daily_limit_expires_after_24_hours(clock, settings):
    settings.SMS_DAILY_LIMIT = 1
    request_code()
    clock.shift(timedelta(hours=24))

    assert request_code().status_code == 202


def test_address_limit_admits_class_of_thirty():
    responses = [request_code(f"+4477009002{number:02d}") for number in range(30)]

    assert {response.status_code for response in responses} == {202}


def test_address_limit_ignores_client_supplied_forwarded_addresses(settings):
    settings.SMS_HOURLY_LIMIT_PER_ADDRESS = 1
    request_code("+447700900001", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.9"})

    response = request_code("+447700900002", headers={"X-Forwarded-For": "192.0.2.2, 192.0.2.9"})

    assert response.json()["code"] == "rate_limited"


def test_address_limit_counts_each_client_separately(settings):
    settings.SMS_HOURLY_LIMIT_PER_ADDRESS = 1
    request_code("+447700900001", headers={"X-Forwarded-For": "192.0.2.1"})

    response = request_code("+447700900002", headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.status_code == 202


@pytest.mark.django_db(transaction=True)
def test_concurrent_resends_send_one_text(sms_gateway):
    run_concurrently([request_code] * 8)

    assert len(sms_gateway.sent_texts) == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_do_not_exceed_daily_total(sms_gateway, settings):
    settings.SMS_DAILY_LIMIT = 3

    run_concurrently(
        [lambda digit=digit: request_code(f"+44770090000{digit}") for digit in range(8)]
    )

    assert len(sms_gateway.sent_texts) == 3
