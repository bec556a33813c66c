import json
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from skydure.clock import get_current_time
from skydure.sync.schemas import SyncResult
from tests.factories import build_headers
from tests.parcels.support import assign_parcels, get_page, list_page_ids
from tests.sync.support import (
    build_change,
    build_item,
    build_note,
    build_undo,
    list_messages,
    list_outcomes,
    post_items,
)


@pytest.fixture
def parcel(factory, project, operator):
    return factory.create_parcel(project, assignee_id=operator.id)


def post_concurrently(client, requests):
    """Sends each (member, items) pair from its own thread."""
    arguments = [(build_headers(member), items) for member, items in requests]
    with ThreadPoolExecutor(len(arguments)) as executor:
        futures = [
            executor.submit(client.post, "/sync", json=items, headers=headers)
            for headers, items in arguments
        ]
    return [future.result().json() for future in futures]


def test_result_carries_the_parcel_and_its_history(client, operator, parcel):
    at = get_current_time().replace(microsecond=0).isoformat().replace("+00:00", "Z")
    [result] = post_items(client, operator, build_change(parcel, item_id="a1", at=at))

    assert SyncResult.model_validate(result).model_dump(mode="json", by_alias=True) == result
    assert (result["id"], result["result"], result["reason"]) == ("a1", "applied", None)
    assert (result["parcel"]["status"], result["parcel"]["version"]) == ("scheduled", 2)
    assert result["parcel"]["history"] == [
        {
            "id": "a1",
            "from": "received",
            "to": "scheduled",
            "by": str(operator.id),
            "at": at,
            "applied": True,
            "undone": False,
        }
    ]


def test_empty_batch_returns_no_results(client, operator):
    assert post_items(client, operator) == []


def test_replay_does_not_change_the_revision(client, project, operator, parcel):
    change = build_change(parcel)
    post_items(client, operator, change)
    cursor = get_page(client, operator, project)["cursor"]

    post_items(client, operator, change)

    assert get_page(client, operator, project, cursor)["cursor"] == cursor


def test_identical_concurrent_requests_create_one_event_and_one_message(
    client, session, operator, parcel
):
    responses = post_concurrently(client, [(operator, [build_change(parcel)])] * 6)

    assert [list_outcomes(results) for results in responses] == [["applied"]] * 6
    assert [len(result["parcel"]["history"]) for [result] in responses] == [1] * 6
    assert len(list_messages(session)) == 1


def test_batches_across_projects_in_opposite_orders_do_not_deadlock(client, factory, admin):
    parcels = [factory.create_parcel(factory.create_project(admin)) for _ in range(3)]
    batches = [
        [build_note(parcel, "논두렁 주의", at="2027-01-01T00:00:00Z") for parcel in parcels[::step]]
        for step in (1, -1) * 6
    ]

    responses = post_concurrently(client, [(admin, batch) for batch in batches])

    assert [len(results) for results in responses] == [3] * 12


def test_id_of_another_member_applies_to_another_parcel(
    client, factory, project, admin, operator, parcel
):
    post_items(client, operator, build_change(parcel, item_id="shared"))

    [result] = post_items(
        client, admin, build_change(factory.create_parcel(project), item_id="shared")
    )

    assert (result["result"], result["parcel"]["status"]) == ("applied", "scheduled")


@pytest.mark.parametrize(
    ("overrides", "expected_id"),
    [
        ({"kind": "teleport"}, "bad"),
        ({"createdAt": "yesterday"}, "bad"),
        ({"createdAt": "2027-08-12T09:00:00"}, "bad"),
        ({"payload": None}, "bad"),
        ({"payload": {"parcelId": "1", "from": "received", "to": "sprayed"}}, "bad"),
        ({"kind": "note", "payload": {"parcelId": "1", "note": "가" * 1001}}, "bad"),
        ({"kind": "note", "payload": {"parcelId": "1", "note": "\ud83d"}}, "bad"),
        ({"id": "x" * 65}, "x" * 64),
        ({"id": "\ud83d"}, ""),
        ({"id": 7}, ""),
    ],
)
def test_malformed_item_does_not_block_the_batch(client, operator, parcel, overrides, expected_id):
    items = [
        build_change(parcel),
        build_change(parcel, item_id="bad") | overrides,
        build_change(parcel, "scheduled", "started"),
    ]
    headers = build_headers(operator) | {"Content-Type": "application/json"}

    results = client.post("/sync", content=json.dumps(items), headers=headers).json()

    assert list_outcomes(results) == ["applied", "malformedItem", "applied"]
    assert results[1]["id"] == expected_id


