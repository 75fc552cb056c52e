"""The YAML files of a content directory, as serializers that map them to model fields."""

from collections.abc import Mapping
from typing import Any

from rest_framework import serializers

from catalogue.models import DEFAULT_GUIDE_SORT_ORDER, ImageKind, Platform
from catalogue.sentences import has_sentence_ending
from catalogue.serializers import HighlightSerializer

FORMAT_VERSION = 1


class StrictSerializer(serializers.Serializer[Any]):
    """Rejects unknown keys, so that a misspelt `passwordWarning` is not silently dropped."""

    def to_internal_value(self, data: object) -> object:
        if isinstance(data, Mapping) and (unknown_keys := data.keys() - self.fields.keys()):
            raise serializers.ValidationError({key: ["Unknown field."] for key in unknown_keys})
        return super().to_internal_value(data)


class VersionedFileSerializer(StrictSerializer):
    formatVersion = serializers.ChoiceField([FORMAT_VERSION])


class TextListField(serializers.ListField):
    child = serializers.CharField()


class TopicEntrySerializer(StrictSerializer):
    slug = serializers.SlugField()
    name = serializers.CharField()
    sortOrder = serializers.IntegerField(source="sort_order")
    picture = serializers.CharField()


class TopicsFileSerializer(VersionedFileSerializer):
    topics = TopicEntrySerializer(many=True)


class OrganisationEntrySerializer(StrictSerializer):
    slug = serializers.SlugField()
    name = serializers.CharField()
    topic = serializers.SlugField(source="topic_id")
    logo = serializers.CharField()
    independenceNote = serializers.CharField(source="independence_note")


class OrganisationsFileSerializer(VersionedFileSerializer):
    organisations = OrganisationEntrySerializer(many=True)


class AppEntrySerializer(StrictSerializer):
    slug = serializers.SlugField()
    name = serializers.CharField()
    androidPackage = serializers.CharField(source="android_package", default="")
    iosUrl = serializers.CharField(source="ios_url", default="")


class AppsFileSerializer(VersionedFileSerializer):
    apps = AppEntrySerializer(many=True)


class BranchEntrySerializer(StrictSerializer):
    label = serializers.CharField()  # type: ignore[assignment]
    stepIndex = serializers.IntegerField(source="step_index", default=None)
    guide = serializers.SlugField(default=None)


class HighlightEntrySerializer(StrictSerializer, HighlightSerializer):
    pass


class StepEntrySerializer(StrictSerializer):
    text = serializers.CharField()
    altText = serializers.CharField(source="alt_text")
    image = serializers.CharField()
    imageAlt = serializers.CharField(source="image_alt")
    imageKind = serializers.ChoiceField(ImageKind.choices, source="image_kind")
    highlight = HighlightEntrySerializer(default=None)
    passwordWarning = serializers.BooleanField(source="password_warning", default=False)
    linkUrl = serializers.CharField(source="link_url", default="")
    branch = BranchEntrySerializer(default=None)

    def validate_text(self, text: str) -> str:
        if not has_sentence_ending(text):
            raise serializers.ValidationError(
                f"Must end as a sentence does, got {text!r}. "
                "A likely cause is a #, which starts a comment unless the text is in quotes."
            )
        return text


class GuideFileSerializer(VersionedFileSerializer):
    title = serializers.CharField()
    organisation = serializers.SlugField(source="organisation_id")
    platform = serializers.ChoiceField(Platform.choices, default=Platform.ANY)
    targetApp = serializers.SlugField(source="target_app_id", default=None)
    section = serializers.CharField(default="")
    sortOrder = serializers.IntegerField(source="sort_order", default=DEFAULT_GUIDE_SORT_ORDER)
    icon = serializers.CharField(default="")
    minutes = serializers.IntegerField()
    summary = serializers.CharField()
    warningText = serializers.CharField(source="warning_text", default="")
    prerequisites = TextListField(default=list)
    prerequisiteGuides = TextListField(source="prerequisite_guides", default=list)
    helpText = serializers.CharField(source="help_text", default="")
    helpPhoneNumber = serializers.CharField(source="help_phone_number", default="")
    completionText = serializers.CharField(source="completion_text")
    keywords = TextListField(default=list)
    exampleQueries = TextListField(source="example_queries", default=list)
    counterexampleQueries = TextListField(source="counterexample_queries", default=list)
    sourceReferences = TextListField(source="source_references", default=list)
    steps = StepEntrySerializer(many=True)
