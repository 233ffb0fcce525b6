from pdfs import parsing
from pdfs.parser.pool import ParserPool
from pdfs.tests.api import post_extract
from pdfs.tests.documents import (
    ChartDocument,
    build_chart_pdf,
    build_encrypted_pdf,
    build_scanned_pdf,
)
from tests.api import get_error


def test_extract_returns_bracket_text(member):
    response = post_extract(member, build_chart_pdf("A[G]mazing [C]grace"))

    assert response.json() == {"text": "A[G]mazing [C]grace\n"}


def test_extract_reads_a_file_with_only_an_owner_password(member):
    response = post_extract(member, build_encrypted_pdf(user_password=""))

    assert response.json() == {"text": "[G]Amazing [C]grace\n"}


def test_extract_names_a_scan(member):
    response = post_extract(member, build_scanned_pdf())

    assert get_error(response) == (422, "pdf_no_chords")
    assert "scan" in response.json()["message"]


def test_extract_finds_no_chords_when_only_the_header_is_text(member):
    content = ChartDocument().draw_lines("Amazing Grace", "G", "John Newton").build()

    response = post_extract(member, content)

    assert get_error(response) == (422, "pdf_no_chords")
    assert "scan" not in response.json()["message"]


def test_extract_refuses_a_page_with_too_many_characters(member):
    document = ChartDocument()
    for index in range(150):
        document.draw_text(f"{index} " + "la" * 80, y=20 + 5 * index, size=4)

    assert get_error(post_extract(member, document.build())) == (422, "pdf_too_complex")


def test_extract_returns_403_for_a_user_with_no_team(user):
    assert get_error(post_extract(user, build_chart_pdf())) == (403, "not_a_member")


def test_extract_returns_503_when_no_parser_is_free(member, monkeypatch):
    monkeypatch.setattr(
        parsing, "parser_pool", ParserPool(process_count=0, queue_timeout_seconds=0)
    )

    assert get_error(post_extract(member, build_chart_pdf())) == (503, "unavailable")
