from collections.abc import Iterator
from contextlib import contextmanager

from django.db import transaction

from accounts.models import Member, SignInCode
from accounts.services.changes import Change, accept_change
from core.errors import ApiError, ErrorCode


@contextmanager
def lock_member(member: Member) -> Iterator[None]:
    """Opens a transaction that is serialised with the member's other writes and deletion."""
    with transaction.atomic():
        if not Member.objects.select_for_update().filter(pk=member.pk).exists():
            raise ApiError(ErrorCode.NOT_AUTHENTICATED, f"No member has id={member.pk}.")
        yield


def update_settings(*, change: Change, field_values: dict[str, object]) -> None:
    """Updates `change.member` in place. Each setting is accepted or ignored separately."""
    member = change.member
    with lock_member(member):
        member.refresh_from_db()
        for field_name, value in field_values.items():
            if accept_change(change, f"setting:{field_name}"):
                setattr(member, field_name, value)
        member.save()


@transaction.atomic
def delete_member(member: Member) -> None:
    """Deletes the member, their sign-in codes and, by cascade, every row that refers to them."""
    # `verify_sign_in_code` also locks the codes before the member, so the two cannot deadlock.
    SignInCode.objects.filter(phone_e164=member.phone_e164).delete()
    with lock_member(member):
        member.delete()
