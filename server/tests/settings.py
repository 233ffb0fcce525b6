"""Test settings: the development stand-ins, with production's routes and limits."""

from dev.settings import *  # noqa: F403, I001
from config import base_settings

ROOT_URLCONF = base_settings.ROOT_URLCONF
REST_FRAMEWORK = {**base_settings.REST_FRAMEWORK, "TEST_REQUEST_DEFAULT_FORMAT": "json"}
MAX_SIGN_IN_CODES_PER_HOUR = base_settings.MAX_SIGN_IN_CODES_PER_HOUR

base_settings.DATABASES["default"]["TEST"] = {
    "NAME": base_settings.env.str("TEST_DATABASE_NAME", default="psalmkey_test")
}
base_settings.DATABASES["default"]["OPTIONS"]["options"] = "-c synchronous_commit=off"
