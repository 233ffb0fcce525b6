from pdfs.parser.commands import extract_chart_text
from pdfs.tests.documents import ChartDocument

VERSE = ["A[G]mazing grace, how [C]sweet the sound", "That [Em]saved a wretch like [D]me"]
CHORUS = ["[C]Praise the Lord, [G]praise the Lord", "Let the [D]earth hear His [G]voice"]


def extract_lines(document):
    """The extracted lines that are not blank."""
    return [line for line in extract_chart_text(document.build()).splitlines() if line]


def extract_monospace(*lines):
    return extract_lines(ChartDocument().draw_lines(*lines, font="Courier"))
