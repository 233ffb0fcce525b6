"""Finds the hyphens and gaps with which a chart stretches a word under crowded chords."""

import re
from collections.abc import Collection, Iterable
from itertools import pairwise

from pdfs.extraction.layout import ChordedLine

MAX_CHORD_SPACING_EM = 0.6
MIN_WRITTEN_SPACE_FRACTION = 0.9
HYPHENS_PATTERN = re.compile(r"(?<=[^\W\d_]) ?[-–_]+(?: [-–_]+)* ?(?=[^\W\d_])")


def find_hyphen_padding(line: ChordedLine, chord_indexes: Collection[int]) -> set[int]:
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


def has_written_spaces(lines: Iterable[ChordedLine]) -> bool:
    """Whether a word before a chord ends in a space character, so a gap without one is padding."""
    has_space = [
        is_space
        for line in lines
        for index, is_space in _list_gaps(line)
        if any(line.find_exact_index(chord) == index + 1 for chord in line.chords)
        and not _is_crowded(line, index)
    ]
    return bool(has_space) and sum(has_space) >= MIN_WRITTEN_SPACE_FRACTION * len(has_space)


def find_gap_padding(line: ChordedLine, chord_indexes: Collection[int]) -> set[int]:
    """The character index of the gap in "ho  ly". Valid only with `has_written_spaces`."""
    text = line.lyrics.text
    return {
        index
        for index, is_space in _list_gaps(line)
        if not is_space
        and text[index - 1].isalpha()
        and text[index + 1].islower()
        and index + 1 in chord_indexes
        and _is_crowded(line, index)
    }


def _list_gaps(line: ChordedLine) -> list[tuple[int, bool]]:
    """The character index of each gap between words, and whether the file has a space there."""
    gaps = []
    index = -1
    for word, _ in pairwise(line.lyrics.words):
        index += len(word.text) + 1
        gaps.append((index, word.glyphs[-1].precedes_space))
    return gaps


def _is_crowded(line: ChordedLine, index: int) -> bool:
    """Whether an earlier chord leaves no room for one at character `index`."""
    x = line.positions[index]
    spacing = MAX_CHORD_SPACING_EM * line.lyrics.size
    return any(chord.left < x < chord.right + spacing for chord in line.chords)
