import pytest

from tests.api import build_item, get_synced_service, put_service
from tests.factories import MembershipFactory


@pytest.fixture
def song_leader(team):
    return MembershipFactory(team=team).user


@pytest.fixture
def service(team, leader, song_leader, song):
    items = [build_item(song, (song_leader, "lead")), build_item(song)]
    return put_service(leader, team, items=items).json()


@pytest.fixture
def watch(open_socket, service):
    def connect_and_watch(user):
        socket = open_socket(user)
        socket.send("watch", serviceId=service["id"])
        return socket

    return connect_and_watch


def send_lead(socket, service, item_index=0, key="A"):
    item_id = service["items"][item_index]["id"]
    socket.send("lead", serviceId=service["id"], itemId=item_id, sectionIndex=2, key=key)


def receive_position(socket):
    return socket.receive_type("live")["position"]


def lead(socket, service, **position):
    """Moves, and waits until the server has broadcast the move."""
    send_lead(socket, service, **position)
    return receive_position(socket)


def test_a_follower_receives_the_position_of_the_leader(leader, member, service, watch):
    follower = watch(member)

    send_lead(watch(leader), service)

    assert receive_position(follower) == {
        "leaderId": str(leader.id),
        "itemId": service["items"][0]["id"],
        "sectionIndex": 2,
        "key": "A",
    }


def test_a_late_joiner_receives_the_latest_position(leader, member, service, watch):
    leading = watch(leader)
    lead(leading, service, key="A")
    latest_position = lead(leading, service, key="B")

    assert receive_position(watch(member)) == latest_position


def test_a_live_key_is_not_saved(team, leader, service, watch):
    lead(watch(leader), service, key="A")

    assert get_synced_service(leader, team) == service


@pytest.mark.parametrize(
    "stop",
    [
        lambda socket: socket.send("stopLeading"),
        lambda socket: socket.send("unwatch"),
        lambda socket: socket.connection.close(),
    ],
    ids=["stopLeading", "unwatch", "disconnect"],
)
def test_followers_learn_that_the_leader_stopped(leader, member, service, watch, stop):
    leading = watch(leader)
    lead(leading, service)
    follower = watch(member)
    receive_position(follower)

    stop(leading)

    assert receive_position(follower) is None


def test_a_replaced_leader_who_stops_does_not_end_the_new_lead(leader, song_leader, service, watch):
    previous = watch(leader)
    lead(previous, service)
    current = watch(song_leader)
    receive_position(current)
    lead(current, service)

    previous.send("stopLeading")
    previous.receive_pending()

    assert lead(current, service, key="B")["key"] == "B"


def test_a_song_leader_may_go_on_to_another_song(song_leader, service, watch):
    socket = watch(song_leader)
    lead(socket, service, item_index=0)

    assert lead(socket, service, item_index=1)["itemId"] == service["items"][1]["id"]


def test_a_song_leader_may_not_start_on_another_song(song_leader, service, watch):
    socket = watch(song_leader)

    send_lead(socket, service, item_index=1)

    assert socket.receive()["code"] == "leader_required"


def test_removing_the_leading_member_ends_their_lead(
    team, leader, song_leader, service, watch, create_live_client
):
    lead(watch(song_leader), service)
    follower = watch(leader)
    receive_position(follower)

    create_live_client(leader).delete(f"/teams/{team.id}/members/{song_leader.id}")

    assert receive_position(follower) is None
