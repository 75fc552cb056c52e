import pytest

from dev.processes import wait_until
from tests.deployment.helpers import put_progress, request_code, verify_code

pytestmark = pytest.mark.deployment


@pytest.fixture(params=["simulate_outage", "simulate_hang"])
def simulate_redis_fault(request, stack):
    return getattr(stack.processes["redis"], request.param)


def request_code_and_wait_for_log(stack, client, phone_e164, expected_message):
    worker = stack.processes["worker"]
    log_offset = len(worker.read_log())
    request_code(client, phone_e164)
    wait_until(lambda: expected_message in worker.read_log()[log_offset:], repr(expected_message))


def test_redis_fault_does_not_affect_other_endpoints(member_client, guide, simulate_redis_fault):
    with simulate_redis_fault():
        responses = [
            member_client.get("/catalogue"),
            member_client.get(f"/guides/{guide['slug']}"),
            put_progress(member_client, guide),
            member_client.post("/ask", json={"text": "lost card"}),
        ]

    assert [response.status_code for response in responses] == [200] * 4


def test_redis_fault_fails_code_request_within_two_seconds(
    client, phone_e164, simulate_redis_fault
):
    with simulate_redis_fault():
        response = request_code(client, phone_e164, timeout=2)

    assert (response.status_code, response.json()["code"]) == (503, "sms_unavailable")


def test_redis_fault_does_not_start_resend_cooldown(client, phone_e164, simulate_redis_fault):
    with simulate_redis_fault():
        request_code(client, phone_e164)

    assert request_code(client, phone_e164).status_code == 202


def test_one_valid_code_is_delivered_after_gateway_outage(stack, client, phone_e164):
    with stack.processes["smsbox"].simulate_outage():
        request_code_and_wait_for_log(stack, client, phone_e164, "Kannel request failed")

    code = stack.wait_for_code(phone_e164)

    assert verify_code(client, phone_e164, code).is_success
    assert stack.get_delivered_codes(phone_e164) == [code]


def test_queued_sms_is_delivered_after_kannel_restart(stack, client, phone_e164):
    with stack.processes["carrier"].simulate_outage():
        request_code_and_wait_for_log(stack, client, phone_e164, "Kannel queued the SMS")
        with stack.processes["smsbox"].simulate_outage():
            stack.processes["bearerbox"].stop()
            stack.processes["bearerbox"].start()

    assert verify_code(client, phone_e164, stack.wait_for_code(phone_e164)).is_success
