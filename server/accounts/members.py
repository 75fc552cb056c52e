"""Writes to a member's account."""

from collections.abc import Iterator
from contextlib import contextmanager

from django.db import transaction

from accounts.models import Member, SignInCode
from core.errors import ApiError, ErrorCode


class MemberDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.NOT_AUTHENTICATED, "The member has been deleted.")


@contextmanager
def lock_member(member: Member) -> Iterator[None]:
    """Opens a transaction that is serialised with the member's other writes and deletion."""
    with transaction.atomic():
        if not Member.objects.select_for_update().filter(pk=member.pk).exists():
            raise MemberDeletedError
        yield


def update_member(member: Member, field_values: dict[str, object]) -> Member:
    with lock_member(member):
        members = Member.objects.filter(pk=member.pk)
        members.update(**field_values)
        return members.get()


@transaction.atomic
def delete_member(member: Member) -> None:
    """Deletes the member and, by cascade, their tokens, progress, saved guides and feedback."""
    # Codes before the member: verification locks them in that order, so the two cannot deadlock.
    SignInCode.objects.filter(phone_e164=member.phone_e164).delete()
    with lock_member(member):
        member.delete()
