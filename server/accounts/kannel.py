import httpx
from django.conf import settings

from accounts.sms import SmsDeliveryError

TIMEOUT_SECONDS = 10


class KannelSmsGateway:
    """Uses the POST form of Kannel's sendsms API, so that no URL holds a number or a code."""

    def send_sms(self, *, phone_e164: str, text: str, validity_minutes: int) -> None:
        headers = {
            "Content-Type": "text/plain",
            "X-Kannel-Username": settings.KANNEL_USERNAME,
            "X-Kannel-Password": settings.KANNEL_PASSWORD,
            "X-Kannel-From": settings.SMS_SENDER,
            "X-Kannel-To": phone_e164,
            "X-Kannel-Validity": str(validity_minutes),
        }
        try:
            response = httpx.post(
                settings.KANNEL_URL, content=text, headers=headers, timeout=TIMEOUT_SECONDS
            )
        except httpx.TransportError as error:
            message = f"Kannel request failed with {type(error).__name__}"
            # After a read timeout Kannel has the text, and a retry would replace its code.
            is_temporary = not isinstance(error, httpx.ReadTimeout)
            raise SmsDeliveryError(message, is_temporary=is_temporary) from error
        if response.status_code != httpx.codes.ACCEPTED:
            message = f"Kannel returned status {response.status_code}"
            raise SmsDeliveryError(message, is_temporary=response.is_server_error)
