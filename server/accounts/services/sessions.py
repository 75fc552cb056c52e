import secrets

from django.db import transaction
from django.utils import timezone

from accounts.hashing import hash_token
from accounts.models import Member, SessionToken
from accounts.selectors.sessions import get_other_sessions


@transaction.atomic
def create_session(phone_e164: str) -> tuple[str, SessionToken]:
    """Returns a new token and its session. The first sign-in creates the member."""
    member, _ = Member.objects.select_for_update().get_or_create(phone_e164=phone_e164)
    token = secrets.token_urlsafe(32)
    return token, SessionToken.objects.create(token_hash=hash_token(token), member=member)


def record_session_use(session: SessionToken) -> None:
    today = timezone.localdate()
    if session.last_used_on < today:
        SessionToken.objects.filter(pk=session.pk).update(last_used_on=today)


def revoke_session(session: SessionToken) -> None:
    session.delete()


def revoke_other_sessions(session: SessionToken) -> None:
    get_other_sessions(session).delete()
