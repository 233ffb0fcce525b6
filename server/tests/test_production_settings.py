import os
import secrets
import subprocess
import sys

import pytest

ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "api.example.org",
    "DATABASE_URL": "postgres://localhost/psalmkey",
    "REDIS_URL": "redis://localhost",
    "MEDIA_ROOT": "/var/lib/psalmkey",
    "EMAIL_URL": "smtp://localhost:25",
    "DEFAULT_FROM_EMAIL": "psalmkey@example.org",
}


def run_python(environment, *arguments):
    return subprocess.run(
        [sys.executable, *arguments],
        env={"PATH": os.environ["PATH"], **environment},
        capture_output=True,
        text=True,
    )


def test_deploy_check_is_clean():
    result = run_python(ENVIRONMENT, "manage.py", "check", "--deploy", "--fail-level=WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_settings_refuse_to_load_without_a_variable(name):
    environment = {key: value for key, value in ENVIRONMENT.items() if key != name}

    result = run_python(environment, "-c", "import config.settings")

    assert f"Set the {name} environment variable" in result.stderr


def test_settings_refuse_a_short_secret_key():
    result = run_python({**ENVIRONMENT, "SECRET_KEY": "short"}, "-c", "import config.settings")

    assert "SECRET_KEY environment variable to at least 50 characters" in result.stderr


def test_settings_accept_a_secret_key_that_starts_with_a_dollar_sign():
    environment = {**ENVIRONMENT, "SECRET_KEY": f"${ENVIRONMENT['SECRET_KEY']}"}

    assert run_python(environment, "-c", "import config.settings").returncode == 0


def test_production_imports_nothing_from_dev():
    script = "import sys, config.asgi, config.urls; print('dev' in sys.modules)"

    assert run_python(ENVIRONMENT, "-c", script).stdout == "False\n"
