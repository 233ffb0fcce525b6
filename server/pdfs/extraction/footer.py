"""Separates a footer from the chart above it."""

from pdfs.extraction.layout import MARGIN_FRACTION, Line, Style
from pdfs.extraction.metadata import (
    PAGE_NUMBER_PATTERN,
    Metadata,
    is_legal_notice,
    parse_credit,
    take_legal_fields,
)
from pdfs.extraction.sections import has_chart_content


def take_footer(
    lines: list[Line], page_height: float, lyric_style: Style, metadata: Metadata
) -> list[Line]:
    """Returns `lines` without their footer, whose credits and CCLI number go to `metadata`."""
    footer_index = _find_footer_index(lines, page_height, lyric_style)
    for span in (span for line in lines[footer_index:] for span in line.spans):
        if is_legal_notice(span.text):
            take_legal_fields(span.text, metadata)
        elif credit := parse_credit(span.text):
            metadata.setdefault("author", credit)
    return lines[:footer_index]


def has_page_number(line: Line) -> bool:
    return any(PAGE_NUMBER_PATTERN.search(span.text) for span in (line, line.spans[-1]))


def _find_footer_index(lines: list[Line], page_height: float, lyric_style: Style) -> int:
    start = len(lines)
    while start > 1 and _can_be_footer(lines[start - 1], lyric_style):
        start -= 1
    # Small print above the first line that is surely a footer can be a verse.
    for index in range(start, len(lines)):
        line = lines[index]
        is_in_margin = line.baseline > (1 - MARGIN_FRACTION) * page_height
        if _has_footer_text(line) or (is_in_margin and line.is_far_below(lines[index - 1])):
            return index
    return len(lines)


def _can_be_footer(line: Line, lyric_style: Style) -> bool:
    # The other spans of a line can be the chart in another column.
    is_all_footer = all(
        span.style.is_smaller_than(lyric_style) or _has_footer_text(span) for span in line.spans
    )
    return (is_all_footer or has_page_number(line)) and not has_chart_content(line)


def _has_footer_text(line: Line) -> bool:
    # "By" alone also starts lyrics.
    is_credit = parse_credit(line.text) is not None and line.words[0].text.lower() != "by"
    return is_credit or is_legal_notice(line.text) or has_page_number(line)
