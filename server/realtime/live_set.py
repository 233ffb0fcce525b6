"""Follow the leader, for one socket.

Nothing is stored. Every socket that watches a service sees the same group events in the same
order, so all agree that the sender of the last position leads. That socket answers late joiners.
"""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.layers import BaseChannelLayer

from accounts.models import DeviceSession
from core.errors import ApiError, ErrorCode
from core.serializers import convert_to_camel_case
from schedule.live_access import check_can_lead, get_watchable_team_id

Event = dict[str, Any]


@dataclass
class LiveSet:
    """The service that a socket watches, and the position of whoever leads it."""

    layer: BaseChannelLayer
    channel_name: str
    send_json: Callable[[Event], Awaitable[None]]
    session: DeviceSession
    service_id: UUID | None = None
    team_id: UUID | None = None
    leader_event: Event | None = None
    has_led: bool = False

    @property
    def group(self) -> str:
        return f"service.{self.service_id}"

    @property
    def is_leading(self) -> bool:
        return self.leader_event is not None and self.leader_event["sender"] == self.channel_name

    async def watch(self, service_id: UUID) -> None:
        if service_id != self.service_id:
            team_id = await database_sync_to_async(get_watchable_team_id)(
                self.session.user_id, service_id
            )
            await self.unwatch()
            self.service_id, self.team_id = service_id, team_id
            await self.layer.group_add(self.group, self.channel_name)
        await self.layer.group_send(self.group, self._build_event("requested"))

    async def unwatch(self) -> None:
        if self.service_id:
            await self.stop_leading()
            await self.layer.group_discard(self.group, self.channel_name)
        self.service_id = self.team_id = self.leader_event = None

    async def lead(self, service_id: UUID, item_id: UUID, is_resume: bool, **fields: Any) -> None:
        """`is_resume` marks the position that a device repeats after it reconnects."""
        if service_id != self.service_id:
            raise ApiError(ErrorCode.INVALID_REQUEST)
        is_starting = not (self.is_leading or is_resume)
        try:
            await database_sync_to_async(check_can_lead)(
                self.session.user_id, service_id, item_id, is_starting=is_starting
            )
        except ApiError:
            await self.stop_leading()
            raise
        position = {
            "leaderId": str(self.session.user_id),
            "itemId": str(item_id),
            **{convert_to_camel_case(name): value for name, value in fields.items()},
        }
        self.has_led = True
        event = self._build_event("resumed" if is_resume else "moved", position)
        await self.layer.group_send(self.group, event)

    async def stop_leading(self) -> None:
        if self.has_led:
            self.has_led = False
            await self.layer.group_send(self.group, self._build_event("ended"))

    async def handle_event(self, event: Event) -> None:
        if event["service_id"] != str(self.service_id):
            return
        leader_event = self.leader_event
        match event["name"]:
            case "moved" | "resumed" | "reported" if _replaces_leader(event, leader_event):
                await self._set_leader_event(event)
            case "ended" if leader_event and leader_event["sender"] == event["sender"]:
                await self._set_leader_event(None)
            case "requested" if leader_event and self.is_leading and self.has_led:
                await self.layer.send(event["sender"], {**leader_event, "name": "reported"})

    async def _set_leader_event(self, event: Event | None) -> None:
        self.leader_event = event
        position = None
        if event:
            position = {**event["position"], "isOwn": event["session_id"] == str(self.session.id)}
        await self.send_json(
            {"type": "live", "serviceId": str(self.service_id), "position": position}
        )

    def _build_event(self, name: str, position: Event | None = None) -> Event:
        return {
            "type": "live.event",
            "name": name,
            "service_id": str(self.service_id),
            "sender": self.channel_name,
            "session_id": str(self.session.id),
            "position": position,
        }


def _replaces_leader(event: Event, leader_event: Event | None) -> bool:
    """Whether the position in `event` takes over from the one in `leader_event`."""
    if leader_event is None or event["name"] == "moved":
        return True
    is_same_device: bool = event["session_id"] == leader_event["session_id"]
    if event["name"] == "resumed":
        return is_same_device
    # A report to a late joiner can be older than a move that the joiner has already seen. It
    # corrects only a resume that the joiner accepted before it knew of the leader.
    return leader_event["name"] == "resumed" and not is_same_device
