from concurrent.futures import ThreadPoolExecutor

from asgiref.sync import ThreadSensitiveContext, sync_to_async
from asgiref.typing import ASGIReceiveCallable, ASGISendCallable, Scope
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponseBase

MAX_IDLE_THREADS = 32


class SyncViewHandler(ASGIHandler):
    """Django's ASGI handler, for a project whose middleware and views are all synchronous.

    The default handler starts a thread for each request, and switches between it and the event
    loop around each middleware and view. That adds about 2 ms of CPU to every request.
    """

    def __init__(self) -> None:
        super().__init__()
        self.idle_executors: list[ThreadPoolExecutor] = []

    def load_middleware(self, is_async: bool = False) -> None:
        super().load_middleware(is_async=False)

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        return await sync_to_async(self.get_response)(request)

    async def __call__(
        self, scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        executor = self.idle_executors.pop() if self.idle_executors else ThreadPoolExecutor(1)
        async with ThreadSensitiveContext(executor=executor):
            await super().__call__(scope, receive, send)
        # An executor that is not kept stops its thread when it is garbage-collected.
        if len(self.idle_executors) < MAX_IDLE_THREADS:
            self.idle_executors.append(executor)
