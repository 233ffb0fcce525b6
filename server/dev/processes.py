"""Child processes on loopback ports, for integration tests and benchmarks."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable
from dataclasses import dataclass, field
from pathlib import Path
from typing import TypeVar

Result = TypeVar("Result")

HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


def wait_until(predicate: Callable[[], Result], *, timeout_seconds: float = 90) -> Result:
    """Returns the first truthy result of `predicate`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{predicate} was not true within {timeout_seconds} seconds")
        time.sleep(0.05)
    return result


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


@dataclass
class ManagedProcess:
    """A process group that can be stopped and started again."""

    command: list[str]
    log_path: Path
    port: int | None = None
    environment: dict[str, str] = field(default_factory=dict)
    directory: Path = SERVER_DIRECTORY
    user: str | None = None
    popen: subprocess.Popen[bytes] | None = None

    def start(self) -> None:
        with self.log_path.open("ab") as log:
            self.popen = subprocess.Popen(
                self.command,
                cwd=self.directory,
                env={**os.environ, **self.environment},
                user=self.user,
                stdout=log,
                stderr=log,
                start_new_session=True,
            )

    def wait_until_ready(self) -> None:
        wait_until(self._is_ready)

    def stop(self, signal_number: int = signal.SIGKILL) -> None:
        if self.popen and self.popen.poll() is None:
            os.killpg(self.popen.pid, signal_number)
            self.popen.wait()

    def _is_ready(self) -> bool:
        if self.popen is None or self.popen.poll() is not None:
            raise RuntimeError(f"{self.command} is not running:\n{self.log_path.read_text()}")
        with socket.socket() as probe:
            return self.port is None or probe.connect_ex((HOST, self.port)) == 0
