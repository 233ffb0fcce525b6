"""Events for connected devices. They are hints: sync delivers whatever a device misses."""

import asyncio
import logging
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 1


def get_team_group(team_id: UUID) -> str:
    return f"team.{team_id}"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


@async_to_sync
async def send_to_group(group: str, event: dict[str, Any]) -> None:
    async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
        await channel_layers["default"].group_send(group, event)


def signal_team_changed(team_id: UUID) -> None:
    _send_on_commit(get_team_group(team_id), {"type": "team.changed", "team_id": str(team_id)})


def signal_private_change(*, team_id: UUID, user_id: UUID) -> None:
    _send_on_commit(get_user_group(user_id), {"type": "team.changed", "team_id": str(team_id)})


def signal_access_changed(user_id: UUID) -> None:
    """Makes the user's sockets check their session and memberships again."""
    _send_on_commit(get_user_group(user_id), {"type": "access.changed"})


def _send_on_commit(group: str, event: dict[str, Any]) -> None:
    def send() -> None:
        try:
            send_to_group(group, event)
        except (RedisError, OSError) as error:
            logger.warning("Could not send %s to %s: %r", event["type"], group, error)

    transaction.on_commit(send, robust=True)
