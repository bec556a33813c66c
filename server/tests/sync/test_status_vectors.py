from datetime import datetime
from itertools import groupby
from operator import itemgetter

import pytest
import time_machine

from skydure.parcels.models import FormerAssignment
from skydure.teams.models import FormerWorkTeamMembership
from tests.support import load_vectors
from tests.sync.support import build_item, list_messages, post_items

VECTORS = load_vectors("status")


@pytest.fixture(autouse=True)
def server_time():
    with time_machine.travel(datetime.fromisoformat(VECTORS["serverTime"]), tick=False):
        yield


@pytest.fixture
def holders(factory, team):
    """The members and work teams of the vectors, by name."""
    holders = {name: factory.create_work_team(team, name) for name in ("north", "south")}
    for name, values in VECTORS["members"].items():
        holders[name] = factory.create_member(
            team, role=values["role"], work_team_id=get_id(holders, values["workTeam"])
        )
        for work_team in values["formerWorkTeams"]:
            factory.save_row(
                FormerWorkTeamMembership(
                    member_id=holders[name].id, work_team_id=holders[work_team].id
                )
            )
    return holders


def get_id(holders, name):
    return name and holders[name].id


def create_parcel(factory, project, holders, values):
    parcel = factory.create_parcel(
        project,
        assignee_id=get_id(holders, values["assignee"]),
        assigned_team_id=get_id(holders, values["assignedTeam"]),
    )
    for name in values["formerHolders"]:
        factory.save_row(
            FormerAssignment(parcel_id=parcel.id, holder_id=holders[name].id, revision=1)
        )
    return parcel


@pytest.mark.parametrize("batch_key", ["id", "by"], ids=["single items", "batches"])
@pytest.mark.parametrize("scenario", VECTORS["scenarios"], ids=itemgetter("name"))
def test_scenario_ends_as_expected(client, factory, project, holders, scenario, batch_key):
    parcel = create_parcel(factory, project, holders, scenario["parcel"])
    results = []

    for (name, _), steps in groupby(scenario["items"], itemgetter("by", batch_key)):
        items = [
            build_item(
                step["kind"], parcel.id, step["payload"], item_id=step["id"], at=step["createdAt"]
            )
            for step in steps
        ]
        results += post_items(client, holders[name], *items)

    get_outcome = itemgetter("id", "result", "reason")
    assert list(map(get_outcome, results)) == list(map(get_outcome, scenario["items"]))
    messages = list_messages(factory.session)
    assert scenario["expected"] == {
        "status": parcel.status,
        "updatedBy": {holder.id: name for name, holder in holders.items()}.get(parcel.updated_by),
        "note": parcel.note,
        "queuedMessageEventIds": [row.event_id for row in messages if row.state == "queued"],
        "cancelledMessageEventIds": [row.event_id for row in messages if row.state == "cancelled"],
    }
