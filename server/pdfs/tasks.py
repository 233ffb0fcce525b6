import logging
from datetime import timedelta

from celery import shared_task
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import F, Q
from django.utils import timezone

from pdfs.models import PdfFile

logger = logging.getLogger(__name__)

# A file can arrive before the edit that refers to it, which may be waiting on a conflict.
UNREFERENCED_FILE_RETENTION = timedelta(days=30)


@shared_task
def store_received_files() -> None:
    """Moves received files from the database to storage. The next run retries each failure."""
    unstored_files = PdfFile.objects.filter(unstored_content__isnull=False)
    for file_id in unstored_files.values_list("id", flat=True):
        try:
            with transaction.atomic():
                locked_files = unstored_files.select_for_update(skip_locked=True)
                if pdf_file := locked_files.filter(id=file_id).first():
                    _store_file(pdf_file)
        # Each storage backend has its own exception types.
        except Exception:
            logger.exception("Could not store PdfFile %s", file_id)


def _store_file(pdf_file: PdfFile) -> None:
    # A failed attempt can leave a partial file under this name.
    default_storage.delete(pdf_file.storage_name)
    content = ContentFile(bytes(pdf_file.unstored_content or b""))
    pdf_file.storage_name = default_storage.save(pdf_file.storage_name, content)
    pdf_file.unstored_content = None
    pdf_file.save(update_fields=["storage_name", "unstored_content"])


@shared_task
def delete_unreferenced_files() -> None:
    """Deletes the files of deleted songs and teams, and those that no version refers to."""
    # A file that is still being stored waits for the next run.
    files = PdfFile.objects.filter(unstored_content=None)
    referenced_files = files.filter(
        Q(song__pdf_file_key=F("key")) | Q(song__revisions__pdf_file_key=F("key"))
    )
    is_expired = Q(created_at__lt=timezone.now() - UNREFERENCED_FILE_RETENTION)
    unreferenced_files = files.filter(
        Q(song=None) | Q(song__is_deleted=True) | (is_expired & ~Q(id__in=referenced_files))
    )
    for pdf_file in unreferenced_files:
        # The row goes last, so that the next run retries after a storage failure.
        default_storage.delete(pdf_file.storage_name)
        pdf_file.delete()
