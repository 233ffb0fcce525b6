"""Optimistic concurrency for the records that devices edit offline."""

from core.errors import ApiError, ErrorCode, StaleVersionError
from core.models import VersionedRecord


def check_base_version(record: VersionedRecord | None, base_version: int) -> None:
    """Refuses an edit unless it is based on the stored version, or creates a missing record."""
    if record is None:
        if base_version != 0:
            raise ApiError(ErrorCode.RECORD_DELETED)
    elif record.is_deleted:
        raise ApiError(ErrorCode.RECORD_DELETED)
    elif record.version != base_version:
        raise StaleVersionError(record)


def check_delete_version(record: VersionedRecord, version: int | None) -> None:
    """Refuses to delete a record that changed after the caller saw it at `version`."""
    if version is not None and record.version != version:
        raise StaleVersionError(record)
