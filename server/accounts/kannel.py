import httpx
from django.conf import settings

from accounts.sms import SmsDeliveryError, SmsFailure

TIMEOUT_SECONDS = 10
QUEUED_RESPONSE_BODY = "3: Queued for later delivery"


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
        except (httpx.ReadTimeout, httpx.ReadError, httpx.RemoteProtocolError) as error:
            message = f"Kannel response failed with {type(error).__name__}"
            raise SmsDeliveryError(message, SmsFailure.UNCONFIRMED) from error
        except httpx.TransportError as error:
            message = f"Kannel request failed with {type(error).__name__}"
            raise SmsDeliveryError(message, SmsFailure.TEMPORARY) from error
        if response.status_code != httpx.codes.ACCEPTED:
            failure = SmsFailure.TEMPORARY if response.is_server_error else SmsFailure.PERMANENT
            raise SmsDeliveryError(f"Kannel returned status {response.status_code}", failure)
        if response.text == QUEUED_RESPONSE_BODY:
            message = "Kannel queued the SMS, because it has no carrier connection"
            raise SmsDeliveryError(message, SmsFailure.UNCONFIRMED)
