from datetime import timedelta

from rest_framework_simplejwt.tokens import AccessToken

from tests.api import create_client, create_token, get_error


def test_refresh_token_returns_a_working_token(user):
    token = create_client(user).post("/auth/refresh").json()["token"]

    assert create_client(token=token).get("/me").status_code == 200


def test_refresh_token_leaves_the_previous_token_valid(user):
    client = create_client(user)
    client.post("/auth/refresh")

    assert client.get("/me").status_code == 200


def test_refresh_token_returns_401_for_an_expired_token(user):
    token = AccessToken(create_token(user))
    token.set_exp(lifetime=timedelta(seconds=-1))

    response = create_client(token=str(token)).post("/auth/refresh")

    assert get_error(response) == (401, "not_authenticated")
