"""Imports one guide directory."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.forms.models import model_to_dict

from catalogue.importer.content_file import ContentFile
from catalogue.importer.errors import format_violation
from catalogue.importer.file_formats import GuideFileSerializer
from catalogue.models import Guide, GuideStatus, Step
from catalogue.selectors import have_steps_changed
from catalogue.services import save_guide
from catalogue.validation import find_rule_violations


@dataclass(frozen=True)
class GuideImporter:
    guide_file: ContentFile
    # Includes guides that are imported later. Foreign keys are checked only at commit.
    guide_ids_by_slug: Mapping[str, UUID]

    def import_guide(self, *, publish: bool) -> bool:
        """Creates or replaces the guide, and returns whether it changed."""
        values = self.guide_file.read_values(GuideFileSerializer)
        step_entries = values.pop("steps")
        prerequisite_ids = {
            self.get_guide_id(slug, "prerequisiteGuides")
            for slug in values.pop("prerequisite_guides")
        }

        slug = self.guide_file.path.parent.name
        guide_id = self.guide_ids_by_slug[slug]
        guide = Guide.objects.filter(pk=guide_id).first() or Guide(pk=guide_id, slug=slug)
        stored_values = model_to_dict(guide)
        for field, value in values.items():
            setattr(guide, field, value)
        if publish and guide.status == GuideStatus.DRAFT and not guide.has_been_published:
            guide.status = GuideStatus.PUBLISHED
        self.guide_file.validate_record(guide)

        steps = [
            self.build_step(guide, index, entry) for index, entry in enumerate(step_entries, 1)
        ]
        if violations := find_rule_violations(guide, steps):
            raise self.guide_file.build_error(*map(format_violation, violations))
        reuse_step_ids(steps, list(guide.steps.all()))

        is_changed = (
            model_to_dict(guide) != stored_values
            or prerequisite_ids != set(guide.prerequisite_guides.values_list("pk", flat=True))
            or have_steps_changed(guide, steps)
        )
        if is_changed:
            # `verified_on` described the content that this import replaces.
            guide.verified_on = None
            save_guide(guide, steps)
            guide.prerequisite_guides.set(prerequisite_ids)  # type: ignore[arg-type]
        return is_changed

    def build_step(self, guide: Guide, index: int, entry: dict[str, Any]) -> Step:
        location = f"step {index}"
        image = self.guide_file.read_image(entry.pop("image"), f"{location}: image")
        highlight, branch = entry.pop("highlight"), entry.pop("branch")
        step = Step(guide=guide, index=index, image=image.name, **entry)
        step.image_width, step.image_height = image.width, image.height
        for key, value in (highlight or {}).items():
            setattr(step, f"highlight_{key}", value)
        if branch:
            step.branch_label, step.branch_step_index = branch["label"], branch["step_index"]
            if branch["guide"]:
                step.branch_guide_id = self.get_guide_id(branch["guide"], f"{location}: branch")
        self.guide_file.validate_record(step, [location])
        return step

    def get_guide_id(self, slug: str, location: str) -> UUID:
        if slug not in self.guide_ids_by_slug:
            raise self.guide_file.build_error(f"{location}: No guide has slug={slug!r}.")
        return self.guide_ids_by_slug[slug]


def has_same_structure(steps: Sequence[Step], stored_steps: Sequence[Step]) -> bool:
    """Returns False if a step was added or removed, or a stored text is at another index."""
    if len(steps) != len(stored_steps):
        return False
    pairs = zip(steps, stored_steps, strict=True)
    changed_pairs = [(step, stored) for step, stored in pairs if step.text != stored.text]
    replaced_texts = {stored.text for _, stored in changed_pairs}
    return not any(step.text in replaced_texts for step, _ in changed_pairs)


def reuse_step_ids(steps: Sequence[Step], stored_steps: Sequence[Step]) -> None:
    """Gives each step the id of its stored step, on which the version and usage counts depend."""
    is_matched_by_index = has_same_structure(steps, stored_steps)
    stored_steps_by_text = {stored.text: stored for stored in stored_steps}
    for step in steps:
        if is_matched_by_index:
            step.pk = stored_steps[step.index - 1].pk
        elif step.text in stored_steps_by_text:
            step.pk = stored_steps_by_text.pop(step.text).pk
        step._state.adding = step not in stored_steps
