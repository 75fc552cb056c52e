from datetime import timedelta

import pytest

from accounts.models import CodeRequest, SignInCode
from accounts.sms import SmsDeliveryError
from accounts.tasks import delete_expired_codes, delete_old_code_requests, send_sign_in_code
from tests.helpers import PHONE_E164, request_code, verify_code

pytestmark = pytest.mark.django_db


def test_text_names_tapalong_and_warns_against_sharing(sms_gateway):
    request_code()

    assert "Tapalong" in sms_gateway.sent_texts[0]
    assert "Never share it" in sms_gateway.sent_texts[0]


def test_text_fits_one_ascii_message(sms_gateway):
    request_code()

    assert len(sms_gateway.sent_texts[0].encode("ascii")) <= 160


def test_temporary_failure_is_retried_until_working_code_is_sent(sms_gateway):
    sms_gateway.queued_errors += [SmsDeliveryError("status 503", is_temporary=True)] * 3

    request_code()

    assert verify_code(sms_gateway.get_last_code()).status_code == 200


def test_permanent_failure_is_logged_and_not_retried(sms_gateway, caplog):
    sms_gateway.queued_errors.append(SmsDeliveryError("status 403", is_temporary=False))

    request_code()

    assert sms_gateway.sent_texts == []
    assert "status 403" in caplog.text


def test_redelivered_task_sends_no_second_text(sms_gateway):
    request_code()

    send_sign_in_code(SignInCode.objects.get().pk)

    assert len(sms_gateway.sent_texts) == 1


def test_expired_code_is_not_sent(sms_gateway, clock):
    sign_in_code = SignInCode.objects.create(phone_e164=PHONE_E164)
    clock.shift(timedelta(minutes=10))

    send_sign_in_code(sign_in_code.pk)

    assert sms_gateway.sent_texts == []


@pytest.mark.parametrize(
    ("task", "model", "lifetime"),
    [
        (delete_expired_codes, SignInCode, timedelta(minutes=10)),
        (delete_old_code_requests, CodeRequest, timedelta(hours=24)),
    ],
)
def test_clean_up_deletes_only_expired_rows(clock, task, model, lifetime):
    request_code()
    clock.shift(lifetime)
    request_code()
    newest_row = model.objects.latest("created_at")

    task()

    assert list(model.objects.all()) == [newest_row]
