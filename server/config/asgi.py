import gc
import os
from importlib import import_module

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.urls import path

from core.asgi_handler import SyncViewHandler
from core.body_limit import BodyLimit, BodyLimitMiddleware
from core.errors import ErrorCode
from pdfs.limits import MAX_UPLOAD_BODY_BYTES

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django.setup(set_prefix=False)
# Django would import the views during the first request, and every concurrent one would wait.
import_module(settings.ROOT_URLCONF)

# The consumer imports models, which need django.setup.
from realtime.consumer import DeviceConsumer  # noqa: E402

PDF_LIMIT = BodyLimit(
    r"/songs/[^/]+/pdf|/pdf/extract", MAX_UPLOAD_BODY_BYTES, ErrorCode.PDF_TOO_LARGE
)

# There is no origin check: native clients send no usable Origin, and no cookie authenticates.
application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(SyncViewHandler(), [PDF_LIMIT]),
        # The stubs of `path` describe only HTTP views.
        "websocket": URLRouter([path("socket", DeviceConsumer.as_asgi())]),  # type: ignore[arg-type, list-item]
    }
)

# A large sync page triggers full garbage collections, which pause every request. This excludes the
# imported modules from them.
gc.freeze()
