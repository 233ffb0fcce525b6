"""Groups glyphs into words and lines."""

from collections.abc import Iterable
from itertools import pairwise
from operator import attrgetter

from pdfs.extraction.layout import Glyph, Line, Word

MAX_BASELINE_JITTER_EM = 0.05
MAX_SUPERSCRIPT_OFFSET_EM = 0.55
MIN_WORD_GAP_EM = 0.14
# Ghostscript also writes space characters of almost no width, for kerning.
MIN_SPACE_WIDTH_EM = 0.05
MAX_OVERPRINT_FRACTION = 0.4


def group_lines(glyphs: Iterable[Glyph]) -> list[Line]:
    """Returns lines from top to bottom. A superscript joins the line of its larger neighbors."""
    rows = _group_rows(glyphs)
    line_rows: list[list[Glyph]] = []
    for row in sorted(rows, key=lambda row: (_get_max_size(row), len(row)), reverse=True):
        baseline = row[0].baseline
        nearest = min(line_rows, key=lambda other: abs(other[0].baseline - baseline), default=None)
        if nearest and _is_within_line(row, nearest):
            nearest += row
        else:
            line_rows.append(row)
    line_rows.sort(key=lambda row: row[0].baseline)
    return [Line(_group_words(row)) for row in line_rows]


def list_words(glyphs: Iterable[Glyph]) -> list[Word]:
    """Groups by exact baseline only, so a superscript is a word of its own."""
    return [word for row in _group_rows(glyphs) for word in _group_words(row)]


def _group_rows(glyphs: Iterable[Glyph]) -> list[list[Glyph]]:
    """Groups the glyphs that have the same baseline, each group in its original order."""
    glyph_list = list(glyphs)
    row_baselines: dict[float, float] = {}
    row_baseline = float("-inf")
    for baseline, size in sorted({(glyph.baseline, glyph.style.size) for glyph in glyph_list}):
        if baseline - row_baseline > MAX_BASELINE_JITTER_EM * size:
            row_baseline = baseline
        row_baselines[baseline] = row_baseline
    rows: dict[float, list[Glyph]] = {}
    for glyph in glyph_list:
        rows.setdefault(row_baselines[glyph.baseline], []).append(glyph)
    return list(rows.values())


def _get_max_size(row: list[Glyph]) -> float:
    return max(glyph.style.size for glyph in row)


def _is_within_line(row: list[Glyph], line_row: list[Glyph]) -> bool:
    size = _get_max_size(line_row)
    if abs(row[0].baseline - line_row[0].baseline) >= MAX_SUPERSCRIPT_OFFSET_EM * size:
        return False
    centers = [(glyph.left + glyph.right) / 2 for glyph in row]
    overprint_count = sum(
        any(other.left < center < other.right for other in line_row) for center in centers
    )
    return overprint_count <= MAX_OVERPRINT_FRACTION * len(row)


def _group_words(row: list[Glyph]) -> list[Word]:
    glyphs = sorted(row, key=attrgetter("left"))
    words = [[glyphs[0]]]
    for previous, glyph in pairwise(glyphs):
        min_gap_em = MIN_SPACE_WIDTH_EM if previous.precedes_space else MIN_WORD_GAP_EM
        if glyph.left - previous.right > min_gap_em * max(previous.style.size, glyph.style.size):
            words.append([])
        words[-1].append(glyph)
    return [Word(word_glyphs) for word_glyphs in words]
