from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import SignInCode, User
from accounts.tests.codes import EMAIL, build_wrong_code, post_verify, request_code
from tests.api import create_client, get_error

pytestmark = pytest.mark.django_db


def test_verify_code_creates_the_account_and_returns_a_working_token():
    session = post_verify(request_code()).json()

    assert create_client(token=session["token"]).get("/me").json() == session["user"]


def test_verify_code_puts_the_user_id_in_the_token():
    session = post_verify(request_code()).json()

    assert AccessToken(session["token"])["user_id"] == session["user"]["id"]


def test_verify_code_matches_an_existing_account_in_any_case(user):
    response = post_verify(request_code(user.email.upper()), user.email.title())

    assert response.json()["user"]["id"] == str(user.id)


def test_verify_code_returns_401_for_a_wrong_code():
    response = post_verify(build_wrong_code(request_code()))

    assert get_error(response) == (401, "invalid_code")
    assert not User.objects.exists()


def test_verify_code_returns_401_for_the_code_of_another_address():
    code = request_code()

    assert get_error(post_verify(code, "sam@example.org")) == (401, "invalid_code")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 401)])
def test_verify_code_accepts_a_code_for_ten_minutes(age_minutes, expected_status):
    code = request_code()
    SignInCode.objects.update(created_at=timezone.now() - timedelta(minutes=age_minutes))

    assert post_verify(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_verify_code_allows_five_attempts(failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        post_verify(build_wrong_code(code))

    assert post_verify(code).status_code == expected_status


def test_verify_code_accepts_a_code_once():
    code = request_code()
    post_verify(code)

    assert get_error(post_verify(code)) == (401, "invalid_code")


def test_verify_code_refuses_a_code_that_a_newer_one_replaced(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda limit: SignInCode.objects.count())
    first_code = request_code()
    request_code()

    assert get_error(post_verify(first_code)) == (401, "invalid_code")


def test_verify_code_ignores_a_stale_authorization_header():
    body = {"email": EMAIL, "code": request_code()}

    assert create_client(token="stale").post("/auth/verify", body).status_code == 200
