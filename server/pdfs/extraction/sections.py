"""Recognizes section labels. The names follow music/import/headings.ts."""

import re
from dataclasses import dataclass

from pdfs.extraction.chords import is_chord_line
from pdfs.extraction.layout import Line, Word

NAME = (
    r"intro|introduction|interlude|instrumental|turn(?: ?around)?|solo|riff|outro"
    r"|verse|(?:pre|post)[- ]?chorus|chorus|refrain|bridge|tag|ending|coda|vamp|hook|stanza"
    r"|breakdown|verso|estrofa|estrofe|(?:pre|pré)[- ]?(?:coro|refrão)|coro|estribillo|refrão"
    r"|puente|ponte|strofa|ritornello|couplet|pont|strophe|vers|refrein|brug|refräng|refreng"
    r"|omkvæd|zwrotka|refren|куплет|припев|후렴|主歌|副歌|v(?=\d)"
)
QUALIFIER = r"(?:(?:repeat|alt|final|last|first|second|half|\d(?:st|nd|rd|th|\.)) )?"
NUMBER = r"(?: ?\d{1,2}[a-z]?(?: ?[&,] ?\d)*| [a-d]| i{1,3}| iv| one| two| three| four)?"
REMARK = r"(?: ?\([^()]*\)| ?[x×] ?\d| \d[x×])?"
LABEL_PATTERN = re.compile(
    rf"[-*=\[( ]*(?P<name>{QUALIFIER}(?:{NAME}){NUMBER})[\]):.]*(?P<remark>{REMARK})[-*=\]): ]*",
    re.IGNORECASE,
)
VERSE_NUMBER_PATTERN = re.compile(r"(\d{1,2})([.):]?)")
MAX_LABEL_WORD_COUNT = 6
# Wider than a space in a monospace font.
MIN_LABEL_GAP_EM = 0.7


@dataclass(frozen=True)
class LabeledLine:
    label: str | None
    # What follows the label. None when the label is the whole line.
    content: Line | None
    is_verse_number: bool = False


def split_label(line: Line) -> LabeledLine:
    """Splits off a label that is the whole line, or that precedes chords or lyrics."""
    if label := _parse_letter_spaced_label(line):
        return LabeledLine(label, None)
    words = _remove_order_number(line)
    # Shortest first, so that the A of "Intro A D E" stays a chord.
    for count in range(1, min(len(words), MAX_LABEL_WORD_COUNT) + 1):
        label = parse_label(Line(words[:count]).text)
        if label and count == len(words):
            return LabeledLine(label, None)
        if label and _is_label_boundary(words, count):
            return LabeledLine(label, Line(words[count:]))
    return _split_verse_number(line)


def parse_label(text: str) -> str | None:
    match = LABEL_PATTERN.fullmatch(text)
    return match and f"{format_label(match['name'])} {match['remark'].strip()}".strip()


def format_label(name: str) -> str:
    """Gives `VERSE II` and `verse 1` title case, and keeps mixed case as written."""
    if not name.isupper() and not name.islower():
        return name
    return re.sub(r"\b(?:i{2,3}\b|iv\b|[^\W\d])", lambda match: match[0].upper(), name.lower())


def _parse_letter_spaced_label(line: Line) -> str | None:
    """Reads "V E R S E 1"."""
    if len(line.words) < 3 or any(len(word.text) > 1 for word in line.words):
        return None
    return parse_label(re.sub(r" (?!\d)", "", line.text))


def _remove_order_number(line: Line) -> list[Word]:
    """Removes a superscript number, with which some planning tools count the sections."""
    first, *others = line.words
    is_number = [glyph.text.isdigit() and glyph.style.size < line.size for glyph in first.glyphs]
    if not all(is_number):
        return [Word(first.glyphs[is_number.index(False) :]), *others]
    return others or line.words


def _is_label_boundary(words: list[Word], count: int) -> bool:
    line, content = Line(words), Line(words[count:])
    label_end, content_start = words[count - 1].glyphs[-1], words[count].glyphs[0]
    is_set_apart = (
        label_end.text in ":]"
        or content_start.left - label_end.right > MIN_LABEL_GAP_EM * line.size
    )
    # The number of "Verse 1", and the remark of "Chorus: (softly)", belong to the label.
    if words[count].text.strip("]):.").isdigit():
        return False
    if parse_label(line.text) and not (is_set_apart and is_chord_line(content)):
        return False
    return is_set_apart or is_chord_line(content)


def _split_verse_number(line: Line) -> LabeledLine:
    first, *others = line.words
    match = VERSE_NUMBER_PATTERN.fullmatch(first.text)
    # Without punctuation or a gap, the number can be a lyric: "10 thousand reasons".
    if match and (match[2] or len(line.spans[0].words) == 1):
        return LabeledLine(f"Verse {match[1]}", Line(others) if others else None, True)
    return LabeledLine(None, line)


def is_lyric_span(span: Line) -> bool:
    """Whether `span` has words that are not a label, chords or a remark."""
    content = split_label(span).content
    if content is None or is_chord_line(content) or content.text.startswith("("):
        return False
    return sum(map(str.isalpha, content.text)) > 1


def has_chart_content(line: Line) -> bool:
    """Whether `line`, which can run across columns, starts with chords or holds a label."""
    return is_chord_line(line.spans[0]) or any(
        (labeled := split_label(span)).label and (labeled.content or not labeled.is_verse_number)
        for span in line.spans
    )
