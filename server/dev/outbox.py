"""Records what production would send, for the terminal and for GET /dev/outbox."""

import logging
from collections import deque
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from notifications.gateway import SocketPushGateway

logger = logging.getLogger(__name__)

MAX_RECORD_COUNT = 2000

emails: deque[dict[str, str]] = deque(maxlen=MAX_RECORD_COUNT)
pushes: deque[dict[str, str]] = deque(maxlen=MAX_RECORD_COUNT)


class RecordingEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            subject, body = str(message.subject), str(message.body)
            for recipient in message.to:
                emails.append({"to": recipient, "subject": subject, "body": body})
                logger.info("Email to %s: %s", recipient, body.partition("\n")[0])
        return len(email_messages)


class RecordingPushGateway(SocketPushGateway):
    def send(self, user_ids: list[UUID], title: str, body: str, data: dict[str, Any]) -> None:
        super().send(user_ids, title, body, data)
        pushes.extend(
            {"userId": str(user_id), "title": title, "body": body} for user_id in user_ids
        )
