"""Writes a song in the bracket syntax that the app's `importSongs` reads."""

import re
from collections.abc import Iterator

from pdfs.extraction.alignment import BRACKET_TABLE, has_exact_positions, merge_chords
from pdfs.extraction.chords import ChordLine
from pdfs.extraction.layout import ChordedLine
from pdfs.extraction.metadata import Metadata
from pdfs.extraction.rows import Row

DIRECTIVE_NAMES = ("title", "author", "key", "capo", "tempo", "time", "copyright", "ccli")
MAX_TOUCHING_GAP_EM = 0.1
BRACKET_PATTERN = re.compile(r"(\[[^\[\]{}]+\])|[\[\]{}]")


def format_song(metadata: Metadata, rows: list[Row]) -> str:
    directives = [
        _format_directive(name, metadata[name]) for name in DIRECTIVE_NAMES if name in metadata
    ]
    return "\n".join([*directives, *_format_rows(rows)]).strip() + "\n"


def _format_rows(rows: list[Row]) -> Iterator[str]:
    is_exact = has_exact_positions(
        ChordedLine(row.chords, row.lyrics) for row in rows if row.lyrics
    )
    is_below_label = False
    for index, row in enumerate(rows):
        # The "1." under a "Verse 1" label is the same section.
        if row.label and not (row.is_verse_number and is_below_label):
            yield f"\n{{{row.label.translate(BRACKET_TABLE)}}}"
        elif index == 0 or row.starts_stanza:
            yield ""
        is_below_label = not row.lyrics and not row.chord_line

        if row.lyrics and row.chords:
            yield merge_chords(ChordedLine(row.chords, row.lyrics), is_exact=is_exact)
        elif row.lyrics:
            yield _format_lyrics(row.lyrics.text)
        elif row.chord_line:
            yield _format_chord_line(row.chord_line)
        if row.chord_line:
            yield from (_format_directive("comment", remark) for remark in _list_remarks(row))


def _list_remarks(row: Row) -> list[str]:
    """The remarks of the row's chords, and the repeat counts that merging would lose."""
    if row.chord_line is None:
        return []
    tokens = row.chord_line.tokens if row.lyrics else []
    counts = [
        token.text
        for token in tokens
        if token not in row.chord_line.chords and any(map(str.isdigit, token.text))
    ]
    return [*row.chord_line.remarks, *counts]


def _format_chord_line(chord_line: ChordLine) -> str:
    parts = []
    previous_right = float("-inf")
    for token in chord_line.tokens:
        is_chord = token in chord_line.chords
        text = token.text.translate(BRACKET_TABLE)
        # Notation that touches, such as "|:", stays together.
        gap_em = (token.left - previous_right) / chord_line.line.size
        is_attached = not is_chord and gap_em < MAX_TOUCHING_GAP_EM
        parts.append(("" if is_attached else " ") + (f"[{text}]" if is_chord else text))
        previous_right = float("-inf") if is_chord else token.right
    return "".join(parts).strip()


def _format_directive(name: str, value: str) -> str:
    return f"{{{name}: {value.translate(BRACKET_TABLE)}}}"


def _format_lyrics(text: str) -> str:
    """Keeps the chords of a chart that was printed in bracket syntax, and no other bracket."""
    return BRACKET_PATTERN.sub(lambda match: match[1] or match[0].translate(BRACKET_TABLE), text)
