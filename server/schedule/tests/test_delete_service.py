from tests.api import create_client, edit_service, get_error, get_sync_page, get_synced_service


def delete_service(user, service):
    return create_client(user).delete(f"/services/{service['id']}?version={service['version']}")


def test_delete_service_leaves_a_tombstone(team, leader, draft):
    delete_service(leader, draft)

    page = get_sync_page(leader, team)
    assert page["services"] == []
    assert page["deletions"] == [{"collection": "services", "id": draft["id"]}]


def test_delete_service_succeeds_when_already_deleted(leader, draft):
    delete_service(leader, draft)

    assert delete_service(leader, draft).status_code == 204


def test_delete_service_returns_409_for_a_published_service(team, leader, published):
    assert get_error(delete_service(leader, published)) == (409, "service_published")
    assert get_synced_service(leader, team) == published


def test_delete_service_returns_409_when_version_is_stale(team, leader, draft):
    current = edit_service(leader, draft, title="Changed").json()

    assert get_error(delete_service(leader, draft)) == (409, "version_conflict")
    assert get_synced_service(leader, team) == current


def test_a_deleted_service_cannot_be_saved(leader, draft):
    delete_service(leader, draft)

    assert get_error(edit_service(leader, draft)) == (410, "record_deleted")
