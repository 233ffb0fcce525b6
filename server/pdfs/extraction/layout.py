"""The geometry that every extraction step works on."""

from dataclasses import dataclass
from functools import cached_property
from statistics import median_high
from typing import NamedTuple

# A wider gap between two words separates spans.
MIN_SPAN_GAP_EM = 1.2
MAX_LINE_DISTANCE_EM = 2
MAX_EXACT_OFFSET_EM = 0.04
MAX_SMALLER_SIZE_RATIO = 0.93
# The part of a page's height, at the top and at the bottom, that can be a header or footer.
MARGIN_FRACTION = 0.12


class Style(NamedTuple):
    size: float
    is_bold: bool
    is_italic: bool

    def is_smaller_than(self, other: "Style") -> bool:
        return self.size < MAX_SMALLER_SIZE_RATIO * other.size


class Glyph(NamedTuple):
    text: str
    left: float
    right: float
    baseline: float
    style: Style
    # Whether the file has a space character after this glyph. Many files have only gaps.
    precedes_space: bool


class Box(NamedTuple):
    left: float
    top: float
    right: float
    bottom: float


@dataclass(frozen=True)
class Page:
    height: float
    glyphs: list[Glyph]
    graphics: list[Box]


@dataclass(frozen=True)
class Word:
    glyphs: list[Glyph]

    @cached_property
    def text(self) -> str:
        return "".join(glyph.text for glyph in self.glyphs)

    @property
    def left(self) -> float:
        return self.glyphs[0].left

    @property
    def right(self) -> float:
        return self.glyphs[-1].right


@dataclass(frozen=True)
class Line:
    """One or more words on a baseline, from left to right."""

    words: list[Word]

    @cached_property
    def text(self) -> str:
        return " ".join(word.text for word in self.words)

    @cached_property
    def glyphs(self) -> list[Glyph]:
        return [glyph for word in self.words for glyph in word.glyphs]

    @cached_property
    def style(self) -> Style:
        # The largest glyph of a word is not a superscript.
        return median_high(max(glyph.style for glyph in word.glyphs) for word in self.words)

    @cached_property
    def baseline(self) -> float:
        return next(glyph.baseline for glyph in self.glyphs if glyph.style == self.style)

    @cached_property
    def spans(self) -> list["Line"]:
        """The parts of the line that wide gaps separate."""
        groups = [[self.words[0]]]
        for word in self.words[1:]:
            if word.left - groups[-1][-1].right > MIN_SPAN_GAP_EM * self.size:
                groups.append([])
            groups[-1].append(word)
        return [Line(words) for words in groups]

    @property
    def size(self) -> float:
        return self.style.size

    @property
    def left(self) -> float:
        return self.words[0].left

    @property
    def right(self) -> float:
        return self.words[-1].right

    def is_far_below(self, above: "Line") -> bool:
        return self.baseline - above.baseline > MAX_LINE_DISTANCE_EM * self.size


@dataclass(frozen=True)
class ChordedLine:
    """Lyrics, and the chords above them."""

    chords: list[Word]
    lyrics: Line

    @cached_property
    def positions(self) -> list[float]:
        """The x position of each character of `lyrics.text`, and of its end."""
        positions = []
        for word in self.lyrics.words:
            positions += [glyph.left for glyph in word.glyphs for _ in glyph.text]
            positions.append(word.right)
        return positions

    def find_exact_index(self, chord: Word) -> int | None:
        """The first character that starts where `chord` does. A ligature's letters all do."""
        tolerance = MAX_EXACT_OFFSET_EM * self.lyrics.size
        offsets = (abs(x - chord.left) for x in self.positions)
        return next((index for index, offset in enumerate(offsets) if offset < tolerance), None)
