import re

from accounts.sms import SmsDeliveryError


class FakeSmsGateway:
    """The server instantiates a gateway for each SMS, so the state is in class attributes."""

    # Includes the messages whose call raised one of `queued_errors`.
    attempted_messages = []
    sent_messages = []
    queued_errors = []

    def send_sms(self, *, phone_e164, text, validity_minutes):
        self.attempted_messages.append(text)
        if self.queued_errors:
            raise self.queued_errors.pop(0)
        self.sent_messages.append(text)

    @classmethod
    def queue_failure(cls, failure):
        cls.queued_errors.append(SmsDeliveryError(f"Fake {failure.name} failure", failure))

    @classmethod
    def get_last_code(cls):
        return re.search(r"[0-9]{6}", cls.attempted_messages[-1])[0]

    @classmethod
    def get_incorrect_code(cls):
        all_text = "".join(cls.attempted_messages)
        return next(code for code in ("000000", "111111", "222222") if code not in all_text)
