import itertools
from contextlib import ExitStack

import pytest

from dev.processes import wait_until
from tests.deployment.helpers import request_code, verify_code
from tests.deployment.stack import DeploymentStack
from tests.fake_http_server import FakeHttpServer

unique_suffixes = itertools.count(100)


@pytest.fixture(scope="session")
def stack(tmp_path_factory):
    with FakeHttpServer() as model_server, ExitStack() as exit_stack:
        stack = DeploymentStack(tmp_path_factory.mktemp("deployment"), model_server)
        for process in stack.processes.values():
            exit_stack.callback(process.stop)
            process.start()
        yield stack


@pytest.fixture
def client_ip():
    """A loopback address for each test, so that tests share no rate limit."""
    return f"127.0.0.{next(unique_suffixes)}"


@pytest.fixture
def phone_e164():
    return f"+447700900{next(unique_suffixes)}"


@pytest.fixture
def client(stack, client_ip):
    with stack.build_client(client_ip) as client:
        # gunicorn listens before its workers have loaded, also after a simulated outage.
        wait_until(lambda: client.get("/health").is_success, "the web process")
        yield client


@pytest.fixture
def member_client(stack, client, phone_e164):
    request_code(client, phone_e164)
    token = verify_code(client, phone_e164, stack.wait_for_code(phone_e164)).json()["token"]
    client.headers["Authorization"] = f"Bearer {token}"
    return client


@pytest.fixture
def guide(client):
    return client.get("/guides/barclays-freeze-card").json()
