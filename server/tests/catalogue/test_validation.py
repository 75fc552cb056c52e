import pytest

from catalogue.admin.organisations import OrganisationForm
from catalogue.sentences import split_sentences
from catalogue.validation import find_rule_violations
from tests.factories import GuideFactory, StepFactory, TopicFactory


def find_violated_fields(guide, **step_values):
    step = StepFactory.build(guide=guide, **{"index": 1} | step_values)
    return [violation.field for violation in find_rule_violations(guide, [step])]


def test_accepts_three_sentences_of_twenty_words(guide):
    assert find_violated_fields(guide, text=("Word " * 19 + "end. ") * 3) == []


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("index", 2),
        ("text", ""),
        ("alt_text", ""),
        ("image", ""),
        ("image_alt", ""),
        ("text", "One. Two. Three. Four."),
        ("text", "word " * 21),
        ("alt_text", "word " * 21),
    ],
)
def test_reports_invalid_step_field(guide, field, value):
    assert find_violated_fields(guide, **{field: value}) == [field]


def test_reports_highlight_outside_image(guide):
    highlight = {"highlight_x": 0.9, "highlight_y": 0, "highlight_w": 0.2, "highlight_h": 0.1}

    assert find_violated_fields(guide, **highlight) == ["highlight"]


def test_reports_link_in_banking_guide(db):
    guide = GuideFactory(organisation__topic__slug="banking")

    assert find_violated_fields(guide, link_url="https://bank.example") == ["link_url"]


def test_reports_guide_without_steps(guide):
    assert [violation.field for violation in find_rule_violations(guide, [])] == ["steps"]


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [
        ("Open GOV.UK now.", 1),
        ("Choose Dr. Shah at St. Mary’s. Then wait.", 2),
        ("Tap “Where to? Search” once.", 1),
        ("Tap “Go?” Then wait.", 2),
        ('Tap "Where to? Search" once.', 1),
    ],
)
def test_split_sentences_ignores_punctuation_within_names(text, expected_count):
    assert len(split_sentences(text)) == expected_count


def test_organisation_with_links_cannot_move_to_banking(db):
    guide = GuideFactory(step_count__link_url="https://bank.example")

    form = OrganisationForm({"topic": TopicFactory(slug="banking").pk}, instance=guide.organisation)

    assert "must not have links" in form.errors["topic"][0]
