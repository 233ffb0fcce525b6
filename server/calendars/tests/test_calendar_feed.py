from tests.api import create_client, get_error


def test_a_user_has_no_feed_at_first(user):
    assert create_client(user).get("/me/calendar-feed").json() == {"url": None}


def test_get_feed_returns_the_current_address(user):
    created = create_client(user).post("/me/calendar-feed").json()

    assert create_client(user).get("/me/calendar-feed").json() == created


def test_replace_feed_revokes_the_previous_address(user):
    previous_url = create_client(user).post("/me/calendar-feed").json()["url"]

    create_client(user).post("/me/calendar-feed")

    assert get_error(create_client().get(previous_url)) == (404, "not_found")


def test_revoke_feed_revokes_the_address(user):
    url = create_client(user).post("/me/calendar-feed").json()["url"]

    create_client(user).delete("/me/calendar-feed")

    assert get_error(create_client().get(url)) == (404, "not_found")
