from abc import ABC, abstractmethod
from typing import Any
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from notifications.models import DeviceToken
from realtime.events import get_user_group, send_to_group


class PushGateway(ABC):
    """The PUSH_GATEWAY setting names the implementation."""

    def register(self, user_id: UUID, token: str, platform: str) -> None:
        DeviceToken.objects.update_or_create(
            token=token, defaults={"user_id": user_id, "platform": platform}
        )

    @abstractmethod
    def send(self, user_ids: list[UUID], title: str, body: str, data: dict[str, Any]) -> None:
        """Raises to request a retry. `data` holds the notification's other wire fields."""


class SocketPushGateway(PushGateway):
    """Reaches the devices whose app is open. Sync and email reach the others."""

    def send(self, user_ids: list[UUID], title: str, body: str, data: dict[str, Any]) -> None:
        notification = {**data, "title": title, "body": body}
        for user_id in user_ids:
            event = {"type": "notification.pushed", "notification": notification}
            send_to_group(get_user_group(user_id), event)


def get_push_gateway() -> PushGateway:
    gateway_class: type[PushGateway] = import_string(settings.PUSH_GATEWAY)
    return gateway_class()
