import json
from pathlib import Path

import pytest

from assistant.interface import AssistantError
from tests.factories import GuideFactory

# The app's tests read the same file.
SENSITIVE_INPUT_CASES = json.loads(
    Path(__file__).with_name("sensitive_input_cases.json").read_bytes()
)


def post_query(client, text="help"):
    return client.post("/ask", {"text": text})


def fetch_suggestions(client):
    return post_query(client).json()["suggestions"]


def test_reason_is_guide_summary(api_client, assistant):
    assistant.guide_slugs = [GuideFactory(summary="See your bin day.").slug]

    assert fetch_suggestions(api_client)[0]["reason"] == "See your bin day."


def test_drops_guides_outside_catalogue(api_client, assistant, guide):
    withdrawn_guide = GuideFactory(title="Withdrawn guide", status="withdrawn")
    assistant.guide_slugs = ["invented", withdrawn_guide.slug, guide.slug]

    suggestions = fetch_suggestions(api_client)

    assert [suggestion["guideId"] for suggestion in suggestions] == [str(guide.pk)]


def test_guides_with_one_title_are_one_suggestion(api_client, assistant):
    guides = GuideFactory.create_batch(4, title="Freeze a lost card")
    assistant.guide_slugs = [guide.slug for guide in guides[:2]]

    [suggestion] = fetch_suggestions(api_client)

    assert set(suggestion["candidateGuideIds"]) == {str(guide.pk) for guide in guides}


def test_returns_first_three_tasks(api_client, assistant):
    guides = [GuideFactory(title=title) for title in "DCBA"]
    assistant.guide_slugs = [guide.slug for guide in guides]

    guide_ids = [suggestion["guideId"] for suggestion in fetch_suggestions(api_client)]

    assert guide_ids == [str(guide.pk) for guide in guides[:3]]


def test_assistant_failure_is_503(api_client, assistant):
    assistant.error = AssistantError("timeout")

    response = post_query(api_client)

    assert (response.status_code, response.json()["code"]) == (503, "assistant_unavailable")


@pytest.mark.parametrize(("length", "expected_status"), [(300, 200), (301, 400)])
def test_text_is_limited_to_300_characters(api_client, assistant, length, expected_status):
    assert post_query(api_client, "a" * length).status_code == expected_status


@pytest.mark.parametrize("text", SENSITIVE_INPUT_CASES["card_number_detected"])
def test_rejects_card_number(api_client, assistant, text):
    assert post_query(api_client, text).json()["code"] == "card_number_detected"
    assert assistant.received_texts == []


@pytest.mark.parametrize("text", SENSITIVE_INPUT_CASES["bank_details_detected"])
def test_rejects_bank_details(api_client, assistant, text):
    assert post_query(api_client, text).json()["code"] == "bank_details_detected"
    assert assistant.received_texts == []


@pytest.mark.parametrize("text", SENSITIVE_INPUT_CASES["accepted"])
def test_accepts_text_without_sensitive_input(api_client, assistant, text):
    assert post_query(api_client, text).status_code == 200
