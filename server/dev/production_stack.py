"""The production set-up on loopback: API processes, Redis, a worker, beat and SMTP."""

import sys
from email import message_from_bytes, policy
from email.message import Message
from pathlib import Path
from typing import Any, Self

from aiosmtpd.controller import Controller
from django.conf import settings

from dev.processes import HOST, ManagedProcess, find_free_port

# Stands in for the reverse proxy that terminates TLS.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}
# The options that docs/deployment.md gives.
UVICORN_OPTIONS = "--lifespan off --no-access-log --ws-max-size 8192 --timeout-keep-alive 75"


class ProductionStack:
    def __init__(self, *, database_url: str, directory: Path, api_count: int = 2) -> None:
        self.directory = directory
        self.media_root = directory / "media"
        self.emails: list[Message] = []
        self.smtp = Controller(self, hostname=HOST, port=find_free_port(), ready_timeout=30)
        redis_port = find_free_port()
        self.environment = {
            "DJANGO_SETTINGS_MODULE": "config.settings",
            # With the caller's key, the API accepts the tokens that the caller issues.
            "SECRET_KEY": settings.SECRET_KEY,
            "ALLOWED_HOSTS": HOST,
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://{HOST}:{redis_port}/0",
            "EMAIL_URL": f"smtp://{HOST}:{self.smtp.port}",
            "DEFAULT_FROM_EMAIL": "psalmkey@example.org",
            "MEDIA_ROOT": str(self.media_root),
        }
        redis_command = ["redis-server", "--bind", HOST, "--port", str(redis_port), "--save", ""]
        self.redis = ManagedProcess(redis_command, directory / "redis.log", redis_port)
        self.apis = [self._build_api() for _ in range(api_count)]
        self.worker = self._build_celery("worker", "--concurrency=2")
        self.beat = self._build_celery("beat", f"--schedule={directory / 'beat-schedule'}")
        self.processes = [self.redis, *self.apis, self.worker, self.beat]
        self.api_urls = [f"http://{HOST}:{api.port}" for api in self.apis]

    def __enter__(self) -> Self:
        self.smtp.start()
        try:
            for process in self.processes:
                process.start()
            for process in self.processes:
                process.wait_until_ready()
        except BaseException:
            self.__exit__()
            raise
        return self

    def __exit__(self, *exception_info: object) -> None:
        for process in reversed(self.processes):
            process.stop()
        self.smtp.stop()

    async def handle_DATA(self, server: Any, session: Any, envelope: Any) -> str:  # noqa: N802
        """The hook that aiosmtpd calls with each message."""
        self.emails.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def read_logs(self) -> str:
        return "".join(process.log_path.read_text() for process in self.processes)

    def _build_api(self) -> ManagedProcess:
        port = find_free_port()
        command = [sys.executable, "-m", "uvicorn", "config.asgi:application", f"--port={port}"]
        log_path = self.directory / f"api-{port}.log"
        return ManagedProcess(
            [*command, *UVICORN_OPTIONS.split()], log_path, port, self.environment
        )

    def _build_celery(self, name: str, option: str) -> ManagedProcess:
        command = [sys.executable, "-m", "celery", "--app=config", name, option]
        return ManagedProcess(command, self.directory / f"{name}.log", None, self.environment)
