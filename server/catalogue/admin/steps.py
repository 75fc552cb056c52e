from typing import Any

from django import forms
from django.contrib import admin
from django.core.exceptions import NON_FIELD_ERRORS, ValidationError
from django.forms.utils import pretty_name
from django.http import HttpRequest

from catalogue.admin.guide_forms import GuideForm
from catalogue.admin.image_upload import StoredImageField
from catalogue.models import HIGHLIGHT_FIELDS, MAX_STEP_COUNT, Guide, GuideStatus, Step
from catalogue.validation import find_rule_violations


class StepForm(forms.ModelForm[Step]):
    image = StoredImageField(label="Screenshot", required=False)

    class Meta:
        model = Step
        fields = [
            "text",
            "alt_text",
            "image",
            "image_alt",
            "image_kind",
            *HIGHLIGHT_FIELDS,
            "password_warning",
            "link_url",
            "branch_label",
            "branch_step_index",
            "branch_guide",
        ]
        widgets = {
            field: forms.Textarea({"rows": 3}) for field in ("text", "alt_text", "image_alt")
        }
        labels = {
            "text": "Instruction",
            "alt_text": "Another way to say it",
            "image_alt": "Picture description",
            "image_kind": "Kind of picture",
            "highlight_x": "Left (x)",
            "highlight_y": "Top (y)",
            "highlight_w": "Width (w)",
            "highlight_h": "Height (h)",
            "password_warning": "This screen asks for a password, PIN, code or card details",
            "link_url": "Website to open",
            "branch_label": "Words on the button",
            "branch_step_index": "Step that it opens",
            "branch_guide": "Guide that it opens",
        }
        help_texts = {
            "text": "One action, with the button’s exact label in “quotation marks”. "
            "Up to 3 sentences of up to 20 words.",
            "alt_text": "Shown after “Explain differently”. Say what the button looks like, how to "
            "press it and what happens next. This does not describe the picture.",
            "image_alt": "Read out to people who cannot see the picture. "
            "Say which screen it is and where the marked button is.",
            "link_url": "Optional. Starts with https://. Not allowed in Banking.",
        }

    def clean(self) -> None:
        """Rounds, because Python and PostgreSQL can disagree at the constraint's tolerance."""
        super().clean()
        for field in HIGHLIGHT_FIELDS:
            if field in self.changed_data and (value := self.cleaned_data.get(field)):
                self.cleaned_data[field] = round(value, 4)

    def save(self, commit: bool = True) -> Step:
        step = self.instance
        if "image" in self.changed_data and step.image:
            step.image_width, step.image_height = step.image.width, step.image.height
        return super().save(commit)


class StepFormSet(forms.BaseInlineFormSet[Step, Guide, Any]):
    ordering_widget = forms.HiddenInput

    def add_fields(self, form: StepForm, index: int | None) -> None:
        super().add_fields(form, index)
        form.fields["id"].error_messages["invalid_choice"] = "Another save has removed this step."

    def get_step_forms(self) -> list[StepForm]:
        """Like `ordered_forms`, but also available when a form is invalid."""
        step_forms = [
            form for form in self.forms if form.cleaned_data and not form.cleaned_data.get("DELETE")
        ]
        return sorted(step_forms, key=lambda form: form.cleaned_data.get("ORDER") or 0)

    def renumber_steps(self, step_forms: list[StepForm]) -> None:
        """Sets each step's `index` and `branch_step_index` for the order of `step_forms`.

        A form posts its branch's target as that step's 1-based position in `self.forms`.
        Reordering does not change the position, and for a stored step it is the stored index.
        """
        indexes_by_position = {}
        for index, form in enumerate(step_forms, start=1):
            form.instance.index = index
            indexes_by_position[self.forms.index(form) + 1] = index
        for form in step_forms:
            target_position = form.cleaned_data.get("branch_step_index")
            if target_position in indexes_by_position:
                form.instance.branch_step_index = indexes_by_position[target_position]
            elif target_position is not None:
                form.add_error("branch_step_index", "That step is removed. Choose another.")

    def clean(self) -> None:
        super().clean()
        step_forms = self.get_step_forms()
        self.renumber_steps(step_forms)

        messages = []
        is_publishing = self.instance.status == GuideStatus.PUBLISHED
        if is_publishing and self.instance.organisation_id and not any(self.errors):
            steps = [form.instance for form in step_forms]
            for violation in find_rule_violations(self.instance, steps):
                if violation.step_index:
                    step_form = step_forms[violation.step_index - 1]
                    step_form.add_error(violation.field, violation.message)
                else:
                    messages.append(format_error(None, violation.field, violation.message))
        messages += [
            format_error(form.instance.index, field, str(message))
            for form in step_forms
            for field, field_errors in form.errors.items()
            for message in field_errors
        ]
        if messages:
            raise ValidationError(messages)


def format_error(step_index: int | None, field: str, message: str) -> str:
    """Returns a line such as "Step 2: Instruction: Must not be empty."."""
    location = [f"Step {step_index}"] if step_index else []
    if field in StepForm.base_fields:
        location.append(str(StepForm.base_fields[field].label))
    elif field not in {NON_FIELD_ERRORS, "id"}:
        location.append(GuideForm.Meta.labels.get(field) or pretty_name(field))
    return ": ".join([*location, message])


class StepInline(admin.StackedInline[Step, Guide]):
    model = Step
    fk_name = "guide"
    form = StepForm
    formset = StepFormSet
    template = "catalogue/admin/step_inline.html"
    autocomplete_fields = ["branch_guide"]
    extra = 0
    max_num = MAX_STEP_COUNT

    class Media:
        js = [
            forms.widgets.Script("catalogue/admin/step_list.js", type="module"),
            forms.widgets.Script("catalogue/admin/highlight_editor.js", type="module"),
        ]

    def get_formset(
        self, request: HttpRequest, obj: Guide | None = None, **kwargs: object
    ) -> type[forms.BaseInlineFormSet[Step, Guide, Any]]:
        return super().get_formset(request, obj, can_order=True, **kwargs)
