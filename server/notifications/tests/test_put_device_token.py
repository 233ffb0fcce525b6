from notifications.models import DeviceToken
from tests.api import create_client


def put_token(client, token="install-1"):
    return client.put("/me/device-token", {"token": token, "platform": "ios"})


def get_stored_tokens():
    return list(DeviceToken.objects.values_list("user_id", "token", "platform"))


def test_put_device_token_replaces_the_previous_token_of_the_device(user):
    client = create_client(user)
    put_token(client, "install-1")

    put_token(client, "install-2")

    assert get_stored_tokens() == [(user.id, "install-2", "ios")]


def test_put_device_token_moves_a_token_to_the_next_user_of_the_phone(user, member):
    put_token(create_client(user))

    put_token(create_client(member))

    assert get_stored_tokens() == [(member.id, "install-1", "ios")]


def test_sign_out_removes_the_device_token(user):
    client = create_client(user)
    put_token(client)

    client.post("/auth/sign-out")

    assert get_stored_tokens() == []
