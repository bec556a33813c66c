from datetime import UTC, datetime

import pytest
from sqlalchemy import event, update

from skydure.database import get_engine
from skydure.messages.models import MessageTemplate
from skydure.parcels.models import Parcel
from tests.imports.layers import FIELDS, build_record, build_rectangle, build_zip

RECORDS = [build_record(1), build_record(2), build_record(3)]


def list_labels(importer):
    return [parcel["displayLabel"] for parcel in importer.list_parcels()]


def list_messages(importer):
    messages = importer.get_json(f"/outbox?projectId={importer.project_id}")["messages"]
    return sorted((message["state"], message["error"]) for message in messages)


@pytest.fixture
def parcels(importer):
    return importer.import_zip(build_zip(RECORDS))


@pytest.fixture
def received_template(session, project):
    session.get(MessageTemplate, (project.id, "received")).enabled = True
    session.commit()


def test_preview_lists_the_diff_and_changes_nothing(importer, parcels):
    records = [RECORDS[0], build_record(2, "한명희", "010-5550-0009", "감자"), build_record(4)]

    job = importer.preview_zip(build_zip(records))

    assert job["diff"] == {
        "addedCount": 1,
        "updatedCount": 1,
        "unchangedCount": 1,
        "missingCount": 1,
        "movedCount": 0,
        "removableCount": 1,
        "addedWithPhoneCount": 1,
    }
    assert importer.get_details(job) == {
        "warnings": [],
        "added": [{"row": 3, "label": "412-4"}],
        "updated": [
            {
                "row": 2,
                "label": "412-2",
                "fields": ["ownerName", "ownerPhone", "crop"],
                "movedM": None,
            }
        ],
        "missing": [{"label": "412-3", "removable": True}],
    }
    assert importer.list_parcels() == parcels


def test_only_a_move_of_more_than_50_m_is_reported(importer, parcels):
    shapes = [[build_rectangle(x)] for x in (0, 49, 120)]

    job = importer.preview_zip(build_zip(RECORDS, shapes))

    updated = importer.get_details(job)["updated"]
    assert [(item["fields"], item["movedM"]) for item in updated] == [
        (["geometry"], None),
        (["geometry"], 120),
    ]


def test_unchanged_file_writes_no_parcel_and_gives_phones_nothing(importer, parcels):
    cursor = importer.get_delta()["cursor"]
    statements = []

    def record_statement(connection, database_cursor, statement, *_):
        statements.append(statement)

    event.listen(get_engine(), "before_cursor_execute", record_statement)
    importer.confirm_job(importer.preview_zip(build_zip(RECORDS)), removeMissing=True)
    event.remove(get_engine(), "before_cursor_execute", record_statement)

    delta = importer.get_delta(cursor)
    assert not [sql for sql in statements if sql.startswith(("INSERT INTO parcels", "UPDATE parc"))]
    assert (delta["parcels"], delta["removedIds"], delta["cursor"]) == ([], [], cursor)


def test_phones_download_only_the_changed_parcel(importer, parcels):
    cursor = importer.get_delta()["cursor"]

    importer.import_zip(build_zip([*RECORDS[:2], build_record(3, crop="감자")]))

    assert importer.get_delta(cursor)["parcels"] == [parcels[2] | {"crop": "감자", "version": 2}]


def test_field_work_after_the_preview_is_kept(importer, parcels, session, operator):
    job = importer.preview_zip(build_zip([build_record(1, crop="감자")]))
    importer.set_status(parcels[0], "started")
    session.execute(update(Parcel).values(note="전깃줄 주의", assignee_id=operator.id))
    session.commit()
    expected = importer.list_parcels()[0] | {"crop": "감자", "version": 3}

    importer.confirm_job(job)

    assert importer.list_parcels()[0] == expected


def test_unmapped_columns_keep_their_stored_values(importer):
    fields = [*FIELDS, ("ADDR", "C", 40)]
    [parcel] = importer.import_zip(build_zip([(*RECORDS[0], "죽산리 1")], fields=fields))
    changed_record = (*build_record(1, "한명희", "010-5550-0009", "감자"), "홍산리 2")

    parcels = importer.import_zip(build_zip([changed_record], fields=fields), parcelNo=[0])

    assert parcels == [parcel]


