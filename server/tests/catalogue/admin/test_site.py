import pytest

from catalogue.models import Guide, GuideStatus
from tests.factories import GuideFactory


def run_action(client, action, guide):
    data = {"action": action, "_selected_action": guide.pk, "post": "yes"}
    return client.post("/admin/catalogue/guide/", data, follow=True)


def sign_in(client, password):
    return client.post("/admin/login/", {"username": "editor", "password": password})


@pytest.mark.parametrize(
    ("action", "initial_status", "expected_status"),
    [
        ("publish_guides", "draft", "published"),
        ("withdraw_guides", "published", "withdrawn"),
        ("revert_guides_to_draft", "published", "draft"),
    ],
)
def test_action_sets_status(editor_client, action, initial_status, expected_status):
    run_action(editor_client, action, GuideFactory(status=initial_status))

    assert Guide.objects.get().status == expected_status


def test_publish_action_refuses_invalid_guide(editor_client):
    guide = GuideFactory(status="draft", step_count=1, step_count__text="")

    response = run_action(editor_client, "publish_guides", guide)

    assert "Step 1: Instruction: Must not be empty." in response.text
    assert Guide.objects.get().status == GuideStatus.DRAFT


@pytest.mark.parametrize(
    ("status", "is_kept"), [("draft", False), ("published", True), ("withdrawn", True)]
)
def test_only_never_published_guide_can_be_deleted(editor_client, status, is_kept):
    run_action(editor_client, "delete_selected", GuideFactory(status=status))

    assert Guide.objects.exists() is is_kept


def test_independence_note_must_name_organisation(editor_client):
    data = {"name": "Barclays", "independence_note": "We are independent."}

    response = editor_client.post("/admin/catalogue/organisation/add/", data)

    assert "The note must name “Barclays”." in response.text


def test_editor_sees_only_content_apps(editor_client):
    app_list = editor_client.get("/admin/").context["app_list"]

    assert {app["app_label"] for app in app_list} == {"assistant", "catalogue", "usage_statistics"}


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 302), (5, 429)])
def test_five_wrong_passwords_lock_sign_in(client, editor, failure_count, expected_status):
    for _ in range(failure_count):
        sign_in(client, "wrong-password")

    assert sign_in(client, "correct-password").status_code == expected_status
