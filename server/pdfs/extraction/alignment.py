"""Merges a line of chords into the lyrics below it."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property

from pdfs.extraction.layout import Line, Word
from pdfs.extraction.syllables import find_syllable_starts

MAX_TYPESET_OFFSET_EM = 0.04
MIN_TYPESET_FRACTION = 0.6
# A chord that was aligned by hand is more often meant for a word than for a later syllable.
SYLLABLE_PENALTY_EM = 0.25
MAX_CHORD_SPACING_EM = 0.6
PADDING_PATTERN = re.compile(r"(?<=[^\W\d_]) ?[-–_]+(?: [-–_]+)* ?(?=[^\W\d_])")


@dataclass(frozen=True)
class ChordedLine:
    chords: list[Word]
    lyrics: Line

    @cached_property
    def positions(self) -> list[float]:
        """The x position of each character of the lyrics, and of their end."""
        positions = []
        for word in self.lyrics.words:
            positions += [glyph.left for glyph in word.glyphs for _ in glyph.text]
            positions.append(word.right)
        return positions

    def find_exact_index(self, chord: Word) -> int | None:
        tolerance = MAX_TYPESET_OFFSET_EM * self.lyrics.size
        # From the right, so that a letter wins over a space of no width.
        indexes = reversed(range(len(self.positions)))
        return next((i for i in indexes if abs(self.positions[i] - chord.left) < tolerance), None)


def is_typeset(lines: Iterable[ChordedLine]) -> bool:
    """Whether chords start exactly at letters. If not, they were aligned by hand with spaces."""
    is_exact = [
        line.find_exact_index(chord) is not None
        for line in lines
        for chord in line.chords
        if chord.left < line.lyrics.right
    ]
    return sum(is_exact) >= MIN_TYPESET_FRACTION * len(is_exact)


def merge_chords(line: ChordedLine, *, is_exact: bool) -> str:
    """Returns the lyrics with each chord in brackets before its syllable."""
    text = line.lyrics.text.translate(str.maketrans("[]{}", "()()"))
    chords_by_index: dict[int, list[Word]] = {}
    index = 0
    for chord in line.chords:
        index = max(index, _find_index(line, chord, is_exact))
        chords_by_index.setdefault(index, []).append(chord)

    padding_indexes = _find_padding_indexes(line, chords_by_index)
    parts = []
    for index, character in enumerate(text):
        parts += [f"[{chord.text}]" for chord in chords_by_index.get(index, [])]
        if index not in padding_indexes:
            parts.append(character)
    parts += [f" [{chord.text}]" for chord in chords_by_index.get(len(text), [])]
    return "".join(parts)


def _find_index(line: ChordedLine, chord: Word, is_exact: bool) -> int:
    text = line.lyrics.text
    index = line.find_exact_index(chord) if is_exact else None
    if index is not None:
        return index + 1 if text[index : index + 1] == " " else index

    penalties = {len(text): SYLLABLE_PENALTY_EM * line.lyrics.size}
    for word in re.finditer(r"[^ –_-]+", text):
        for start in find_syllable_starts(word[0]):
            penalties[word.start() + start] = SYLLABLE_PENALTY_EM * line.lyrics.size
        penalties[word.start()] = 0
    return min(penalties, key=lambda i: abs(line.positions[i] - chord.left) + penalties[i])


def _find_padding_indexes(line: ChordedLine, chords_by_index: dict[int, list[Word]]) -> set[int]:
    """The hyphens and spaces that stretch a word under its chords, as in "ho - ly"."""
    indexes: set[int] = set()
    for match in PADDING_PATTERN.finditer(line.lyrics.text):
        start, end = match.span()
        has_chord = any(index in chords_by_index for index in range(start, end + 1))
        if match[0] == "-":
            # A plain hyphen is padding only if a chord needs the room: not in "blood-bought".
            limit = line.positions[start] - MAX_CHORD_SPACING_EM * line.lyrics.size
            is_padding = has_chord and any(
                chord.left < line.positions[start] and chord.right > limit for chord in line.chords
            )
        else:
            is_same_word = line.lyrics.text[end].islower() or line.lyrics.text.isupper()
            is_padding = is_same_word and (has_chord or " " not in match[0])
        if is_padding:
            indexes.update(range(start, end))
    return indexes
