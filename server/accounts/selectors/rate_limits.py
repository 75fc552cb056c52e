"""Limits on sending sign-in codes, counted in PostgreSQL so that they are exact."""

import math
from dataclasses import dataclass
from datetime import timedelta

from django.conf import settings
from django.db.models import QuerySet
from django.utils import timezone

from accounts.hashing import hash_rate_limit_key
from accounts.models import CodeRequest, SignInCode
from core.errors import ErrorCode

RESEND_COOLDOWN = timedelta(seconds=30)
HOURLY_WINDOW = timedelta(hours=1)
DAILY_WINDOW = timedelta(hours=24)
DAILY_LIMIT_PER_NUMBER = 10
DAILY_LIMIT_RATIO_PER_IP = 0.25


@dataclass(frozen=True)
class RateLimit:
    """Allows `max_count` of `records` in any period of length `window`."""

    records: QuerySet[CodeRequest] | QuerySet[SignInCode]
    max_count: int
    window: timedelta
    error_code: ErrorCode = ErrorCode.RATE_LIMITED

    def get_wait_seconds(self) -> int:
        """Returns the time until the limit allows another record, or 0 if it does now."""
        window_start = timezone.now() - self.window
        recent_records = self.records.filter(created_at__gt=window_start).order_by("-created_at")
        blocking_record = recent_records[self.max_count - 1 :].first()
        if blocking_record is None:
            return 0
        return math.ceil((blocking_record.created_at - window_start).total_seconds())

    def is_reached(self) -> bool:
        return self.get_wait_seconds() > 0


def get_resend_limit(phone_e164: str) -> RateLimit:
    """Counts unused codes, whether or not they were sent."""
    codes = SignInCode.objects.filter(phone_e164=phone_e164)
    return RateLimit(codes, 1, RESEND_COOLDOWN, ErrorCode.RESEND_COOLDOWN_ACTIVE)


def get_global_sms_limit() -> RateLimit:
    return RateLimit(CodeRequest.objects.all(), settings.SMS_DAILY_LIMIT, DAILY_WINDOW)


def get_sms_limits(sign_in_code: SignInCode) -> list[RateLimit]:
    """Returns the limits that sending `sign_in_code` would count towards."""
    phone_hash = hash_rate_limit_key(sign_in_code.phone_e164)
    number_requests = CodeRequest.objects.filter(phone_hash=phone_hash)
    ip_requests = CodeRequest.objects.filter(client_ip_hash=sign_in_code.client_ip_hash)
    daily_limit_per_ip = max(1, int(settings.SMS_DAILY_LIMIT * DAILY_LIMIT_RATIO_PER_IP))
    limits = [
        RateLimit(number_requests, DAILY_LIMIT_PER_NUMBER, DAILY_WINDOW),
        RateLimit(ip_requests, daily_limit_per_ip, DAILY_WINDOW),
        get_global_sms_limit(),
    ]
    if hourly_limit_per_ip := settings.SMS_HOURLY_LIMIT_PER_ADDRESS:
        limits.append(RateLimit(ip_requests, hourly_limit_per_ip, HOURLY_WINDOW))
    return limits
