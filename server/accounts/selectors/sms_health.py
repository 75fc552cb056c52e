from datetime import timedelta

from django.conf import settings
from django.utils import timezone

from accounts.models import SmsStatus
from accounts.selectors.rate_limits import get_global_sms_limit
from core.errors import ApiError, ErrorCode

MAX_SEND_DELAY = timedelta(seconds=15)


def check_sms_health() -> None:
    """Raises a 503 if codes are not being sent, whether the broker, worker or gateway failed."""
    overdue_status = SmsStatus.objects.filter(
        unsent_since__lte=timezone.now() - MAX_SEND_DELAY
    ).first()
    if overdue_status:
        detail = f"No SMS was sent since the code request at {overdue_status.unsent_since}."
        raise ApiError(ErrorCode.SMS_UNAVAILABLE, detail)
    if get_global_sms_limit().is_reached():
        detail = f"SMS_DAILY_LIMIT={settings.SMS_DAILY_LIMIT} is reached."
        raise ApiError(ErrorCode.SMS_UNAVAILABLE, detail)
