from datetime import timedelta
from functools import partial

import pytest

from tests.helpers import request_code, request_code_as_client, run_concurrently

pytestmark = pytest.mark.django_db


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


def test_retry_after_is_longest_wait_of_reached_limits(clock, settings):
    settings.SMS_HOURLY_LIMIT_PER_ADDRESS = 1
    request_code()
    clock.shift(timedelta(seconds=10))

    response = request_code()

    assert (response.json()["code"], response["Retry-After"]) == ("rate_limited", "3590")


def test_retry_after_accounts_for_lowered_limit(clock, settings):
    request_code("+447700900001")
    clock.shift(timedelta(minutes=10))
    request_code("+447700900002")
    settings.SMS_HOURLY_LIMIT_PER_ADDRESS = 1

    assert request_code("+447700900003")["Retry-After"] == "3600"


def test_allows_30_requests_per_ip():
    responses = [request_code(f"+4477009002{index:02d}") for index in range(30)]

    assert {response.status_code for response in responses} == {202}


def test_ip_limit_ignores_client_supplied_forwarded_for_entries(settings):
    settings.SMS_HOURLY_LIMIT_PER_ADDRESS = 1
    request_code("+447700900001", forwarded_for="192.0.2.1, 192.0.2.9")

    response = request_code("+447700900002", forwarded_for="192.0.2.2, 192.0.2.9")

    assert response.json()["code"] == "rate_limited"


def test_ip_limit_counts_each_ip_separately(settings):
    settings.SMS_HOURLY_LIMIT_PER_ADDRESS = 1
    request_code("+447700900001", forwarded_for="192.0.2.1")

    response = request_code("+447700900002", forwarded_for="192.0.2.2")

    assert response.status_code == 202


def test_limits_ip_to_quarter_of_daily_limit(clock, settings):
    settings.SMS_DAILY_LIMIT = 11
    status_codes = []
    for index in range(3):
        status_codes.append(request_code(f"+44770090000{index}").status_code)
        clock.shift(timedelta(hours=2))

    assert status_codes == [202, 202, 429]


def test_logs_reaching_daily_limit_once(settings, caplog):
    settings.SMS_DAILY_LIMIT = 2

    for index in range(4):
        request_code_as_client(index)

    assert caplog.messages == ["SMS_DAILY_LIMIT=2 is reached"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_do_not_exceed_daily_limit(sms_gateway, settings):
    settings.SMS_DAILY_LIMIT = 3

    run_concurrently([partial(request_code_as_client, index) for index in range(8)])

    assert len(sms_gateway.sent_messages) == 3
