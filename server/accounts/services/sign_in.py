"""Requesting and verifying sign-in codes."""

import logging
import secrets

from celery import current_app
from celery.exceptions import OperationalError
from django.db import transaction
from django.db.models import F

from accounts.hashing import hash_code, hash_rate_limit_key
from accounts.models import SessionToken, SignInCode
from accounts.selectors.codes import CODE_LIFETIME, get_verifiable_codes
from accounts.selectors.rate_limits import RateLimit, get_resend_limit, get_sms_limits
from accounts.services.code_delivery import lock_sms_status
from accounts.services.sessions import create_session
from accounts.tasks import send_sign_in_code
from core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

# With kombu's defaults, publishing to a hung broker blocks the request indefinitely.
PUBLISH_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_timeout": 0.7, "socket_connect_timeout": 0.7}


def request_sign_in_code(*, phone_e164: str, client_ip: str) -> None:
    with lock_sms_status() as sms_status:
        sign_in_code = SignInCode(
            phone_e164=phone_e164, client_ip_hash=hash_rate_limit_key(client_ip)
        )
        enforce_limits([get_resend_limit(phone_e164), *get_sms_limits(sign_in_code)])
        sign_in_code.save()
        if sms_status.unsent_since is None:
            sms_status.unsent_since = sign_in_code.created_at
            sms_status.save()
    try:
        enqueue_sms(sign_in_code)
    except OperationalError as error:
        logger.error("Publishing to the broker failed: %s", error)
        # A request that is answered with an error must not start the resend cooldown.
        sign_in_code.delete()
        raise ApiError(ErrorCode.SMS_UNAVAILABLE, "The task broker is unavailable.") from error


def enforce_limits(limits: list[RateLimit]) -> None:
    """Raises a 429 for the limit with the longest wait, so that Retry-After covers them all."""
    limit = max(limits, key=RateLimit.get_wait_seconds)
    if wait_seconds := limit.get_wait_seconds():
        detail = (
            f"The limit of {limit.max_count} in {limit.window.total_seconds():.0f} s is reached."
        )
        raise ApiError(limit.error_code, detail, retry_after_seconds=wait_seconds)


def enqueue_sms(sign_in_code: SignInCode) -> None:
    with current_app.connection_for_write(transport_options=PUBLISH_TRANSPORT_OPTIONS) as broker:
        send_sign_in_code.apply_async(
            (sign_in_code.pk,),
            producer=broker.Producer(),
            retry=False,
            expires=CODE_LIFETIME.seconds,
        )


def verify_sign_in_code(*, phone_e164: str, code: str) -> tuple[str, SessionToken]:
    """Returns a new token and its session."""
    submitted_hash = hash_code(phone_e164, code)
    verifiable_codes = get_verifiable_codes(phone_e164)
    with transaction.atomic():
        locked_codes = verifiable_codes.select_for_update().order_by("pk")
        if any(secrets.compare_digest(row.code_hash, submitted_hash) for row in locked_codes):
            SignInCode.objects.filter(phone_e164=phone_e164).delete()
            return create_session(phone_e164)
        verifiable_codes.update(failed_attempt_count=F("failed_attempt_count") + 1)
        has_attempts_remaining = verifiable_codes.exists()
    # Raised after the commit, or failed_attempt_count would be rolled back.
    if has_attempts_remaining:
        raise ApiError(ErrorCode.CODE_INCORRECT, "code matches no valid code for phoneE164.")
    raise ApiError(ErrorCode.CODE_EXPIRED, "No valid code exists for phoneE164.")
