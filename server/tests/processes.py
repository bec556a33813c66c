"""Real server processes for tests that kill, freeze or restart them."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import suppress
from pathlib import Path

from tests.support import wait_until

SERVER_DIRECTORY = Path(__file__).parents[1]
LOOPBACK_HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 60


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_HOST, port)) == 0


class ManagedProcess:
    """A restartable process group. As a context manager, it starts on entry and is killed on exit.

    It inherits the test's environment and writes to the test's captured output. With a port,
    start() returns once that port accepts connections.
    """

    def __init__(self, command, *, environment=None, directory=SERVER_DIRECTORY, port=None):
        self.command = [str(argument) for argument in command]
        self.environment = environment or {}
        self.directory = directory
        self.port = port
        self.process = None

    def __enter__(self):
        try:
            self.start()
        except BaseException:
            self.kill()
            raise
        return self

    def __exit__(self, *_):
        self.kill()

    @property
    def is_running(self):
        return self.process is not None and self.process.poll() is None

    def start(self):
        self.process = subprocess.Popen(
            self.command,
            cwd=self.directory,
            env=os.environ | {name: str(value) for name, value in self.environment.items()},
            stdin=subprocess.DEVNULL,
            start_new_session=True,
        )
        if self.port:
            wait_until(
                lambda: not self.is_running or is_port_open(self.port), START_TIMEOUT_SECONDS
            )
            assert self.is_running, f"{self.command} exited with {self.process.returncode}"

    def stop(self):
        """Requests an orderly shutdown and waits for it."""
        self.process.terminate()
        self.process.wait(STOP_TIMEOUT_SECONDS)
        self.kill()

    def kill(self):
        if self.process is not None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()
            self.process = None

    def freeze(self):
        os.killpg(self.process.pid, signal.SIGSTOP)

    def resume(self):
        os.killpg(self.process.pid, signal.SIGCONT)


def build_api_process(environment=None):
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "--factory", "skydure.api:create_app"]
    return ManagedProcess([*command, "--port", port], environment=environment, port=port)


def build_celery_process(*arguments, environment=None):
    command = [sys.executable, "-m", "celery", "--app", "skydure.worker", *arguments]
    return ManagedProcess(command, environment=environment)


def build_worker_process(queue_name, environment=None):
    pool = "solo" if queue_name == "messages" else "prefork"
    options = [f"--queues={queue_name}", f"--pool={pool}", "--concurrency=1", "--without-mingle"]
    return build_celery_process("worker", *options, environment=environment)


def build_beat_process(directory, environment=None):
    return build_celery_process("beat", "--schedule", directory / "beat", environment=environment)
