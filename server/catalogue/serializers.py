from typing import Any

from rest_framework import serializers

from catalogue.models import Guide, GuideStatus, ImageKind, Organisation, Platform, Step, Topic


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

    def get_link_url(self, step: Step) -> str | None:
        return step.link_url or None


# Fields whose values repeat between guides are adjacent, because that compresses better.
class GuideSummarySerializer(serializers.Serializer[Guide]):
    id = serializers.UUIDField()
    status = serializers.ChoiceField([GuideStatus.PUBLISHED.value])
    version = serializers.IntegerField()
    verifiedOn = serializers.DateField(source="verified_on", allow_null=True)
    platform = serializers.ChoiceField(Platform.choices)
    topicId = serializers.CharField(source="organisation.topic_id")
    organisationId = serializers.CharField(source="organisation_id")
    slug = serializers.CharField()
    title = serializers.CharField()
    summary = serializers.CharField()
    prerequisites = serializers.ListField(child=serializers.CharField())
    keywords = serializers.ListField(child=serializers.CharField())
    stepCount = serializers.IntegerField(source="step_count")
    minutes = serializers.IntegerField()
    updatedAt = serializers.DateTimeField(source="updated_at")


class GuideSerializer(GuideSummarySerializer):
    completionText = serializers.CharField(source="completion_text")
    # Embedded, so that a guide opened from a link shows its notice before the catalogue loads.
    organisation = OrganisationSerializer()
    steps = StepSerializer(many=True)


class CatalogueSerializer(serializers.Serializer[Any]):
    topics = TopicSerializer(many=True)
    organisations = OrganisationSerializer(many=True)
    guides = GuideSummarySerializer(many=True)
