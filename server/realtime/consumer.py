"""One socket per device, for all of its user's teams."""

import asyncio
import logging
import time
from collections import deque
from enum import IntEnum
from typing import Any
from uuid import UUID
from weakref import WeakSet

from channels.consumer import get_handler_name
from channels.db import database_sync_to_async
from channels.exceptions import StopConsumer
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.db import InterfaceError, OperationalError
from redis import RedisError

from accounts.models import DeviceSession
from accounts.tokens import find_session
from core.errors import ApiError
from realtime.events import get_team_group, get_user_group
from realtime.live_set import LiveSet
from realtime.messages import InvalidMessageError, parse_message
from teams.models import Membership

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
MAX_MESSAGES_PER_WINDOW = 100
RATE_WINDOW_SECONDS = 5
# A device needs one socket. The rest allows for dropped ones that have not timed out yet.
MAX_SOCKETS_PER_SESSION = 10

# The authenticated sockets of this process. A consumer that ends in any way leaves the set.
open_consumers: WeakSet["DeviceConsumer"] = WeakSet()


class CloseCode(IntEnum):
    INVALID_MESSAGE = 4400
    NOT_AUTHENTICATED = 4401
    AUTHENTICATION_TIMEOUT = 4408
    RATE_LIMITED = 4429
    UNAVAILABLE = 4503


@database_sync_to_async
def find_team_ids(session: DeviceSession) -> set[UUID] | None:
    """Returns None when `session` has been revoked."""
    if not DeviceSession.objects.filter(id=session.id).exists():
        return None
    return set(Membership.objects.filter(user_id=session.user_id).values_list("team_id", flat=True))


class DeviceConsumer(AsyncJsonWebsocketConsumer):
    # Set together with `session`.
    live_set: LiveSet

    def __init__(self) -> None:
        super().__init__()
        self.session: DeviceSession | None = None
        self.team_ids: set[UUID] = set()
        self.is_closed = False
        self.message_times: deque[float] = deque(maxlen=MAX_MESSAGES_PER_WINDOW + 1)

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base method switches threads before every message to close old database connections.
        # Here all queries run in database_sync_to_async, which closes them itself.
        handler = getattr(self, get_handler_name(message))
        # An exception that escaped would skip `disconnect`, and leave followers waiting.
        try:
            await handler(message)
        except (OperationalError, InterfaceError, RedisError) as error:
            logger.warning("Handling %s failed with %s", message["type"], type(error).__name__)
            if message["type"] == "websocket.disconnect":
                raise StopConsumer from error
            await self._close_with(CloseCode.UNAVAILABLE)

    async def connect(self) -> None:
        self.authentication_timer = asyncio.create_task(self._close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.is_closed = True
        open_consumers.discard(self)
        self.authentication_timer.cancel()
        if self.session:
            await self._subscribe_to_teams(set())
            user_group = get_user_group(self.session.user_id)
            await self.channel_layer.group_discard(user_group, self.channel_name)

    async def send_json(self, content: Any, close: bool = False) -> None:
        # Group events keep arriving between a close and the peer's acknowledgement of it.
        if not self.is_closed:
            await super().send_json(content, close)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.is_closed:
            return
        if self._exceeds_rate_limit():
            await self._close_with(CloseCode.RATE_LIMITED)
            return
        try:
            message_type, values = parse_message(text_data)
            await self._handle_message(message_type, values)
        except InvalidMessageError:
            await self._close_with(CloseCode.INVALID_MESSAGE)
        except ApiError as error:
            await self.send_json({"type": "error", "request": message_type, **error.body})

    async def _handle_message(self, message_type: str, values: dict[str, Any]) -> None:
        match message_type:
            case "authenticate" if self.session is None:
                await self._authenticate(**values)
            case _ if self.session is None:
                await self._close_with(CloseCode.NOT_AUTHENTICATED)
            case "ping":
                await self.send_json({"type": "pong"})
            case "watch":
                await self.live_set.watch(**values)
            case "unwatch":
                await self.live_set.unwatch()
            case "lead":
                await self.live_set.lead(**values)
            case "stopLeading":
                await self.live_set.stop_leading()
            case _:
                await self._close_with(CloseCode.INVALID_MESSAGE)

    # Channels calls these by the type of a group event.

    async def team_changed(self, event: dict[str, Any]) -> None:
        await self.send_json({"type": "sync", "teamId": event["team_id"]})

    async def access_changed(self, event: dict[str, Any]) -> None:
        previous_team_ids = self.team_ids
        await self._refresh_access()
        for team_id in previous_team_ids ^ self.team_ids:
            await self.send_json({"type": "sync", "teamId": str(team_id)})

    async def notification_pushed(self, event: dict[str, Any]) -> None:
        # The access_changed event is lost if Redis is down when a session is revoked.
        await self._refresh_access()
        await self.send_json({"type": "notification", "notification": event["notification"]})

    async def live_event(self, event: dict[str, Any]) -> None:
        await self.live_set.handle_event(event)

    async def _authenticate(self, token: str) -> None:
        self.authentication_timer.cancel()
        self.session = await database_sync_to_async(find_session)(token)
        if self.session is None:
            await self._close_with(CloseCode.NOT_AUTHENTICATED)
            return
        self.live_set = LiveSet(self.channel_layer, self.channel_name, self.send_json, self.session)
        if (
            sum(other.session == self.session for other in open_consumers)
            >= MAX_SOCKETS_PER_SESSION
        ):
            await self._close_with(CloseCode.RATE_LIMITED)
            return
        open_consumers.add(self)
        await self.channel_layer.group_add(get_user_group(self.session.user_id), self.channel_name)
        await self._refresh_access()
        await self.send_json({"type": "ready"})

    async def _refresh_access(self) -> None:
        team_ids = await find_team_ids(self.session) if self.session else None
        await self._subscribe_to_teams(team_ids or set())
        if team_ids is None:
            await self._close_with(CloseCode.NOT_AUTHENTICATED)

    async def _subscribe_to_teams(self, team_ids: set[UUID]) -> None:
        if self.live_set.team_id not in team_ids:
            await self.live_set.unwatch()
        for team_id in self.team_ids - team_ids:
            await self.channel_layer.group_discard(get_team_group(team_id), self.channel_name)
        for team_id in team_ids - self.team_ids:
            await self.channel_layer.group_add(get_team_group(team_id), self.channel_name)
        self.team_ids = team_ids

    def _exceeds_rate_limit(self) -> bool:
        self.message_times.append(time.monotonic())
        return (
            len(self.message_times) > MAX_MESSAGES_PER_WINDOW
            and self.message_times[-1] - self.message_times[0] < RATE_WINDOW_SECONDS
        )

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self._close_with(CloseCode.AUTHENTICATION_TIMEOUT)

    async def _close_with(self, code: CloseCode) -> None:
        if not self.is_closed:
            self.is_closed = True
            await self.close(code.value)
