"""Runs parser processes. They are reused, since starting one takes longer than most files do."""

import json
import subprocess
import sys
import threading
from multiprocessing import Pipe
from pathlib import Path
from queue import Empty, LifoQueue

from pdfs import limits
from pdfs.parser.protocol import Command, PdfRefusedError, Refusal, Reply

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
START_TIMEOUT_SECONDS = 30


class ParserUnavailableError(Exception):
    """No parser process could take the file. The file is not the cause."""


class ParserProcess:
    def __init__(self, max_memory_bytes: int) -> None:
        self.connection, child_connection = Pipe()
        with child_connection:
            descriptor = child_connection.fileno()
            self.process = subprocess.Popen(
                [
                    sys.executable,
                    "-m",
                    "pdfs.parser.worker",
                    str(descriptor),
                    str(max_memory_bytes),
                ],
                cwd=SERVER_DIRECTORY,
                # The server's environment holds its secrets.
                env={},
                stdin=subprocess.DEVNULL,
                pass_fds=[descriptor],
                start_new_session=True,
            )
        try:
            self._receive(START_TIMEOUT_SECONDS)
        except (EOFError, OSError) as error:
            self.stop()
            raise ParserUnavailableError("the parser process did not start") from error

    def is_running(self) -> bool:
        return self.process.poll() is None

    def request(self, command: Command, content: bytes, timeout_seconds: float) -> Reply:
        """Raises PdfRefusedError, and stops the process, if it times out or exits."""
        try:
            self.connection.send_bytes(command.encode())
            self.connection.send_bytes(content)
            reply: Reply = json.loads(self._receive(timeout_seconds))
        except (EOFError, OSError) as error:
            self.stop()
            raise PdfRefusedError(Refusal.TOO_COMPLEX) from error
        return reply

    def stop(self) -> None:
        self.process.kill()
        self.process.wait()
        self.connection.close()

    def _receive(self, timeout_seconds: float) -> bytes:
        if not self.connection.poll(timeout_seconds):
            raise TimeoutError(f"no message within timeout_seconds {timeout_seconds}")
        return self.connection.recv_bytes()


class ParserPool:
    """Parses at most `process_count` files at once. Processes start on demand."""

    def __init__(
        self,
        *,
        process_count: int = limits.PARSER_PROCESS_COUNT,
        queue_timeout_seconds: float = limits.PARSER_QUEUE_TIMEOUT_SECONDS,
        timeout_seconds: float = limits.PARSER_TIMEOUT_SECONDS,
        max_memory_bytes: int = limits.PARSER_MAX_MEMORY_BYTES,
    ) -> None:
        self.queue_timeout_seconds = queue_timeout_seconds
        self.timeout_seconds = timeout_seconds
        self.max_memory_bytes = max_memory_bytes
        self.semaphore = threading.BoundedSemaphore(process_count)
        self.idle_processes: LifoQueue[ParserProcess] = LifoQueue()

    def run_command(self, command: Command, content: bytes) -> str:
        """Returns the reply's text, or raises PdfRefusedError or ParserUnavailableError."""
        if not self.semaphore.acquire(timeout=self.queue_timeout_seconds):
            raise ParserUnavailableError(f"all busy for {self.queue_timeout_seconds} seconds")
        try:
            process = self._acquire_process()
            reply = process.request(command, content, self.timeout_seconds)
            self.idle_processes.put(process)
        finally:
            self.semaphore.release()
        if reply["refusal"]:
            raise PdfRefusedError(Refusal(reply["refusal"]), reply["page_count"])
        return reply["text"]

    def _acquire_process(self) -> ParserProcess:
        try:
            while not (process := self.idle_processes.get_nowait()).is_running():
                process.stop()
        except Empty:
            return ParserProcess(self.max_memory_bytes)
        return process
