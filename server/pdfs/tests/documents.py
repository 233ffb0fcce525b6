"""Builds small PDF files."""

from io import BytesIO

from PIL import Image
from pypdf import PdfWriter
from pypdf.generic import DecodedStreamObject
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas

PAGE_WIDTH, PAGE_HEIGHT = 612, 792


class ChartDocument:
    """Draws text at `x` and `y`, in points from the top left corner of the page."""

    def __init__(self, **canvas_options):
        self.output = BytesIO()
        self.canvas = Canvas(self.output, pagesize=(PAGE_WIDTH, PAGE_HEIGHT), **canvas_options)

    def draw_text(self, text, *, y, x=72, font="Helvetica", size=12):
        self.canvas.setFont(font, size)
        self.canvas.drawString(x, PAGE_HEIGHT - y, text)
        return self

    def draw_lines(self, *lines, y=100, **options):
        for index, line in enumerate(lines):
            self.draw_text(line, y=y + 14 * index, **options)
        return self

    def draw_chart(self, *lines, y=100, x=72):
        """Draws lines of bracket syntax as chords above lyrics, 30 points apart."""
        for index, line in enumerate(lines):
            lyrics, *parts = line.split("[")
            for part in parts:
                chord, text = part.split("]")
                chord_x = x + stringWidth(lyrics, "Helvetica", 12)
                self.draw_text(chord, x=chord_x, y=y + 30 * index, font="Helvetica-Bold")
                lyrics += text
            self.draw_text(lyrics, x=x, y=y + 30 * index + 14)
        return self

    def end_page(self):
        self.canvas.showPage()
        return self

    def build(self):
        self.canvas.save()
        return self.output.getvalue()


def build_chart_pdf(line="[G]Amazing [C]grace", *, page_count=1, **canvas_options):
    document = ChartDocument(**canvas_options)
    for _ in range(page_count):
        document.draw_chart(line).end_page()
    return document.build()


def edit_pdf(content, edit):
    """Returns `content` after `edit` has changed it through a pypdf PdfWriter."""
    writer = PdfWriter(clone_from=BytesIO(content))
    edit(writer)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def build_encrypted_pdf(*, user_password, algorithm="AES-256"):
    return edit_pdf(
        build_chart_pdf(),
        lambda writer: writer.encrypt(user_password, "owner", algorithm=algorithm),
    )


def build_scanned_pdf():
    output = BytesIO()
    Image.new("L", (850, 1100), "white").save(output, "PDF")
    return output.getvalue()


def build_expanding_pdf(*, operator_count):
    """A small file whose page decompresses to `operator_count` drawing operators."""

    def replace_contents(writer):
        stream = DecodedStreamObject()
        stream.set_data(b"0 0 1 1 re f\n" * operator_count)
        writer.pages[0].replace_contents(stream.flate_encode())

    return edit_pdf(build_chart_pdf(), replace_contents)
