from datetime import timedelta

import pytest

from accounts.models import CodeRequest, SignInCode
from accounts.tasks import delete_expired_codes, delete_old_code_requests, send_sign_in_code
from tests.helpers import PHONE_E164, request_code

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("expected_text", ["Tapalong", "Never share it"])
def test_sms_contains_required_text(sms_gateway, expected_text):
    request_code()

    assert expected_text in sms_gateway.sent_messages[0]


def test_sms_fits_160_ascii_characters(sms_gateway):
    request_code()

    assert len(sms_gateway.sent_messages[0].encode("ascii")) <= 160


def test_redelivered_task_sends_no_second_sms(sms_gateway):
    request_code()

    send_sign_in_code(SignInCode.objects.get().pk)

    assert len(sms_gateway.sent_messages) == 1


def test_expired_code_is_not_sent(sms_gateway, clock):
    sign_in_code = SignInCode.objects.create(phone_e164=PHONE_E164)
    clock.shift(timedelta(minutes=10))

    send_sign_in_code(sign_in_code.pk)

    assert sms_gateway.sent_messages == []


@pytest.mark.parametrize(
    ("task", "model", "lifetime"),
    [
        (delete_expired_codes, SignInCode, timedelta(minutes=10)),
        (delete_old_code_requests, CodeRequest, timedelta(hours=24)),
    ],
)
def test_cleanup_deletes_only_expired_rows(clock, task, model, lifetime):
    request_code()
    clock.shift(lifetime)
    request_code()
    newest_row = model.objects.latest("created_at")

    task()

    assert list(model.objects.all()) == [newest_row]
