"""Limits on sending sign-in codes, counted in PostgreSQL so that they are exact."""

import math
from datetime import timedelta

from django.conf import settings
from django.db import connection
from django.db.models import QuerySet
from django.utils import timezone

from accounts.hashing import hash_rate_limit_key
from accounts.models import CodeRequest, SignInCode
from core.errors import ApiError, ErrorCode

RESEND_COOLDOWN = timedelta(seconds=30)
HOURLY_WINDOW = timedelta(hours=1)
DAILY_WINDOW = timedelta(hours=24)
DAILY_LIMIT_PER_NUMBER = 10
ADVISORY_LOCK_KEY = 1


def record_code_request(*, phone_e164: str, client_ip: str) -> CodeRequest:
    """Counts one request, or raises a 429. Must be called inside a transaction."""
    # One lock for all numbers, because the address and daily limits span numbers.
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s)", [ADVISORY_LOCK_KEY])

    phone_hash = hash_rate_limit_key(phone_e164)
    address_hash = hash_rate_limit_key(client_ip)
    unused_codes = SignInCode.objects.filter(phone_e164=phone_e164)
    requests = CodeRequest.objects.all()

    enforce_limit(unused_codes, 1, RESEND_COOLDOWN, ErrorCode.RESEND_COOLDOWN_ACTIVE)
    enforce_limit(requests.filter(phone_hash=phone_hash), DAILY_LIMIT_PER_NUMBER, DAILY_WINDOW)
    if address_limit := settings.SMS_HOURLY_LIMIT_PER_ADDRESS:
        enforce_limit(requests.filter(address_hash=address_hash), address_limit, HOURLY_WINDOW)
    enforce_limit(requests, settings.SMS_DAILY_LIMIT, DAILY_WINDOW)

    return CodeRequest.objects.create(phone_hash=phone_hash, address_hash=address_hash)


def enforce_limit(
    records: QuerySet[CodeRequest] | QuerySet[SignInCode],
    limit: int,
    window: timedelta,
    error_code: ErrorCode = ErrorCode.RATE_LIMITED,
) -> None:
    now = timezone.now()
    recent_records = records.filter(created_at__gt=now - window)
    if recent_records.count() < limit:
        return
    oldest_created_at = min(recent_records.values_list("created_at", flat=True), default=now)
    raise ApiError(
        error_code,
        f"The limit of {limit} in {window.total_seconds():.0f} seconds is reached.",
        retry_after_seconds=math.ceil((oldest_created_at + window - now).total_seconds()),
    )
