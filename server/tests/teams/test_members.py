from functools import partial

import pytest
from sqlalchemy import select

from skydure.teams.models import FormerWorkTeamMembership, Member
from tests.accounts import get_error, run_concurrently
from tests.factories import build_headers
from tests.sync.support import build_change


def update_member(client, admin, member, **body):
    return client.put(f"/members/{member.id}", json=body, headers=build_headers(admin))


def deactivate_member(client, admin, member, **body):
    return client.post(f"/members/{member.id}/deactivate", json=body, headers=build_headers(admin))


def list_project_ids(client, member):
    return [item["id"] for item in client.get("/projects", headers=build_headers(member)).json()]


@pytest.fixture
def open_parcel(factory, project, operator):
    return factory.create_parcel(project, assignee_id=operator.id, status="started")


def test_members_are_listed_with_their_projects(client, admin, collaborator, project):
    members = client.get("/members", headers=build_headers(admin)).json()

    assert [(member["role"], member["projectIds"]) for member in members] == [
        ("admin", []),
        ("collaborator", [str(project.id)]),
    ]


def test_demotion_applies_to_an_existing_token(client, factory, team, admin):
    second_admin = factory.create_member(team)
    headers = build_headers(second_admin)

    update_member(client, admin, second_admin, role="operator")

    assert client.get("/members", headers=headers).status_code == 403


def test_collaborator_sees_only_the_chosen_projects(client, factory, admin, collaborator):
    project_id = str(factory.create_project(admin).id)

    update_member(client, admin, collaborator, role="collaborator", projectIds=[project_id] * 2)

    assert list_project_ids(client, collaborator) == [project_id]


@pytest.mark.parametrize(
    "body",
    [
        {"role": "owner"},
        {"role": "collaborator", "workTeamId": "1"},
        {"role": "operator", "projectIds": ["1"]},
        {"role": "collaborator", "projectIds": ["1"] * 501},
    ],
)
def test_inconsistent_access_is_refused(client, admin, operator, body):
    assert get_error(update_member(client, admin, operator, **body)) == (422, "invalidRequest")


def test_new_collaborator_gives_up_open_parcels(client, session, admin, operator, open_parcel):
    update_member(client, admin, operator, role="collaborator")

    session.commit()
    assert open_parcel.assignee_id is None


def test_open_parcels_follow_an_operator_to_a_work_team(
    client, session, factory, team, admin, operator, open_parcel
):
    work_team = factory.create_work_team(team)

    update_member(client, admin, operator, role="operator", workTeamId=str(work_team.id))

    session.commit()
    assert (open_parcel.assignee_id, open_parcel.assigned_team_id) == (operator.id, work_team.id)


def test_repeated_moves_record_the_former_work_team_once(
    client, session, factory, team, admin, operator
):
    work_team = factory.create_work_team(team)

    for work_team_id in [str(work_team.id), None] * 2:
        update_member(client, admin, operator, role="operator", workTeamId=work_team_id)

    assert session.scalars(select(FormerWorkTeamMembership.work_team_id)).all() == [work_team.id]


def test_last_active_admin_cannot_be_demoted(client, factory, team, admin):
    factory.create_member(team, active=False)

    assert get_error(update_member(client, admin, admin, role="operator")) == (409, "lastAdmin")


def test_last_active_admin_cannot_be_deactivated(client, admin):
    assert get_error(deactivate_member(client, admin, admin)) == (409, "lastAdmin")


def test_concurrent_removals_leave_one_active_admin(client, session, factory, team):
    admins = [factory.create_member(team) for _ in range(6)]
    demotions = [
        partial(
            client.put,
            f"/members/{admin.id}",
            json={"role": "operator"},
            headers=build_headers(admin),
        )
        for admin in admins[:3]
    ]
    deactivations = [
        partial(
            client.post, f"/members/{admin.id}/deactivate", json={}, headers=build_headers(admin)
        )
        for admin in admins[3:]
    ]

    responses = run_concurrently(*demotions, *deactivations)

    active_admins = select(Member.id).filter_by(team_id=team.id, role="admin", active=True)
    assert sorted(response.status_code for response in responses) == [200] * 5 + [409]
    assert len(session.scalars(active_admins).all()) == 1


def test_open_parcels_are_counted_across_projects(
    client, factory, admin, operator, project, open_parcel
):
    factory.create_parcel(factory.create_project(admin), assignee_id=operator.id)
    factory.create_parcel(project, assignee_id=operator.id, status="completed")

    response = client.get(f"/members/{operator.id}/open-parcels", headers=build_headers(admin))

    assert response.json() == {"parcelCount": 2}


def test_deactivation_closes_an_open_websocket(client, admin, operator):
    access_token = build_headers(operator)["Authorization"].removeprefix("Bearer ")
    with client.websocket_connect("/live") as websocket:
        websocket.send_json({"accessToken": access_token})
        assert websocket.receive_json() == {"type": "ready"}

        deactivate_member(client, admin, operator)

        assert websocket.receive()["code"] == 4401


def test_deactivation_keeps_the_parcels_by_default(client, session, admin, operator, open_parcel):
    deactivate_member(client, admin, operator)

    session.commit()
    assert (operator.active, open_parcel.assignee_id) == (False, operator.id)


def test_deactivation_can_reassign_the_parcels(client, session, admin, operator, open_parcel):
    deactivate_member(client, admin, operator, reassignment={"assignee": str(admin.id)})

    session.commit()
    assert open_parcel.assignee_id == admin.id


def test_deactivation_can_unassign_the_parcels(client, session, admin, operator, open_parcel):
    deactivate_member(client, admin, operator, reassignment={})

    session.commit()
    assert open_parcel.assignee_id is None


def test_invalid_reassignment_leaves_the_member_active(client, session, admin, operator):
    response = deactivate_member(
        client, admin, operator, reassignment={"assignee": str(operator.id)}
    )

    session.commit()
    assert (response.status_code, operator.active) == (404, True)


def test_reactivation_restores_access(client, admin, operator, project):
    deactivate_member(client, admin, operator)

    client.post(f"/members/{operator.id}/reactivate", headers=build_headers(admin))

    assert list_project_ids(client, operator) == [str(project.id)]


def test_team_changes_do_not_deadlock_with_parcel_writes(client, factory, team, admin, operator):
    admin_headers, operator_headers = build_headers(admin), build_headers(operator)
    member_path = f"/members/{operator.id}"
    requests = []
    for index in range(6):
        parcel = factory.create_parcel(factory.create_project(admin), assignee_id=operator.id)
        access = {
            "role": "operator",
            "workTeamId": str(factory.create_work_team(team, str(index)).id),
        }
        assignment = {"parcelIds": [str(parcel.id)], "assignee": str(admin.id)}
        requests += [
            partial(client.post, "/sync", json=[build_change(parcel)], headers=operator_headers),
            partial(client.put, member_path, json=access, headers=admin_headers),
            partial(
                client.post,
                f"/projects/{parcel.project_id}/assignments",
                json=assignment,
                headers=admin_headers,
            ),
        ]

    assert {response.status_code for response in run_concurrently(*requests)} == {200}
