from decimal import Decimal

import pytest

from skydure.parcels import reassignment
from tests.factories import build_headers
from tests.parcels.support import assign_parcels, get_page, list_ids, post_selection
from tests.sync.support import build_change, list_outcomes, post_items


@pytest.fixture
def work_team(factory, team):
    return factory.create_work_team(team)


@pytest.fixture
def team_operator(factory, team, work_team):
    return factory.create_member(
        team, role="operator", display_name="정민수", work_team_id=work_team.id
    )


@pytest.fixture
def parcel(factory, project, operator):
    return factory.create_parcel(project, assignee_id=operator.id)


def get_assignment(session, parcel):
    session.commit()
    return parcel.assignee_id, parcel.assigned_team_id


def test_assigning_to_an_operator_also_sets_their_work_team(
    client, session, project, admin, parcel, team_operator, work_team
):
    response = assign_parcels(client, admin, project, [parcel], assignee=team_operator)

    assert response.json() == {"changedCount": 1, "skippedCount": 0}
    assert get_assignment(session, parcel) == (team_operator.id, work_team.id)
    assert parcel.version == 2


def test_assigning_to_a_work_team_clears_the_assignee(
    client, session, project, admin, parcel, work_team
):
    assign_parcels(client, admin, project, [parcel], work_team=work_team)

    assert get_assignment(session, parcel) == (None, work_team.id)


def test_unassigning_clears_both(client, session, project, admin, parcel, team_operator):
    assign_parcels(client, admin, project, [parcel], assignee=team_operator)

    assign_parcels(client, admin, project, [parcel])

    assert get_assignment(session, parcel) == (None, None)


def test_unchanged_and_removed_parcels_are_skipped(
    client, factory, project, admin, operator, parcel
):
    parcels = [parcel, parcel, factory.create_parcel(project, removed=True)]
    cursor = get_page(client, admin, project)["cursor"]

    response = assign_parcels(client, admin, project, parcels, assignee=operator)

    assert response.json() == {"changedCount": 0, "skippedCount": 2}
    assert get_page(client, admin, project, cursor)["cursor"] == cursor


def test_foreign_parcel_fails_the_whole_request(
    client, session, factory, project, admin, operator, parcel, other_project
):
    parcels = [parcel, factory.create_parcel(other_project)]

    assert assign_parcels(client, admin, project, parcels).status_code == 404
    assert get_assignment(session, parcel) == (operator.id, None)


def test_foreign_inactive_and_read_only_members_cannot_be_assignees(
    client, factory, team, project, admin, parcel, other_admin, collaborator
):
    members = [other_admin, collaborator, factory.create_member(team, active=False)]

    responses = [assign_parcels(client, admin, project, [parcel], assignee=m) for m in members]

    assert [response.status_code for response in responses] == [404, 404, 404]


def test_assignee_and_work_team_together_are_refused(client, project, admin, parcel, work_team):
    response = assign_parcels(client, admin, project, [parcel], assignee=admin, work_team=work_team)

    assert response.status_code == 422


@pytest.mark.parametrize("id_count", [0, 60_001])
def test_selection_outside_the_limits_is_refused(client, project, admin, id_count):
    response = post_selection(client, admin, project, "assignments", [], parcelIds=["1"] * id_count)

    assert response.status_code == 422


def test_candidates_carry_their_open_load(
    client, factory, project, admin, collaborator, team_operator, work_team
):
    assigned = {"assignee_id": team_operator.id, "assigned_team_id": work_team.id}
    factory.create_parcel(project, **assigned, area_m2=Decimal("1500.25"))
    factory.create_parcel(project, **assigned, status="completed")
    factory.create_parcel(project, assigned_team_id=work_team.id)

    response = client.get(
        f"/projects/{project.id}/assignment-candidates", headers=build_headers(admin)
    )

    assert response.json() == {
        "members": [
            {
                "id": str(team_operator.id),
                "name": "정민수",
                "workTeamId": str(work_team.id),
                "load": {"parcelCount": 1, "areaM2": "1500.25"},
            },
            {
                "id": str(admin.id),
                "name": "김도현",
                "workTeamId": None,
                "load": {"parcelCount": 0, "areaM2": "0.00"},
            },
        ],
        "workTeams": [
            {
                "id": str(work_team.id),
                "name": "1팀",
                "load": {"parcelCount": 2, "areaM2": "2500.25"},
            }
        ],
    }


def test_open_parcels_are_counted_across_projects(session, factory, team, admin, operator, parcel):
    second_project = factory.create_project(admin)
    for values in ({}, {"status": "completed"}, {"removed": True}):
        factory.create_parcel(second_project, assignee_id=operator.id, **values)

    assert reassignment.count_open_parcels(session, team_id=team.id, member_id=operator.id) == 2


def test_reassignment_moves_only_open_parcels(session, factory, team, admin, operator, parcel):
    completed_parcel = factory.create_parcel(
        factory.create_project(admin), assignee_id=operator.id, status="completed"
    )

    reassignment.reassign_open_parcels(
        session, team_id=team.id, member_id=operator.id, assignee_id=admin.id
    )

    assert get_assignment(session, parcel) == (admin.id, None)
    assert get_assignment(session, completed_parcel) == (operator.id, None)


def test_released_work_team_parcels_keep_their_assignee(
    session, factory, team, project, operator, work_team
):
    parcel = factory.create_parcel(project, assignee_id=operator.id, assigned_team_id=work_team.id)

    reassignment.release_work_team_parcels(session, team_id=team.id, work_team_id=work_team.id)

    assert get_assignment(session, parcel) == (operator.id, None)


def test_released_work_team_parcel_leaves_the_phone_and_accepts_offline_work(
    client, session, factory, team, project, team_operator, work_team
):
    parcel = factory.create_parcel(project, assigned_team_id=work_team.id)
    cursor = get_page(client, team_operator, project)["cursor"]

    reassignment.release_work_team_parcels(session, team_id=team.id, work_team_id=work_team.id)
    session.commit()

    assert get_page(client, team_operator, project, cursor)["removedIds"] == list_ids([parcel])
    assert list_outcomes(post_items(client, team_operator, build_change(parcel))) == ["applied"]
