import pytest

from accounts.kannel import KannelSmsGateway
from accounts.sms import SmsDeliveryError
from tests.helpers import PHONE_E164


@pytest.fixture(autouse=True)
def kannel_server(http_server, settings):
    settings.KANNEL_URL = f"{http_server.url}/cgi-bin/sendsms"
    http_server.status_code = 202
    return http_server


def send_message():
    KannelSmsGateway().send_sms(phone_e164=PHONE_E164, text="Hello", validity_minutes=10)


def test_posts_recipient_and_text_outside_url(kannel_server):
    send_message()

    [request] = kannel_server.requests
    assert request.path == "/cgi-bin/sendsms"
    assert (request.headers["X-Kannel-To"], request.body) == (PHONE_E164, "Hello")


@pytest.mark.parametrize(
    ("status_code", "is_temporary"),
    [(200, False), (400, False), (403, False), (404, False), (500, True), (503, True)],
)
def test_classifies_failure_by_status(kannel_server, status_code, is_temporary):
    kannel_server.status_code = status_code

    with pytest.raises(SmsDeliveryError) as raised:
        send_message()

    assert raised.value.is_temporary is is_temporary


def test_refused_connection_is_temporary(kannel_server):
    kannel_server.server_close()

    with pytest.raises(SmsDeliveryError) as raised:
        send_message()

    assert raised.value.is_temporary


def test_read_timeout_is_not_retried(kannel_server, monkeypatch):
    monkeypatch.setattr("accounts.kannel.TIMEOUT_SECONDS", 0.5)
    kannel_server.response_body, kannel_server.delay_per_byte_seconds = "OK", 2

    with pytest.raises(SmsDeliveryError) as raised:
        send_message()

    assert not raised.value.is_temporary
