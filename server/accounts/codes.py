"""The lifetime of a sign-in code."""

from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import SignInCode

CODE_LIFETIME_MINUTES = 10
CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)
MAX_FAILED_ATTEMPTS = 5


def get_valid_codes() -> QuerySet[SignInCode]:
    return SignInCode.objects.filter(
        created_at__gt=timezone.now() - CODE_LIFETIME,
        failed_attempt_count__lt=MAX_FAILED_ATTEMPTS,
    )
