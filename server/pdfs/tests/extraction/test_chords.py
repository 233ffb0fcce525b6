import pytest

from pdfs.tests.documents import ChartDocument
from pdfs.tests.extraction.charts import VERSE, extract_lines, extract_monospace


def test_typeset_chords_go_to_the_letter_below():
    assert extract_lines(ChartDocument().draw_chart(*VERSE)) == VERSE


@pytest.mark.parametrize("error_points", [-2.5, 3])
def test_chords_aligned_by_hand_snap_to_syllable_starts(error_points):
    document = ChartDocument().draw_text("Blessed assurance, Jesus is mine", y=114)
    for chord, x in [("D", 130.5), ("G", 178.5), ("A", 225)]:
        document.draw_text(chord, x=x + error_points, y=100)

    assert extract_lines(document) == ["Blessed as[D]surance, [G]Jesus is [A]mine"]


@pytest.mark.parametrize(
    "symbol", ["F#m7b5", "C2(no3)", "(A7)", "F6/9/A", "/F#", "G7-5", "Bbsus", "N.C."]
)
def test_a_chord_symbol_is_kept_whole(symbol):
    assert extract_monospace(f"G    {symbol}", "Holy holy holy") == [f"[G]Holy [{symbol}]holy holy"]


def test_a_superscript_joins_its_chord():
    document = ChartDocument().draw_chart("[G]Holy is the [D]Lord of all")
    document.draw_text("sus4", x=139.4, y=95.5, size=8).draw_text("/F#", x=156.3, y=100)

    assert extract_lines(document) == ["[G]Holy is the [Dsus4/F#]Lord of all"]


def test_joined_chords_go_to_their_own_syllables():
    assert extract_monospace("D/F#-G", "Holy holy") == ["[D/F#]Holy [G]holy"]


def test_chords_past_the_lyrics_follow_them():
    assert extract_monospace("G      C  D", "Amen") == ["[G]Amen [C] [D]"]


@pytest.mark.parametrize(
    ("chords", "lyrics", "expected"),
    [
        ("G    C", "Ho - ly", "[G]Ho[C]ly"),
        ("Gsus C", "Je---sus", "[Gsus]Je[C]sus"),
        ("Gsus C", "Ho   ly", "[Gsus]Ho[C]ly"),
        ("Gsus C", "Day  long", "[Gsus]Day [C]long"),
        ("G C", "A-men", "[G]A[C]men"),
        ("G     C", "Blood-bought", "[G]Blood-[C]bought"),
        ("G      C", "Lord - Jesus", "[G]Lord - [C]Jesus"),
    ],
)
def test_only_padding_inside_a_word_is_removed(chords, lyrics, expected):
    assert extract_monospace(chords, lyrics) == [expected]


@pytest.mark.parametrize("lyrics", ["A lamp is lit", "Am I a soldier", "FACE"])
def test_lyrics_that_resemble_chords_stay_lyrics(lyrics):
    assert extract_monospace("G    C", "Holy holy", lyrics)[-1] == lyrics


def test_a_line_of_bars_keeps_its_notation():
    assert extract_monospace("|: G / C / | D :| x2") == ["|: [G] / [C] / | [D] :| x2"]


def test_a_remark_among_chords_becomes_a_comment():
    assert extract_monospace("G    C  (To Tag)", "Holy holy") == [
        "[G]Holy [C]holy",
        "{comment: (To Tag)}",
    ]


def test_chords_far_above_lyrics_stay_on_their_own_line():
    assert extract_monospace("G C", "", "", "Holy holy") == ["[G] [C]", "Holy holy"]


def test_a_chart_printed_in_bracket_syntax_is_kept():
    assert extract_lines(ChartDocument().draw_lines(*VERSE)) == VERSE


def test_brackets_in_lyrics_become_parentheses():
    assert extract_monospace("G    C", "Holy holy [echo") == ["[G]Holy [C]holy (echo"]
