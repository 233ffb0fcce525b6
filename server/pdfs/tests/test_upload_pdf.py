from uuid import uuid4

import httpx
import pytest

from pdfs import operations
from pdfs.limits import MAX_FILE_BYTES, MAX_UPLOAD_BODY_BYTES
from pdfs.models import PdfFile
from pdfs.tests.api import get_pdf, post_pdf
from pdfs.tests.documents import build_chart_pdf, build_encrypted_pdf, build_scanned_pdf, edit_pdf
from tests.api import create_client, create_token, get_error, get_sync_page

CHART = build_chart_pdf()


def build_pdf_of_size(size_bytes):
    """Pads with a comment after the end of the file."""
    return (CHART + b"%").ljust(size_bytes, b" ")


def test_upload_without_a_key_saves_the_file_as_a_new_version(member, song):
    body = post_pdf(member, song, CHART).json()

    assert (body["chartType"], body["version"]) == ("pdf", song.version + 1)
    assert get_pdf(member, song, fileKey=body["pdfFileKey"]).content == CHART


def test_upload_with_a_key_keeps_the_version(member, song):
    assert post_pdf(member, song, CHART, fileKey=uuid4()).json()["version"] == song.version


def test_a_repeated_upload_keeps_the_first_file(member, song):
    key = uuid4()
    post_pdf(member, song, CHART, fileKey=key)

    response = post_pdf(member, song, build_chart_pdf(page_count=2), fileKey=key)

    assert response.status_code == 200
    assert get_pdf(member, song, fileKey=key).content == CHART


def test_upload_resends_the_song_in_sync(team, member, song):
    cursor = get_sync_page(member, team)["cursor"]

    post_pdf(member, song, CHART, fileKey=uuid4())

    assert [record["id"] for record in get_sync_page(member, team, cursor)["songs"]] == [
        str(song.id)
    ]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_chart_pdf(page_count=20), id="20 pages"),
        pytest.param(build_pdf_of_size(MAX_FILE_BYTES), id="15 MB"),
        pytest.param(build_scanned_pdf(), id="scan"),
        pytest.param(build_encrypted_pdf(user_password=""), id="AES owner password"),
        pytest.param(
            build_encrypted_pdf(user_password="", algorithm="RC4-128"), id="RC4 owner password"
        ),
    ],
)
def test_upload_accepts(member, song, content):
    assert post_pdf(member, song, content).status_code == 200


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(
            build_pdf_of_size(MAX_FILE_BYTES + 1), (413, "pdf_too_large"), id="over 15 MB"
        ),
        pytest.param(build_chart_pdf(page_count=21), (422, "pdf_too_many_pages"), id="21 pages"),
        pytest.param(
            build_encrypted_pdf(user_password="secret"),
            (422, "pdf_password_protected"),
            id="password",
        ),
        pytest.param(CHART[: len(CHART) // 2], (422, "pdf_damaged"), id="truncated"),
        pytest.param(
            edit_pdf(CHART, lambda writer: writer.remove_page(0)),
            (422, "pdf_damaged"),
            id="no pages",
        ),
        pytest.param(b"[G]Amazing grace", (422, "not_a_pdf"), id="text"),
        pytest.param(b"", (422, "not_a_pdf"), id="empty"),
    ],
)
def test_upload_refuses_and_stores_nothing(member, song, content, expected_error):
    assert get_error(post_pdf(member, song, content)) == expected_error
    assert not PdfFile.objects.exists()


def test_the_page_refusal_states_the_count_and_the_limit(member, song):
    response = post_pdf(member, song, build_chart_pdf(page_count=21))

    assert response.json()["message"] == "This PDF has 21 pages. The limit is 20."


def test_upload_returns_400_without_a_file(member, song):
    response = create_client(member).post(f"/songs/{song.id}/pdf", {}, format="multipart")

    assert get_error(response) == (400, "validation_failed")


def test_upload_returns_404_for_an_outsider(outsider, song):
    assert get_error(post_pdf(outsider, song, CHART)) == (404, "not_found")
    assert not PdfFile.objects.exists()


def test_upload_returns_400_when_the_team_has_no_space_left(member, song, monkeypatch):
    monkeypatch.setattr(operations, "MAX_TEAM_BYTES", len(CHART))
    post_pdf(member, song, CHART)

    assert get_error(post_pdf(member, song, CHART)) == (400, "limit_reached")


def test_the_server_accepts_a_15_mb_upload(server_url, member, song):
    response = httpx.post(
        f"{server_url}/songs/{song.id}/pdf",
        files={"file": build_pdf_of_size(MAX_FILE_BYTES)},
        headers={"Authorization": f"Bearer {create_token(member)}"},
        timeout=60,
    )

    assert response.status_code == 200


def test_the_server_refuses_an_oversized_body_before_authentication(server_url):
    response = httpx.post(
        f"{server_url}/songs/{uuid4()}/pdf", content=bytes(MAX_UPLOAD_BODY_BYTES + 1)
    )

    assert get_error(response) == (413, "pdf_too_large")
