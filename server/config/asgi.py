import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

from core.body_limit import BodyLimit, BodyLimitMiddleware
from core.errors import ErrorCode
from pdfs.limits import MAX_UPLOAD_BODY_BYTES

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()

# The consumer imports models, which need the set-up that get_asgi_application performs.
from realtime.consumer import DeviceConsumer  # noqa: E402

PDF_LIMIT = BodyLimit(
    r"/songs/[^/]+/pdf|/pdf/extract", MAX_UPLOAD_BODY_BYTES, ErrorCode.PDF_TOO_LARGE
)

# There is no origin check: native clients send no usable Origin, and no cookie authenticates.
application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(http_application, [PDF_LIMIT]),
        # The stubs of `path` describe only HTTP views.
        "websocket": URLRouter([path("socket", DeviceConsumer.as_asgi())]),  # type: ignore[arg-type, list-item]
    }
)
