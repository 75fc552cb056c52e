import itertools
from contextlib import ExitStack

import pytest

from tests.deployment.stack import DeploymentStack
from tests.fake_http_server import FakeHttpServer

test_numbers = itertools.count(100)


@pytest.fixture(scope="session")
def stack(tmp_path_factory):
    with FakeHttpServer() as model_server, ExitStack() as exit_stack:
        stack = DeploymentStack(tmp_path_factory.mktemp("deployment"), model_server)
        stack.prepare_nginx()
        stack.prepare_django()
        for process in stack.processes.values():
            exit_stack.callback(process.stop)
            process.start()
        yield stack


@pytest.fixture
def client_ip():
    """A loopback address for each test, so that tests share no rate limit."""
    return f"127.0.0.{next(test_numbers)}"


@pytest.fixture
def phone_e164():
    return f"+447700900{next(test_numbers)}"


@pytest.fixture
def client(stack, client_ip):
    with stack.build_client(client_ip) as client:
        yield client


@pytest.fixture
def member_client(stack, client, phone_e164):
    client.post("/auth/code", json={"phoneE164": phone_e164})
    body = {"phoneE164": phone_e164, "code": stack.wait_for_code(phone_e164)}
    token = client.post("/auth/verify", json=body).json()["token"]
    client.headers["Authorization"] = f"Bearer {token}"
    return client


@pytest.fixture
def guide(client):
    return client.get("/guides/barclays-freeze-card").json()
