import pytest

from pdfs.parser.commands import extract_chart_text
from pdfs.tests.documents import ChartDocument
from pdfs.tests.extraction.charts import CHORUS, VERSE, extract_lines, extract_monospace


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("VERSE 1", "{Verse 1}"),
        ("V E R S E 1", "{Verse 1}"),
        ("Pre-Chorus:", "{Pre-Chorus}"),
        ("[Bridge] (x2)", "{Bridge (x2)}"),
        ("(Estribillo)", "{Estribillo}"),
        ("Free worship:", "{Free worship}"),
    ],
)
def test_a_label_becomes_a_section(text, expected):
    assert extract_monospace("G C", "", "", text, "G    C", "Holy holy")[1] == expected


def test_a_label_is_split_from_the_chords_on_its_line():
    assert extract_monospace("Intro A D E") == ["{Intro}", "[A] [D] [E]"]


@pytest.mark.parametrize("label_y", [100, 114], ids=["level with chords", "level with lyrics"])
def test_a_label_in_the_margin_precedes_its_first_line(label_y):
    document = ChartDocument().draw_text("Verse 1", x=20, y=label_y).draw_chart(*VERSE)

    assert extract_lines(document) == ["{Verse 1}", *VERSE]


def test_an_unknown_name_in_the_style_of_the_labels_is_a_section():
    document = ChartDocument().draw_text("Verse", y=80, font="Times-Bold").draw_chart(*VERSE)
    document.draw_text("Spontaneous", y=180, font="Times-Bold").draw_chart(*CHORUS, y=200)

    assert extract_lines(document) == ["{Verse}", *VERSE, "{Spontaneous}", *CHORUS]


def test_a_verse_number_becomes_a_section():
    assert extract_monospace("   G    C", "2. Holy holy") == ["{Verse 2}", "[G]Holy [C]holy"]


def test_an_indented_stanza_among_numbered_verses_is_the_chorus():
    document = ChartDocument().draw_text("1.", x=55, y=114).draw_chart(*VERSE)
    document.draw_chart(*CHORUS, x=100, y=180)

    assert extract_lines(document) == ["{Verse 1}", *VERSE, "{Chorus}", *CHORUS]


def test_a_gap_between_stanzas_becomes_a_blank_line():
    content = ChartDocument().draw_chart(*VERSE).draw_chart(*CHORUS, y=180).build()

    assert extract_chart_text(content).splitlines() == [*VERSE, "", *CHORUS]
