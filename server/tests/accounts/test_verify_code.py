from datetime import timedelta

import pytest

from accounts.models import SessionToken, SignInCode
from tests.factories import MemberFactory
from tests.helpers import PHONE_E164, request_code, run_concurrently, verify_code

pytestmark = pytest.mark.django_db


@pytest.fixture
def sent_code(sms_gateway, clock):
    request_code()
    return sms_gateway.get_last_code()


def test_returns_token_that_authenticates(api_client, sent_code):
    token = verify_code(sent_code).json()["token"]

    response = api_client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["phoneE164"] == PHONE_E164


def test_does_not_store_plain_token(sent_code):
    token = verify_code(sent_code).json()["token"]

    assert token not in str(SessionToken.objects.values().get())


def test_signs_in_to_existing_account(sent_code):
    member = MemberFactory(phone_e164=PHONE_E164)

    assert verify_code(sent_code).json()["member"]["id"] == str(member.pk)


def test_rejects_code_sent_to_another_number(sent_code):
    assert verify_code(sent_code, "+447700900999").json()["code"] == "code_expired"


def test_code_is_single_use(sent_code):
    verify_code(sent_code)

    assert verify_code(sent_code).json()["code"] == "code_expired"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_is_valid_for_ten_minutes(sent_code, clock, age_seconds, expected_status):
    clock.shift(timedelta(seconds=age_seconds))

    assert verify_code(sent_code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_five_failures_invalidate_code(sent_code, sms_gateway, failure_count, expected_status):
    for _ in range(failure_count):
        verify_code(sms_gateway.get_incorrect_code())

    assert verify_code(sent_code).status_code == expected_status


def test_fifth_failure_returns_code_expired(sent_code, sms_gateway):
    responses = [verify_code(sms_gateway.get_incorrect_code()) for _ in range(5)]

    error_codes = [response.json()["code"] for response in responses]
    assert error_codes == ["code_incorrect"] * 4 + ["code_expired"]


def test_fifth_failure_returns_code_incorrect_while_newer_code_is_valid(
    sent_code, sms_gateway, clock
):
    for _ in range(4):
        verify_code(sms_gateway.get_incorrect_code())
    clock.shift(timedelta(seconds=30))
    request_code()

    assert verify_code(sms_gateway.get_incorrect_code()).json()["code"] == "code_incorrect"


def test_code_stays_valid_after_rate_limited_resend(sent_code, clock, settings):
    settings.SMS_DAILY_LIMIT = 1
    clock.shift(timedelta(seconds=30))

    status_codes = [request_code().status_code, verify_code(sent_code).status_code]

    assert status_codes == [429, 200]


def test_earlier_code_stays_valid_after_resend(sent_code, clock):
    clock.shift(timedelta(seconds=30))
    request_code()

    assert verify_code(sent_code).status_code == 200


def test_success_consumes_every_code(sent_code, sms_gateway, clock):
    clock.shift(timedelta(seconds=30))
    request_code()

    verify_code(sms_gateway.get_last_code())

    assert verify_code(sent_code).json()["code"] == "code_expired"


@pytest.mark.django_db(transaction=True)
def test_exactly_five_of_twenty_concurrent_attempts_are_checked(sent_code, sms_gateway):
    responses = run_concurrently([lambda: verify_code(sms_gateway.get_incorrect_code())] * 20)

    assert [response.json()["code"] for response in responses].count("code_incorrect") == 4
    assert SignInCode.objects.get().failed_attempt_count == 5


@pytest.mark.django_db(transaction=True)
def test_concurrent_correct_attempts_create_one_session(sent_code):
    run_concurrently([lambda: verify_code(sent_code)] * 6)

    assert SessionToken.objects.count() == 1


def test_failures_count_against_every_valid_code(sent_code, sms_gateway, clock):
    clock.shift(timedelta(seconds=30))
    request_code()

    for _ in range(5):
        verify_code(sms_gateway.get_incorrect_code())

    assert verify_code(sent_code).json()["code"] == "code_expired"


def test_code_hash_depends_on_secret_key(sent_code, settings):
    settings.SECRET_KEY = "another key"

    assert verify_code(sent_code).json()["code"] == "code_incorrect"
