"""Requesting and verifying sign-in codes."""

import logging
import secrets

from celery import current_app
from celery.exceptions import OperationalError
from django.db import transaction
from django.db.models import F

from accounts.codes import CODE_LIFETIME, get_valid_codes
from accounts.hashing import hash_code, hash_token
from accounts.models import Member, SessionToken, SignInCode
from accounts.rate_limits import record_code_request
from accounts.tasks import send_sign_in_code
from core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

# With kombu's defaults, publishing to a hung broker blocks the request indefinitely.
PUBLISH_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_timeout": 0.7, "socket_connect_timeout": 0.7}


def request_sign_in_code(*, phone_e164: str, client_ip: str) -> None:
    with transaction.atomic():
        code_request = record_code_request(phone_e164=phone_e164, client_ip=client_ip)
        sign_in_code = SignInCode.objects.create(phone_e164=phone_e164)
    try:
        enqueue_sms(sign_in_code)
    except OperationalError as error:
        logger.error("Publishing to the broker failed: %s", error)
        # No text will be sent, so the attempt must not count towards any limit.
        sign_in_code.delete()
        code_request.delete()
        raise ApiError(ErrorCode.SMS_UNAVAILABLE, "The task broker is unavailable.") from error


def enqueue_sms(sign_in_code: SignInCode) -> None:
    with current_app.connection_for_write(transport_options=PUBLISH_TRANSPORT_OPTIONS) as broker:
        send_sign_in_code.apply_async(
            (sign_in_code.pk,),
            producer=broker.Producer(),
            retry=False,
            expires=CODE_LIFETIME.seconds,
        )


def verify_sign_in_code(*, phone_e164: str, code: str) -> tuple[str, Member]:
    """Returns a new session token and its member, who is created at the first sign-in."""
    submitted_hash = hash_code(phone_e164, code)
    with transaction.atomic():
        valid_codes = get_valid_codes().filter(phone_e164=phone_e164)
        locked_codes = list(valid_codes.select_for_update().order_by("pk"))
        if not locked_codes:
            raise ApiError(ErrorCode.CODE_EXPIRED, "No valid code exists for phoneE164.")
        if any(secrets.compare_digest(row.code_hash, submitted_hash) for row in locked_codes):
            SignInCode.objects.filter(phone_e164=phone_e164).delete()
            return create_session(phone_e164)
        valid_codes.update(failed_attempt_count=F("failed_attempt_count") + 1)
    # Raised after the commit, or failed_attempt_count would be rolled back.
    raise ApiError(ErrorCode.CODE_INCORRECT, "code matches no valid code for phoneE164.")


@transaction.atomic
def create_session(phone_e164: str) -> tuple[str, Member]:
    member, _ = Member.objects.select_for_update().get_or_create(phone_e164=phone_e164)
    token = secrets.token_urlsafe(32)
    SessionToken.objects.create(token_hash=hash_token(token), member=member)
    return token, member
