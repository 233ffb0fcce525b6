import asyncio
import threading

import httpx
import pytest
from django.http import HttpResponse
from django.urls import path

from core.asgi_handler import SyncViewHandler

TIMEOUT_SECONDS = 10

pytestmark = [pytest.mark.urls(__name__), pytest.mark.django_db(transaction=True)]

barrier = threading.Barrier(2, timeout=TIMEOUT_SECONDS)


def get_thread_name(request):
    return HttpResponse(threading.current_thread().name)


def wait_for_second_request(request):
    barrier.wait()
    return HttpResponse()


urlpatterns = [path("thread", get_thread_name), path("wait", wait_for_second_request)]


async def send_request(handler, url):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(handler)) as client:
        return await client.get(f"http://testserver{url}")


def test_consecutive_requests_reuse_a_thread():
    handler = SyncViewHandler()

    first, second = (asyncio.run(send_request(handler, "/thread")) for _ in range(2))

    assert (first.status_code, first.text) == (200, second.text)


def test_a_blocked_view_does_not_block_another_request():
    handler = SyncViewHandler()

    async def send_two_requests():
        return await asyncio.gather(send_request(handler, "/wait"), send_request(handler, "/wait"))

    responses = asyncio.run(send_two_requests())

    assert [response.status_code for response in responses] == [200, 200]
