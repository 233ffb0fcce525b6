import subprocess
import sys

import pytest

from pdfs.limits import MEGABYTE
from pdfs.parser.pool import SERVER_DIRECTORY, ParserPool
from pdfs.parser.protocol import Command, PdfRefusedError, Refusal
from pdfs.tests.documents import build_chart_pdf, build_expanding_pdf

CHART = build_chart_pdf("[G]Amazing [C]grace")
EXPANDING_PDF = build_expanding_pdf(operator_count=3_000_000)


def test_a_file_that_exceeds_the_timeout_is_refused():
    pool = ParserPool(timeout_seconds=0.01)

    with pytest.raises(PdfRefusedError, match=Refusal.TOO_COMPLEX):
        pool.run_command(Command.EXTRACT, EXPANDING_PDF)


def test_a_file_that_exceeds_the_memory_limit_is_refused():
    pool = ParserPool(timeout_seconds=60, max_memory_bytes=200 * MEGABYTE)

    with pytest.raises(PdfRefusedError, match=Refusal.TOO_COMPLEX):
        pool.run_command(Command.EXTRACT, EXPANDING_PDF)


def test_the_next_file_is_parsed_after_one_exceeded_a_limit():
    pool = ParserPool(process_count=1, max_memory_bytes=200 * MEGABYTE)
    with pytest.raises(PdfRefusedError):
        pool.run_command(Command.EXTRACT, EXPANDING_PDF)

    assert pool.run_command(Command.EXTRACT, CHART) == "[G]Amazing [C]grace\n"


def test_a_process_is_reused():
    pool = ParserPool()
    pool.run_command(Command.VALIDATE, CHART)
    processes = list(pool.idle_processes.queue)

    pool.run_command(Command.VALIDATE, CHART)

    assert pool.idle_processes.queue == processes


def test_a_process_that_exited_while_idle_is_replaced():
    pool = ParserPool()
    pool.run_command(Command.VALIDATE, CHART)
    pool.idle_processes.queue[0].stop()

    assert pool.run_command(Command.EXTRACT, CHART) == "[G]Amazing [C]grace\n"


def test_a_process_exits_when_the_server_closes_its_connection():
    pool = ParserPool()
    pool.run_command(Command.VALIDATE, CHART)
    parser = pool.idle_processes.get()

    parser.connection.close()

    assert parser.process.wait(timeout=30) == 0


def test_the_memory_watchdog_for_macos_ends_a_process_above_the_limit():
    script = "from pdfs.parser import worker; worker.exit_above_peak_memory(1)"

    result = subprocess.run(
        [sys.executable, "-c", script], cwd=SERVER_DIRECTORY, capture_output=True, timeout=30
    )

    assert (result.returncode, result.stderr) == (1, b"")
