import pytest

from accounts.kannel import KannelSmsGateway
from accounts.sms import SmsDeliveryError, SmsFailure
from tests.helpers import PHONE_E164


@pytest.fixture(autouse=True)
def kannel_server(http_server, settings):
    settings.KANNEL_URL = f"{http_server.url}/cgi-bin/sendsms"
    http_server.status_code = 202
    return http_server


def send_message():
    KannelSmsGateway().send_sms(phone_e164=PHONE_E164, text="Hello", validity_minutes=10)


def get_send_failure():
    with pytest.raises(SmsDeliveryError) as exception_info:
        send_message()
    return exception_info.value.failure


def test_posts_recipient_and_text_outside_url(kannel_server):
    send_message()

    [request] = kannel_server.requests
    assert request.path == "/cgi-bin/sendsms"
    assert (request.headers["X-Kannel-To"], request.body) == (PHONE_E164, "Hello")


@pytest.mark.parametrize("status_code", [200, 400, 403, 404])
def test_unexpected_status_is_permanent_failure(kannel_server, status_code):
    kannel_server.status_code = status_code

    assert get_send_failure() is SmsFailure.PERMANENT


@pytest.mark.parametrize("status_code", [500, 503])
def test_server_error_is_temporary_failure(kannel_server, status_code):
    kannel_server.status_code = status_code

    assert get_send_failure() is SmsFailure.TEMPORARY


def test_refused_connection_is_temporary_failure(kannel_server):
    kannel_server.server_close()

    assert get_send_failure() is SmsFailure.TEMPORARY


def test_read_timeout_is_unconfirmed(kannel_server, monkeypatch):
    monkeypatch.setattr("accounts.kannel.TIMEOUT_SECONDS", 0.5)
    kannel_server.response_body, kannel_server.delay_per_byte_seconds = "OK", 2

    assert get_send_failure() is SmsFailure.UNCONFIRMED


def test_queued_message_is_unconfirmed(kannel_server):
    kannel_server.response_body = "3: Queued for later delivery"

    assert get_send_failure() is SmsFailure.UNCONFIRMED
