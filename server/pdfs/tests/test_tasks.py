from uuid import uuid4

import pytest
from django.utils import timezone

from pdfs.models import PdfFile
from pdfs.tasks import UNREFERENCED_FILE_RETENTION, delete_unreferenced_files, store_received_files
from pdfs.tests.api import get_pdf, post_pdf
from pdfs.tests.documents import build_chart_pdf
from tests.api import create_client

CHART = build_chart_pdf()


@pytest.fixture
def blocking_file(media_directory):
    """A file in place of the storage directory, which makes every write fail."""
    path = media_directory / "pdfs"
    path.touch()
    return path


def read_stored_files(media_directory):
    return [path.read_bytes() for path in media_directory.rglob("*.pdf")]


def store_and_expire_files():
    store_received_files()
    PdfFile.objects.update(created_at=timezone.now() - UNREFERENCED_FILE_RETENTION)


def test_an_upload_moves_from_the_database_to_storage(
    member, song, media_directory, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        post_pdf(member, song, CHART)

    assert read_stored_files(media_directory) == [CHART]
    assert PdfFile.objects.get().unstored_content is None


def test_a_stored_file_can_be_downloaded(member, song):
    post_pdf(member, song, CHART)

    store_received_files()

    assert get_pdf(member, song).content == CHART


def test_a_file_can_be_downloaded_while_storage_fails(member, song, blocking_file):
    post_pdf(member, song, CHART)

    store_received_files()

    assert get_pdf(member, song).content == CHART


def test_the_next_run_stores_a_file_whose_storage_failed(
    member, song, media_directory, blocking_file
):
    post_pdf(member, song, CHART)
    store_received_files()
    blocking_file.unlink()

    store_received_files()

    assert read_stored_files(media_directory) == [CHART]


def test_cleanup_keeps_the_current_file_and_those_in_history(member, song, media_directory):
    post_pdf(member, song, CHART)
    post_pdf(member, song, CHART)
    store_and_expire_files()

    delete_unreferenced_files()

    assert read_stored_files(media_directory) == [CHART, CHART]


def test_cleanup_keeps_a_recent_unreferenced_file(member, song):
    post_pdf(member, song, CHART, fileKey=uuid4())
    store_received_files()

    delete_unreferenced_files()

    assert PdfFile.objects.exists()


def test_cleanup_deletes_an_old_unreferenced_file(member, song, media_directory):
    post_pdf(member, song, CHART, fileKey=uuid4())
    store_and_expire_files()

    delete_unreferenced_files()

    assert read_stored_files(media_directory) == []
    assert not PdfFile.objects.exists()


def test_cleanup_deletes_the_files_of_a_deleted_song(leader, song, media_directory):
    post_pdf(leader, song, CHART)
    store_received_files()
    create_client(leader).delete(f"/songs/{song.id}")

    delete_unreferenced_files()

    assert read_stored_files(media_directory) == []


def test_cleanup_deletes_the_files_of_a_deleted_team(team, member, song, media_directory):
    post_pdf(member, song, CHART)
    store_received_files()
    team.delete()

    delete_unreferenced_files()

    assert read_stored_files(media_directory) == []
