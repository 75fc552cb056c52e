import time
from contextlib import contextmanager

import psycopg
import pytest

from dev.processes import wait_until
from tests.deployment.helpers import simulate_database_restart
from tests.deployment.stack import DATABASE_URL

pytestmark = pytest.mark.deployment

# nginx compares whole seconds, so an entry that is valid for one second can last for two.
MAX_CACHE_AGE_SECONDS = 2


@contextmanager
def withdraw_guide(client, slug):
    """Waits for the cache to reflect both the withdrawal and the republication."""

    def set_status(status, expected_status_code):
        with psycopg.connect(DATABASE_URL) as connection:
            connection.execute(
                "UPDATE catalogue_guide SET status = %s WHERE slug = %s", [status, slug]
            )
        wait_until(
            lambda: client.get(f"/guides/{slug}").status_code == expected_status_code,
            f"status {expected_status_code}",
        )

    set_status("withdrawn", 404)
    try:
        yield
    finally:
        set_status("published", 200)


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"), [("gzip", "gzip"), ("identity", None)]
)
def test_encodes_catalogue_as_client_accepts(client, accept_encoding, expected_encoding):
    response = client.get("/catalogue", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.json()["guides"]


def test_matching_etag_is_304(client):
    etag = client.get("/catalogue").headers["ETag"]

    assert client.get("/catalogue", headers={"If-None-Match": etag}).status_code == 304


def test_serves_expired_copy_during_web_outage(stack, client, guide):
    time.sleep(MAX_CACHE_AGE_SECONDS)

    with stack.processes["web"].simulate_outage():
        response = client.get(f"/guides/{guide['slug']}")

    assert response.json() == guide


def test_serves_expired_copy_during_database_outage(client):
    catalogue = client.get("/catalogue").json()
    time.sleep(MAX_CACHE_AGE_SECONDS)

    with simulate_database_restart():
        response = client.get("/catalogue")

    assert (response.status_code, response.json()) == (200, catalogue)


def test_withdrawn_guide_stays_404_during_outage(client, guide):
    with withdraw_guide(client, guide["slug"]), simulate_database_restart():
        time.sleep(MAX_CACHE_AGE_SECONDS)

        response = client.get(f"/guides/{guide['slug']}")

    assert response.json()["code"] == "guide_not_found"


def test_uncached_guide_is_json_503_during_web_outage(stack, client):
    with stack.processes["web"].simulate_outage():
        response = client.get("/guides/never-requested")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


@pytest.mark.parametrize("path", ["/account", "/progress", "/saved"])
def test_does_not_cache_member_response(member_client, path):
    member_client.get(path).raise_for_status()

    response = member_client.get(path, headers={"Authorization": "Bearer unknown"})

    assert response.status_code == 401