def test_item_that_is_not_an_object_is_malformed(client, operator):
    assert list_outcomes(post_items(client, operator, None, 3, [])) == ["malformedItem"] * 3


@pytest.mark.parametrize(("item_count", "expected_status"), [(500, 200), (501, 422)])
def test_batch_holds_at_most_500_items(client, operator, parcel, item_count, expected_status):
    items = [build_note(parcel, "메모") for _ in range(item_count)]

    response = client.post("/sync", json=items, headers=build_headers(operator))

    assert response.status_code == expected_status


def test_note_of_1000_characters_is_stored_unchanged(client, operator, parcel):
    note = "'; %s -- 🌾".ljust(1000, "벼")

    assert post_items(client, operator, build_note(parcel, note))[0]["parcel"]["note"] == note


def test_parcel_of_another_team_is_the_same_as_an_unknown_one(
    client, factory, admin, other_project
):
    foreign_change = build_change(factory.create_parcel(other_project))

    results = post_items(client, admin, foreign_change, build_item("note", "nope", {"note": ""}))

    assert list_outcomes(results) == ["parcelNotFound", "parcelNotFound"]
    assert [result["parcel"] for result in results] == [None, None]


def test_collaborator_cannot_sync(client, collaborator, parcel):
    response = client.post(
        "/sync", json=[build_change(parcel)], headers=build_headers(collaborator)
    )

    assert response.status_code == 403


def test_former_assignee_changes_the_parcel_without_seeing_it(
    client, project, admin, operator, parcel
):
    assign_parcels(client, admin, project, [parcel], assignee=admin)

    [result] = post_items(client, operator, build_change(parcel))

    assert (result["result"], result["parcel"]) == ("applied", None)
    assert get_page(client, admin, project)["parcels"][0]["status"] == "scheduled"


def test_change_restores_a_removed_parcel(client, factory, project, operator):
    removed_parcel = factory.create_parcel(project, assignee_id=operator.id, removed=True)
    cursor = get_page(client, operator, project)["cursor"]

    post_items(client, operator, build_change(removed_parcel))

    assert list_page_ids(get_page(client, operator, project, cursor)) == [str(removed_parcel.id)]


def test_rejected_change_does_not_restore_a_removed_parcel(client, factory, project, operator):
    removed_parcel = factory.create_parcel(project, assignee_id=operator.id, removed=True)

    post_items(client, operator, build_change(removed_parcel, "received", "completed"))

    assert get_page(client, operator, project)["parcels"] == []


@pytest.mark.parametrize(
    "at", ["0001-01-01T00:00:00+09:00", "1970-01-01T00:00:00Z", "9999-12-31T23:59:59-09:00"]
)
def test_absurd_device_time_applies_with_the_sync_time_in_the_message(
    client, session, operator, parcel, at
):
    change = build_change(parcel, at=at)

    results = post_items(client, operator, change, build_undo(parcel, change, at=at))

    assert list_outcomes(results) == ["applied", "applied"]
    [message] = list_messages(session)
    assert abs(message.occurred_at - message.created_at) < timedelta(minutes=1)


def test_undo_reports_a_message_that_has_gone_also_on_replay(client, session, operator, parcel):
    change = build_change(parcel)
    post_items(client, operator, change)
    [message] = list_messages(session)
    message.state, message.submitted_at = "sent", get_current_time()
    session.commit()
    undo = build_undo(parcel, change)

    results = [*post_items(client, operator, undo), *post_items(client, operator, undo)]

    assert [result["messageAlreadySent"] for result in results] == [True, True]


def test_undo_does_not_report_the_sent_message_of_an_earlier_change(
    client, session, operator, parcel
):
    first_change, second_change = build_change(parcel), build_change(parcel)
    post_items(client, operator, first_change)
    [message] = list_messages(session)
    message.state, message.submitted_at = "sent", get_current_time()
    session.commit()

    results = post_items(
        client,
        operator,
        build_undo(parcel, first_change),
        second_change,
        build_undo(parcel, second_change),
    )

    assert [result["messageAlreadySent"] for result in results] == [True, False, False]
