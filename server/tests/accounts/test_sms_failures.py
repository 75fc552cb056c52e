from datetime import timedelta

import pytest

from accounts.sms import SmsFailure
from tests.helpers import request_code, request_code_as_client, verify_code

pytestmark = pytest.mark.django_db


def request_codes_at_30_second_intervals(clock, request_count):
    status_codes = []
    for _ in range(request_count):
        status_codes.append(request_code().status_code)
        clock.shift(timedelta(seconds=30))
    return status_codes


def test_temporary_failure_is_retried_until_valid_code_is_sent(sms_gateway):
    for _ in range(3):
        sms_gateway.queue_failure(SmsFailure.TEMPORARY)

    request_code()

    assert len(sms_gateway.sent_messages) == 1
    assert verify_code(sms_gateway.get_last_code()).status_code == 200


@pytest.mark.parametrize("failure", [SmsFailure.PERMANENT, SmsFailure.UNCONFIRMED])
def test_other_failures_are_not_retried(sms_gateway, failure):
    sms_gateway.queue_failure(failure)

    request_code()

    assert len(sms_gateway.attempted_messages) == 1


@pytest.mark.parametrize("failure", SmsFailure)
def test_failure_is_logged(sms_gateway, caplog, failure):
    sms_gateway.queue_failure(failure)

    request_code()

    assert f"Fake {failure.name} failure" in caplog.text


def test_refused_code_cannot_be_verified(sms_gateway):
    sms_gateway.queue_failure(SmsFailure.PERMANENT)
    request_code()

    assert verify_code(sms_gateway.get_last_code()).json()["code"] == "code_expired"


def test_refused_code_starts_resend_cooldown(sms_gateway, clock):
    sms_gateway.queue_failure(SmsFailure.PERMANENT)
    request_code()

    assert request_code().json()["code"] == "resend_cooldown_active"


def test_refused_codes_do_not_count_towards_limits(sms_gateway, clock):
    for _ in range(11):
        sms_gateway.queue_failure(SmsFailure.PERMANENT)

    assert request_codes_at_30_second_intervals(clock, 11) == [202] * 11


def test_unconfirmed_code_can_be_verified(sms_gateway):
    sms_gateway.queue_failure(SmsFailure.UNCONFIRMED)
    request_code()

    assert verify_code(sms_gateway.get_last_code()).status_code == 200


def test_unconfirmed_code_counts_towards_limits(sms_gateway, clock, settings):
    settings.SMS_DAILY_LIMIT = 1
    sms_gateway.queue_failure(SmsFailure.UNCONFIRMED)

    assert request_codes_at_30_second_intervals(clock, 2) == [202, 429]


def test_queued_code_cannot_be_verified(stopped_worker):
    request_code()

    assert verify_code("123456").json()["code"] == "code_expired"


def test_queued_code_starts_resend_cooldown(stopped_worker, clock):
    request_code()

    assert request_code().json()["code"] == "resend_cooldown_active"


def test_queued_codes_do_not_count_towards_limits(stopped_worker, clock):
    assert request_codes_at_30_second_intervals(clock, 11) == [202] * 11


def test_backlog_for_one_number_sends_one_valid_code(stopped_worker, sms_gateway, clock):
    request_codes_at_30_second_intervals(clock, 11)

    stopped_worker.run_queued_tasks()

    assert len(sms_gateway.sent_messages) == 1
    assert verify_code(sms_gateway.get_last_code()).status_code == 200


def test_backlog_does_not_exceed_daily_limit(stopped_worker, sms_gateway, settings):
    settings.SMS_DAILY_LIMIT = 3
    for index in range(5):
        request_code_as_client(index)

    stopped_worker.run_queued_tasks()

    assert len(sms_gateway.sent_messages) == 3


def test_backlog_does_not_exceed_ip_limit(stopped_worker, sms_gateway, settings):
    settings.SMS_HOURLY_LIMIT_PER_ADDRESS = 2
    for index in range(5):
        request_code(f"+44770090000{index}")

    stopped_worker.run_queued_tasks()

    assert len(sms_gateway.sent_messages) == 2
