from typing import NamedTuple, Self

CURSOR_PATTERN = r"^[0-9]{1,18}(-[0-9]{1,18})?$"


class Cursor(NamedTuple):
    revision: int = 0
    # The team's revision when a first sync began, while that sync is incomplete. Notifications
    # up to it predate the device, which must not show them.
    first_sync_revision: int = 0

    @classmethod
    def parse(cls, text: str) -> Self:
        return cls(*map(int, text.split("-"))) if text else cls()

    def __str__(self) -> str:
        if self.revision < self.first_sync_revision:
            return f"{self.revision}-{self.first_sync_revision}"
        return str(self.revision)
