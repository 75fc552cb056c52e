from dataclasses import dataclass
from uuid import UUID

from accounts.models import Member, SessionToken
from accounts.selectors.sessions import get_other_sessions


@dataclass(frozen=True)
class Account:
    member: Member
    other_session_count: int


def get_account(session: SessionToken) -> Account:
    return Account(session.member, get_other_sessions(session).count())


def is_account_open(*, member_id: UUID) -> bool:
    return Member.objects.filter(pk=member_id).exists()
