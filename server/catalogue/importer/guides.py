"""Imports one guide directory."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from django.forms.models import model_to_dict

from catalogue.editing import save_guide
from catalogue.images import ProcessedImage
from catalogue.importer.content_file import ContentFile
from catalogue.importer.errors import format_violation
from catalogue.importer.file_formats import GuideFileSerializer
from catalogue.models import Guide, GuideStatus, Step
from catalogue.validation import find_rule_violations


def import_guide(
    guide_file: ContentFile, guide_ids: Mapping[str, UUID], *, publish: bool
) -> tuple[bool, list[ProcessedImage]]:
    """Creates or replaces the guide. Returns whether it changed, and the images to store."""

    def get_guide_id(slug: str, location: str) -> UUID:
        if slug not in guide_ids:
            raise guide_file.build_error(f"{location}: No guide has slug={slug!r}.")
        return guide_ids[slug]

    values = guide_file.read_values(GuideFileSerializer)
    step_entries = values.pop("steps")
    prerequisite_ids = {
        get_guide_id(slug, "prerequisiteGuides") for slug in values.pop("prerequisite_guides")
    }
    slug = guide_file.path.parent.name
    guide = Guide.objects.filter(slug=slug).first() or Guide(pk=guide_ids[slug], slug=slug)
    stored_steps = list(Step.objects.filter(guide_id=guide.pk))
    stored_content = serialize_content(guide, stored_steps)

    for field, value in values.items():
        setattr(guide, field, value)
    if publish and guide.status == GuideStatus.DRAFT and not guide.has_been_published:
        guide.status = GuideStatus.PUBLISHED
    guide_file.validate_record(guide)

    steps, images = [], []
    for index, entry in enumerate(step_entries, start=1):
        image = guide_file.read_image(entry["image"], f"step {index}: image")
        branch = entry.pop("branch")
        step = build_step(guide, index, entry, image)
        if branch:
            step.branch_label, step.branch_step_index = branch["label"], branch["step_index"]
            if branch["guide"]:
                step.branch_guide_id = get_guide_id(branch["guide"], f"step {index}: branch")
        guide_file.validate_record(step, [f"step {index}"])
        steps.append(step)
        images.append(image)
    if violations := find_rule_violations(guide, steps):
        raise guide_file.build_error(*map(format_violation, violations))

    is_changed = serialize_content(guide, steps) != stored_content or prerequisite_ids != set(
        guide.prerequisite_guides.values_list("pk", flat=True)
    )
    if is_changed:
        reuse_step_ids(steps, stored_steps)
        # No editor has followed the imported content on a phone.
        guide.verified_on = None
        save_guide(guide, steps)
        guide.prerequisite_guides.set(prerequisite_ids)
    return is_changed, images


def build_step(guide: Guide, index: int, entry: dict[str, Any], image: ProcessedImage) -> Step:
    values = entry | {"image": image.name, "image_width": image.width, "image_height": image.height}
    del values["highlight"]
    values |= {f"highlight_{key}": value for key, value in (entry["highlight"] or {}).items()}
    return Step(guide=guide, index=index, **values)


def serialize_content(guide: Guide, steps: Sequence[Step]) -> list[dict[str, Any]]:
    return [model_to_dict(guide), *map(model_to_dict, steps)]


def reuse_step_ids(steps: Sequence[Step], stored_steps: Sequence[Step]) -> None:
    """Keeps the stored ids, and so the version, unless steps were added, removed or reordered."""
    if len(steps) != len(stored_steps):
        return
    pairs = list(zip(steps, stored_steps, strict=True))
    replaced_texts = {stored.text for step, stored in pairs if step.text != stored.text}
    if any(step.text != stored.text and step.text in replaced_texts for step, stored in pairs):
        return
    for step, stored in pairs:
        step.pk = stored.pk
        step._state.adding = False
