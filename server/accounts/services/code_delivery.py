"""Generates and sends a requested code. Runs in the worker, so no code is ever in the broker."""

import logging
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from django.conf import settings
from django.db import transaction

from accounts.hashing import hash_code, hash_rate_limit_key
from accounts.models import CodeRequest, SignInCode, SmsStatus
from accounts.selectors.codes import CODE_LIFETIME_MINUTES, find_sendable_code
from accounts.selectors.rate_limits import get_global_sms_limit, get_sms_limits
from accounts.sms import SmsDeliveryError, SmsFailure, get_sms_gateway

logger = logging.getLogger(__name__)

# Kannel truncates after 160 characters and replaces those outside ASCII.
SMS_TEMPLATE = (
    "{code} is your Tapalong code. Type it into the app within {minutes} minutes. "
    "Never share it with anyone."
)


@contextmanager
def lock_sms_status() -> Iterator[SmsStatus]:
    """Opens a transaction under one lock for all numbers, because some limits span numbers."""
    with transaction.atomic():
        sms_status, _ = SmsStatus.objects.select_for_update().get_or_create(pk=1)
        yield sms_status


def deliver_code(sign_in_code_id: int) -> None:
    """Raises SmsDeliveryError. A code that was not sent is left unverifiable and uncounted."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    with lock_sms_status():
        sign_in_code = find_sendable_code(sign_in_code_id)
        if sign_in_code is None:
            return
        # Queued codes are not counted, so a limit may have been reached since the request.
        if any(limit.is_reached() for limit in get_sms_limits(sign_in_code)):
            logger.warning("SMS for sign_in_code_id=%s exceeds a rate limit", sign_in_code_id)
            return
        set_code_hash(sign_in_code, hash_code(sign_in_code.phone_e164, code))
        code_request = CodeRequest.objects.create(
            phone_hash=hash_rate_limit_key(sign_in_code.phone_e164),
            client_ip_hash=sign_in_code.client_ip_hash,
        )
        if get_global_sms_limit().is_reached():
            logger.error("SMS_DAILY_LIMIT=%s is reached", settings.SMS_DAILY_LIMIT)

    try:
        get_sms_gateway().send_sms(
            phone_e164=sign_in_code.phone_e164,
            text=SMS_TEMPLATE.format(code=code, minutes=CODE_LIFETIME_MINUTES),
            validity_minutes=CODE_LIFETIME_MINUTES,
        )
    except SmsDeliveryError as error:
        if error.failure is not SmsFailure.UNCONFIRMED:
            set_code_hash(sign_in_code, "")
            code_request.delete()
        raise
    SmsStatus.objects.update(unsent_since=None)


def set_code_hash(sign_in_code: SignInCode, code_hash: str) -> None:
    # Not `save`, which would recreate a row that a concurrent sign-in has deleted.
    SignInCode.objects.filter(pk=sign_in_code.pk).update(code_hash=code_hash)
