import pytest
from django.db import OperationalError, connection

BROWSER_HEADERS = {"Accept": "text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8"}


@pytest.mark.parametrize(
    "body",
    [
        "{",
        "null",
        "[]",
        b"\xff",
        pytest.param("[" * 5000, id="deep nesting"),
        pytest.param('{"statsEnabled": ' + "9" * 5000 + "}", id="huge number"),
        '{"statsEnabled": []}',
        '{"textBoost": "\\ud83d"}',
        '{"textBoost": "\\u0000"}',
    ],
)
def test_malformed_body_is_validation_error(member_client, body):
    response = member_client.patch("/account", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "validation_error")


def test_oversized_body_is_413(api_client):
    response = api_client.post("/ask", {"text": "a" * 17_000})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize("path", ["/saved/not-an-id", "/guides/%00", "/catalogue/"])
def test_malformed_path_is_json_404(member_client, path):
    assert member_client.put(path).json()["code"] == "not_found"


def test_unknown_path_is_html_404_for_browser(api_client):
    response = api_client.get("/no/such/page", headers=BROWSER_HEADERS)

    assert (response.status_code, response.templates[0].name) == (404, "pages/not_found.html")


@pytest.mark.parametrize("accept", ["*/*", "application/json, text/plain, */*"])
def test_unknown_path_is_json_404_for_api_client(api_client, accept):
    response = api_client.get("/no/such/page", headers={"Accept": accept})

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_admin_lockout_sets_retry_after(client, db):
    for _ in range(5):
        response = client.post("/admin/login/", {"username": "editor", "password": "incorrect"})

    assert (response.status_code, response["Retry-After"]) == (429, "1800")


def test_wrong_method_is_json_405(api_client):
    assert api_client.post("/catalogue").json()["code"] == "method_not_allowed"


@pytest.mark.parametrize("path", ["/catalogue", "/catalogue?format=html"])
def test_endpoint_returns_json_to_browser(api_client, path):
    response = api_client.get(path, headers=BROWSER_HEADERS)

    assert (response.status_code, response["Content-Type"]) == (200, "application/json")


def test_accept_header_that_excludes_json_is_json_406(api_client):
    response = api_client.get("/catalogue", headers={"Accept": "text/html"})

    assert (response.status_code, response.json()["code"]) == (406, "not_acceptable")


def test_health_is_200(api_client):
    assert api_client.get("/health").status_code == 200


def fail_query(*arguments):
    raise OperationalError("connection refused")


@pytest.mark.parametrize("path", ["/", "/g/any-guide", "/admin/catalogue/guide/"])
def test_page_is_html_503_for_browser_without_database(editor_client, path):
    with connection.execute_wrapper(fail_query):
        response = editor_client.get(path, headers=BROWSER_HEADERS)

    assert response.status_code == 503
    assert "Wait a minute, then reload this page." in response.text


@pytest.mark.parametrize("path", ["/health", "/g/any-guide"])
def test_response_is_503_without_database(api_client, path):
    with connection.execute_wrapper(fail_query):
        response = api_client.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
