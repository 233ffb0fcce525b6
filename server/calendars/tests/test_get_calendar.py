from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
import vobject

from tests.api import (
    create_client,
    delete_member,
    edit_service,
    format_days_from_now,
    post_service_action,
    put_rsvp,
)
from tests.factories import bulk_create_services


def create_feed_url(user):
    return create_client(user).post("/me/calendar-feed").json()["url"]


def get_events(user):
    """Parses with vobject, which shares no code with the library that writes the feed."""
    response = create_client().get(create_feed_url(user), headers={"Accept": "text/calendar"})
    return vobject.readOne(response.content.decode(), validate=True).contents.get("vevent", [])


def test_calendar_lists_roles_and_the_setlist_with_keys(member, published):
    (event,) = get_events(member)

    assert event.summary.value == "Sunday Morning (Sunday Band)"
    assert event.description.value == "You: Keys\n\n1. Amazing Grace (E)"


def test_calendar_gives_sunday_at_nine_in_auckland(leader, member, published):
    edit_service(leader, published, startsAt="2090-01-01T09:00:00+13:00")

    (event,) = get_events(member)

    assert event.dtstart.value == datetime(2090, 1, 1, 9, tzinfo=ZoneInfo("Pacific/Auckland"))


def test_calendar_keeps_the_event_id_across_edits(leader, member, published):
    (before,) = get_events(member)

    edit_service(leader, published, title="Changed")

    (after,) = get_events(member)
    assert after.uid.value == before.uid.value
    assert int(after.sequence.value) > int(before.sequence.value)


def test_calendar_marks_a_cancellation(leader, member, published):
    post_service_action(leader, published, "cancel")

    assert get_events(member)[0].status.value == "CANCELLED"


def test_calendar_marks_a_declined_service_as_free_time(member, published):
    put_rsvp(member, published, "declined")

    (event,) = get_events(member)

    assert event.summary.value.startswith("Declined: ")
    assert event.transp.value == "TRANSPARENT"


def test_calendar_keeps_line_breaks_and_separators_as_text(leader, member, published):
    notes = "One; two, three\nEND:VEVENT"
    edit_service(leader, published, notes=notes)

    assert get_events(member)[0].description.value.endswith(notes)


def test_calendar_omits_drafts(member, draft):
    assert get_events(member) == []


def test_calendar_omits_services_without_an_assignment(leader, published):
    assert get_events(leader) == []


def test_calendar_omits_a_team_that_the_user_left(team, leader, member, published):
    edit_service(leader, published, startsAt=format_days_from_now(-2))
    delete_member(member, team, member)

    assert get_events(member) == []


@pytest.mark.parametrize("service_count", [5, 500])
def test_calendar_makes_seven_queries(team, member, song, service_count, django_assert_num_queries):
    bulk_create_services(team, song, member, service_count)
    url = create_feed_url(member)

    with django_assert_num_queries(7):
        create_client().get(url)
