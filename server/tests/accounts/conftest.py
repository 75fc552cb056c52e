import pytest

from accounts.tasks import send_sign_in_code


class StoppedWorker:
    """Holds published tasks, as the broker does while no worker runs."""

    def __init__(self):
        self.queued_arguments = []

    def enqueue_task(self, arguments, **options):
        self.queued_arguments.append(arguments)

    def run_queued_tasks(self):
        for arguments in self.queued_arguments:
            send_sign_in_code(*arguments)


@pytest.fixture
def stopped_worker(monkeypatch):
    worker = StoppedWorker()
    monkeypatch.setattr(send_sign_in_code, "apply_async", worker.enqueue_task)
    return worker
