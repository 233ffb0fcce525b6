"""What the server and a parser process exchange.

A request is two messages: the command, then the file. The reply is one JSON message and never
a pickle, because the process that writes it handles untrusted files.
"""

from enum import StrEnum
from typing import TypedDict


class Command(StrEnum):
    VALIDATE = "validate"
    EXTRACT = "extract"


class Refusal(StrEnum):
    NOT_A_PDF = "not_a_pdf"
    DAMAGED = "damaged"
    PASSWORD_PROTECTED = "password_protected"
    TOO_MANY_PAGES = "too_many_pages"
    TOO_COMPLEX = "too_complex"
    SCANNED = "scanned"
    NO_CHORDS = "no_chords"


class Reply(TypedDict):
    text: str
    refusal: Refusal | None
    page_count: int | None


class PdfRefusedError(Exception):
    def __init__(self, refusal: Refusal, page_count: int | None = None) -> None:
        super().__init__(f"PDF refused: {refusal}, page_count {page_count}")
        self.refusal = refusal
        self.page_count = page_count
