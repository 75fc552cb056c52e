from typing import Any

from rest_framework import serializers

from assistant.services import GuideSuggestion
from catalogue.models import MAX_GUIDE_VERSION

MAX_QUERY_LENGTH = 300


class QuerySerializer(serializers.Serializer[Any]):
    text = serializers.CharField(max_length=MAX_QUERY_LENGTH)


class GuideSuggestionSerializer(serializers.Serializer[GuideSuggestion]):
    guideId = serializers.UUIDField(source="guide_id")
    reason = serializers.CharField(help_text="The guide's summary.")
    candidateGuideIds = serializers.ListField(
        source="candidate_guide_ids",
        child=serializers.UUIDField(),
        help_text="Every guide with this title that suits the bank, phone or app named, if any.",
    )
    isOrganisationNamed = serializers.BooleanField(source="is_organisation_named")


class SuggestionListSerializer(serializers.Serializer[Any]):
    suggestions = GuideSuggestionSerializer(many=True)


class StepReferenceSerializer(serializers.Serializer[Any]):
    stepId = serializers.UUIDField(source="step_id")
    guideVersion = serializers.IntegerField(
        source="guide_version", min_value=1, max_value=MAX_GUIDE_VERSION
    )


class ExplanationSerializer(serializers.Serializer[Any]):
    text = serializers.CharField(allow_null=True)
