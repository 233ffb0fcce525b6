"""Groups glyphs into words and lines."""

from collections.abc import Iterable
from itertools import pairwise
from operator import attrgetter
from statistics import median

from pdfs.extraction.layout import Glyph, Line, Word

MAX_BASELINE_JITTER_EM = 0.05
MAX_SUPERSCRIPT_OFFSET_EM = 0.55
MIN_WORD_GAP_EM = 0.14
MAX_LETTER_SPACING_EM = 0.2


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
    # The second bound keeps two small lines beside a large title apart.
    size = min(_get_max_size(line_row), 1.7 * _get_max_size(row))
    return abs(row[0].baseline - line_row[0].baseline) < MAX_SUPERSCRIPT_OFFSET_EM * size


def _group_words(row: list[Glyph]) -> list[Word]:
    glyphs = sorted(row, key=attrgetter("left"))
    gaps = [
        (glyph.left - previous.right) / glyph.style.size for previous, glyph in pairwise(glyphs)
    ]
    letter_gaps = [gap for gap in gaps if gap < MAX_LETTER_SPACING_EM]
    letter_spacing = max(median(letter_gaps), 0) if len(letter_gaps) > 2 else 0

    words = [[glyphs[0]]]
    for glyph, gap in zip(glyphs[1:], gaps, strict=True):
        if glyph.follows_space or gap > letter_spacing + MIN_WORD_GAP_EM:
            words.append([])
        words[-1].append(glyph)
    return [Word(word_glyphs) for word_glyphs in words]
