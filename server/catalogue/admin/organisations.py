"""The admin pages of the records that guides refer to: topics, organisations and target apps."""

from django import forms
from django.contrib import admin
from django.db import models
from django.http import HttpRequest

from catalogue.admin.base import ContentAdmin, ContentForm, SlugField
from catalogue.admin.image_upload import StoredImageField
from catalogue.models import BANKING_TOPIC_SLUG, Organisation, Step, TargetApp, Topic


class SlugKeyedAdmin(ContentAdmin):
    formfield_overrides = {
        models.SlugField: {
            "form_class": SlugField,
            "help_text": "Lower-case words joined by hyphens. It cannot be changed later.",
            "error_messages": {"unique": "This short name is already in use."},
        }
    }

    def get_readonly_fields(self, request: HttpRequest, obj: object = None) -> list[str]:
        return ["slug"] if obj else []


class TopicForm(ContentForm):
    picture = StoredImageField(help_text="1200 by 360 pixels. Phones crop the sides.")

    class Meta:
        model = Topic
        fields = ("name", "slug", "picture", "sort_order")
        labels = {"slug": "Short name", "sort_order": "Position"}
        help_texts = {"sort_order": "Lower numbers come first on Home."}


@admin.register(Topic)
class TopicAdmin(SlugKeyedAdmin):
    form = TopicForm
    fields = TopicForm.Meta.fields
    list_display = ["name", "sort_order"]


class OrganisationForm(ContentForm):
    logo = StoredImageField(help_text="A square, neutral icon or initial. Never their real logo.")

    class Meta:
        model = Organisation
        fields = ("name", "slug", "topic", "logo", "independence_note")
        widgets = {"independence_note": forms.Textarea({"rows": 3})}
        labels = {"slug": "Short name"}
        help_texts = {
            "independence_note": "Says that we are not this organisation, and must name it. "
            "The app shows the first sentence in bold.",
        }

    def clean_topic(self) -> Topic:
        topic: Topic = self.cleaned_data["topic"]
        steps = Step.objects.filter(guide__organisation=self.instance.pk)
        if topic.slug == BANKING_TOPIC_SLUG and steps.exclude(link_url="").exists():
            raise forms.ValidationError("Banking guides must not have links. Remove them first.")
        return topic


@admin.register(Organisation)
class OrganisationAdmin(SlugKeyedAdmin):
    form = OrganisationForm
    fields = OrganisationForm.Meta.fields
    list_display = ["name", "topic"]
    list_filter = ["topic"]


class TargetAppForm(ContentForm):
    class Meta:
        model = TargetApp
        fields = ("name", "slug", "android_package", "ios_url")
        labels = {"slug": "Short name", "ios_url": "Address on iPhone"}
        help_texts = {
            "name": "Completes the button “Open …”, as in “the NHS App” or “Settings”.",
            "android_package": "What follows id= in the app’s Google Play address. "
            "A new one works only after the next release of Tapalong.",
            "ios_url": "Use only an address that the app’s maker has published. "
            "Banking guides never use it, because a scammer’s app could answer to it.",
        }


@admin.register(TargetApp)
class TargetAppAdmin(SlugKeyedAdmin):
    form = TargetAppForm
    fields = TargetAppForm.Meta.fields
    list_display = ["__str__", "android_package"]
