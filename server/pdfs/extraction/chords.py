"""Recognizes chords, and lines of them. The grammar follows music/theory/symbols.ts."""

import re
from dataclasses import dataclass

from pdfs.extraction.layout import Line, Word

NOTE = r"[A-G][#b]?+"
QUALITY = r"maj|Maj|MAJ|ma(?=\d)|min|mi|m|M|dim|aug|sus|Sus|add|alt|dom|omit|no(?=[35])|o(?=7)"
MODIFIER = rf"(?:{QUALITY}|\d|[#b/-](?=\d)|-(?![A-G])|[+^°ºøΔ∆*])"
CHORD = rf"\(?(?:{NOTE}(?:{MODIFIER}|\((?:{MODIFIER}|,)++\))*+(?:/{NOTE})?|/{NOTE})\*?\)?|N\.?C\.?"
NOTATION = r"\(?(?:[xX×]\d+|\d+[xX×])\)?|[-–—|‖/\\:.,%*~>()\[\]]"
TOKEN_PATTERN = re.compile(rf"(?P<chord>{CHORD})|(?:{NOTATION})+?")
# A word of note names, such as FACE. Only beside a chord is it chords that touch.
CAPITALS_PATTERN = re.compile(r"[A-G]{2,}\W*")
BRACKET_CHORD_PATTERN = re.compile(rf"\[(?:{CHORD})\]")
# Among enough chords, this is a chord in a spelling that the grammar lacks.
UNKNOWN_CHORD_PATTERN = re.compile(r"[A-H](?![a-z]{3})[^\[\]{}]*")
MAX_UNKNOWN_WORD_RATIO = 0.35


@dataclass(frozen=True)
class ChordLine:
    line: Line
    # From left to right: chords, and notation such as bar lines and repeat counts.
    tokens: list[Word]
    chords: list[Word]
    # Directions such as "(To Chorus)".
    remarks: list[str]


def parse_chord_line(line: Line) -> ChordLine | None:
    """Returns None unless `line` is chords, with only notation and remarks among them."""
    words, remarks = _split_remarks(line)
    if all(CAPITALS_PATTERN.fullmatch(word.text) for word in words):
        return None
    tokens, chords = [], []
    unknown_count = 0
    for word in words:
        word_tokens = _tokenize_word(word)
        unknown_count += word_tokens is None
        if word_tokens is None and not UNKNOWN_CHORD_PATTERN.fullmatch(word.text):
            remarks.append(word.text)
            continue
        for token, is_chord in word_tokens or [(word, True)]:
            tokens.append(token)
            if is_chord:
                chords.append(token)
    if not chords or unknown_count > MAX_UNKNOWN_WORD_RATIO * len(chords):
        return None
    return ChordLine(line, tokens, chords, remarks)


def is_chord_line(line: Line) -> bool:
    return parse_chord_line(line) is not None


def has_bracket_chord(text: str) -> bool:
    return BRACKET_CHORD_PATTERN.search(text) is not None


def _tokenize_word(word: Word) -> list[tuple[Word, bool]] | None:
    """Splits `|G-D/F#|` into tokens, each with whether it is a chord. None for other text."""
    if len(word.text) != len(word.glyphs):
        return None
    tokens = []
    index = 0
    while index < len(word.text):
        match = TOKEN_PATTERN.match(word.text, index)
        if match is None:
            return None
        tokens.append((Word(word.glyphs[index : match.end()]), match["chord"] is not None))
        index = match.end()
    return tokens


def _split_remarks(line: Line) -> tuple[list[Word], list[str]]:
    """Separates the text in parentheses, and the italic text among upright chords."""
    has_upright_text = any(not glyph.style.is_italic for glyph in line.glyphs)
    words: list[Word] = []
    remarks: list[str] = []
    is_in_parentheses = is_in_remark = False
    for word in line.words:
        is_italic = has_upright_text and word.glyphs[0].style.is_italic
        starts_remark = (is_italic or word.text[0] == "(") and _tokenize_word(word) is None
        if is_in_parentheses or (is_in_remark and is_italic):
            remarks[-1] += f" {word.text}"
        elif starts_remark:
            remarks.append(word.text)
            is_in_remark = True
        else:
            words.append(word)
            is_in_remark = False
        is_in_parentheses = is_in_remark and remarks[-1].count("(") > remarks[-1].count(")")
    return words, remarks
