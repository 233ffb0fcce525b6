import socket
from argparse import ArgumentParser
from typing import Any

import uvicorn
from django.core.management import BaseCommand, CommandError


class Command(BaseCommand):
    help = "Serves the API over ASGI for development."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--port", type=int, default=8000)
        parser.add_argument(
            "--host", default="127.0.0.1", help="Use 0.0.0.0 to accept phones on the local network."
        )
        parser.add_argument("--reload", action="store_true", help="Restart when the code changes.")

    def handle(self, *args: Any, host: str, port: int, reload: bool, **options: Any) -> None:
        try:
            socket.create_server((host, port)).close()
        except OSError as error:
            raise CommandError(
                f"Cannot listen on port {port}: stop what uses it, or set API_PORT"
            ) from error
        uvicorn.run(
            "dev.asgi:application",
            host=host,
            port=port,
            reload=reload,
            log_level="warning",
            timeout_keep_alive=75,
            timeout_graceful_shutdown=2,
        )
