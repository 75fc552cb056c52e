"""The admin pages of the two models that group guides."""

from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest

from catalogue.admin.image_upload import StoredImageField
from catalogue.models import BANKING_TOPIC_SLUG, Organisation, Step, Topic

SLUG_HELP_TEXT = "Lower-case words joined by hyphens. It cannot be changed later."


class SlugKeyedAdmin(admin.ModelAdmin[Any]):
    def get_readonly_fields(self, request: HttpRequest, obj: object = None) -> list[str]:
        return ["slug"] if obj else []


class TopicForm(forms.ModelForm[Topic]):
    picture = StoredImageField(help_text="1200 by 360 pixels. Phones crop the sides.")

    class Meta:
        model = Topic
        fields = ["name", "slug", "picture", "sort_order"]
        help_texts = {"slug": SLUG_HELP_TEXT, "sort_order": "Lower numbers come first on Home."}


@admin.register(Topic)
class TopicAdmin(SlugKeyedAdmin):
    form = TopicForm
    list_display = ["name", "sort_order"]


class OrganisationForm(forms.ModelForm[Organisation]):
    logo = StoredImageField(help_text="A square, neutral icon or initial. Never their real logo.")

    class Meta:
        model = Organisation
        fields = ["name", "slug", "topic", "logo", "independence_note"]
        widgets = {"independence_note": forms.Textarea({"rows": 3, "class": "vLargeTextField"})}
        help_texts = {
            "slug": SLUG_HELP_TEXT,
            "independence_note": "Says that we are not this organisation, and must name it. "
            "The app shows the first sentence in bold.",
        }

    def clean_topic(self) -> Topic:
        topic: Topic = self.cleaned_data["topic"]
        linked_steps = Step.objects.filter(guide__organisation=self.instance.pk).exclude(
            link_url=""
        )
        if topic.slug == BANKING_TOPIC_SLUG and linked_steps.exists():
            raise forms.ValidationError("Banking guides must not have links. Remove them first.")
        return topic


@admin.register(Organisation)
class OrganisationAdmin(SlugKeyedAdmin):
    form = OrganisationForm
    list_display = ["name", "topic"]
    list_filter = ["topic"]
