from collections.abc import Sequence
from datetime import date
from typing import Any
from zoneinfo import ZoneInfo

from django import forms
from django.contrib.postgres.forms import SimpleArrayField
from django.db.models import Q
from django.utils import timezone
from django.utils.text import slugify

from catalogue.admin.base import ContentForm, SlugField
from catalogue.models import MAX_GUIDE_SLUG_LENGTH, Guide, Organisation

EDITORS_TIME_ZONE = ZoneInfo("Europe/London")


class LineListField(SimpleArrayField):
    """A list of strings, edited as one line for each item."""

    widget = forms.Textarea({"rows": 4})
    default_error_messages = {"item_invalid": "Line %(nth)s:"}

    def __init__(self, base_field: forms.Field, **kwargs: Any) -> None:
        super().__init__(base_field, delimiter="\n", **kwargs)
        base_field.error_messages["max_length"] = (
            "Has %(show_value)s characters; the limit is %(limit_value)s."
        )

    def clean(self, value: str | None) -> Sequence[str]:
        return super().clean([line for line in (value or "").splitlines() if line.strip()])


class IconPicker(forms.RadioSelect):
    template_name = "catalogue/admin/icon_picker.html"

    class Media:
        js = [forms.widgets.Script("catalogue/admin/icon_picker.js", type="module")]


class GuideForm(ContentForm):
    class Meta:
        field_classes = {
            "slug": SlugField,
            "prerequisites": LineListField,
            "keywords": LineListField,
            "example_queries": LineListField,
            "counterexample_queries": LineListField,
            "source_references": LineListField,
        }
        widgets = {
            "icon": IconPicker,
            "help_text": forms.Textarea({"rows": 2}),
            "completion_text": forms.Textarea({"rows": 3}),
        }
        labels = {
            "slug": "Link name",
            "verified_on": "Last checked on a phone",
            "sort_order": "Position",
            "warning_text": "Warning",
            "prerequisites": "What you need",
            "prerequisite_guides": "Guides to do first",
            "platform": "Kind of phone",
            "target_app": "App to open",
            "help_text": "Another way to do it",
            "help_phone_number": "Number to call",
            "example_queries": "Example questions",
            "counterexample_queries": "Questions it does not answer",
            "source_references": "Sources",
        }
        help_texts = {
            "slug": "The end of the guide’s shared link. It is fixed once the guide is published.",
            "status": "Only published guides appear in the app. A draft can be saved unfinished.",
            "verified_on": "Fill in only after following every step on a real phone. "
            "Changing a step clears it.",
            "section": "The heading that the guide is under, such as Appointments.",
            "sort_order": "Lower numbers come first. Put the commonest tasks at the top.",
            "summary": "One short sentence that says what the guide does for the person.",
            "warning_text": "For anything to do with money, health or scams. "
            "The first sentence is shown in bold.",
            "prerequisites": "One item on each line. Also say who the guide is not for.",
            "prerequisite_guides": "Each published one becomes a “Show me” button.",
            "target_app": "The app that the steps are done in, if there is only one.",
            "help_text": "How to get the task done with a person’s help.",
            "help_phone_number": "Adds a Call button. Say above whom it rings.",
            "completion_text": "Shown at the end: how to tell that it worked, and what to do next.",
            "keywords": "One on each line. About eight words that people would search for.",
            "example_queries": "One on each line, as an older person would ask. Never shown.",
            "counterexample_queries": "One on each line: questions that sound similar, "
            "but for which Ask must not suggest this guide. Never shown.",
            "source_references": "One on each line: where the labels came from. Never shown.",
        }
        error_messages = {"slug": {"unique": "Another guide already has this link name."}}

    def clean_verified_on(self) -> date | None:
        verified_on: date | None = self.cleaned_data["verified_on"]
        if verified_on and verified_on > timezone.localdate(timezone=EDITORS_TIME_ZONE):
            raise forms.ValidationError("This date is in the future.")
        return verified_on


class DuplicateGuideForm(forms.Form):
    def __init__(self, source: Guide, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.source = source
        other_organisations = Organisation.objects.exclude(pk=source.organisation_id)
        self.fields["organisation"] = forms.ModelChoiceField(other_organisations)

    def clean(self) -> None:
        """Adds the new guide's `slug` to `cleaned_data`."""
        if organisation := self.cleaned_data.get("organisation"):
            slug = slugify(f"{organisation.slug} {self.source.title}")[:MAX_GUIDE_SLUG_LENGTH]
            is_same_task = Q(organisation=organisation, title=self.source.title)
            if existing_guide := Guide.objects.filter(is_same_task | Q(slug=slug)).first():
                self.add_error("organisation", f"There is already a guide “{existing_guide}”.")
            self.cleaned_data["slug"] = slug
