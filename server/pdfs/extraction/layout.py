"""The geometry that every extraction step works on."""

from dataclasses import dataclass
from functools import cached_property
from statistics import median_high
from typing import NamedTuple

# A wider gap between two words separates spans.
MIN_SPAN_GAP_EM = 1.2


class Style(NamedTuple):
    size: float
    is_bold: bool
    is_italic: bool


class Glyph(NamedTuple):
    text: str
    left: float
    right: float
    baseline: float
    style: Style
    follows_space: bool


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
