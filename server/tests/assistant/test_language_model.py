import json

import pytest

from assistant.models import Explanation
from assistant.tasks import generate_missing_explanations
from tests.factories import GuideFactory

VALID_OUTPUT = json.dumps({"suggestions": []})


def build_completion(content, finish_reason="stop", **message_fields):
    choice = {"finish_reason": finish_reason, "message": {"content": content, **message_fields}}
    return json.dumps({"choices": [choice]})


SERVER_FAULTS = {
    "slow": {"response_body": build_completion(VALID_OUTPUT), "delay_per_byte_seconds": 0.1},
    "loading": {"status_code": 503},
    "refusal": {"response_body": build_completion(VALID_OUTPUT, refusal="No.")},
    "truncated": {"response_body": build_completion(VALID_OUTPUT, finish_reason="length")},
    "null content": {"response_body": build_completion(None)},
    "prose content": {"response_body": build_completion("I cannot help.")},
    "wrong schema": {"response_body": build_completion('{"suggestions": 1, "text": 1}')},
    "invalid JSON": {"response_body": "<html>"},
}


@pytest.fixture(autouse=True)
def model_server(http_server, settings):
    settings.ASSISTANT_CLASS = "assistant.language_model.assistant.LanguageModelAssistant"
    settings.ASSISTANT_URL = f"{http_server.url}/v1"
    return http_server


@pytest.fixture(params=SERVER_FAULTS)
def faulty_model_server(request, model_server, settings):
    settings.ASSISTANT_TIMEOUT_SECONDS = 0.5
    vars(model_server).update(SERVER_FAULTS[request.param])


@pytest.fixture
def guide(db):
    return GuideFactory(slug="pothole", title="Report a pothole", keywords=["pothole"])


def fetch_suggestions(client, text="report a pothole"):
    return client.post("/ask", {"text": text}).json()["suggestions"]


def explain_first_step(client, guide):
    return client.post("/explain", {"stepId": guide.steps.first().pk, "guideVersion": 1}).json()


def test_ask_keeps_known_ids_and_drops_unknown(api_client, model_server, guide):
    items = [{"guideId": "invented"}, {"guideId": "pothole"}]
    model_server.response_body = build_completion(json.dumps({"suggestions": items}))

    [suggestion] = fetch_suggestions(api_client, "words that the matcher does not know")

    assert suggestion["guideId"] == str(guide.pk)


def test_ask_never_shows_model_reason(api_client, model_server, guide):
    items = [{"guideId": "pothole", "reason": "Ring Barclays on 020 7946 0000."}]
    model_server.response_body = build_completion(json.dumps({"suggestions": items}))

    [suggestion] = fetch_suggestions(api_client, "words that the matcher does not know")

    assert suggestion["reason"] == guide.summary


def test_ask_falls_back_to_matcher(api_client, faulty_model_server, guide):
    [suggestion] = fetch_suggestions(api_client)

    assert (suggestion["guideId"], suggestion["reason"]) == (str(guide.pk), guide.summary)


def test_failure_log_omits_query(api_client, model_server, guide, caplog):
    model_server.response_body = build_completion('{"suggestions": "report a pothole"}')

    fetch_suggestions(api_client)

    assert "Falling back" in caplog.text
    assert "pothole" not in caplog.text


def test_request_carries_no_member_data(member, member_client, model_server, guide):
    fetch_suggestions(member_client)

    [request] = model_server.requests
    assert "Authorization" not in request.headers
    assert member.phone_e164 not in request.body


def test_explain_sends_only_step_text(api_client, model_server, guide):
    explain_first_step(api_client, guide)

    [request] = model_server.requests
    assert request.path == "/v1/chat/completions"
    assert json.loads(request.body)["messages"][1:] == [
        {"role": "user", "content": "Tap “Button 1”."}
    ]


def test_explain_returns_model_rewording(api_client, model_server, guide):
    model_server.response_body = build_completion('{"text": "Touch “Button 1” once."}')

    assert explain_first_step(api_client, guide) == {"text": "Touch “Button 1” once."}


def test_explain_failure_is_not_cached(api_client, faulty_model_server, guide):
    assert explain_first_step(api_client, guide) == {"text": None}
    assert not Explanation.objects.exists()


def test_background_task_outlasts_request_timeout(db, model_server, settings):
    GuideFactory(step_count=1)
    settings.ASSISTANT_TIMEOUT_SECONDS = 0.01
    model_server.response_body = build_completion('{"text": "Touch “Button 1” once."}')
    model_server.delay_per_byte_seconds = 0.001

    generate_missing_explanations()

    assert Explanation.objects.get().text == "Touch “Button 1” once."
