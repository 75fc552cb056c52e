"""Waits for the processes that tests and benchmarks start."""

import socket
import time
from collections.abc import Callable

TIMEOUT_SECONDS = 60


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {TIMEOUT_SECONDS} s waiting for {description}")
        time.sleep(0.1)


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def wait_for_port(port: int) -> None:
    wait_until(lambda: is_port_open(port), f"port {port}")
