import logging
import secrets

from celery import current_task, shared_task
from django.db import OperationalError
from django.utils import timezone

from accounts.codes import CODE_LIFETIME, CODE_LIFETIME_MINUTES, get_valid_codes
from accounts.hashing import hash_code
from accounts.models import CodeRequest, SignInCode
from accounts.rate_limits import DAILY_WINDOW
from accounts.sms import SmsDeliveryError, get_sms_gateway

logger = logging.getLogger(__name__)

RETRY_DELAY_SECONDS = 5
# Kannel truncates after 160 characters and replaces those outside ASCII.
SMS_TEMPLATE = (
    "{code} is your Tapalong code. Type it into the app within {minutes} minutes. "
    "Never share it with anyone."
)


@shared_task(
    acks_late=True,
    autoretry_for=(OperationalError,),
    default_retry_delay=RETRY_DELAY_SECONDS,
    max_retries=CODE_LIFETIME.seconds // RETRY_DELAY_SECONDS,
)
def send_sign_in_code(sign_in_code_id: int) -> None:
    """Generates the code here rather than receiving it, so that it is never in the broker."""
    unsent_codes = get_valid_codes().filter(pk=sign_in_code_id, is_sent=False)
    phone_e164 = unsent_codes.values_list("phone_e164", flat=True).first()
    if phone_e164 is None:
        return

    code = f"{secrets.randbelow(1_000_000):06d}"
    unsent_codes.update(code_hash=hash_code(phone_e164, code))
    try:
        get_sms_gateway().send_sms(
            phone_e164=phone_e164,
            text=SMS_TEMPLATE.format(code=code, minutes=CODE_LIFETIME_MINUTES),
            validity_minutes=CODE_LIFETIME_MINUTES,
        )
    except SmsDeliveryError as error:
        logger.error("SMS for sign_in_code_id=%s failed: %s", sign_in_code_id, error)
        if error.is_temporary:
            raise current_task.retry() from error
    else:
        unsent_codes.update(is_sent=True)


@shared_task
def delete_expired_codes() -> None:
    SignInCode.objects.filter(created_at__lte=timezone.now() - CODE_LIFETIME).delete()


@shared_task
def delete_old_code_requests() -> None:
    CodeRequest.objects.filter(created_at__lte=timezone.now() - DAILY_WINDOW).delete()
