"""The interface through which the server sends text messages."""

from enum import Enum, auto
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string


class SmsFailure(Enum):
    # The SMS was not sent, and a retry may succeed.
    TEMPORARY = auto()
    # The SMS was not sent, and a retry would fail too.
    PERMANENT = auto()
    # The gateway may have the SMS, so it may still be delivered.
    UNCONFIRMED = auto()


class SmsDeliveryError(Exception):
    """`message` is logged, so it must not contain the recipient or the text."""

    def __init__(self, message: str, failure: SmsFailure) -> None:
        super().__init__(message)
        self.failure = failure


class SmsGateway(Protocol):
    def send_sms(self, *, phone_e164: str, text: str, validity_minutes: int) -> None:
        """Raises SmsDeliveryError unless the gateway confirms that it is sending the SMS."""


def get_sms_gateway() -> SmsGateway:
    gateway: SmsGateway = import_string(settings.SMS_GATEWAY_CLASS)()
    return gateway
