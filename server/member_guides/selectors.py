from uuid import UUID

from django.db.models import QuerySet

from accounts.models import Member
from catalogue.models import Guide
from core.errors import ApiError, ErrorCode
from member_guides.models import Progress, SavedGuide


def get_ever_published_guide(guide_id: UUID) -> Guide:
    """Ignores the current status, so that no write is lost while a guide is briefly a draft."""
    guides = Guide.objects.select_related("organisation").only(
        "title", "version", "organisation__name"
    )
    try:
        return guides.get(pk=guide_id, has_been_published=True)
    except Guide.DoesNotExist as error:
        detail = f"No guide with id={guide_id} has been published."
        raise ApiError(ErrorCode.GUIDE_NOT_FOUND, detail) from error


def get_progress_records(member: Member) -> QuerySet[Progress]:
    return member.progress_set.select_related("guide__organisation").order_by("-updated_at")


def get_saved_guides(member: Member) -> QuerySet[SavedGuide]:
    return member.savedguide_set.select_related("guide__organisation").order_by("-saved_at")
