from datetime import timedelta

import pytest

from accounts.sms import SmsFailure
from tests.helpers import request_code, request_code_as_client


def test_is_200_after_sms_is_sent(api_client, clock):
    request_code()
    clock.shift(timedelta(seconds=15))

    assert api_client.get("/health/sms").status_code == 200


@pytest.mark.parametrize("failure", [SmsFailure.PERMANENT, SmsFailure.UNCONFIRMED])
def test_is_503_after_gateway_failure(api_client, sms_gateway, clock, failure):
    sms_gateway.queue_failure(failure)
    request_code()
    clock.shift(timedelta(seconds=15))

    response = api_client.get("/health/sms")

    assert (response.status_code, response.json()["code"]) == (503, "sms_unavailable")


@pytest.mark.parametrize(("delay_seconds", "expected_status"), [(14, 200), (15, 503)])
def test_is_503_once_oldest_request_has_been_queued_for_15_seconds(
    api_client, stopped_worker, clock, delay_seconds, expected_status
):
    request_code_as_client(1)
    clock.shift(timedelta(seconds=delay_seconds))
    request_code_as_client(2)

    assert api_client.get("/health/sms").status_code == expected_status


def test_recovers_when_next_sms_is_sent(api_client, sms_gateway, clock):
    sms_gateway.queue_failure(SmsFailure.PERMANENT)
    request_code()
    clock.shift(timedelta(seconds=30))

    request_code()

    assert api_client.get("/health/sms").status_code == 200


def test_is_503_at_daily_limit(api_client, settings):
    settings.SMS_DAILY_LIMIT = 1
    request_code()

    response = api_client.get("/health/sms")

    assert (response.status_code, response.json()["detail"]) == (
        503,
        "SMS_DAILY_LIMIT=1 is reached.",
    )
