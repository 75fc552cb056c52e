import logging

from celery import current_task, shared_task
from django.db import OperationalError
from django.utils import timezone

from accounts.models import CodeRequest, SessionToken, SignInCode
from accounts.selectors.codes import CODE_LIFETIME
from accounts.selectors.rate_limits import DAILY_WINDOW
from accounts.selectors.sessions import SESSION_IDLE_TIMEOUT
from accounts.services.code_delivery import deliver_code
from accounts.sms import SmsDeliveryError, SmsFailure

logger = logging.getLogger(__name__)

RETRY_DELAY_SECONDS = 5


@shared_task(
    acks_late=True,
    autoretry_for=(OperationalError,),
    default_retry_delay=RETRY_DELAY_SECONDS,
    max_retries=CODE_LIFETIME.seconds // RETRY_DELAY_SECONDS,
)
def send_sign_in_code(sign_in_code_id: int) -> None:
    try:
        deliver_code(sign_in_code_id)
    except SmsDeliveryError as error:
        logger.error("SMS for sign_in_code_id=%s failed: %s", sign_in_code_id, error)
        if error.failure is SmsFailure.TEMPORARY:
            raise current_task.retry() from error


@shared_task
def delete_expired_codes() -> None:
    SignInCode.objects.filter(created_at__lte=timezone.now() - CODE_LIFETIME).delete()


@shared_task
def delete_old_code_requests() -> None:
    CodeRequest.objects.filter(created_at__lte=timezone.now() - DAILY_WINDOW).delete()


@shared_task
def delete_expired_sessions() -> None:
    SessionToken.objects.filter(
        last_used_on__lt=timezone.localdate() - SESSION_IDLE_TIMEOUT
    ).delete()
