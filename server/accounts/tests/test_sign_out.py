from tests.api import create_client, get_error


def test_sign_out_revokes_every_token_of_the_device(user):
    client = create_client(user)
    renewed_token = client.post("/auth/refresh").json()["token"]

    client.post("/auth/sign-out")

    assert get_error(client.get("/me")) == (401, "not_authenticated")
    assert get_error(create_client(token=renewed_token).get("/me")) == (401, "not_authenticated")


def test_sign_out_leaves_other_devices_signed_in(user):
    other_device = create_client(user)

    create_client(user).post("/auth/sign-out")

    assert other_device.get("/me").status_code == 200
