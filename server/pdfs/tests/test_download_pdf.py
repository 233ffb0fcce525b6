from uuid import uuid4

from pdfs.tests.api import get_pdf, post_pdf
from pdfs.tests.documents import build_chart_pdf
from tests.api import get_error, put_song
from tests.factories import SongFactory

CHART = build_chart_pdf()


def test_download_returns_the_current_file_to_another_member(leader, member, song):
    post_pdf(leader, song, CHART)

    response = get_pdf(member, song)

    assert (response["Content-Type"], response.content) == ("application/pdf", CHART)


def test_download_returns_the_earlier_file_after_its_version_is_restored(team, member, song):
    first_key = post_pdf(member, song, CHART).json()["pdfFileKey"]
    version = post_pdf(member, song, build_chart_pdf(page_count=2)).json()["version"]

    put_song(member, team, song.id, version=version, pdfFileKey=first_key)

    assert get_pdf(member, song).content == CHART


def test_download_reports_a_file_that_is_not_uploaded_yet(team, member):
    song = SongFactory(team=team, pdf_file_key=uuid4())

    assert get_error(get_pdf(member, song)) == (404, "pdf_pending")


def test_download_returns_404_for_a_text_chart(member, song):
    assert get_error(get_pdf(member, song)) == (404, "not_found")


def test_download_returns_404_for_an_outsider(member, outsider, song):
    post_pdf(member, song, CHART)

    assert get_error(get_pdf(outsider, song)) == (404, "not_found")


def test_a_key_does_not_give_access_to_the_file_of_another_song(member, outsider, song):
    key = post_pdf(member, song, CHART).json()["pdfFileKey"]
    other_song = SongFactory(team=outsider.memberships.get().team, pdf_file_key=key)

    assert get_error(get_pdf(outsider, other_song)) == (404, "pdf_pending")
