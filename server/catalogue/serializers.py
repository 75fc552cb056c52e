from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from catalogue.models import (
    BANKING_TOPIC_SLUG,
    Guide,
    GuideStatus,
    ImageKind,
    Organisation,
    Platform,
    Step,
    TargetApp,
    Topic,
)
from catalogue.selectors import get_published_prerequisite_guides


class TopicSerializer(serializers.Serializer[Topic]):
    id = serializers.CharField(source="slug")
    name = serializers.CharField()
    pictureUrl = serializers.CharField(source="picture.url")
    sortOrder = serializers.IntegerField(source="sort_order")


class OrganisationSerializer(serializers.Serializer[Organisation]):
    id = serializers.CharField(source="slug")
    name = serializers.CharField()
    topicId = serializers.CharField(source="topic_id")
    logoUrl = serializers.CharField(source="logo.url")
    independenceNote = serializers.CharField(source="independence_note")


class HighlightSerializer(serializers.Serializer[Any]):
    x = serializers.FloatField()
    y = serializers.FloatField()
    w = serializers.FloatField()
    h = serializers.FloatField()


class BranchSerializer(serializers.Serializer[Step]):
    label = serializers.CharField(source="branch_label")  # type: ignore[assignment]
    stepIndex = serializers.IntegerField(source="branch_step_index", allow_null=True)
    guideId = serializers.UUIDField(source="branch_guide_id", allow_null=True)


class TargetAppSerializer(serializers.Serializer[TargetApp]):
    name = serializers.CharField()
    androidPackage = serializers.CharField(source="android_package", allow_blank=True)
    iosUrl = serializers.CharField(source="ios_url", allow_blank=True)


class StepSerializer(serializers.Serializer[Step]):
    id = serializers.UUIDField()
    guideId = serializers.UUIDField(source="guide_id")
    index = serializers.IntegerField()
    text = serializers.CharField()
    altText = serializers.CharField(source="alt_text")
    imageUrl = serializers.CharField(source="image.url")
    imageAlt = serializers.CharField(source="image_alt")
    imageWidth = serializers.IntegerField(source="image_width")
    imageHeight = serializers.IntegerField(source="image_height")
    imageKind = serializers.ChoiceField(ImageKind.choices, source="image_kind")
    highlight = HighlightSerializer(allow_null=True)
    passwordWarning = serializers.BooleanField(source="password_warning")
    linkUrl = serializers.SerializerMethodField("get_link_url")
    branch = serializers.SerializerMethodField()

    def get_link_url(self, step: Step) -> str | None:
        return step.link_url or None

    @extend_schema_field(BranchSerializer(allow_null=True))
    def get_branch(self, step: Step) -> dict[str, Any] | None:
        opens_published_guide = (
            step.branch_guide is not None and step.branch_guide.status == GuideStatus.PUBLISHED
        )
        if step.branch_step_index or opens_published_guide:
            return BranchSerializer(step).data
        return None


class GuideSummarySerializer(serializers.Serializer[Guide]):
    id = serializers.UUIDField()
    slug = serializers.CharField()
    title = serializers.CharField()
    summary = serializers.CharField()
    organisationId = serializers.CharField(source="organisation_id")
    topicId = serializers.CharField(source="organisation.topic_id")
    platform = serializers.ChoiceField(Platform.choices)
    section = serializers.CharField(allow_blank=True)
    sortOrder = serializers.IntegerField(source="sort_order")
    icon = serializers.CharField(allow_blank=True)
    prerequisites = serializers.ListField(child=serializers.CharField())
    keywords = serializers.ListField(child=serializers.CharField())
    stepCount = serializers.IntegerField(source="step_count")
    minutes = serializers.IntegerField()
    status = serializers.ChoiceField([GuideStatus.PUBLISHED.value])
    version = serializers.IntegerField()
    verifiedOn = serializers.DateField(source="verified_on", allow_null=True)
    updatedAt = serializers.DateTimeField(source="document_updated_at")


class GuideSerializer(GuideSummarySerializer):
    warningText = serializers.CharField(source="warning_text", allow_blank=True)
    helpText = serializers.CharField(source="help_text", allow_blank=True)
    helpPhoneNumber = serializers.CharField(source="help_phone_number", allow_blank=True)
    completionText = serializers.CharField(source="completion_text")
    prerequisiteGuideIds = serializers.SerializerMethodField("get_prerequisite_guide_ids")
    targetApp = serializers.SerializerMethodField("get_target_app")
    # Embedded, so that a guide opened from a link shows its notice before the catalogue loads.
    organisation = OrganisationSerializer()
    steps = StepSerializer(many=True)

    def get_prerequisite_guide_ids(self, guide: Guide) -> list[UUID]:
        return list(get_published_prerequisite_guides(guide).values_list("pk", flat=True))

    @extend_schema_field(TargetAppSerializer(allow_null=True))
    def get_target_app(self, guide: Guide) -> dict[str, Any] | None:
        if guide.target_app is None:
            return None
        target_app = TargetAppSerializer(guide.target_app).data
        if guide.organisation.topic_id == BANKING_TOPIC_SLUG:
            # Any iOS app can register a URL scheme, so the URL could open a fraudulent app.
            target_app["iosUrl"] = ""
        return target_app


class CatalogueSerializer(serializers.Serializer[Any]):
    topics = TopicSerializer(many=True)
    organisations = OrganisationSerializer(many=True)
    guides = GuideSummarySerializer(many=True)
