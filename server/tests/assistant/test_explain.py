from importlib import import_module
from uuid import uuid4

import pytest
from django.apps import apps

from assistant.interface import AssistantError
from assistant.models import Explanation
from assistant.tasks import delete_outdated_explanations, generate_missing_explanations
from catalogue.models import Guide, Step
from tests.factories import GuideFactory

REWORDING = "Touch “Cards” once."


@pytest.fixture
def step(db):
    return GuideFactory(step_count=1, step_count__text="Tap “Cards”.").steps.get()


@pytest.fixture
def rewording_assistant(assistant):
    assistant.rewording = REWORDING
    return assistant


@pytest.fixture
def fetch_explanation(api_client, step):
    def post_step(guide_version=1):
        body = {"stepId": step.pk, "guideVersion": guide_version}
        return api_client.post("/explain", body).json()["text"]

    return post_step


def test_default_assistant_offers_no_rewording(fetch_explanation):
    assert fetch_explanation() is None


def test_rewording_is_generated_once(fetch_explanation, rewording_assistant):
    assert [fetch_explanation(), fetch_explanation()] == [REWORDING, REWORDING]
    assert rewording_assistant.received_texts == ["Tap “Cards”."]


def test_changed_step_text_is_cache_miss(fetch_explanation, rewording_assistant):
    fetch_explanation()
    Step.objects.update(text="Tap “Wallet”.")
    rewording_assistant.rewording = "Touch “Wallet” once."

    assert fetch_explanation() == "Touch “Wallet” once."


def test_other_guide_version_gets_null(fetch_explanation, rewording_assistant):
    assert fetch_explanation(guide_version=2) is None


def test_assistant_failure_gets_null(fetch_explanation, assistant):
    assistant.error = AssistantError("timeout")

    assert fetch_explanation() is None


def test_unsafe_rewording_gets_null(fetch_explanation, assistant):
    assistant.rewording = "Touch “Cards”, then ring 0161 555 0000."

    assert [fetch_explanation(), fetch_explanation()] == [None, None]


def test_password_step_is_never_reworded(fetch_explanation, rewording_assistant):
    Step.objects.update(password_warning=True)

    fetch_explanation()
    generate_missing_explanations()

    assert rewording_assistant.received_texts == []


def test_unknown_step_is_not_found(api_client):
    response = api_client.post("/explain", {"stepId": uuid4(), "guideVersion": 1})

    assert response.json()["code"] == "step_not_found"


def test_editor_correction_is_served(fetch_explanation, rewording_assistant, editor_client):
    fetch_explanation()

    url = f"/admin/assistant/explanation/{Explanation.objects.get().pk}/change/"
    editor_client.post(url, {"text": "Corrected."})

    assert fetch_explanation() == "Corrected."


def test_task_generates_only_missing_explanations(step, rewording_assistant):
    generate_missing_explanations()
    generate_missing_explanations()

    assert rewording_assistant.received_texts == [step.text]


@pytest.mark.parametrize(("guide_version", "is_kept"), [(1, True), (2, False)])
def test_task_deletes_explanations_of_old_versions(
    step, rewording_assistant, guide_version, is_kept
):
    generate_missing_explanations()
    Guide.objects.update(version=guide_version)

    delete_outdated_explanations()

    assert Explanation.objects.exists() is is_kept


def test_migration_keeps_only_explanations_that_editors_saved(rewording_assistant, editor_client):
    GuideFactory(step_count=2, step_count__text="Tap “Cards”.")
    generate_missing_explanations()
    url = f"/admin/assistant/explanation/{Explanation.objects.first().pk}/change/"
    editor_client.post(url, {"text": "Corrected."})
    migration = import_module("assistant.migrations.0002_delete_generated_explanations")

    migration.delete_generated_explanations(apps, schema_editor=None)

    assert [explanation.text for explanation in Explanation.objects.all()] == ["Corrected."]
