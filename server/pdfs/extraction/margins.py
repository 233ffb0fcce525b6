"""Separates the header and footer of a page from its chart."""

import re
from dataclasses import dataclass, field

from pdfs.extraction.chords import has_bracket_chord, is_chord_line
from pdfs.extraction.layout import Line, Style
from pdfs.extraction.metadata import (
    KEY,
    PAGE_NUMBER_PATTERN,
    Metadata,
    has_field,
    is_legal_notice,
    parse_credit,
    take_fields,
    take_legal_fields,
)
from pdfs.extraction.sections import has_chart_content, split_label

MAX_HEADER_LINE_COUNT = 8
MAX_SMALL_PRINT_RATIO = 0.93
MIN_TITLE_RATIO = 1.1
MARGIN_FRACTION = 0.12
MIN_MARGIN_GAP_EM = 2


@dataclass
class Header:
    metadata: Metadata = field(default_factory=dict)
    title_style: Style | None = None
    # The rest of the page, after any header lines that can be lyrics or directions.
    body: list[Line] = field(default_factory=list)


def read_title_header(lines: list[Line], lyric_style: Style) -> Header:
    """Reads the lines above the chart as the start of a song."""
    header_lines = lines[: _count_header_lines(lines)]
    header = Header()
    title_spans = _find_title_spans(header_lines, lyric_style)
    if title_spans:
        header.title_style = title_spans[0].style
        title_text = " ".join(span.text for span in title_spans)
        header.metadata["title"] = _take_title_key(title_text, header.metadata)

    title_baseline = title_spans[-1].baseline if title_spans else 0
    for line in header_lines:
        spans = [span for span in line.spans if span not in title_spans]
        text = " | ".join(span.text for span in spans)
        if spans and re.fullmatch(rf"[\[(]?{KEY}[\])]?", text):
            header.metadata.setdefault("key", text.strip("[]()"))
        elif line.baseline < title_baseline - line.size:
            take_fields(text, header.metadata)
        elif phrases := take_fields(text, header.metadata):
            is_byline = line.style != lyric_style or _is_set_apart(line, lines) or has_field(text)
            if not _take_author(phrases, header.metadata, is_byline):
                header.body.append(Line([word for span in spans for word in span.words]))
    header.body += lines[len(header_lines) :]
    return header


def _count_header_lines(lines: list[Line]) -> int:
    for index, line in enumerate(lines[:MAX_HEADER_LINE_COUNT]):
        next_line = lines[index + 1] if index + 1 < len(lines) else None
        # A lone chord between the title and the first label states the key.
        is_key = bool(
            index and re.fullmatch(KEY, line.text) and next_line and split_label(next_line).label
        )
        if (
            not is_key
            and (has_chart_content(line) or has_bracket_chord(line.text))
            and not _is_key_field(line)
        ):
            return index
    return min(len(lines), MAX_HEADER_LINE_COUNT)


def _is_key_field(line: Line) -> bool:
    return has_bracket_chord(line.text) and has_field(line.text)


def _find_title_spans(header_lines: list[Line], lyric_style: Style) -> list[Line]:
    """The largest text: one span, or one on each line of a title that wraps."""
    spans = [span for line in header_lines for span in line.spans if _can_be_title(span)]
    if not spans:
        return []
    title = max(spans, key=lambda span: span.size)
    if title.size < MIN_TITLE_RATIO * lyric_style.size:
        return [] if _is_small_print(title, lyric_style) else [title]
    continuations = [
        span
        for span in spans
        if span.style == title.style and 0 < span.baseline - title.baseline < 1.5 * title.size
    ]
    return [title, *continuations[:1]]


def _can_be_title(span: Line) -> bool:
    return not is_chord_line(span) and bool(take_fields(span.text, {}))


