import re

from django.core import mail

from tests.api import create_client

EMAIL = "maya@example.org"


def post_request(email=EMAIL, **request_options):
    return create_client().post("/auth/request", {"email": email}, **request_options)


def request_code(email=EMAIL):
    post_request(email)
    return re.search(r"\b\d{6}\b", mail.outbox[-1].body)[0]


def post_verify(code, email=EMAIL):
    return create_client().post("/auth/verify", {"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
