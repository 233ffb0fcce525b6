"""Settings that production, development and tests share. Not a complete settings module."""

from datetime import timedelta
from typing import Any

import environ

env = environ.Env()

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "teams",
    "sync",
    "songs",
    "pdfs",
    "notes",
    "schedule",
    "availability",
    "calendars",
    "notifications",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

DATABASES: dict[str, dict[str, Any]] = {"default": env.db("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 8,
}

# Only throttles use the cache. In PostgreSQL it is shared by all processes and outlives Redis.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.db.DatabaseCache",
        "LOCATION": "core_cache",
        "OPTIONS": {"MAX_ENTRIES": 100_000},
    }
}

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceSessionAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.http.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.http.SingleRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "core.schema.ApiSchema",
    "EXCEPTION_HANDLER": "core.error_handlers.handle_api_exception",
    "NUM_PROXIES": 0,
    # The sign-in rates count per IP address, and a whole team can share one.
    "DEFAULT_THROTTLE_RATES": {
        "request_code": "300/hour",
        "verify_code": "600/hour",
        "join_team": "20/hour",
        "pdf": "600/hour",
    },
}

SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=180)}

SPECTACULAR_SETTINGS = {
    "TITLE": "Psalmkey API",
    "DESCRIPTION": "Songs, services and teams for the Psalmkey app.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "COMPONENT_SPLIT_PATCH": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "CAMELIZE_NAMES": True,
    "SCHEMA_PATH_PREFIX": "/",
    "ENUM_NAME_OVERRIDES": {
        "Role": "accounts.models.Role",
        "TeamRole": "teams.models.TeamRole",
        "ServiceStatus": "schedule.models.ServiceStatus",
        "RevisionKind": "songs.models.RevisionKind",
        "RsvpStatus": "schedule.models.RsvpStatus",
        "ErrorCode": "core.errors.ErrorCode",
    },
}

MAX_SIGN_IN_CODES_PER_HOUR = 6
EMAIL_TIMEOUT = 8

# Each task reads its work from PostgreSQL, so a lost message only delays it until the next run.
CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": seconds, "options": {"expires": seconds}}
    for task, seconds in {
        "notifications.tasks.deliver_outbox": 10,
        "schedule.tasks.send_merged_updates": 10,
        "pdfs.tasks.store_received_files": 60,
        "pdfs.tasks.delete_unreferenced_files": 24 * 3600,
        "accounts.tasks.delete_expired_credentials": 3600,
        "notifications.tasks.delete_expired_notifications": 3600,
        "sync.tasks.delete_expired_idempotency_records": 3600,
    }.items()
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # At WARNING, Django logs the path of every 4xx response, and a path can hold a secret.
    "loggers": {"django": {"handlers": [], "level": "ERROR"}},
}
