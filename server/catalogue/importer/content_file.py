"""Reads one YAML file and the images that it names, and reports errors by location."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from django.core.exceptions import ValidationError
from django.db.models import Model
from rest_framework.serializers import Serializer
from ruamel.yaml import YAML
from ruamel.yaml.error import YAMLError

from catalogue.images import ProcessedImage, process_image


class ContentError(Exception):
    """The message names the file, the entry and the field."""


def convert_to_camel_case(field_name: str) -> str:
    return re.sub(r"_([a-z])", lambda match: match[1].upper(), field_name)


def flatten_errors(errors: object, location: Sequence[str] = ()) -> Iterator[str]:
    """Converts DRF's nested errors to lines such as "step 2: altText: This field is required."."""
    if isinstance(errors, str):
        yield ": ".join([*location, errors])
    elif isinstance(errors, list) and all(isinstance(error, str) for error in errors):
        for error in errors:
            yield from flatten_errors(error, location)
    elif isinstance(errors, list):
        yield from flatten_errors(dict(enumerate(errors)), location)
    elif isinstance(errors, dict):
        for key, value in errors.items():
            if isinstance(key, int):
                entry_name = f"{location[-1].removesuffix('s')} {key + 1}"
                yield from flatten_errors(value, [*location[:-1], entry_name])
            elif key == "non_field_errors":
                yield from flatten_errors(value, location)
            else:
                yield from flatten_errors(value, [*location, str(key)])


@dataclass(frozen=True)
class ContentFile:
    path: Path

    def build_error(self, *messages: str) -> ContentError:
        return ContentError("\n".join(f"{self.path}: {message}" for message in messages))

    def read_values(self, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
        try:
            # The base loader keeps every scalar as text, so "0800" and "no" are not reinterpreted.
            data = YAML(typ="base").load(self.path.read_bytes())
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
                return process_image(image_file)
        except OSError as error:
            raise self.build_error(f"{prefix}: {error.strerror}") from error
        except ValidationError as error:
            raise self.build_error(f"{prefix}: {error.message}") from error

    def validate_record(self, record: Model, location: Sequence[str] = ()) -> None:
        try:
            record.full_clean(exclude={"guide"}, validate_unique=False, validate_constraints=False)
        except ValidationError as error:
            errors = {convert_to_camel_case(key): text for key, text in error.message_dict.items()}
            raise self.build_error(*flatten_errors(errors, location)) from error
