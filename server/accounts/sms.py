"""The interface through which the server sends text messages."""

from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string


class SmsDeliveryError(Exception):
    """The message must not contain the recipient or the text, because it is logged."""

    def __init__(self, message: str, *, is_temporary: bool) -> None:
        super().__init__(message)
        self.is_temporary = is_temporary


class SmsGateway(Protocol):
    def send_sms(self, *, phone_e164: str, text: str, validity_minutes: int) -> None:
        """Raises SmsDeliveryError unless the gateway accepts the message."""


def get_sms_gateway() -> SmsGateway:
    gateway: SmsGateway = import_string(settings.SMS_GATEWAY_CLASS)()
    return gateway
