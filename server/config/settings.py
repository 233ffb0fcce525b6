"""Production settings, the default. A missing variable raises ImproperlyConfigured at start."""

import os

from django.core.exceptions import ImproperlyConfigured

from config.base_settings import *  # noqa: F403
from config.base_settings import REST_FRAMEWORK, env

MIN_SECRET_KEY_LENGTH = 50

# django-environ would read a key that starts with "$" as the name of another variable.
SECRET_KEY = os.environ.get("SECRET_KEY", "")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(
        f"Set the SECRET_KEY environment variable to at least {MIN_SECRET_KEY_LENGTH} characters"
    )

ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
vars().update(env.email_url("EMAIL_URL"))

# The API and the worker both need this directory.
MEDIA_ROOT = env.str("MEDIA_ROOT")

REDIS_URL = env.str("REDIS_URL")
PUSH_GATEWAY = env.str("PUSH_GATEWAY", default="notifications.gateway.SocketPushGateway")
# Unlike the queue-based layer, this one keeps its groups when Redis restarts.
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    }
}
CELERY_BROKER_URL = REDIS_URL
# A request must not wait for a broker that is down. A worker keeps reconnecting.
CELERY_BROKER_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 1}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None

# The server runs behind a reverse proxy that terminates TLS and sets the X-Forwarded headers.
REST_FRAMEWORK["NUM_PROXIES"] = env.int("NUM_PROXIES", default=1)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
