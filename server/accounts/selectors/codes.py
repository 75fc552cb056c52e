from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import SignInCode

CODE_LIFETIME_MINUTES = 10
CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)
MAX_FAILED_ATTEMPTS = 5


def get_unexpired_codes() -> QuerySet[SignInCode]:
    return SignInCode.objects.filter(created_at__gt=timezone.now() - CODE_LIFETIME)


def get_verifiable_codes(phone_e164: str) -> QuerySet[SignInCode]:
    sent_codes = get_unexpired_codes().filter(phone_e164=phone_e164).exclude(code_hash="")
    return sent_codes.filter(failed_attempt_count__lt=MAX_FAILED_ATTEMPTS)


def find_sendable_code(sign_in_code_id: int) -> SignInCode | None:
    """Only a number's newest code is sendable, so that a backlog produces one SMS for it."""
    sign_in_code = get_unexpired_codes().filter(pk=sign_in_code_id, code_hash="").first()
    if sign_in_code is None:
        return None
    newer_codes = SignInCode.objects.filter(
        phone_e164=sign_in_code.phone_e164, pk__gt=sign_in_code_id
    )
    return None if newer_codes.exists() else sign_in_code
