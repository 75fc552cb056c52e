import os
import shlex
import signal
import subprocess
from contextlib import contextmanager, suppress

from dev.processes import wait_for_port


class ManagedProcess:
    """A process group with its output in a log file."""

    def __init__(self, command, log_path, port=None, **popen_options):
        self.arguments = shlex.split(command)
        self.log_path = log_path
        self.port = port
        self.popen_options = popen_options

    def start(self):
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                self.arguments,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
                **self.popen_options,
            )
        if self.port:
            wait_for_port(self.port)

    def stop(self):
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    def read_log(self):
        return self.log_path.read_text()

    @contextmanager
    def simulate_outage(self):
        self.stop()
        try:
            yield
        finally:
            self.start()

    @contextmanager
    def simulate_hang(self):
        os.killpg(self.process.pid, signal.SIGSTOP)
        try:
            yield
        finally:
            os.killpg(self.process.pid, signal.SIGCONT)
