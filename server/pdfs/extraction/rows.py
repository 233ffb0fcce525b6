"""Classifies the lines of a song, and pairs each line of chords with its lyrics."""

import re
from dataclasses import dataclass, field, replace
from itertools import pairwise
from statistics import median_low

from pdfs.extraction.chords import ChordLine, parse_chord_line
from pdfs.extraction.layout import Line, Style, Word
from pdfs.extraction.sections import format_label, split_label

MAX_PAIR_DISTANCE_EM = 2.6
MAX_PAIR_DISTANCE_RATIO = 1.4
MIN_STANZA_GAP_RATIO = 1.35
MIN_COLUMN_OFFSET_EM = 6
MIN_CHORUS_INDENT_EM = 1
MAX_TIGHT_DISTANCE_EM = 1.5
CUSTOM_LABEL_PATTERN = re.compile(r"\[([^\[\]]+)\]:?|((?:[^ :]+ ){0,2}[^ :]+):")
MAX_CUSTOM_LABEL_WORD_COUNT = 4


@dataclass
class Row:
    """One line of chart text, with the label that precedes it."""

    line: Line
    # From the baseline above. None at the top of a column.
    distance: float | None
    column_left: float
    label: str | None = None
    is_verse_number: bool = False
    chord_line: ChordLine | None = None
    lyrics: Line | None = None
    # The chords that belong to `lyrics`, in its coordinates.
    chords: list[Word] = field(default_factory=list)
    starts_stanza: bool = False


def build_rows(columns: list[list[Line]], lyric_style: Style) -> list[Row]:
    rows = [row for column in columns for row in _classify_lines(column)]
    _mark_custom_labels(rows, lyric_style)
    _mark_stanzas(rows)
    rows = _pair_rows(rows)
    _mark_indented_choruses(rows)
    return rows


def _classify_lines(column: list[Line]) -> list[Row]:
    column_left = min(line.left for line in column)
    distances = [None, *(line.baseline - above.baseline for above, line in pairwise(column))]
    rows = []
    for line, distance in zip(column, distances, strict=True):
        labeled = split_label(line)
        row = Row(line, distance, column_left, labeled.label, labeled.is_verse_number)
        row.chord_line = parse_chord_line(labeled.content) if labeled.content else None
        row.lyrics = None if row.chord_line else labeled.content
        rows.append(row)
    return rows


def _mark_custom_labels(rows: list[Row], lyric_style: Style) -> None:
    """Finds labels with unknown names, by their punctuation or by the style of the known ones."""
    label_rows = [row for row in rows if row.label and not row.lyrics and not row.chord_line]
    label_styles = {row.line.style for row in label_rows} - {lyric_style}
    for previous, row in zip([None, *rows], rows, strict=False):
        if row.label or not row.lyrics or len(row.lyrics.words) > MAX_CUSTOM_LABEL_WORD_COUNT:
            continue
        is_close = _is_directly_below(row, MAX_TIGHT_DISTANCE_EM * row.line.size)
        if previous and previous.chord_line and is_close:
            continue
        text = row.lyrics.text
        if match := CUSTOM_LABEL_PATTERN.fullmatch(text):
            row.label, row.lyrics = format_label(match[1] or match[2]), None
        elif row.line.style in label_styles and text[0].isalpha():
            row.label, row.lyrics = format_label(text), None


def _mark_stanzas(rows: list[Row]) -> None:
    """Marks the rows that are further below a lyric line than rows of their kind usually are."""
    rows_below_lyrics = [row for above, row in pairwise(rows) if above.lyrics and row.distance]
    for has_chords in (True, False):
        similar_rows = [row for row in rows_below_lyrics if bool(row.chord_line) == has_chords]
        usual_distance = median_low([row.distance or 0 for row in similar_rows] or [0])
        for row in similar_rows:
            row.starts_stanza = not _is_directly_below(row, MIN_STANZA_GAP_RATIO * usual_distance)


def _pair_rows(rows: list[Row]) -> list[Row]:
    distances = [
        row.distance
        for above, row in pairwise(rows)
        if above.chord_line and row.lyrics and row.distance
    ]
    max_distance = MAX_PAIR_DISTANCE_RATIO * median_low(distances or [0])
    paired_rows: list[Row] = []
    for row in rows:
        above = paired_rows[-1] if paired_rows else None
        if (
            above
            and above.chord_line
            and not above.lyrics
            and row.lyrics
            and not (above.label and row.label and not row.is_verse_number)
            and _is_directly_below(row, min(max_distance, MAX_PAIR_DISTANCE_EM * row.line.size))
        ):
            # A label in the margin can be level with the lyrics, and still precedes their chords.
            labeled_row = above if above.label else row
            paired_rows[-1] = replace(
                above,
                label=labeled_row.label,
                is_verse_number=labeled_row.is_verse_number,
                lyrics=row.lyrics,
                chords=_move_to_column(
                    above.chord_line.chords, row.column_left - above.column_left
                ),
            )
        else:
            paired_rows.append(row)
    return paired_rows


def _mark_indented_choruses(rows: list[Row]) -> None:
    """In a hymnal, an indented stanza without a number among numbered verses is the chorus."""
    if not any(row.is_verse_number for row in rows):
        return
    for above, row in pairwise(rows):
        if row.starts_stanza and not row.label and row.lyrics and above.lyrics:
            indent = row.lyrics.left - above.lyrics.left
            if indent > MIN_CHORUS_INDENT_EM * row.lyrics.size:
                row.label = "Chorus"


def _is_directly_below(row: Row, max_distance: float) -> bool:
    return row.distance is None or row.distance <= max_distance


def _move_to_column(chords: list[Word], offset: float) -> list[Word]:
    """Moves chords that a column break separated from their lyrics."""
    if abs(offset) < MIN_COLUMN_OFFSET_EM * chords[0].glyphs[0].style.size:
        return chords
    return [
        Word(
            [
                glyph._replace(left=glyph.left + offset, right=glyph.right + offset)
                for glyph in chord.glyphs
            ]
        )
        for chord in chords
    ]
