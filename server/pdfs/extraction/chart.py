"""Runs the extraction steps over the pages of a file."""

import unicodedata
from dataclasses import dataclass, field
from itertools import pairwise
from statistics import mode

from pdfs.extraction.chords import has_bracket_chord, is_chord_line
from pdfs.extraction.columns import split_columns
from pdfs.extraction.diagrams import remove_diagram_text
from pdfs.extraction.footer import take_footer
from pdfs.extraction.formatting import format_song
from pdfs.extraction.header import Header, read_title_header, remove_running_header
from pdfs.extraction.layout import Line, Page, Style
from pdfs.extraction.lines import group_lines
from pdfs.extraction.metadata import Metadata
from pdfs.extraction.rows import Row, build_rows
from pdfs.extraction.sections import is_lyric_span

# One chord alone is more likely the key in the header of a chart that has no text.
MIN_CHORD_COUNT = 2


@dataclass
class Song:
    metadata: Metadata
    title_style: Style | None
    lyric_style: Style
    columns: list[list[Line]] = field(default_factory=list)


def extract_chart(pages: list[Page]) -> str | None:
    """Returns the text of each song in `pages`, or None when they have no chords."""
    songs = _read_songs(pages)
    song_rows = [build_rows(song.columns, song.lyric_style) for song in songs]
    if sum(_count_chords(row) for rows in song_rows for row in rows) < MIN_CHORD_COUNT:
        return None
    texts = [format_song(song.metadata, rows) for song, rows in zip(songs, song_rows, strict=True)]
    return unicodedata.normalize("NFC", "\n".join(texts))


def _read_songs(pages: list[Page]) -> list[Song]:
    songs: list[Song] = []
    for page in pages:
        lines = group_lines(remove_diagram_text(page))
        if not lines:
            continue
        lyric_style = _find_lyric_style(lines, songs[-1].lyric_style if songs else None)
        footer: Metadata = {}
        lines = take_footer(lines, page.height, lyric_style, footer)

        header = read_title_header(lines, lyric_style)
        if not songs or _starts_new_song(header, songs[-1]):
            songs.append(Song(header.metadata, header.title_style, lyric_style))
            lines = header.body
        else:
            title = songs[-1].metadata.get("title", "")
            lines = remove_running_header(lines, page.height, title, lyric_style)

        # A copyright notice can also end a column.
        columns = [
            take_footer(column, page.height, lyric_style, footer) for column in split_columns(lines)
        ]
        songs[-1].columns += filter(None, columns)
        songs[-1].metadata = footer | songs[-1].metadata
    return songs


def _find_lyric_style(lines: list[Line], default: Style | None) -> Style:
    """The usual style of the text below chords."""
    styles = [
        span.style
        for above, line in pairwise(lines)
        if any(map(is_chord_line, above.spans))
        for span in line.spans
        if is_lyric_span(span)
    ]
    if styles:
        return mode(styles)
    return default or mode(line.style for line in lines)


def _starts_new_song(header: Header, song: Song) -> bool:
    """Whether the page has another title in the style of the current song's."""
    if header.title_style is None or header.title_style != song.title_style:
        return False
    is_large = song.lyric_style.is_smaller_than(header.title_style)
    is_repeated = song.metadata["title"].casefold() in header.metadata["title"].casefold()
    return not is_repeated and (is_large or "key" in header.metadata)


def _count_chords(row: Row) -> int:
    if row.chord_line:
        return len(row.chord_line.chords)
    return sum(has_bracket_chord(word.text) for word in row.lyrics.words) if row.lyrics else 0
