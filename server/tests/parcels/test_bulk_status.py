import pytest

from skydure.messages.models import MessageTemplate
from tests.parcels.support import get_page, post_selection
from tests.sync.support import build_change, build_undo, list_messages, post_items


@pytest.fixture
def parcels(factory, project):
    return [
        factory.create_parcel(project),
        factory.create_parcel(project, status="scheduled", owner_phone=None),
        factory.create_parcel(project, status="started"),
        factory.create_parcel(project, status="completed"),
    ]


@pytest.fixture
def change_statuses(client, admin, project, parcels):
    def post_change(to_status, member=admin, **body):
        body = {"id": f"to-{to_status}", "to": to_status, **body}
        return post_selection(client, member, project, "status-changes", parcels, **body)

    return post_change


def list_statuses(session, parcels):
    session.commit()
    return [parcel.status for parcel in parcels]


def test_forward_change_skips_equal_and_higher_parcels(session, parcels, change_statuses):
    assert change_statuses("started").json() == {"changedCount": 2, "skippedCount": 2}
    assert list_statuses(session, parcels) == ["started", "started", "started", "completed"]


def test_forward_change_creates_one_message_per_moved_parcel(session, parcels, change_statuses):
    change_statuses("started")

    assert [(row.parcel_id, row.status, row.state) for row in list_messages(session)] == [
        (parcels[0].id, "started", "queued"),
        (parcels[1].id, "started", "failed"),
    ]


def test_delta_carries_the_moved_parcels_with_their_events(client, admin, project, change_statuses):
    cursor = get_page(client, admin, project)["cursor"]

    change_statuses("started")

    assert [
        (event["id"], event["from"], event["to"], event["by"], parcel["version"])
        for parcel in get_page(client, admin, project, cursor)["parcels"]
        for event in parcel["history"]
    ] == [
        ("to-started", "received", "started", str(admin.id), 2),
        ("to-started", "scheduled", "started", str(admin.id), 2),
    ]


def test_backward_change_skips_equal_and_lower_parcels(session, parcels, change_statuses):
    change_statuses("scheduled", direction="backward")

    assert list_statuses(session, parcels) == ["received", "scheduled", "scheduled", "scheduled"]
    assert list_messages(session) == []


def test_backward_change_cancels_only_higher_messages(session, parcels, change_statuses):
    change_statuses("scheduled")
    change_statuses("completed")

    change_statuses("scheduled", id="back", direction="backward")

    assert [row.state for row in list_messages(session) if row.parcel_id == parcels[0].id] == [
        "queued",
        "cancelled",
    ]


def test_retry_returns_the_first_counts_and_keeps_later_work(
    client, session, admin, parcels, change_statuses
):
    first_response = change_statuses("scheduled", direction="backward")
    post_items(client, admin, build_change(parcels[1], "scheduled", "started"))

    assert change_statuses("scheduled", direction="backward").json() == first_response.json()
    assert list_statuses(session, parcels)[1] == "started"


def test_id_of_another_members_event_is_a_conflict(factory, team, change_statuses):
    change_statuses("started")

    response = change_statuses("completed", factory.create_member(team), id="to-started")

    assert (response.status_code, response.json()["code"]) == (409, "duplicateId")


def test_admin_undoes_a_bulk_change_on_one_parcel(client, session, admin, parcels, change_statuses):
    change_statuses("completed")

    post_items(client, admin, build_undo(parcels[0], {"id": "to-completed"}))

    assert list_statuses(session, parcels) == ["received", "completed", "completed", "completed"]


@pytest.mark.parametrize(
    ("body", "expected_counts"),
    [
        ({"to": "completed"}, [3, 1, 2, 1]),
        ({"to": "scheduled", "direction": "backward"}, [2, 2, 0, 0]),
        ({"to": "received"}, [0, 4, 0, 0]),
    ],
)
def test_preview_counts_without_changing(
    client, session, admin, project, parcels, body, expected_counts
):
    response = post_selection(client, admin, project, "status-changes/preview", parcels, **body)

    names = ["changedCount", "skippedCount", "messageCount", "invalidNumberCount"]
    assert response.json() == dict(zip(names, expected_counts, strict=True))
    assert list_statuses(session, parcels) == ["received", "scheduled", "started", "completed"]


def test_preview_counts_no_messages_for_a_disabled_template(
    client, session, admin, project, parcels
):
    session.get_one(MessageTemplate, (project.id, "completed")).enabled = False
    session.commit()

    response = post_selection(
        client, admin, project, "status-changes/preview", parcels, to="completed"
    )

    assert (response.json()["changedCount"], response.json()["messageCount"]) == (3, 0)
