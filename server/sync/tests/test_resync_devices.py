from django.core.management import call_command

from tests.api import get_sync_page, put_song


def test_resync_devices_makes_a_synced_device_receive_every_record(team, member):
    put_song(member, team)
    cursor = get_sync_page(member, team)["cursor"]

    call_command("resync_devices")

    assert len(get_sync_page(member, team, cursor)["songs"]) == 1
