"""The rules for publishing a guide, applied by both the admin and the importer."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from django.core.exceptions import ValidationError

from catalogue.models import BANKING_TOPIC_SLUG, MAX_STEP_COUNT, Guide, Step
from catalogue.sentences import split_sentences

MAX_WORDS_PER_SENTENCE = 20
MAX_SENTENCES_PER_STEP = 3


@dataclass(frozen=True)
class RuleViolation:
    field: str
    message: str
    step_index: int | None = None


def find_rule_violations(guide: Guide, steps: Sequence[Step]) -> list[RuleViolation]:
    """Checks `guide` with `steps` as its ordered steps. Neither needs to have been saved."""
    violations = [
        RuleViolation(field, "Must not be empty.")
        for field in ("summary", "completion_text")
        if not getattr(guide, field)
    ]
    if guide.help_phone_number and not guide.help_text:
        violations.append(RuleViolation("help_text", "Say whom the telephone number rings."))
    if not 1 <= len(steps) <= MAX_STEP_COUNT:
        message = f"A guide needs 1 to {MAX_STEP_COUNT} steps, but has {len(steps)}."
        violations.append(RuleViolation("steps", message))
    for expected_index, step in enumerate(steps, start=1):
        violations += [
            RuleViolation(field, message, expected_index)
            for field, message in (
                *find_step_violations(guide, step, expected_index),
                *find_branch_violations(guide, step, len(steps)),
            )
        ]
    return violations


def find_step_violations(
    guide: Guide, step: Step, expected_index: int
) -> Iterator[tuple[str, str]]:
    """Yields the field name and message of each violation."""
    if step.index != expected_index:
        yield "index", f"Indexes must be consecutive: expected {expected_index}, got {step.index}."

    for field in ("text", "alt_text", "image", "image_alt"):
        if not getattr(step, field):
            yield field, "Must not be empty."

    if (sentence_count := len(split_sentences(step.text))) > MAX_SENTENCES_PER_STEP:
        yield "text", f"Has {sentence_count} sentences; the limit is {MAX_SENTENCES_PER_STEP}."

    for field in ("text", "alt_text"):
        for sentence in split_sentences(getattr(step, field)):
            if (word_count := len(sentence.split())) > MAX_WORDS_PER_SENTENCE:
                limit = MAX_WORDS_PER_SENTENCE
                yield field, f"A sentence has {word_count} words; the limit is {limit}: {sentence}"

    if step.link_url and guide.organisation.topic_id == BANKING_TOPIC_SLUG:
        yield "link_url", "Banking guides must not have links, because scams rely on that habit."

    try:
        step.validate_constraints(exclude={"guide", "index"})
    except ValidationError as error:
        yield "highlight", " ".join(error.messages)


def find_branch_violations(guide: Guide, step: Step, step_count: int) -> Iterator[tuple[str, str]]:
    """Yields the field name and message of each violation."""
    target_count = (step.branch_step_index is not None) + (step.branch_guide_id is not None)
    if target_count and not step.branch_label:
        yield "branch_label", "Must not be empty."
    if step.branch_label and target_count != 1:
        yield "branch_label", "The button must open either a later step or another guide."
    if step.branch_step_index is not None and not step.index < step.branch_step_index <= step_count:
        yield "branch_step_index", "Must be a later step of this guide."
    if step.branch_guide_id and step.branch_guide_id == guide.pk:
        yield "branch_guide", "Must be another guide."
