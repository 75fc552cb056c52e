from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from tests.deployment.helpers import put_progress, simulate_database_restart
from tests.deployment.stack import DATABASE_URL

pytestmark = pytest.mark.deployment

APP_TIMEOUT_SECONDS = 8


def test_outage_is_json_503(client):
    with simulate_database_restart():
        response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_acknowledged_write_is_served_after_restart(member_client, guide):
    stored_progress = put_progress(member_client, guide).json()
    with simulate_database_restart():
        put_progress(member_client, guide, current_step=3)

    responses = [member_client.get("/progress") for _ in range(20)]

    assert [response.json() for response in responses] == [[stored_progress]] * 20


def test_query_blocked_on_lock_is_cancelled(member_client):
    with psycopg.connect(DATABASE_URL) as connection:
        connection.execute("LOCK TABLE member_guides_progress")

        response = member_client.get("/progress", timeout=APP_TIMEOUT_SECONDS)

    assert (response.status_code, response.json()["detail"]) == (
        503,
        "The database is unavailable.",
    )


@pytest.fixture
def hung_database(stack):
    with stack.processes["database_proxy"].simulate_hang():
        yield


def request_health_on_every_thread(client):
    """Sends three times as many simultaneous requests as there are web threads."""
    with ThreadPoolExecutor(48) as executor:
        return list(
            executor.map(lambda _: client.get("/health", timeout=APP_TIMEOUT_SECONDS), range(48))
        )


def test_hang_is_json_503_within_app_timeout(client, hung_database):
    responses = request_health_on_every_thread(client)

    errors = {(response.status_code, response.json()["code"]) for response in responses}
    assert errors == {(503, "service_unavailable")}


def test_hang_does_not_block_privacy_page(client, hung_database):
    request_health_on_every_thread(client)

    assert client.get("/privacy", timeout=2).status_code == 200
