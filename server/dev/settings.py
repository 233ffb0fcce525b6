"""Development settings: one process, with no Redis and no SMTP server."""

from pathlib import Path

import environ

DEV_DIRECTORY = Path(__file__).resolve().parent
environ.Env.read_env(DEV_DIRECTORY.parent.parent / "dev" / ".env")

from config.base_settings import *  # noqa: E402, F403
from config.base_settings import INSTALLED_APPS, LOGGING, MIDDLEWARE, REST_FRAMEWORK  # noqa: E402

SECRET_KEY = "development-only-key-that-production-settings-never-read"
# A phone reaches the development machine by its address on the local network.
ALLOWED_HOSTS = ["*"]
ROOT_URLCONF = "dev.urls"
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MEDIA_ROOT = DEV_DIRECTORY / "media"

EMAIL_BACKEND = "dev.outbox.RecordingEmailBackend"
DEFAULT_FROM_EMAIL = "Psalmkey <psalmkey@example.org>"
PUSH_GATEWAY = "dev.outbox.RecordingPushGateway"
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True

# Only the browser preview needs CORS.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1|\[::1\])(:[0-9]+)?$"]
CORS_ALLOW_HEADERS = ["accept", "authorization", "content-type", "idempotency-key"]

# End-to-end tests sign in many users from one address.
MAX_SIGN_IN_CODES_PER_HOUR = 10_000
REST_FRAMEWORK = {
    **REST_FRAMEWORK,
    "DEFAULT_THROTTLE_RATES": dict.fromkeys(REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"], "1000/min"),
}

LOGGING["handlers"]["terminal"] = {"class": "logging.StreamHandler", "stream": "ext://sys.stdout"}
LOGGING["loggers"]["dev"] = {"handlers": ["terminal"], "level": "INFO", "propagate": False}
