import httpx

from core.body_limit import MAX_BODY_BYTES
from tests.api import get_error

HEADERS = {"Content-Type": "application/json"}


def test_a_body_with_an_oversized_content_length_returns_413(server_url):
    response = httpx.post(
        f"{server_url}/auth/request", content=b" " * (MAX_BODY_BYTES + 1), headers=HEADERS
    )

    assert get_error(response) == (413, "body_too_large")


def test_an_oversized_chunked_body_returns_413(server_url):
    chunks = iter([b" " * MAX_BODY_BYTES, b" "])

    response = httpx.post(f"{server_url}/auth/request", content=chunks, headers=HEADERS)

    assert get_error(response) == (413, "body_too_large")
