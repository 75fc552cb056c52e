from typing import Any

from rest_framework import serializers

from catalogue.models import MAX_GUIDE_VERSION, MAX_STEP_COUNT
from member_guides.models import ProgressState


class ProgressUpdateSerializer(serializers.Serializer[Any]):
    guideVersion = serializers.IntegerField(
        source="guide_version", min_value=1, max_value=MAX_GUIDE_VERSION
    )
    currentStep = serializers.IntegerField(
        source="current_step", min_value=1, max_value=MAX_STEP_COUNT
    )
    state = serializers.ChoiceField(ProgressState.choices)
    updatedAt = serializers.DateTimeField(source="updated_at")


class ProgressSerializer(ProgressUpdateSerializer):
    guideId = serializers.UUIDField(source="guide_id")
    guideTitle = serializers.CharField(source="guide.title")


class SavedGuideSerializer(serializers.Serializer[Any]):
    guideId = serializers.UUIDField(source="guide_id")
    guideTitle = serializers.CharField(source="guide.title")
    savedAt = serializers.DateTimeField(source="saved_at")


class FeedbackSerializer(serializers.Serializer[Any]):
    guideId = serializers.UUIDField(source="guide_id")
    helpful = serializers.BooleanField()
