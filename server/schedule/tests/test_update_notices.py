import pytest
from django.db.models import F

from schedule.models import Service
from schedule.notices import UPDATE_MERGE_WINDOW
from schedule.tasks import send_merged_updates
from tests.api import build_item, edit_service, format_days_from_now, post_service_action

pytestmark = pytest.mark.django_db(transaction=True)


def end_merge_window():
    Service.objects.update(update_notified_at=F("update_notified_at") - UPDATE_MERGE_WINDOW)


def edit_titles(leader, service, *titles):
    for title in titles:
        service = edit_service(leader, service, title=title).json()
    return service


def test_the_first_edit_of_a_published_service_pushes_at_once(leader, member, published, pushes):
    edit_titles(leader, published, "First")

    assert [(push["userId"], push["title"]) for push in pushes] == [
        (str(member.id), "Setlist updated")
    ]


def test_further_edits_wait_for_the_merge_window(leader, published, pushes):
    edit_titles(leader, published, "First", "Second", "Third")

    send_merged_updates()

    assert len(pushes) == 1


def test_further_edits_merge_into_one_push_with_the_latest_content(leader, published, pushes):
    edit_titles(leader, published, "First", "Second", "Third")
    end_merge_window()

    send_merged_updates()
    end_merge_window()
    send_merged_updates()

    assert [push["body"].split(" · ")[0] for push in pushes] == ["First", "Third"]


def test_an_edit_after_the_window_pushes_at_once(leader, published, pushes):
    service = edit_titles(leader, published, "First")
    end_merge_window()

    edit_titles(leader, service, "Second")

    assert len(pushes) == 2


def test_cancelling_drops_a_pending_update(leader, published, pushes):
    service = edit_titles(leader, published, "First", "Second")
    post_service_action(leader, service, "cancel")
    end_merge_window()

    send_merged_updates()

    assert [push["title"] for push in pushes] == ["Setlist updated", "Service cancelled"]


def test_a_member_who_is_taken_off_is_told(leader, song, published, pushes):
    edit_service(leader, published, items=[build_item(song)])

    assert pushes[0]["body"].endswith("You're no longer assigned.")


def test_a_save_that_changes_nothing_does_not_push(leader, published, pushes):
    edit_service(leader, published)

    assert not pushes


def test_an_edit_of_a_draft_does_not_push(leader, draft, pushes):
    edit_titles(leader, draft, "First")

    assert not pushes


def test_an_edit_of_a_past_service_does_not_push(leader, published, pushes):
    Service.objects.update(starts_at=format_days_from_now(-30))

    edit_service(leader, published, startsAt=format_days_from_now(-30), title="Corrected")

    assert not pushes
