"""Random changes and undos, from members who see outdated statuses."""

import random

import pytest

from skydure.parcels.status import ParcelStatus
from tests.sync.support import build_change, build_undo, list_messages, post_items

STATUSES = list(ParcelStatus)
STEP_COUNT = 40


def build_random_item(generator, member, parcel, history):
    own_events = [
        event for event in history if event["by"] == str(member.id) and not event["undone"]
    ]
    if own_events and generator.random() < 0.5:
        return build_undo(parcel, own_events[-1])
    if member.role == "admin":
        return build_change(parcel, *generator.sample(STATUSES, 2))
    index = generator.randrange(len(STATUSES) - 1)
    return build_change(parcel, STATUSES[index], STATUSES[index + 1])


@pytest.mark.parametrize("seed", range(5))
def test_each_queued_message_describes_a_standing_change_once(client, factory, team, project, seed):
    generator = random.Random(seed)
    work_team = factory.create_work_team(team)
    members = [
        factory.create_member(team, role=role, work_team_id=work_team.id)
        for role in ("admin", "admin", "operator", "operator")
    ]
    parcel = factory.create_parcel(project, assigned_team_id=work_team.id)
    history = []

    for _ in range(STEP_COUNT):
        member = generator.choice(members)
        [result] = post_items(client, member, build_random_item(generator, member, parcel, history))

        history = result["parcel"]["history"]
        statuses = [row.status for row in list_messages(factory.session) if row.state == "queued"]
        assert len(statuses) == len(set(statuses))
        assert all(status.rank <= parcel.status.rank for status in statuses)
        assert set(statuses) <= {event["to"] for event in history if not event["undone"]}
