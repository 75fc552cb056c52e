"""An image is uploaded when it is chosen, and the form then holds only its stored name.

So the editor drags the highlight over the processed image, and a form error loses no upload.
"""

import logging
from typing import Any

from django import forms
from django.core.exceptions import PermissionDenied, ValidationError
from django.core.files.storage import default_storage
from django.core.validators import RegexValidator
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_POST

from catalogue.images import IMAGE_NAME_PATTERN, process_image, store_image

logger = logging.getLogger(__name__)


@require_POST
def upload_image(request: HttpRequest) -> JsonResponse:
    if not request.user.has_perm("catalogue.change_guide"):
        raise PermissionDenied
    try:
        image = process_image(forms.FileField().clean(request.FILES.get("image")))
    except ValidationError as error:
        return JsonResponse({"detail": error.messages[0]}, status=400)
    try:
        store_image(image.content)
    except OSError:
        logger.exception("Could not store image name=%s", image.name)
        detail = "The server could not store the picture. Its disk may be full: tell the operator."
        return JsonResponse({"detail": detail}, status=507)
    return JsonResponse({"name": image.name, "url": default_storage.url(image.name)})


class ImageUploadWidget(forms.Widget):
    template_name = "catalogue/admin/image_upload_widget.html"

    class Media:
        js = [forms.widgets.Script("catalogue/admin/image_upload.js", type="module")]

    def get_context(self, name: str, value: object, attrs: dict[str, Any] | None) -> dict[str, Any]:
        image_url = default_storage.url(str(value)) if value else ""
        return super().get_context(name, value, attrs) | {"image_url": image_url}


class StoredImageField(forms.CharField):
    widget = ImageUploadWidget

    def validate(self, value: str) -> None:
        super().validate(value)
        if value:
            RegexValidator(IMAGE_NAME_PATTERN)(value)
            if not default_storage.exists(value):
                raise ValidationError("The picture is missing from storage. Upload it again.")
