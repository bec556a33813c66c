import pytest

from skydure.parcels import delta
from skydure.parcels.schemas import ParcelDeltaResponse
from tests.factories import SQUARE, build_headers
from tests.parcels.support import assign_parcels, get_page, list_ids, list_page_ids
from tests.sync.support import build_change, build_note, post_items


@pytest.fixture
def two_per_page(monkeypatch):
    monkeypatch.setattr(delta, "MAX_PAGE_PARCEL_COUNT", 2)


@pytest.fixture
def parcels(factory, project, operator):
    return [factory.create_parcel(project, assignee_id=operator.id) for _ in range(5)]


def list_pages(client, member, project, since=None):
    pages = [get_page(client, member, project, since)]
    while pages[-1]["hasMore"]:
        pages.append(get_page(client, member, project, pages[-1]["cursor"]))
    return pages


def remove_parcel(session, project, parcel):
    session.commit()
    project.revision += 1
    parcel.removed, parcel.revision = True, project.revision
    session.commit()


def test_parcel_has_every_field_and_a_masked_phone(client, factory, project, admin):
    parcel = factory.create_parcel(project, parcel_no="412-3")

    page = get_page(client, admin, project)

    assert ParcelDeltaResponse.model_validate(page).model_dump(mode="json", by_alias=True) == page
    assert page["parcels"] == [
        {
            "id": str(parcel.id),
            "projectId": str(project.id),
            "teamId": str(admin.team_id),
            "parcelNo": "412-3",
            "displayLabel": "죽산리 412-3",
            "crop": "벼",
            "ownerName": "박순자",
            "ownerPhoneMasked": "010-****-4821",
            "areaM2": "1000.00",
            "geometry": SQUARE,
            "sourceCrs": "EPSG:5174",
            "centroid": {"lat": 35.7955, "lng": 126.8465},
            "status": "received",
            "assignee": None,
            "assignedTeam": None,
            "note": "",
            "updatedAt": parcel.updated_at.isoformat().replace("+00:00", "Z"),
            "updatedBy": str(admin.id),
            "version": 1,
            "history": [],
        }
    ]


def test_collaborator_gets_no_phone_or_note_key(client, factory, project, collaborator):
    factory.create_parcel(project, note="전선 주의")

    [parcel] = get_page(client, collaborator, project)["parcels"]

    assert {"note", "ownerPhoneMasked"}.isdisjoint(parcel)


def test_project_of_another_team_is_not_found(client, admin, other_project):
    response = client.get(f"/projects/{other_project.id}/parcels", headers=build_headers(admin))

    assert response.status_code == 404


def test_operator_gets_own_parcels_and_the_work_teams_free_ones(
    client, factory, team, project, admin
):
    work_team = factory.create_work_team(team)
    member = factory.create_member(team, role="operator", work_team_id=work_team.id)
    expected = [
        factory.create_parcel(project, assignee_id=member.id),
        factory.create_parcel(project, assigned_team_id=work_team.id),
    ]
    factory.create_parcel(project, assignee_id=admin.id, assigned_team_id=work_team.id)
    factory.create_parcel(project)

    page = get_page(client, member, project)

    assert (list_page_ids(page), page["totalCount"]) == (list_ids(expected), 2)


def test_delta_is_empty_when_nothing_changed(client, project, operator, parcels):
    cursor = get_page(client, operator, project)["cursor"]

    assert get_page(client, operator, project, cursor) == {
        "parcels": [],
        "removedIds": [],
        "cursor": cursor,
        "hasMore": False,
        "reset": False,
        "totalCount": None,
    }


def test_delta_has_only_the_changed_parcel(client, project, operator, parcels):
    cursor = get_page(client, operator, project)["cursor"]
    post_items(client, operator, build_change(parcels[1]))

    assert list_page_ids(get_page(client, operator, project, cursor)) == list_ids(parcels[1:2])


@pytest.mark.usefixtures("two_per_page")
def test_pages_split_the_parcels_of_one_revision(client, project, admin, parcels):
    assign_parcels(client, admin, project, parcels, assignee=admin)

    pages = list_pages(client, admin, project)

    ids = list_ids(parcels)
    assert [list_page_ids(page) for page in pages] == [ids[:2], ids[2:4], ids[4:]]


