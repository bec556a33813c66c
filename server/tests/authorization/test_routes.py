import pytest

from skydure.api import build_api
from tests.authorization.calls import build_request, dump_database, list_id_names
from tests.authorization.routes import ACTORS, ADMINS, ANY_ROLE, OK, PUBLIC, ROUTES, WRITERS

UNKNOWN_ID = "999999999999999999"
ROUTES_WITH_IDS = [route for route in ROUTES if list_id_names(route)]
TEAM_ROUTES_WITHOUT_IDS = [
    route
    for route in ROUTES
    if route.expected_statuses in (ANY_ROLE, WRITERS, ADMINS) and route not in ROUTES_WITH_IDS
]


def list_allowed_actors(route):
    return [
        actor for actor, status in zip(ACTORS, route.expected_statuses, strict=True) if status == OK
    ]


def test_every_route_has_a_row():
    paths = build_api().openapi()["paths"]

    assert {route.name for route in ROUTES} == {
        f"{method.upper()} {path}" for path, operations in paths.items() for method in operations
    }


@pytest.mark.parametrize(
    "route", [route for route in ROUTES if route.expected_statuses != PUBLIC], ids=str
)
def test_other_actors_are_refused_and_change_nothing(send_request, own, route):
    request = build_request(route, own)
    expected_statuses = {
        actor: status
        for actor, status in zip(ACTORS, route.expected_statuses, strict=True)
        if status != OK
    }
    headers_by_actor = {actor: own.get_headers(actor) for actor in expected_statuses}
    rows_before = dump_database()

    statuses = {
        actor: send_request(request, headers).status_code
        for actor, headers in headers_by_actor.items()
    }

    assert statuses == expected_statuses
    assert dump_database() == rows_before


@pytest.mark.parametrize(
    ("route", "actor"),
    [(route, actor) for route in ROUTES for actor in list_allowed_actors(route)],
    ids=str,
)
def test_allowed_actor_succeeds(send_request, own, route, actor):
    response = send_request(build_request(route, own), own.get_headers(actor))

    assert response.is_success, response.text


@pytest.mark.parametrize("route", TEAM_ROUTES_WITHOUT_IDS, ids=str)
def test_other_teams_admin_sees_only_their_own_team(send_request, own, foreign, route):
    assert own.invitation_id

    response = send_request(build_request(route, foreign), foreign.get_headers("admin"))

    assert response.is_success
    assert own.label not in response.text


@pytest.mark.parametrize("route", ROUTES_WITH_IDS, ids=str)
def test_foreign_id_is_treated_as_an_unknown_id(send_request, own, foreign, route):
    """Replaces each id alone, and then all of them, for each role that may call the route."""
    id_names = list_id_names(route)
    request_pairs = [
        (
            build_request(route, own, **{name: getattr(foreign, name) for name in names}),
            build_request(route, own, **dict.fromkeys(names, UNKNOWN_ID)),
        )
        for names in {*((name,) for name in id_names), tuple(id_names)}
    ]
    all_headers = [own.get_headers(actor) for actor in list_allowed_actors(route)]
    rows_before = dump_database()

    for headers in all_headers:
        for foreign_request, unknown_request in request_pairs:
            foreign_response = send_request(foreign_request, headers)
            unknown_response = send_request(unknown_request, headers)
            assert foreign_response.status_code == route.foreign_status, foreign_request
            assert remove_digits(foreign_response.text) == remove_digits(unknown_response.text)

    assert dump_database() == rows_before


def remove_digits(text):
    """An error's detail repeats the id from the request."""
    return "".join(character for character in text if not character.isdigit())


@pytest.mark.parametrize(
    "route",
    [
        route
        for route in ROUTES
        if "collaborator" in list_allowed_actors(route) and route.expected_statuses == ANY_ROLE
    ],
    ids=str,
)
def test_collaborator_gets_nothing_of_an_uninvited_project(send_request, own, route):
    own.collaborator = own.create_member(role="collaborator")

    response = send_request(build_request(route, own), own.get_headers("collaborator"))

    assert response.status_code == (404 if "project_id" in list_id_names(route) else 200)
    assert own.project.name not in response.text


@pytest.mark.parametrize(
    "route",
    [route for route in ROUTES_WITH_IDS if "operator" in list_allowed_actors(route)],
    ids=str,
)
def test_operator_gets_nothing_of_another_operators_parcel(send_request, own, route):
    own.operator = own.create_member(role="operator")
    rows_before = dump_database()

    response = send_request(build_request(route, own), own.get_headers("operator"))

    assert "박순자" not in response.text
    assert dump_database() == rows_before


@pytest.mark.parametrize("path", ["/outbox", "/outbox/counts"])
def test_outbox_filter_ignores_a_foreign_parcel(client, own, foreign, path):
    responses = [
        client.get(
            path,
            params={"projectId": own.project_id, "parcelId": parcel_id},
            headers=own.get_headers("admin"),
        )
        for parcel_id in (foreign.parcel_id, UNKNOWN_ID)
    ]

    assert responses[0].json() == responses[1].json()
