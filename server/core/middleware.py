from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase
from django.utils.decorators import sync_only_middleware

Handler = Callable[[HttpRequest], HttpResponseBase]


@sync_only_middleware
def force_sync_middleware(get_response: Handler) -> Handler:
    """Makes Django run all earlier middleware in one thread.

    In asynchronous mode, each built-in middleware switches threads up to twice per request.
    """
    return get_response