def test_new_parcels_get_the_project_work_team(importer, parcels, factory, team, project):
    project.work_team_id = factory.create_work_team(team).id
    factory.session.commit()

    parcels = importer.import_zip(build_zip([build_record(1, crop="감자"), build_record(4)]))

    expected = [None, None, None, str(project.work_team_id)]
    assert [parcel["assignedTeam"] for parcel in parcels] == expected


def test_missing_parcels_stay_by_default(importer, parcels):
    assert importer.import_zip(build_zip([build_record(1, crop="감자")]))[1:] == parcels[1:]


def test_remove_missing_spares_parcels_that_ever_left_received(importer, parcels):
    job = importer.preview_zip(build_zip([build_record(4)]))
    importer.set_status(parcels[0], "scheduled")
    importer.set_status(parcels[1], "scheduled")
    importer.set_status(parcels[1], "received", "backward")
    cursor = importer.get_delta()["cursor"]

    job = importer.confirm_job(job, removeMissing=True)

    assert list_labels(importer) == ["412-1", "412-2", "412-4"]
    assert importer.get_delta(cursor)["removedIds"] == [parcels[2]["id"]]
    assert job["diff"]["removableCount"] == 1


def test_parcel_of_a_rejected_row_is_not_missing(importer, parcels):
    job = importer.preview_zip(build_zip(RECORDS, [[build_rectangle()], None, None]))

    importer.confirm_job(job, removeMissing=True)

    assert (job["diff"]["missingCount"], importer.list_parcels()) == (0, parcels)


def test_later_file_restores_a_removed_parcel_under_its_id(importer, parcels):
    importer.confirm_job(importer.preview_zip(build_zip(RECORDS[:2])), removeMissing=True)

    job = importer.confirm_job(importer.preview_zip(build_zip(RECORDS)))

    assert job["diff"]["addedCount"] == 1
    assert importer.list_parcels()[2] == parcels[2] | {"version": 3}


def test_offline_change_restores_a_removed_parcel(importer, parcels):
    importer.confirm_job(importer.preview_zip(build_zip(RECORDS[:2])), removeMissing=True)
    payload = {"parcelId": parcels[2]["id"], "from": "received", "to": "scheduled"}
    created_at = datetime.now(UTC).isoformat()
    item = {"id": "a", "kind": "statusChange", "createdAt": created_at, "payload": payload}

    importer.send_request("POST", "/sync", json=[item])

    assert list_labels(importer) == ["412-1", "412-2", "412-3"]


def test_import_creates_no_event_or_message_by_default(importer):
    job = importer.confirm_job(importer.preview_zip(build_zip()))

    assert (job["messageCount"], list_messages(importer)) == (0, [])
    assert importer.list_parcels()[0]["history"] == []


def test_received_template_notifies_added_parcels_only(importer, parcels, received_template):
    records = [build_record(1, crop="감자"), build_record(4), build_record(5, phone="")]
    job = importer.preview_zip(build_zip(records))

    importer.confirm_job(job)
    importer.confirm_job(job)

    histories = [parcel["history"] for parcel in importer.list_parcels()]
    assert job["messageCount"] == 1
    assert [[(item["from"], item["to"]) for item in history] for history in histories] == [
        *([], [], []),
        *([(None, "received")], [(None, "received")]),
    ]
    assert list_messages(importer) == [("failed", "invalid number"), ("queued", None)]


def test_removal_cancels_the_unsent_received_message(importer, received_template):
    importer.import_zip(build_zip(RECORDS[:2]))

    importer.confirm_job(importer.preview_zip(build_zip(RECORDS[:1])), removeMissing=True)

    assert list_messages(importer) == [("cancelled", None), ("queued", None)]


def test_unsent_message_does_not_go_to_the_previous_owner(importer, parcels):
    importer.set_status(parcels[0], "scheduled")

    importer.import_zip(build_zip([build_record(1, "한명희", phone="")]))

    assert list_messages(importer) == [("failed", "invalid number")]
