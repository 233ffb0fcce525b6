import logging
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_on_commit(task: "Task[[], Any]") -> None:
    """Starts a periodic `task` early. If the broker is down, its next run does the work."""

    def enqueue() -> None:
        try:
            task.apply_async(retry=False)
        except OperationalError as error:
            logger.warning("Could not enqueue %s: %s", task.name, error)

    transaction.on_commit(enqueue, robust=True)