@pytest.mark.parametrize(("max_bytes", "expected_sizes"), [(300, [2, 2, 1]), (1, [1] * 5)])
def test_page_is_bounded_in_bytes_and_never_empty(
    client, monkeypatch, project, admin, parcels, max_bytes, expected_sizes
):
    monkeypatch.setattr(delta, "MAX_PAGE_BYTES", max_bytes)

    assert [len(page["parcels"]) for page in list_pages(client, admin, project)] == expected_sizes


@pytest.mark.usefixtures("two_per_page")
def test_writes_between_pages_arrive_in_later_pages(client, project, admin, operator, parcels):
    first_page = get_page(client, operator, project)
    post_items(client, operator, build_note(parcels[0], "전선 주의"))
    assign_parcels(client, admin, project, parcels[1:2])

    pages = list_pages(client, operator, project, first_page["cursor"])

    ids = list_ids(parcels)
    assert [(list_page_ids(page), page["removedIds"]) for page in pages] == [
        (ids[2:4], []),
        ([ids[0], ids[4]], []),
        ([], [ids[1]]),
    ]


def test_removed_parcel_is_listed_only_in_a_delta(client, session, project, operator, parcels):
    cursor = get_page(client, operator, project)["cursor"]
    remove_parcel(session, project, parcels[0])

    assert get_page(client, operator, project, cursor)["removedIds"] == list_ids(parcels[:1])
    assert get_page(client, operator, project)["removedIds"] == []


def test_parcel_that_left_the_scope_is_listed_once(client, project, admin, operator, parcels):
    cursor = get_page(client, operator, project)["cursor"]
    assign_parcels(client, admin, project, parcels[:1], assignee=admin)
    page = get_page(client, operator, project, cursor)
    post_items(client, admin, build_change(parcels[0]))

    next_page = get_page(client, operator, project, page["cursor"])

    assert (page["removedIds"], next_page["removedIds"]) == (list_ids(parcels[:1]), [])


def test_parcel_that_returned_to_the_scope_is_not_removed(
    client, project, admin, operator, parcels
):
    cursor = get_page(client, operator, project)["cursor"]
    assign_parcels(client, admin, project, parcels[:1])
    assign_parcels(client, admin, project, parcels[:1], assignee=operator)

    page = get_page(client, operator, project, cursor)

    assert (list_page_ids(page), page["removedIds"]) == (list_ids(parcels[:1]), [])


@pytest.mark.usefixtures("two_per_page")
def test_new_operator_gets_no_ids_of_the_work_teams_former_parcels(
    client, factory, team, project, admin, parcels
):
    work_team = factory.create_work_team(team)
    assign_parcels(client, admin, project, parcels, work_team=work_team)
    assign_parcels(client, admin, project, parcels[3:], assignee=admin)
    member = factory.create_member(team, role="operator", work_team_id=work_team.id)

    assert [page["removedIds"] for page in list_pages(client, member, project)] == [[], []]


def test_delta_omits_changes_to_other_members_parcels(client, factory, project, admin, operator):
    parcel = factory.create_parcel(project)
    cursor = get_page(client, operator, project)["cursor"]
    assign_parcels(client, admin, project, [parcel], assignee=admin)

    page = get_page(client, operator, project, cursor)

    assert (page["parcels"], page["removedIds"]) == ([], [])


def test_changed_role_restarts_the_download(client, session, project, operator, parcels):
    cursor = get_page(client, operator, project)["cursor"]
    operator.role = "admin"
    session.commit()

    page = get_page(client, operator, project, cursor)

    assert (page["reset"], len(page["parcels"])) == (True, 5)


def test_cursor_ahead_of_the_project_restarts_the_download(
    client, session, project, admin, parcels
):
    cursor = get_page(client, admin, project)["cursor"]
    project.revision -= 1
    session.commit()

    assert get_page(client, admin, project, cursor)["reset"] is True


def test_malformed_cursor_restarts_the_download(client, project, admin, parcels):
    page = get_page(client, admin, project, "2027-08-12")

    assert (page["reset"], len(page["parcels"])) == (True, 5)
