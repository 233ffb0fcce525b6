import time
from functools import partial
from uuid import uuid4

import pytest

from songs.models import Song
from songs.operations import save_song
from tests.api import create_client, put_song
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)

WRITER_COUNT = 8
CHANGES_PER_WRITER = 250
POLL_INTERVAL_SECONDS = 0.02


def test_a_polling_reader_loses_none_of_2000_concurrent_changes(team, member):
    client = create_client(member)
    finished_writers = []

    def write_songs():
        try:
            for _ in range(CHANGES_PER_WRITER):
                save_song(
                    user=member,
                    song_id=uuid4(),
                    team_id=team.id,
                    version=0,
                    title="Song",
                    original_key="G",
                )
        finally:
            finished_writers.append(True)

    def poll_song_ids():
        song_ids, cursor = set(), ""
        while True:
            is_last_poll = len(finished_writers) == WRITER_COUNT
            page = client.get(f"/teams/{team.id}/sync", {"since": cursor}).json()
            song_ids.update(song["id"] for song in page["songs"])
            cursor = page["cursor"]
            if is_last_poll and not page["hasMore"]:
                return song_ids
            time.sleep(POLL_INTERVAL_SECONDS)

    song_ids, *_ = run_concurrently(poll_song_ids, *[write_songs] * WRITER_COUNT)

    assert len(song_ids) == WRITER_COUNT * CHANGES_PER_WRITER


def test_exactly_one_of_several_saves_at_the_same_version_wins(team, member, song):
    saves = [partial(put_song, member, team, song.id, version=1, title=title) for title in "ABCD"]

    responses = run_concurrently(*saves)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert Song.objects.get().version == 2


def test_concurrent_retries_of_one_mutation_apply_it_once(team, member, song):
    retry = partial(put_song, member, team, song.id, version=1, headers={"Idempotency-Key": "a"})

    responses = run_concurrently(retry, retry, retry)

    assert [response.json()["version"] for response in responses] == [2, 2, 2]
