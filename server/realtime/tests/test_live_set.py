import pytest
from django.db import OperationalError

from realtime.consumer import CloseCode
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


def send_lead(socket, service, item_index=0, key="A", **fields):
    item_id = service["items"][item_index]["id"]
    socket.send("lead", serviceId=service["id"], itemId=item_id, sectionIndex=2, key=key, **fields)


def receive_position(socket):
    return socket.receive_type("live")["position"]


def lead(socket, service, **position):
    """Moves, and waits until the server has broadcast the move."""
    send_lead(socket, service, **position)
    return receive_position(socket)


def test_a_follower_receives_the_position_of_the_leader(leader, member, service, watch):
    follower = watch(member)

    send_lead(watch(leader), service, sectionLabel="Chorus", sectionOccurrence=1)

    assert receive_position(follower) == {
        "leaderId": str(leader.id),
        "itemId": service["items"][0]["id"],
        "sectionIndex": 2,
        "sectionLabel": "Chorus",
        "sectionOccurrence": 1,
        "key": "A",
        "isOwn": False,
    }


def test_a_late_joiner_receives_the_latest_position(leader, member, service, watch):
    leading = watch(leader)
    lead(leading, service, key="A")
    latest_position = lead(leading, service, key="B")

    assert receive_position(watch(member)) == {**latest_position, "isOwn": False}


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


def test_a_position_is_own_only_on_the_device_that_leads(leader, service, watch):
    other_device = watch(leader)

    assert lead(watch(leader), service)["isOwn"]
    assert not receive_position(other_device)["isOwn"]


def test_a_song_leader_resumes_on_another_song_after_a_reconnect(song_leader, service, watch):
    assert lead(watch(song_leader), service, item_index=1, isResume=True)["isOwn"]


def test_a_member_who_leads_no_song_cannot_resume(member, service, watch):
    socket = watch(member)

    send_lead(socket, service, isResume=True)

    assert socket.receive()["code"] == "leader_required"


def test_a_resume_yields_to_the_current_leader(leader, song_leader, service, watch):
    current = watch(leader)
    lead(current, service, key="A")
    resuming = watch(song_leader)

    send_lead(resuming, service, key="B", isResume=True)
    resuming.receive_pending()

    assert lead(current, service, key="C")["key"] == "C"


def test_removing_the_leading_member_ends_their_lead(
    team, leader, song_leader, service, watch, create_live_client
):
    lead(watch(song_leader), service)
    follower = watch(leader)
    receive_position(follower)

    create_live_client(leader).delete(f"/teams/{team.id}/members/{song_leader.id}")

    assert receive_position(follower) is None


def test_a_joiner_does_not_return_to_an_older_position(leader, member, service, watch):
    leading = watch(leader)
    lead(leading, service, key="A")
    joiner = watch(member)

    lead(leading, service, key="B")
    lead(leading, service, key="C")

    keys = [receive_position(joiner)["key"]]
    while keys[-1] != "C":
        keys.append(receive_position(joiner)["key"])
    assert keys == sorted(keys)
    assert joiner.receive_pending() == []


def test_a_database_failure_closes_the_socket_and_ends_the_lead(
    leader, member, service, watch, monkeypatch
):
    def raise_database_error(*args, **kwargs):
        raise OperationalError

    leading = watch(leader)
    lead(leading, service)
    follower = watch(member)
    receive_position(follower)
    monkeypatch.setattr("realtime.live_set.check_can_lead", raise_database_error)

    send_lead(leading, service)

    assert leading.receive_close_code() == CloseCode.UNAVAILABLE
    assert receive_position(follower) is None
