from uuid import uuid4

import pytest

from assistant.interface import AssistantError, GuideSuggestion
from tests.factories import GuideFactory


def post_query(client, text="help"):
    return client.post("/ask", {"text": text})


def test_drops_ids_outside_catalogue(api_client, assistant, guide):
    guide_ids = [uuid4(), GuideFactory(status="withdrawn").pk, guide.pk]
    assistant.suggestions = [GuideSuggestion(str(guide_id), "Fits.") for guide_id in guide_ids]

    suggestions = post_query(api_client).json()["suggestions"]

    assert suggestions == [{"guideId": str(guide.pk), "reason": "Fits."}]


def test_returns_at_most_three_suggestions(api_client, assistant):
    guides = GuideFactory.create_batch(4)
    assistant.suggestions = [GuideSuggestion(str(guide.pk), "Fits.") for guide in guides]

    assert len(post_query(api_client).json()["suggestions"]) == 3


def test_assistant_failure_is_503(api_client, assistant):
    assistant.error = AssistantError("timeout")

    response = post_query(api_client)

    assert (response.status_code, response.json()["code"]) == (503, "assistant_unavailable")


@pytest.mark.parametrize(("length", "expected_status"), [(300, 200), (301, 400)])
def test_text_is_limited_to_300_characters(api_client, assistant, length, expected_status):
    assert post_query(api_client, "a" * length).status_code == expected_status


@pytest.mark.parametrize(
    "text",
    [
        "4111111111111",
        "my card 4111 1111 1111 1111 12 28",
        "4111-1111-1111-1111",
        "4111\u00a01111\u202d1111\u20131111",
    ],
)
def test_card_number_never_reaches_assistant(api_client, assistant, text):
    assert post_query(api_client, text).json()["code"] == "card_number_detected"
    assert assistant.received_texts == []


@pytest.mark.parametrize("text", ["+44 7700 900123", "NHS number 999 123 4567"])
def test_shorter_number_is_accepted(api_client, assistant, text):
    assert post_query(api_client, text).status_code == 200
