"""Hands files to the parser processes, and words their refusals for the user."""

import logging

from django.db import connection

from core.errors import ApiError, ErrorCode
from pdfs.limits import MAX_PAGE_COUNT
from pdfs.parser.pool import ParserPool, ParserUnavailableError
from pdfs.parser.protocol import Command, PdfRefusedError, Refusal

logger = logging.getLogger(__name__)

CODE_BY_REFUSAL = {
    Refusal.NOT_A_PDF: ErrorCode.NOT_A_PDF,
    Refusal.DAMAGED: ErrorCode.PDF_DAMAGED,
    Refusal.PASSWORD_PROTECTED: ErrorCode.PDF_PASSWORD_PROTECTED,
    Refusal.TOO_MANY_PAGES: ErrorCode.PDF_TOO_MANY_PAGES,
    Refusal.TOO_COMPLEX: ErrorCode.PDF_TOO_COMPLEX,
    Refusal.SCANNED: ErrorCode.PDF_NO_CHORDS,
    Refusal.NO_CHORDS: ErrorCode.PDF_NO_CHORDS,
}

parser_pool = ParserPool()


def parse_pdf(command: Command, content: bytes) -> str:
    # Requests that wait for a parser would otherwise exhaust the database connection pool.
    if not connection.in_atomic_block:
        connection.close()
    try:
        return parser_pool.run_command(command, content)
    except PdfRefusedError as error:
        raise ApiError(CODE_BY_REFUSAL[error.refusal], _format_message(error)) from error
    except ParserUnavailableError as error:
        logger.warning("PDF parser unavailable: %s", error)
        raise ApiError(ErrorCode.UNAVAILABLE) from error


def _format_message(error: PdfRefusedError) -> str | None:
    """Returns None where the error code's default message applies."""
    if error.refusal is Refusal.TOO_MANY_PAGES:
        return f"This PDF has {error.page_count} pages. The limit is {MAX_PAGE_COUNT}."
    if error.refusal is Refusal.SCANNED:
        return "This PDF is a scan, so its chords can't be read. You can keep it as a PDF chart."
    return None
