import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from pdfs.parser.commands import extract_chart_text
from pdfs.parser.protocol import PdfRefusedError, Refusal
from pdfs.tests.documents import PAGE_HEIGHT, ChartDocument
from pdfs.tests.extraction.charts import CHORUS, VERSE, extract_lines
from songs.serializers import UNMATCHED_BRACKET_PATTERN


@pytest.mark.parametrize("offset_points", [0, 4, 14])
def test_two_columns_are_read_in_turn(offset_points):
    document = ChartDocument().draw_chart(*VERSE).draw_chart(*CHORUS, x=330, y=100 + offset_points)

    assert extract_lines(document) == [*VERSE, *CHORUS]


def test_three_columns_are_read_in_turn():
    columns = [
        [f"[G]{word} the [C]Lord", f"[D]{word} His name"] for word in ("Bless", "Praise", "Love")
    ]
    document = ChartDocument()
    for index, column in enumerate(columns):
        document.draw_chart(*column, x=40 + 180 * index)

    assert extract_lines(document) == [line for column in columns for line in column]


def test_a_stanza_further_right_and_below_is_not_a_column():
    document = (
        ChartDocument()
        .draw_chart(*VERSE)
        .draw_chart(*CHORUS, x=330, y=160)
        .draw_chart(*VERSE, y=220)
    )

    assert extract_lines(document) == [*VERSE, *CHORUS, *VERSE]


def test_chords_at_the_end_of_a_page_join_the_lyrics_on_the_next():
    document = ChartDocument().draw_lines("G    C", "Holy holy", "D     G", y=680, font="Courier")
    document.end_page().draw_text("Early morning", y=72, font="Courier")

    assert extract_lines(document) == ["[G]Holy [C]holy", "[D]Early [G]morning"]


@pytest.mark.parametrize("angle", [90, 180, 270])
def test_rotated_text_is_read_upright(angle):
    document = ChartDocument()
    document.canvas.translate(306, 396)
    document.canvas.rotate(angle)
    document.canvas.translate(-150, -680)

    assert extract_lines(document.draw_chart(*VERSE)) == VERSE


def test_a_watermark_is_left_out():
    document = ChartDocument().draw_chart(*VERSE)
    document.canvas.rotate(30)

    assert extract_lines(document.draw_text("SAMPLE", x=400, y=400, size=60)) == VERSE


def test_a_chord_diagram_beside_the_lyrics_is_left_out():
    document = ChartDocument().draw_chart(*VERSE).draw_text("Am", x=410, y=100)
    document.draw_text("x", x=398, y=110, size=8)
    document.canvas.grid(range(400, 441, 8), range(PAGE_HEIGHT - 160, PAGE_HEIGHT - 111, 12))

    assert extract_lines(document) == VERSE


FRAGMENTS = [
    "G",
    "Am7 D/F#",
    "Verse 1",
    "Chorus:",
    "1.",
    "2",
    "holy - ly",
    "[",
    "(",
    "|",
    "Key: G",
    "© x",
    "é",
]
PLACEMENTS = st.tuples(
    st.sampled_from(FRAGMENTS), st.integers(0, 12), st.integers(1, 12), st.sampled_from([7, 12, 20])
)


@settings(max_examples=150, derandomize=True, deadline=None)
@given(st.lists(st.lists(PLACEMENTS, max_size=25), min_size=1, max_size=2))
def test_any_arrangement_of_text_gives_a_valid_chart_or_no_chords(pages):
    document = ChartDocument()
    for placements in pages:
        for text, column, row, size in placements:
            document.draw_text(text, x=30 * column, y=9 * row, size=size)
        document.end_page()

    try:
        result = extract_chart_text(document.build())
    except PdfRefusedError as error:
        result = error.refusal

    assert result is Refusal.NO_CHORDS or (
        "[" in result and not UNMATCHED_BRACKET_PATTERN.search(result)
    )
