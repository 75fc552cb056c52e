import re
from collections.abc import Iterator, Sequence

from catalogue.validation import RuleViolation


class ContentError(Exception):
    """The message names the file, the entry and the field."""


def format_field_name(field_name: str) -> str:
    """Converts a model field's name to its YAML keys: branch_step_index to "branch: stepIndex"."""
    nested_name = field_name.replace("branch_", "branch: ")
    return re.sub(r"_([a-z])", lambda match: match[1].upper(), nested_name)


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


def format_violation(violation: RuleViolation) -> str:
    step_prefix = f"step {violation.step_index}: " if violation.step_index else ""
    return f"{step_prefix}{format_field_name(violation.field)}: {violation.message}"
