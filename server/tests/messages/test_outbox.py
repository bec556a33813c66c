import pytest

from skydure.messages import outbox_filter
from skydure.messages.heartbeat import record_heartbeat
from tests.messages.support import MessagesApi, build_seoul_time


def list_owner_names(api, **parameters):
    return [message["ownerName"] for message in api.list_messages(**parameters)]


def test_pages_are_newest_first_and_unaffected_by_new_messages(
    api, factory, project, parcel, queue_due_messages
):
    queue_due_messages(*(factory.create_parcel(project) for _ in range(31)))

    first_page = api.get_resource("/outbox").json()
    queue_due_messages(parcel)
    last_page = api.get_resource("/outbox", cursor=first_page["nextCursor"]).json()

    ids = [int(message["id"]) for message in first_page["messages"] + last_page["messages"]]
    assert ids == sorted(set(ids), reverse=True)
    assert (len(ids), last_page["nextCursor"]) == (31, None)


def test_state_filter_and_counts_agree(api, factory, project, parcel, queue_due_messages):
    queue_due_messages(
        parcel, factory.create_parcel(project, owner_name="정만수", owner_phone=None)
    )

    assert list_owner_names(api, state="failed") == ["정만수"]
    assert api.get_resource("/outbox/counts").json() == {
        "queued": 1,
        "sent": 0,
        "delivered": 0,
        "failed": 1,
        "cancelled": 0,
    }


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("순자", ["박순자"]),
        ("412-3", ["박순자"]),
        ("박순자 죽산리", ["박순자"]),
        ("박순자 옥성리", []),
        ("farm", ["100% Farm"]),
        ("%", ["100% Farm"]),
        ("_", []),
        ("\\", []),
        ("' OR ''='", []),
        ("4821", []),
    ],
)
def test_search_matches_owner_and_parcel_literally(
    api, factory, project, parcel, queue_due_messages, search, expected_names
):
    other_parcel = factory.create_parcel(project, owner_name="100% Farm", display_label="옥성리 7")
    queue_due_messages(parcel, other_parcel)

    assert list_owner_names(api, search=search) == expected_names
    assert api.get_resource("/outbox/counts", search=search).json()["queued"] == len(expected_names)


def test_sent_message_keeps_its_recipient_after_the_owner_changes(
    api, session, gateway, parcel, queue_due_messages
):
    queue_due_messages(parcel)
    gateway.dispatch_all()

    parcel.owner_name, parcel.owner_phone = "정만수", "+821055556666"
    session.commit()

    [message] = api.list_messages(search="박순자")
    assert (message["ownerName"], message["toMasked"]) == ("박순자", "010-****-4821")
    assert "박순자님" in message["body"]


def test_response_has_no_full_number(api, gateway, parcel, queue_due_messages):
    queue_due_messages(parcel)
    gateway.dispatch_all()

    assert "12344821" not in api.get_resource("/outbox").text.replace("-", "")


@pytest.mark.parametrize("max_listed_count", [1000, 0], ids=["few parcels", "many parcels"])
def test_operator_sees_only_messages_of_own_parcels(
    client, factory, operator, project, parcel, queue_due_messages, monkeypatch, max_listed_count
):
    monkeypatch.setattr(outbox_filter, "MAX_LISTED_PARCEL_COUNT", max_listed_count)
    own_parcel = factory.create_parcel(project, owner_name="정만수", assignee_id=operator.id)
    queue_due_messages(parcel, own_parcel)
    operator_api = MessagesApi(client, operator, project)

    assert list_owner_names(operator_api) == ["정만수"]
    assert operator_api.list_messages(parcelId=parcel.id) == []
    assert operator_api.get_resource("/outbox/counts").json()["queued"] == 1


@pytest.mark.parametrize("path", ["/outbox", "/outbox/counts"])
def test_outbox_is_closed_to_collaborators_and_other_teams(
    client, collaborator, other_admin, project, path
):
    assert MessagesApi(client, collaborator, project).get_resource(path).status_code == 403
    assert MessagesApi(client, other_admin, project).get_resource(path).status_code == 404


@pytest.mark.parametrize(
    ("created_at", "elapsed_seconds", "heartbeat_age_seconds", "expected"),
    [
        ("10:00:00", 0, 0, ("sendDelay", "2027-08-12T01:00:30Z")),
        ("10:00:00", 30, 0, ("sending", None)),
        ("10:00:00", 30, 20, ("gatewayUnreachable", None)),
        ("05:00:00", 30, 0, ("outsideWindow", "2027-08-12T07:00:00+09:00")),
        ("20:59:45", 0, 0, ("outsideWindow", "2027-08-13T07:00:00+09:00")),
    ],
)
def test_queued_message_says_why_it_waits(
    api, session, clock, parcel, created_at, elapsed_seconds, heartbeat_age_seconds, expected
):
    clock.move_to(build_seoul_time(created_at).timestamp())
    api.change_status(parcel, "received", "scheduled")
    clock.shift(elapsed_seconds - heartbeat_age_seconds)
    record_heartbeat(session)
    session.commit()
    clock.shift(heartbeat_age_seconds)

    message = api.get_message()

    assert (message["waitReason"], message["sendAt"]) == expected


def test_deletion_summary_counts_messages(api, factory, project, parcel, queue_due_messages):
    queue_due_messages(parcel, factory.create_parcel(project, owner_phone=None))

    summary = api.get_resource(f"/projects/{project.id}/deletion-summary").json()

    assert (summary["messageCount"], summary["queuedMessageCount"]) == (2, 1)
