from concurrent.futures import ThreadPoolExecutor

import pytest

pytestmark = pytest.mark.deployment

EVENT = {"name": "guide_viewed", "at": "2027-01-01T00:00:00Z"}


def test_signs_in_with_code_received_by_sms_centre(member_client, phone_e164):
    assert member_client.get("/account").json()["phoneE164"] == phone_e164


def test_member_response_is_not_cacheable(member_client):
    assert member_client.get("/progress").headers["Cache-Control"] == "no-store"


def test_serves_step_image_as_immutable(client, guide):
    response = client.get(guide["steps"][0]["imageUrl"])

    assert response.headers["Content-Type"] == "image/webp"
    assert "immutable" in response.headers["Cache-Control"]


def test_serves_admin_static_files(client):
    assert client.get("/static/catalogue/admin.css").status_code == 200


def test_oversized_json_is_413_in_error_shape(client):
    response = client.post("/ask", json={"text": "a" * 17_000})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize(("path", "body"), [("/ask", {"text": "bins"}), ("/events", EVENT)])
def test_limit_admits_class_of_thirty(client, path, body):
    with ThreadPoolExecutor(30) as executor:
        responses = list(executor.map(lambda _: client.post(path, json=body), range(90)))

    assert all(response.is_success for response in responses)


def test_limit_refuses_excess_requests_in_error_shape(client):
    error_codes = {client.post("/ask", json={}).json()["code"] for _ in range(300)}

    assert error_codes == {"validation_error", "rate_limited"}


def test_logs_hold_no_personal_data(stack, member_client, phone_e164, client_ip):
    member_client.post("/ask", json={"text": "confidential question"})
    member_client.post("/ask", json={"text": "a" * 17_000})
    member_client.post("/events", json=EVENT)
    token = member_client.headers["Authorization"].split()[1]
    code = stack.wait_for_code(phone_e164)

    logs = stack.read_operator_logs()

    assert "/ask" in logs
    personal_values = [phone_e164[3:], code, token, "confidential", client_ip]
    assert [value for value in personal_values if value in logs] == []
