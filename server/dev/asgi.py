"""The ASGI application plus the periodic work that Celery beat starts in production."""

import asyncio
import logging
from typing import Any

from channels.db import database_sync_to_async
from django.db import Error

from config.asgi import application as api_application
from schedule.tasks import send_merged_updates

logger = logging.getLogger(__name__)

INTERVAL_SECONDS = 5


async def run_periodic_tasks() -> None:
    while True:
        await asyncio.sleep(INTERVAL_SECONDS)
        try:
            await database_sync_to_async(send_merged_updates)()
        except Error as error:
            logger.warning("send_merged_updates failed: %s", error)


async def application(scope: Any, receive: Any, send: Any) -> None:
    if scope["type"] != "lifespan":
        await api_application(scope, receive, send)
        return
    await receive()
    # The in-memory channel layer works only on the server's own event loop.
    periodic_tasks = asyncio.create_task(run_periodic_tasks())
    await send({"type": "lifespan.startup.complete"})
    await receive()
    periodic_tasks.cancel()
    await send({"type": "lifespan.shutdown.complete"})
