from typing import Any

from rest_framework import serializers

from catalogue.models import MAX_STEP_COUNT
from usage_statistics.models import EventName


class UsageEventSerializer(serializers.Serializer[Any]):
    name = serializers.ChoiceField(EventName.choices)
    guideId = serializers.UUIDField(source="guide_id", required=False)
    stepIndex = serializers.IntegerField(
        source="step_index", required=False, min_value=1, max_value=MAX_STEP_COUNT
    )
    at = serializers.DateTimeField()
