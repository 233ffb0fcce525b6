import pytest

from pdfs.tests.documents import ChartDocument
from pdfs.tests.extraction.charts import CHORUS, VERSE, extract_lines

TITLE = "{title: A Mighty Fortress}"


def start_song(title="A Mighty Fortress"):
    return ChartDocument().draw_text(title, y=40, size=20).draw_chart(*VERSE)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Key - Bb | Tempo - 72 | Time - 6/8", ["{key: Bb}", "{tempo: 72}", "{time: 6/8}"]),
        ("88 bpm, 4/4", ["{tempo: 88}", "{time: 4/4}"]),
        ("Key of F#m     Capo 2", ["{key: F#m}", "{capo: 2}"]),
        ("Original key: A   Key: [G]", ["{key: G}"]),
        ("Martin Luther | Key: C", ["{author: Martin Luther}", "{key: C}"]),
        ("Words and Music by Martin Luther", ["{author: Martin Luther}"]),
        ("Tuning: E A D G B E", []),
    ],
)
def test_a_header_line_becomes_directives(text, expected):
    assert extract_lines(start_song().draw_text(text, y=60)) == [TITLE, *expected, *VERSE]


def test_a_key_in_the_title_is_separated():
    assert extract_lines(start_song("A Mighty Fortress (Eb)")) == [TITLE, "{key: Eb}", *VERSE]


def test_two_small_lines_beside_the_title_stay_apart():
    document = (
        start_song()
        .draw_text("Key of C", x=480, y=33, size=10)
        .draw_text("88 BPM", x=480, y=45, size=10)
    )

    assert extract_lines(document) == [TITLE, "{key: C}", "{tempo: 88}", *VERSE]


def test_lyrics_above_the_first_chord_are_kept():
    document = start_song().draw_lines("Sung without the band", "And without chords", y=66)

    assert extract_lines(document) == [TITLE, "Sung without the band", "And without chords", *VERSE]


def test_the_footer_gives_the_copyright_and_the_ccli_number():
    footer = ["CCLI Song # 42964", "© 1901 Old Hymns", "CCLI License # 1234"]
    document = start_song().draw_lines(*footer, y=180, size=8)

    assert extract_lines(document) == [
        TITLE,
        "{copyright: © 1901 Old Hymns}",
        "{ccli: 42964}",
        *VERSE,
    ]


@pytest.mark.parametrize("text", ["Page 1 of 2", "- 1 -", "1/2"])
def test_a_page_number_is_left_out(text):
    assert extract_lines(start_song().draw_text(text, x=300, y=760)) == [TITLE, *VERSE]


def test_a_last_verse_in_small_print_is_kept():
    document = start_song().draw_text("Did we in our own strength confide", y=180, size=9)

    assert extract_lines(document)[-1] == "Did we in our own strength confide"


def test_a_running_header_is_left_out():
    document = start_song().end_page().draw_text("A Mighty Fortress - 2", y=40, size=9)

    assert extract_lines(document.draw_chart(*CHORUS)) == [TITLE, *VERSE, *CHORUS]


def test_a_lyric_that_repeats_the_title_at_the_top_of_a_page_is_kept():
    lyrics = ["A mighty fortress is our God", "A bulwark never failing"]

    assert extract_lines(start_song().end_page().draw_lines(*lyrics)) == [TITLE, *VERSE, *lyrics]


def test_a_page_with_another_title_starts_another_song():
    document = start_song().end_page().draw_text("Praise Him", y=40, size=20).draw_chart(*CHORUS)

    assert extract_lines(document) == [TITLE, *VERSE, "{title: Praise Him}", *CHORUS]