def _take_title_key(text: str, metadata: Metadata) -> str:
    """Removes the key from "Title (Key of G)" and "Title [G]"."""
    match = re.fullmatch(rf"(.+?) (?:[-–] (?=Key)|[\[(])(?:Key(?: of|:)? )?({KEY})[\])]?", text)
    if match is None:
        return text
    metadata["key"] = match[2]
    return match[1]


def _take_author(phrases: list[str], metadata: Metadata, is_byline: bool) -> bool:
    credits = [credit for phrase in phrases if (credit := parse_credit(phrase))]
    if credits:
        metadata["author"] = ", ".join(filter(None, [metadata.get("author"), *credits]))
    elif is_byline and "author" not in metadata and not phrases[0].startswith("("):
        metadata["author"] = ", ".join(phrases)
    else:
        return False
    return True


def _is_set_apart(line: Line, lines: list[Line]) -> bool:
    """Whether `line` is the only one between the title and a gap, a label or a field."""
    if len(lines) < 3 or line is not lines[1]:
        return False
    has_gap = lines[2].baseline - line.baseline > MIN_MARGIN_GAP_EM * line.size
    return has_gap or has_field(lines[2].text) or split_label(lines[2]).label is not None


def remove_running_header(
    lines: list[Line], page_height: float, title: str, lyric_style: Style
) -> list[Line]:
    """Removes the title, details and page number that a later page of a song repeats."""
    for index, line in enumerate(lines):
        has_gap = (
            index + 1 < len(lines)
            and lines[index + 1].baseline - line.baseline > MIN_MARGIN_GAP_EM * line.size
        )
        repeats_title = bool(title) and title.casefold() in line.text.casefold()
        is_header = (
            (repeats_title and (line.style != lyric_style or has_gap))
            or has_field(line.text)
            or _has_page_number(line)
            or (
                _is_small_print(line, lyric_style) and line.baseline < MARGIN_FRACTION * page_height
            )
        )
        if not is_header or has_chart_content(line):
            return lines[index:]
    return []


def take_footer(
    lines: list[Line], page_height: float, lyric_style: Style, metadata: Metadata
) -> list[Line]:
    """Returns `lines` without their footer, whose copyright and CCLI number go to `metadata`."""
    start = len(lines)
    while start > 0 and _can_be_footer(lines[start - 1], lyric_style):
        start -= 1
    # Small print above the first sure footer line can be a verse.
    for index in range(start, len(lines)):
        line = lines[index]
        is_in_margin = line.baseline > (1 - MARGIN_FRACTION) * page_height
        has_gap = (
            index > 0 and line.baseline - lines[index - 1].baseline > MIN_MARGIN_GAP_EM * line.size
        )
        if _has_footer_text(line) or (is_in_margin and has_gap):
            for footer_line in lines[index:]:
                for span in footer_line.spans:
                    take_legal_fields(span.text, metadata)
                    if (credit := parse_credit(span.text)) and not is_legal_notice(span.text):
                        metadata.setdefault("author", credit)
            return lines[:index]
    return lines


def _can_be_footer(line: Line, lyric_style: Style) -> bool:
    # The other spans of a line can be the chart in another column.
    return not has_chart_content(line) and (
        all(_is_small_print(span, lyric_style) or _has_footer_text(span) for span in line.spans)
        or _has_page_number(line)
    )


def _has_footer_text(line: Line) -> bool:
    return (
        is_legal_notice(line.text)
        or _has_page_number(line)
        or "ccli" in _read_fields(line)
        or line.text.casefold().startswith(("words", "music"))
        and parse_credit(line.text) is not None
    )


def _read_fields(line: Line) -> Metadata:
    metadata: Metadata = {}
    take_fields(line.text, metadata)
    return metadata


def _has_page_number(line: Line) -> bool:
    return any(PAGE_NUMBER_PATTERN.search(span.text) for span in (line, line.spans[-1]))


def _is_small_print(line: Line, lyric_style: Style) -> bool:
    return line.size < MAX_SMALL_PRINT_RATIO * lyric_style.size
