"""Reads one YAML file and the images that it names, and reports errors by location."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

from django.core.exceptions import ValidationError
from django.db.models import Model
from rest_framework.serializers import Serializer
from ruamel.yaml.error import YAMLError

from catalogue.images import ProcessedImage, process_image
from catalogue.importer.errors import ContentError, flatten_errors, format_field_name
from catalogue.importer.yaml_loader import load_yaml


@dataclass(frozen=True)
class ContentFile:
    path: Path
    # What `read_image` has returned. The caller stores these once every file is valid.
    images: list[ProcessedImage] = field(default_factory=list)

    def build_error(self, *messages: str) -> ContentError:
        return ContentError("\n".join(f"{self.path}: {message}" for message in messages))

    def read_values(self, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
        try:
            data = load_yaml(self.path.read_bytes())
        except (OSError, YAMLError) as error:
            raise self.build_error(str(error)) from error
        serializer = serializer_class(data=data)
        if not serializer.is_valid():
            raise self.build_error(*flatten_errors(serializer.errors))
        values = dict(serializer.validated_data)
        del values["formatVersion"]
        return values

    def read_image(self, relative_path: str, location: str) -> ProcessedImage:
        image_path = (self.path.parent / relative_path).resolve()
        prefix = f"{location}: {relative_path}"
        if not image_path.is_relative_to(self.path.parent.resolve()):
            raise self.build_error(f"{prefix}: The path must be inside the YAML file's directory.")
        try:
            with image_path.open("rb") as image_file:
                image = process_image(image_file, keep_simple_webp=True)
        except OSError as error:
            raise self.build_error(f"{prefix}: {error.strerror}") from error
        except ValidationError as error:
            raise self.build_error(f"{prefix}: {error.message}") from error
        self.images.append(image)
        return image

    def validate_record(self, record: Model, location: Sequence[str] = ()) -> None:
        try:
            record.full_clean(
                exclude={"guide", "branch_guide"}, validate_unique=False, validate_constraints=False
            )
        except ValidationError as error:
            errors = {format_field_name(key): text for key, text in error.message_dict.items()}
            raise self.build_error(*flatten_errors(errors, location)) from error
