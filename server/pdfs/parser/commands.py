"""The work that a parser process does on a file."""

from contextlib import closing
from io import BytesIO

import pypdfium2
from pypdf import PdfReader
from pypdf.errors import FileNotDecryptedError

from pdfs.extraction.chart import extract_chart
from pdfs.extraction.glyphs import TooManyCharactersError, read_page
from pdfs.limits import MAX_PAGE_COUNT
from pdfs.parser.protocol import PdfRefusedError, Refusal

# Viewers accept the header anywhere in the first kilobyte.
MAX_HEADER_OFFSET = 1024
# A letter page scanned at 72 dpi has 485,000 pixels.
MIN_SCAN_PIXEL_COUNT = 450_000


def validate_pdf(content: bytes) -> None:
    if b"%PDF-" not in content[:MAX_HEADER_OFFSET]:
        raise PdfRefusedError(Refusal.NOT_A_PDF)
    page_count = _count_pages(content)
    if page_count == 0:
        raise PdfRefusedError(Refusal.DAMAGED)
    if page_count > MAX_PAGE_COUNT:
        raise PdfRefusedError(Refusal.TOO_MANY_PAGES, page_count)


def _count_pages(content: bytes) -> int:
    try:
        # PdfReader tries the empty password, which opens a file with only an owner password.
        return len(PdfReader(BytesIO(content)).pages)
    except FileNotDecryptedError as error:
        raise PdfRefusedError(Refusal.PASSWORD_PROTECTED) from error
    except MemoryError:
        raise
    # pypdf raises arbitrary exception types for a damaged file.
    except Exception as error:
        raise PdfRefusedError(Refusal.DAMAGED) from error


def extract_chart_text(content: bytes) -> str:
    pages = []
    try:
        with closing(pypdfium2.PdfDocument(content)) as document:
            for index in range(min(len(document), MAX_PAGE_COUNT)):
                with closing(document[index]) as page:
                    pages.append(read_page(page))
    except pypdfium2.PdfiumError as error:
        raise PdfRefusedError(Refusal.DAMAGED) from error
    except TooManyCharactersError as error:
        raise PdfRefusedError(Refusal.TOO_COMPLEX) from error

    text = extract_chart(pages)
    if text is None:
        raise PdfRefusedError(Refusal.SCANNED if _is_scan(content) else Refusal.NO_CHORDS)
    return text


def _is_scan(content: bytes) -> bool:
    """Whether the first page holds an image large enough to be a picture of the page."""
    try:
        images = (file.image for file in PdfReader(BytesIO(content)).pages[0].images)
        return any(image and image.width * image.height >= MIN_SCAN_PIXEL_COUNT for image in images)
    # The result only selects a message, and pypdf cannot decode every image format.
    except Exception:
        return False
