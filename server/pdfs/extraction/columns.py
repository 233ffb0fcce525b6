"""Puts the lines of a page into reading order."""

from itertools import groupby

from pdfs.extraction.chords import is_chord_line
from pdfs.extraction.layout import Line
from pdfs.extraction.lines import group_lines
from pdfs.extraction.sections import is_lyric_span, split_label

MIN_GUTTER_WIDTH_EM = 0.8
MAX_EDGE_OFFSET_EM = 0.3
MIN_COLUMN_WIDTH_EM = 6
MIN_COLUMN_LYRIC_COUNT = 2
# The columns must take up this much of the lines. Others, such as a title, can cross the gutter.
MIN_COLUMN_LINE_FRACTION = 0.5


def split_columns(lines: list[Line]) -> list[list[Line]]:
    """Returns blocks of lines: what is above the columns, each column, and what is below."""
    if not lines:
        return []
    lyric_spans = [list(filter(is_lyric_span, line.spans)) for line in lines]
    for edge in _find_column_edges(lines):
        start, end = _find_gutter_range(lines, edge)
        if end - start < MIN_COLUMN_LINE_FRACTION * len(lines):
            continue
        is_left = [span.left < edge for spans in lyric_spans[start:end] for span in spans]
        if min(is_left.count(True), is_left.count(False)) < MIN_COLUMN_LYRIC_COUNT:
            continue
        glyphs = [glyph for line in lines[start:end] for glyph in line.glyphs]
        left_lines = group_lines(glyph for glyph in glyphs if glyph.left < edge)
        right_lines = group_lines(glyph for glyph in glyphs if glyph.left >= edge)
        # An indented chorus is to the right of a short verse, but not beside it.
        top, bottom = right_lines[0].baseline, right_lines[-1].baseline
        if any(top <= line.baseline <= bottom for line in left_lines):
            blocks = [lines[:start], left_lines, *split_columns(right_lines), lines[end:]]
            return [block for block in blocks if block]
    return [lines]


def _find_column_edges(lines: list[Line]) -> list[float]:
    """The x positions at which a label or several spans start, from left to right."""
    page_left = min(line.left for line in lines)
    spans = [span for line in lines for span in line.spans]
    edges = set()
    for span in spans:
        if span.left - page_left < MIN_COLUMN_WIDTH_EM * span.size or is_chord_line(span):
            continue
        tolerance = MAX_EDGE_OFFSET_EM * span.size
        aligned_count = sum(abs(other.left - span.left) < tolerance for other in spans)
        if split_label(span).label or (aligned_count > 1 and is_lyric_span(span)):
            edges.add(round(span.left - tolerance))
    return sorted(edges)


def _find_gutter_range(lines: list[Line], edge: float) -> tuple[int, int]:
    """The start and end index of the longest run of lines that are blank just left of `edge`."""
    is_blank = [not _crosses_gutter(line, edge) for line in lines]
    runs = [list(run) for key, run in groupby(range(len(lines)), is_blank.__getitem__) if key]
    longest_run = max(runs, key=len, default=None)
    return (longest_run[0], longest_run[-1] + 1) if longest_run else (0, 0)


def _crosses_gutter(line: Line, edge: float) -> bool:
    gutter_left = edge - (MIN_GUTTER_WIDTH_EM - MAX_EDGE_OFFSET_EM) * line.size
    return any(word.left < edge and word.right > gutter_left for word in line.words)
