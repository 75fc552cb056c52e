from typing import Any

from rest_framework import serializers

from catalogue.models import MAX_GUIDE_VERSION, MAX_STEP_COUNT
from member_guides.models import ProgressState


class BaseProgressSerializer(serializers.Serializer[Any]):
    guideVersion = serializers.IntegerField(
        source="guide_version", min_value=1, max_value=MAX_GUIDE_VERSION
    )
    currentStep = serializers.IntegerField(
        source="current_step", min_value=1, max_value=MAX_STEP_COUNT
    )
    state = serializers.ChoiceField(ProgressState.choices)
    updatedAt = serializers.DateTimeField(source="updated_at")


class ProgressUpdateSerializer(BaseProgressSerializer):
    baseUpdatedAt = serializers.DateTimeField(
        source="base_updated_at",
        required=False,
        allow_null=True,
        help_text="`updatedAt` of the server's record as the device knew it before this change.",
    )
    restartAgeMs = serializers.IntegerField(
        source="restart_age_ms",
        min_value=0,
        required=False,
        allow_null=True,
        help_text="Milliseconds since the restart that this change includes.",
    )


class GuideReferenceSerializer(serializers.Serializer[Any]):
    """Enough to list a guide that is no longer in the catalogue."""

    guideId = serializers.UUIDField(source="guide_id")
    guideTitle = serializers.CharField(source="guide.title")
    organisationName = serializers.CharField(source="guide.organisation.name")


class ProgressSerializer(GuideReferenceSerializer, BaseProgressSerializer):
    """The stored progress of one guide."""


class SavedGuideSerializer(GuideReferenceSerializer):
    """One saved guide."""

    savedAt = serializers.DateTimeField(source="saved_at")


class FeedbackSerializer(serializers.Serializer[Any]):
    guideId = serializers.UUIDField(source="guide_id")
    helpful = serializers.BooleanField()
