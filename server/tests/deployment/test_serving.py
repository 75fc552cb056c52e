from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.processes import wait_until

pytestmark = pytest.mark.deployment

EVENT = {"name": "guide_viewed", "at": "2027-01-01T00:00:00Z"}


def test_signs_in_with_code_delivered_to_carrier(member_client, phone_e164):
    assert member_client.get("/account").json()["phoneE164"] == phone_e164


def test_member_response_is_not_cacheable(member_client):
    assert member_client.get("/progress").headers["Cache-Control"] == "no-store"


def test_serves_step_image_as_immutable(client, guide):
    response = client.get(guide["steps"][0]["imageUrl"])

    assert response.headers["Content-Type"] == "image/webp"
    assert "immutable" in response.headers["Cache-Control"]


def test_serves_admin_static_files(client):
    assert client.get("/static/catalogue/admin/forms.css").status_code == 200


@pytest.mark.parametrize(
    "path", ["/privacy", "/static/admin/css/base.css", "/static/admin/js/core.js"]
)
def test_compresses_text_responses(client, path):
    assert client.get(path).headers["Content-Encoding"] == "gzip"


def test_oversized_json_is_413_in_error_shape(client):
    response = client.post("/ask", json={"text": "a" * 17_000})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize(("path", "body"), [("/ask", {"text": "bins"}), ("/events", EVENT)])
def test_rate_limit_allows_30_clients_per_ip(client, path, body):
    with ThreadPoolExecutor(30) as executor:
        responses = list(executor.map(lambda _: client.post(path, json=body), range(90)))

    assert all(response.is_success for response in responses)


def test_rate_limit_refuses_excess_requests_in_error_shape(client):
    error_codes = {client.post("/ask", json={}).json()["code"] for _ in range(300)}

    assert error_codes == {"validation_error", "rate_limited"}


def test_rate_limit_sets_retry_after(client):
    responses = (client.post("/auth/code", json={}) for _ in range(1000))

    refusal = next(response for response in responses if response.status_code == 429)

    assert refusal.headers["Retry-After"] == "1"


def test_web_process_serves_privacy_page_during_pages_outage(stack, client):
    with stack.processes["pages"].simulate_outage():
        response = client.get("/privacy")

    assert response.status_code == 200


def test_hung_assistant_does_not_block_other_requests(stack, client, monkeypatch):
    monkeypatch.setattr(stack.model_server, "response_body", " " * 60)
    monkeypatch.setattr(stack.model_server, "delay_per_byte_seconds", 0.5)
    # More requests than the 16 web threads, of which at most 8 may wait for the model.
    with ThreadPoolExecutor(24) as executor:
        requests = [executor.submit(client.post, "/ask", json={"text": "bins"}) for _ in range(24)]
        wait_until(lambda: sum(request.done() for request in requests) >= 16, "the fallbacks")

        response = client.get("/health", timeout=2)

    assert response.status_code == 200


def test_logs_contain_no_personal_data(stack, member_client, phone_e164, client_ip):
    member_client.post("/ask", json={"text": "confidential question"})
    member_client.post("/ask", json={"text": "a" * 17_000})
    member_client.post("/events", json=EVENT)
    token = member_client.headers["Authorization"].split()[1]
    code = stack.wait_for_code(phone_e164)

    logs = stack.read_operator_logs()

    assert "/ask" in logs
    personal_values = [phone_e164[3:], code, token, "confidential", client_ip]
    assert [value for value in personal_values if value in logs] == []
