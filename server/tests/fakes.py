"""The server instantiates these by class path, so their state is on the class."""

import re


class FakeSmsGateway:
    sent_texts = []
    queued_errors = []

    def send_sms(self, *, phone_e164, text, validity_minutes):
        if self.queued_errors:
            raise self.queued_errors.pop(0)
        self.sent_texts.append(text)

    @classmethod
    def get_last_code(cls):
        return re.search(r"[0-9]{6}", cls.sent_texts[-1])[0]

    @classmethod
    def get_incorrect_code(cls):
        return next(
            code for code in ("000000", "111111", "222222") if code not in "".join(cls.sent_texts)
        )


class FakeAssistant:
    guide_slugs = []
    rewording = None
    error = None
    received_texts = []

    def find_guide_slugs(self, query):
        self.record_call(query)
        return self.guide_slugs

    def explain_step(self, step_text, *, timeout_seconds):
        self.record_call(step_text)
        return self.rewording

    def record_call(self, text):
        self.received_texts.append(text)
        if self.error:
            raise self.error
