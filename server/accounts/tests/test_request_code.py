import pytest
from django.core import mail
from rest_framework.throttling import ScopedRateThrottle

from accounts.models import SignInCode
from accounts.tests.codes import EMAIL, post_request, request_code
from tests.api import get_error

pytestmark = pytest.mark.django_db


def test_request_code_emails_the_address():
    response = post_request()

    assert response.status_code == 204
    assert [message.to for message in mail.outbox] == [[EMAIL]]


def test_request_code_stores_only_a_hash():
    code = request_code()

    assert code not in SignInCode.objects.values_list().get()


@pytest.mark.parametrize("email", ["", "maya", "maya@example.org\nBcc: sam@example.org"])
def test_request_code_returns_400_for_an_invalid_address(email):
    response = post_request(email)

    assert get_error(response) == (400, "validation_failed")
    assert mail.outbox == []


def test_request_code_returns_429_after_the_hourly_limit_of_an_email(settings):
    for _ in range(settings.MAX_SIGN_IN_CODES_PER_HOUR):
        post_request()

    assert get_error(post_request(EMAIL.upper())) == (429, "rate_limited")


def test_request_code_allows_a_team_of_150_from_one_ip_address():
    statuses = {post_request(f"user{index}@example.org").status_code for index in range(150)}

    assert statuses == {204}


def test_request_code_throttle_ignores_a_forwarded_address_without_a_proxy(monkeypatch):
    monkeypatch.setitem(ScopedRateThrottle.THROTTLE_RATES, "request_code", "1/hour")
    post_request(headers={"X-Forwarded-For": "192.0.2.1"})

    response = post_request("sam@example.org", headers={"X-Forwarded-For": "192.0.2.2"})

    assert get_error(response) == (429, "rate_limited")


def test_request_code_returns_503_and_keeps_no_code_when_smtp_fails(settings):
    settings.EMAIL_BACKEND = "tests.fakes.FailingEmailBackend"

    assert get_error(post_request()) == (503, "unavailable")
    assert not SignInCode.objects.exists()
