from tests.factories import build_headers


def get_page(client, member, project, since=None):
    response = client.get(
        f"/projects/{project.id}/parcels",
        params={"since": since} if since else {},
        headers=build_headers(member),
    )
    assert response.status_code == 200, response.text
    return response.json()


def list_ids(parcels):
    return [str(parcel.id) for parcel in parcels]


def list_page_ids(page):
    return [parcel["id"] for parcel in page["parcels"]]


def post_selection(client, member, project, path, parcels, **body):
    return client.post(
        f"/projects/{project.id}/{path}",
        json={"parcelIds": list_ids(parcels), **body},
        headers=build_headers(member),
    )


def assign_parcels(client, admin, project, parcels, *, assignee=None, work_team=None):
    return post_selection(
        client,
        admin,
        project,
        "assignments",
        parcels,
        assignee=assignee and str(assignee.id),
        assignedTeam=work_team and str(work_team.id),
    )
