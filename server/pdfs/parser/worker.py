"""The parser process: `python -m pdfs.parser.worker DESCRIPTOR MAX_MEMORY_BYTES`.

It handles one file at a time, since PDFium is not thread-safe, and exits when the server closes
the connection.
"""

import json
import logging
import os
import resource
import signal
import sys
import threading
import time
from contextlib import suppress
from multiprocessing.connection import Connection

from pdfs.limits import PARSER_TIMEOUT_SECONDS
from pdfs.parser.commands import extract_chart_text, validate_pdf
from pdfs.parser.protocol import Command, PdfRefusedError, Reply

MEMORY_POLL_SECONDS = 0.05


def limit_memory(max_bytes: int) -> None:
    if sys.platform == "darwin":
        # macOS does not enforce RLIMIT_AS.
        threading.Thread(target=exit_above_peak_memory, args=[max_bytes], daemon=True).start()
    else:
        resource.setrlimit(resource.RLIMIT_AS, (max_bytes, max_bytes))


def exit_above_peak_memory(max_bytes: int) -> None:
    # On macOS, ru_maxrss is in bytes.
    while resource.getrusage(resource.RUSAGE_SELF).ru_maxrss <= max_bytes:
        time.sleep(MEMORY_POLL_SECONDS)
    os._exit(1)


def handle_request(command: Command, content: bytes) -> Reply:
    try:
        validate_pdf(content)
        text = extract_chart_text(content) if command is Command.EXTRACT else ""
    except PdfRefusedError as error:
        return Reply(text="", refusal=error.refusal, page_count=error.page_count)
    return Reply(text=text, refusal=None, page_count=None)


def serve_request(connection: Connection) -> None:
    command = Command(connection.recv_bytes().decode())
    content = connection.recv_bytes()
    # The server enforces the timeout. SIGALRM ends this process if the server has exited.
    signal.alarm(2 * PARSER_TIMEOUT_SECONDS)
    reply = handle_request(command, content)
    signal.alarm(0)
    connection.send_bytes(json.dumps(reply).encode())


def main() -> None:
    descriptor, max_memory_bytes = map(int, sys.argv[1:])
    # pypdf logs each flaw that it repairs, with excerpts of the file.
    logging.disable(logging.ERROR)
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    limit_memory(max_memory_bytes)
    with (
        Connection(descriptor) as connection,
        suppress(EOFError, ConnectionError, MemoryError, KeyboardInterrupt),
    ):
        connection.send_bytes(b"ready")
        while True:
            serve_request(connection)


if __name__ == "__main__":
    main()
