"""A database written under the first release's migrations, read after all later ones."""

from datetime import UTC, datetime
from uuid import uuid4

import pytest
from django.core.management import call_command
from django.db import connection
from django.db.migrations.executor import MigrationExecutor
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.hashing import hash_code, hash_rate_limit_key, hash_token
from accounts.models import SessionToken
from catalogue.models import Guide
from member_guides.models import Feedback
from tests.helpers import get_current_steps, put_progress, request_code, verify_code
from usage_statistics.models import DailyCount

pytestmark = pytest.mark.django_db

FIRST_RELEASE_MIGRATIONS = [
    ("accounts", "0001_initial"),
    ("assistant", "0001_initial"),
    ("catalogue", "0002_content_revision_triggers"),
    ("member_guides", "0001_initial"),
    ("usage_statistics", "0001_initial"),
]
GUIDE_ID = uuid4()
IMAGE_NAME = "images/0123456789abcdef.webp"
WRITE_TIME = datetime(2020, 1, 1, tzinfo=UTC)


def create_catalogue_rows(create_row):
    topic = create_row("catalogue.Topic", slug="health", name="Health", picture=IMAGE_NAME)
    organisation = create_row(
        "catalogue.Organisation",
        slug="nhs",
        name="NHS",
        topic=topic,
        logo=IMAGE_NAME,
        independence_note="We are not the NHS.",
    )
    guide = create_row(
        "catalogue.Guide",
        id=GUIDE_ID,
        slug="see-a-doctor",
        title="See a doctor",
        organisation=organisation,
        status="published",
        has_been_published=True,
        version=2,
    )
    for index in (1, 2, 3):
        create_row(
            "catalogue.Step", guide=guide, index=index, text=f"Step {index}", image=IMAGE_NAME
        )
    create_row(
        "usage_statistics.DailyCount",
        date=WRITE_TIME.date(),
        name="step_viewed",
        guide=guide,
        step_index=2,
        count=7,
    )


def create_member_rows(create_row, phone_e164, tokens):
    member = create_row(
        "accounts.Member", phone_e164=phone_e164, stats_enabled=False, text_boost="large"
    )
    for token in tokens:
        create_row(
            "accounts.SessionToken",
            member=member,
            token_hash=hash_token(token),
            created_at=WRITE_TIME,
        )
    row_key = {"member": member, "guide_id": GUIDE_ID}
    create_row("member_guides.SavedGuide", **row_key)
    create_row("member_guides.Feedback", helpful=True, **row_key)
    create_row(
        "member_guides.Progress",
        guide_version=2,
        current_step=3,
        state="in_progress",
        updated_at=WRITE_TIME,
        **row_key,
    )


def create_sign_in_rows(create_row):
    code_hash = hash_code("+447700900003", "123456")
    create_row("accounts.SignInCode", phone_e164="+447700900003", code_hash=code_hash, is_sent=True)
    create_row("accounts.CodeRequest", address_hash=hash_rate_limit_key("192.0.2.3"))


@pytest.fixture(scope="module", autouse=True)
def upgraded_database(django_db_setup, django_db_blocker):
    with django_db_blocker.unblock():
        # Migrating backwards instead would require every migration to be reversible.
        with connection.cursor() as cursor:
            cursor.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        released_apps = MigrationExecutor(connection).migrate(FIRST_RELEASE_MIGRATIONS).apps

        def create_row(model_label, **field_values):
            return released_apps.get_model(model_label).objects.create(**field_values)

        create_catalogue_rows(create_row)
        create_member_rows(create_row, "+447700900001", ["only-device"])
        create_member_rows(create_row, "+447700900002", ["first-device", "second-device"])
        create_sign_in_rows(create_row)
        call_command("migrate", verbosity=0)
    yield
    with django_db_blocker.unblock():
        call_command("flush", interactive=False)


def build_client(token="only-device"):
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def test_keeps_guide(api_client):
    guide = api_client.get("/guides/see-a-doctor").json()

    assert (guide["id"], guide["version"]) == (str(GUIDE_ID), 2)
    assert [step["text"] for step in guide["steps"]] == ["Step 1", "Step 2", "Step 3"]


def test_keeps_settings():
    account = build_client().get("/account").json()

    assert (account["statsEnabled"], account["textBoost"]) == (False, "large")


def test_keeps_progress():
    [progress] = build_client().get("/progress").json()

    assert (progress["currentStep"], progress["updatedAt"]) == (3, "2020-01-01T00:00:00Z")


def test_keeps_saved_guide():
    [saved_guide] = build_client().get("/saved").json()

    assert saved_guide["guideId"] == str(GUIDE_ID)


def test_keeps_feedback():
    assert Feedback.objects.filter(guide_id=GUIDE_ID, helpful=True).count() == 2


def test_keeps_usage_count():
    assert DailyCount.objects.get(guide_id=GUIDE_ID, name="step_viewed").count == 7


def test_keeps_sent_code():
    assert verify_code("123456", "+447700900003").status_code == 200


def test_keeps_rate_limit_count(settings):
    settings.SMS_HOURLY_LIMIT_PER_ADDRESS = 1

    assert request_code(forwarded_for="192.0.2.3").status_code == 429


def test_counts_tokens_as_used_on_upgrade_day():
    assert {session.last_used_on for session in SessionToken.objects.all()} == {
        timezone.localdate()
    }


@pytest.mark.parametrize(("token", "expected_step"), [("only-device", 2), ("first-device", 3)])
def test_attributes_progress_only_to_members_sole_device(token, expected_step):
    client = build_client(token)

    put_progress(client, Guide.objects.get(), currentStep=2, updatedAt="2020-01-02T00:00:00Z")

    assert get_current_steps(client) == [expected_step]
