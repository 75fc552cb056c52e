"""The protection against lost work that every catalogue admin page has."""

import re
from contextlib import AbstractContextManager, nullcontext
from typing import Any

from django import forms
from django.contrib import admin
from django.core.validators import RegexValidator
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.middleware.csrf import get_token

from catalogue.images import IMAGE_NAME_PATTERN
from catalogue.services import delete_unused_images_on_commit, edit_content

SLUG_MESSAGE = "Use lower-case words or numbers, joined by hyphens."


class SlugField(forms.SlugField):
    """Stricter than Django's, because a link is read without its case or trailing punctuation."""

    default_validators = [RegexValidator(r"^[a-z0-9]+(-[a-z0-9]+)*\Z", SLUG_MESSAGE)]


class ContentForm(forms.ModelForm[Any]):
    loaded_updated_at = forms.CharField(widget=forms.HiddenInput, required=False)
    # Separated by spaces. Includes the uploads that the editor replaced before saving.
    uploaded_image_names = forms.CharField(widget=forms.HiddenInput, required=False)

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if not self.instance._state.adding:
            self.initial["loaded_updated_at"] = self.instance.updated_at.isoformat()

    def clean_uploaded_image_names(self) -> set[str]:
        names = self.cleaned_data["uploaded_image_names"].split()
        return {name for name in names if re.match(IMAGE_NAME_PATTERN, name)}

    def clean(self) -> None:
        """Refuses a form loaded before the record's last save, because it would undo that save."""
        super().clean()
        if "loaded_updated_at" in self.changed_data:
            raise forms.ValidationError(
                f"This {self.instance._meta.verbose_name} has been changed since you opened it, "
                "so nothing was saved. Open it in a new tab, and copy your changes there."
            )


def edit_content_if_post(request: HttpRequest) -> AbstractContextManager[None]:
    return edit_content() if request.method == "POST" else nullcontext()


class ContentAdmin(admin.ModelAdmin[Any]):
    """Handles one POST at a time, so that what a form validates cannot change before it saves."""

    change_form_template = "catalogue/admin/content_form.html"

    def changeform_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        with edit_content_if_post(request):
            return super().changeform_view(request, *args, **kwargs)

    def changelist_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        with edit_content_if_post(request):
            return super().changelist_view(request, *args, **kwargs)

    def delete_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        with edit_content_if_post(request):
            return super().delete_view(request, *args, **kwargs)

    def save_model(
        self, request: HttpRequest, obj: object, form: ContentForm, change: bool
    ) -> None:
        super().save_model(request, obj, form, change)
        delete_unused_images_on_commit(form.cleaned_data["uploaded_image_names"])


def get_csrf_token(request: HttpRequest) -> JsonResponse:
    """Logging in again replaces the token, so an open form fetches it before each POST."""
    return JsonResponse({"csrfToken": get_token(request)})
