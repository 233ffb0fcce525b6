"""Reads a page from PDFium, rotated so that most of its text runs from left to right."""

import ctypes
import math
import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from statistics import mode

import pypdfium2
import pypdfium2.raw as pdfium

from pdfs.extraction.layout import Box, Glyph, Page, Style
from pdfs.limits import MAX_PAGE_CHARACTER_COUNT

MAX_OBJECT_COUNT = 5000
MIN_FONT_SIZE = 1
BOLD_FONT_PATTERN = re.compile(rb"bold|black|heavy|demi|cmbx", re.IGNORECASE)
ITALIC_FONT_PATTERN = re.compile(rb"italic|oblique|cmti", re.IGNORECASE)

# PDFium reports a hyphen at the end of a line as U+0002. U+E260 and U+E262 are music font glyphs.
CHARACTER_TABLE = str.maketrans(
    {"\x02": "-", "\u00ad": "-", "\u2010": "-", "\u2011": "-", "\u2212": "-"}
    | {"♭": "b", "\ue260": "b", "♯": "#", "\ue262": "#"}
    | dict(zip("⁰¹²³⁴⁵⁶⁷⁸⁹", "0123456789", strict=True))
    | {"ﬀ": "ff", "ﬁ": "fi", "ﬂ": "fl", "ﬃ": "ffi", "ﬄ": "ffl"}
)


class TooManyCharactersError(Exception):
    pass


@dataclass
class Character:
    index: int
    text: str
    style: Style
    angle: int
    precedes_space: bool = False


def read_page(page: pypdfium2.PdfPage) -> Page:
    text_page = page.get_textpage()
    character_count = text_page.count_chars()
    if character_count > MAX_PAGE_CHARACTER_COUNT:
        raise TooManyCharactersError(
            f"character_count {character_count} exceeds the limit {MAX_PAGE_CHARACTER_COUNT}"
        )
    characters = _read_characters(text_page.raw, character_count)

    # Text at another angle, such as a watermark, is not part of the chart.
    page_angle = mode([character.angle for character in characters] or [0])
    transform = PageTransform(page_angle, page.get_bbox())
    glyphs = [
        _read_glyph(text_page.raw, character, transform)
        for character in characters
        if character.angle == page_angle and character.style.size >= MIN_FONT_SIZE
    ]
    return Page(
        height=transform.height,
        glyphs=[glyph for glyph in glyphs if 0 <= glyph.baseline <= transform.height],
        graphics=[transform.map_box(*bounds) for bounds in _read_graphic_bounds(page)],
    )


class PageTransform:
    """Maps PDF coordinates to a frame in which text at `angle` degrees is upright."""

    def __init__(self, angle: int, page_bounds: tuple[float, float, float, float]) -> None:
        self.cosine, self.sine = math.cos(math.radians(angle)), math.sin(math.radians(angle))
        self.page_top = 0.0
        page_box = self.map_box(*page_bounds)
        self.page_top = page_box.top
        self.height = page_box.bottom - page_box.top

    def map_point(self, x: float, y: float) -> tuple[float, float]:
        return x * self.cosine + y * self.sine, x * self.sine - y * self.cosine - self.page_top

    def map_box(self, left: float, bottom: float, right: float, top: float) -> Box:
        (x1, y1), (x2, y2) = self.map_point(left, bottom), self.map_point(right, top)
        return Box(min(x1, x2), min(y1, y2), max(x1, x2), max(y1, y2))


def _read_characters(text_page: pdfium.FPDF_TEXTPAGE, character_count: int) -> list[Character]:
    formats: dict[bytes, tuple[Style, int]] = {}
    characters: list[Character] = []
    for index in range(character_count):
        text = _decode_character(pdfium.FPDFText_GetUnicode(text_page, index))
        if text.isspace():
            # PDFium generates spaces from its own guess at the reading order.
            if characters and not pdfium.FPDFText_IsGenerated(text_page, index):
                characters[-1].precedes_space = True
        elif text:
            object_address = bytes(pdfium.FPDFText_GetTextObject(text_page, index))
            if object_address not in formats:
                formats[object_address] = _read_format(text_page, index)
            characters.append(Character(index, text, *formats[object_address]))
    return characters


def _read_glyph(
    text_page: pdfium.FPDF_TEXTPAGE, character: Character, transform: PageTransform
) -> Glyph:
    x, y, bounds = ctypes.c_double(), ctypes.c_double(), pdfium.FS_RECTF()
    pdfium.FPDFText_GetCharOrigin(text_page, character.index, x, y)
    pdfium.FPDFText_GetLooseCharBox(text_page, character.index, bounds)
    left, baseline = transform.map_point(x.value, y.value)
    right = transform.map_box(bounds.left, bounds.bottom, bounds.right, bounds.top).right
    return Glyph(character.text, left, right, baseline, character.style, character.precedes_space)


def _decode_character(code_point: int) -> str:
    text = chr(min(code_point, 0x10FFFF)).translate(CHARACTER_TABLE)
    if text.isprintable() or text.isspace():
        return text
    # A glyph with no known meaning stays visible, since it can be a chord's sharp or flat.
    return "" if unicodedata.category(text) == "Cf" else "\ufffd"


def _read_format(text_page: pdfium.FPDF_TEXTPAGE, index: int) -> tuple[Style, int]:
    matrix = pdfium.FS_MATRIX()
    pdfium.FPDFText_GetMatrix(text_page, index, matrix)
    font_name = ctypes.create_string_buffer(128)
    pdfium.FPDFText_GetFontInfo(text_page, index, font_name, len(font_name), None)
    size = abs(pdfium.FPDFText_GetFontSize(text_page, index)) * math.hypot(matrix.c, matrix.d)
    style = Style(
        size=round(size, 1),
        is_bold=bool(BOLD_FONT_PATTERN.search(font_name.value)),
        is_italic=bool(ITALIC_FONT_PATTERN.search(font_name.value)),
    )
    return style, round(math.degrees(math.atan2(matrix.b, matrix.a))) % 360


def _read_graphic_bounds(page: pypdfium2.PdfPage) -> Iterator[tuple[float, float, float, float]]:
    count = pdfium.FPDFPage_CountObjects(page.raw)
    left, bottom, right, top = (ctypes.c_float() for _ in range(4))
    for index in range(min(count, MAX_OBJECT_COUNT)):
        page_object = pdfium.FPDFPage_GetObject(page.raw, index)
        is_text = pdfium.FPDFPageObj_GetType(page_object) == pdfium.FPDF_PAGEOBJ_TEXT
        if not is_text and pdfium.FPDFPageObj_GetBounds(page_object, left, bottom, right, top):
            yield left.value, bottom.value, right.value, top.value
