"""Merges a line of chords into the lyrics below it."""

import re
from collections.abc import Iterable

from pdfs.extraction.layout import ChordedLine, Word
from pdfs.extraction.padding import find_padding
from pdfs.extraction.syllables import find_syllable_starts

MIN_EXACT_FRACTION = 0.6
# A chord that was aligned by hand is more often meant for a word than for a later syllable.
SYLLABLE_PENALTY_EM = 0.25
SHARED_SYLLABLE_PENALTY_EM = 0.5
BRACKET_TABLE = str.maketrans("[]{}", "()()")


def has_exact_positions(lines: Iterable[ChordedLine]) -> bool:
    """Whether chords start exactly at letters. If not, they were aligned by hand with spaces."""
    exact_matches = [
        line.find_exact_index(chord) is not None
        for line in lines
        for chord in line.chords
        if chord.left < line.lyrics.right
    ]
    return sum(exact_matches) >= MIN_EXACT_FRACTION * len(exact_matches)


def merge_chords(line: ChordedLine, *, is_exact: bool) -> str:
    """Returns the lyrics without padding, with each chord in brackets before its syllable."""
    chords_by_index = _place_chords(line, is_exact=is_exact)
    padding_indexes = find_padding(line, chords_by_index)
    text = line.lyrics.text.translate(BRACKET_TABLE)
    parts = []
    for index, character in enumerate(text):
        parts += [f"[{chord.text}]" for chord in chords_by_index.get(index, [])]
        if index not in padding_indexes:
            parts.append(character)
    parts += [f" [{chord.text}]" for chord in chords_by_index.get(len(text), [])]
    return "".join(parts)


def _place_chords(line: ChordedLine, *, is_exact: bool) -> dict[int, list[Word]]:
    """Groups the chords by the index of the character that they precede."""
    chords_by_index: dict[int, list[Word]] = {}
    previous_index = -1
    for chord in line.chords:
        index = line.find_exact_index(chord) if is_exact else None
        if index is None:
            index = _find_nearest_syllable(line, chord, previous_index)
        elif line.lyrics.text.startswith(" ", index):
            index += 1
        previous_index = max(index, previous_index)
        chords_by_index.setdefault(previous_index, []).append(chord)
    return chords_by_index


def _find_nearest_syllable(line: ChordedLine, chord: Word, previous_index: int) -> int:
    penalties_em = {len(line.lyrics.text): SYLLABLE_PENALTY_EM}
    for word in re.finditer(r"[^ –_-]+", line.lyrics.text):
        for start in find_syllable_starts(word[0]):
            penalties_em[word.start() + start] = SYLLABLE_PENALTY_EM
        penalties_em[word.start()] = 0
    if previous_index in penalties_em:
        penalties_em[previous_index] += SHARED_SYLLABLE_PENALTY_EM

    def get_cost_em(index: int) -> float:
        return abs(line.positions[index] - chord.left) / line.lyrics.size + penalties_em[index]

    return min(penalties_em, key=get_cost_em)
