from collections import deque

recorded_messages: deque[dict[str, str]] = deque(maxlen=200)


class RecordingSmsGateway:
    def send_sms(self, *, phone_e164: str, text: str, validity_minutes: int) -> None:
        recorded_messages.appendleft({"to": phone_e164, "text": text})
        print(f"SMS to {phone_e164}: {text}", flush=True)
