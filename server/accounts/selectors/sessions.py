from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from accounts.hashing import hash_token
from accounts.models import SessionToken

SESSION_IDLE_TIMEOUT = timedelta(days=365)


def get_active_sessions() -> QuerySet[SessionToken]:
    return SessionToken.objects.filter(
        last_used_on__gte=timezone.localdate() - SESSION_IDLE_TIMEOUT
    )


def find_session(*, token: str) -> SessionToken | None:
    return get_active_sessions().select_related("member").filter(pk=hash_token(token)).first()


def get_other_sessions(session: SessionToken) -> QuerySet[SessionToken]:
    return get_active_sessions().filter(member=session.member).exclude(pk=session.pk)
