import os

from django.core.asgi import get_asgi_application

from core.body_limit import BodyLimitMiddleware

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

application = BodyLimitMiddleware(get_asgi_application())
