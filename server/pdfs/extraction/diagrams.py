"""Removes the text of chord diagrams, whose names would be read as chords of the song."""

import re

from pdfs.extraction.chords import is_chord_line
from pdfs.extraction.layout import Box, Glyph, Line, Page, Word
from pdfs.extraction.lines import list_words

# In points.
MIN_DIAGRAM_SIDE = 18
MAX_DIAGRAM_SIDE = 110
MAX_NAME_DISTANCE_EM = 1.8
MAX_MARK_DISTANCE_EM = 2
MARK_PATTERN = re.compile(r"[\dxXoOT×○●•\ufffd]+|\d*fr\.?")


def remove_diagram_text(page: Page) -> list[Glyph]:
    grids = _find_grids(page.graphics)
    words = list_words(page.glyphs) if grids else []
    diagram_words = [word for grid in grids for word in _find_diagram_words(words, grid)]
    diagram_glyphs = {glyph for word in diagram_words for glyph in word.glyphs}
    return [glyph for glyph in page.glyphs if glyph not in diagram_glyphs]


def _find_grids(graphics: list[Box]) -> list[Box]:
    """Merges the small graphics that touch, and returns those of a diagram's size."""
    boxes: list[Box] = []
    for box in graphics:
        if max(_get_sides(box)) > MAX_DIAGRAM_SIDE:
            continue
        touching = [other for other in boxes if _do_boxes_touch(box, other)]
        lefts, tops, rights, bottoms = zip(box, *touching, strict=True)
        boxes = [other for other in boxes if other not in touching]
        boxes.append(Box(min(lefts), min(tops), max(rights), max(bottoms)))
    return [
        box
        for box in boxes
        if all(MIN_DIAGRAM_SIDE <= side <= MAX_DIAGRAM_SIDE for side in _get_sides(box))
    ]


def _get_sides(box: Box) -> tuple[float, float]:
    return box.right - box.left, box.bottom - box.top


def _do_boxes_touch(first: Box, second: Box) -> bool:
    return (
        first.left <= second.right
        and second.left <= first.right
        and first.top <= second.bottom
        and second.top <= first.bottom
    )


def _find_diagram_words(words: list[Word], grid: Box) -> list[Word]:
    """The chord name above `grid` and the marks around it. Empty if it has no name."""
    names = [word for word in words if _is_above(word, grid) and is_chord_line(Line([word]))]
    has_text = any(
        _is_near(word, grid, 0) and not MARK_PATTERN.fullmatch(word.text) for word in words
    )
    if not names or has_text:
        return []
    marks = [
        word
        for word in words
        if _is_near(word, grid, MAX_MARK_DISTANCE_EM) and MARK_PATTERN.fullmatch(word.text)
    ]
    name = max(names, key=lambda word: word.glyphs[0].baseline)
    return [name, *(word for word in words if _is_superscript(word, name)), *marks]


def _is_superscript(word: Word, name: Word) -> bool:
    size = name.glyphs[0].style.size
    height = name.glyphs[0].baseline - word.glyphs[0].baseline
    return 0 < height < size and abs(word.left - name.right) < size / 4


def _is_above(word: Word, grid: Box) -> bool:
    glyph = word.glyphs[0]
    distance_em = (grid.top - glyph.baseline) / glyph.style.size
    return (
        0 <= distance_em <= MAX_NAME_DISTANCE_EM
        and word.left < grid.right
        and grid.left < word.right
    )


def _is_near(word: Word, grid: Box, distance_em: float) -> bool:
    glyph = word.glyphs[0]
    margin = distance_em * glyph.style.size
    top, bottom = glyph.baseline - margin, glyph.baseline + margin
    return _do_boxes_touch(Box(word.left - margin, top, word.right + margin, bottom), grid)
