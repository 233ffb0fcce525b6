"""Finds the hyphens and gaps with which a chart stretches a word under crowded chords."""

import re
from collections.abc import Collection

from pdfs.extraction.layout import ChordedLine

MAX_CHORD_SPACING_EM = 0.6
HYPHENS_PATTERN = re.compile(r"(?<=[^\W\d_]) ?[-–_]+(?: [-–_]+)* ?(?=[^\W\d_])")
# Any other gap can be one between words, and joining two words is the worse error.
GAP_BEFORE_ENDING_PATTERN = re.compile(
    r"(?<=[^\W\d_]) (?=(?:ings?|ly|ty|ry|ia|iou?r|eth|est|ed|ness|ful|tures?|[st]ions?)\b)"
)


def find_padding(line: ChordedLine, chord_indexes: Collection[int]) -> set[int]:
    """The indexes of the characters to remove from the lyrics."""
    gap_indexes = {
        match.start()
        for match in GAP_BEFORE_ENDING_PATTERN.finditer(line.lyrics.text)
        if match.end() in chord_indexes and _is_crowded(line, match.start())
    }
    return gap_indexes | _find_hyphen_padding(line, chord_indexes)


def _find_hyphen_padding(line: ChordedLine, chord_indexes: Collection[int]) -> set[int]:
    """The character indexes of the padding in "ho - ly" and "Je---sus"."""
    text = line.lyrics.text
    indexes: set[int] = set()
    for match in HYPHENS_PATTERN.finditer(text):
        start, end = match.span()
        has_chord = any(index in chord_indexes for index in range(start, end + 1))
        if match[0] == "-":
            # A plain hyphen is padding only if a chord needs the room: not in "blood-bought".
            is_padding = has_chord and _is_crowded(line, start)
        else:
            is_same_word = text[end].islower() or text.isupper()
            is_padding = is_same_word and (has_chord or " " not in match[0])
        if is_padding:
            indexes.update(range(start, end))
    return indexes


def _is_crowded(line: ChordedLine, index: int) -> bool:
    """Whether an earlier chord leaves no room for one at character `index`."""
    x = line.positions[index]
    spacing = MAX_CHORD_SPACING_EM * line.lyrics.size
    return any(chord.left < x < chord.right + spacing for chord in line.chords)
