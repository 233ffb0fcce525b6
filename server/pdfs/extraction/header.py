"""Separates a header from the chart below it."""

import re
from dataclasses import dataclass, field
from itertools import zip_longest

from pdfs.extraction.chords import has_bracket_chord, is_chord_line
from pdfs.extraction.footer import has_page_number
from pdfs.extraction.layout import MARGIN_FRACTION, Line, Style
from pdfs.extraction.metadata import KEY, Metadata, has_field, parse_credit, take_fields
from pdfs.extraction.sections import has_chart_content, split_label

MAX_HEADER_LINE_COUNT = 8
MAX_TITLE_LINE_DISTANCE_EM = 1.5
LONE_KEY_PATTERN = re.compile(rf"[\[(]?({KEY})[\])]?")
TITLE_WITH_KEY_PATTERN = re.compile(
    rf"([^\[\]]+?) (?:[-–] (?=Key)|[\[(])(?:Key(?: of|:)? )?({KEY})[\])]?"
)


@dataclass
class Header:
    metadata: Metadata = field(default_factory=dict)
    title_style: Style | None = None
    # The rest of the page, headed by any header lines that can be lyrics or directions.
    body: list[Line] = field(default_factory=list)


def read_title_header(lines: list[Line], lyric_style: Style) -> Header:
    """Reads the lines above the chart as the start of a song."""
    header_lines = lines[: _count_header_lines(lines)]
    header = Header()
    title_spans = _find_title_spans(header_lines, lyric_style)
    if title_spans:
        header.title_style = title_spans[0].style
        header.metadata = _parse_title(" ".join(span.text for span in title_spans))

    title_top = title_spans[0].baseline - title_spans[0].size if title_spans else 0
    for line in header_lines:
        spans = [span for span in line.spans if span not in title_spans]
        text = " | ".join(span.text for span in spans)
        if match := LONE_KEY_PATTERN.fullmatch(text):
            header.metadata.setdefault("key", match[1])
            continue
        phrases = take_fields(text, header.metadata)
        # Text above the title is a print header, such as the date.
        if not phrases or line.baseline < title_top:
            continue
        is_byline = line.style != lyric_style or has_field(text) or _is_subtitle(line, lines)
        if not _take_author(phrases, header.metadata, is_byline):
            header.body.append(Line([word for span in spans for word in span.words]))
    header.body += lines[len(header_lines) :]
    return header


def remove_running_header(
    lines: list[Line], page_height: float, title: str, lyric_style: Style
) -> list[Line]:
    """Removes the title, details and page number that a later page of a song repeats."""
    for index, (line, below) in enumerate(zip_longest(lines, lines[1:])):
        has_title = bool(title) and title.casefold() in line.text.casefold()
        is_set_apart = line.style != lyric_style or (below and below.is_far_below(line))
        is_in_margin = line.baseline < MARGIN_FRACTION * page_height
        is_header = (
            (has_title and is_set_apart)
            or (is_in_margin and line.style.is_smaller_than(lyric_style))
            or has_field(line.text)
            or has_page_number(line)
        )
        if not is_header or has_chart_content(line):
            return lines[index:]
    return []


def _count_header_lines(lines: list[Line]) -> int:
    max_count = min(len(lines), MAX_HEADER_LINE_COUNT)
    return next((index for index in range(max_count) if _starts_chart(lines, index)), max_count)


def _starts_chart(lines: list[Line], index: int) -> bool:
    line = lines[index]
    if index == 0 and TITLE_WITH_KEY_PATTERN.fullmatch(line.text):
        return False
    # A lone chord between the title and the first label states the key.
    if 0 < index < len(lines) - 1 and LONE_KEY_PATTERN.fullmatch(line.text):
        return split_label(lines[index + 1]).label is None
    # The notes in "Key: [G]" and "Tuning: E A D G B E" are not chords.
    if has_field(line.text):
        return has_chart_content(Line(line.words[:2]))
    return has_chart_content(line) or has_bracket_chord(line.text)


def _find_title_spans(header_lines: list[Line], lyric_style: Style) -> list[Line]:
    """The largest text: one span, or one on each line of a title that wraps."""
    spans = [
        span
        for line in header_lines
        for span in line.spans
        if take_fields(span.text, {}) and not is_chord_line(span)
    ]
    title = max(spans, key=lambda span: span.size, default=None)
    if title is None or title.style.is_smaller_than(lyric_style):
        return []
    if not lyric_style.is_smaller_than(title.style):
        return [title]
    max_baseline = title.baseline + MAX_TITLE_LINE_DISTANCE_EM * title.size
    continuations = [
        span
        for span in spans
        if span.style == title.style and title.baseline < span.baseline < max_baseline
    ]
    return [title, *continuations[:1]]


def _parse_title(text: str) -> Metadata:
    """Separates the key in "Title (Key of G)" and "Title [G]"."""
    match = TITLE_WITH_KEY_PATTERN.fullmatch(text)
    return {"title": match[1], "key": match[2]} if match else {"title": text}


def _take_author(phrases: list[str], metadata: Metadata, is_byline: bool) -> bool:
    if credits := [credit for phrase in phrases if (credit := parse_credit(phrase))]:
        metadata["author"] = ", ".join(filter(None, [metadata.get("author"), *credits]))
        return True
    if is_byline and "author" not in metadata and not phrases[0].startswith("("):
        metadata["author"] = ", ".join(phrases)
        return True
    return False


def _is_subtitle(line: Line, lines: list[Line]) -> bool:
    """Whether `line` is alone between the title and a gap, a field or a label."""
    if len(lines) < 3 or line is not lines[1]:
        return False
    below = lines[2]
    return below.is_far_below(line) or has_field(below.text) or bool(split_label(below).label)
