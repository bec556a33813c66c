"""Who may call each route. A "{name}" string is replaced by that attribute of the Scenario."""

from dataclasses import dataclass, field

from tests.accounts import PASSWORD

OK = "2xx"
ACTORS = ("anonymous", "no_team", "deactivated", "collaborator", "operator", "admin")

# fmt: off
#                anonymous  no_team  deactivated  collaborator  operator  admin
PUBLIC =        (OK,        OK,      OK,          OK,           OK,       OK)
ANY_ACCOUNT =   (401,       OK,      OK,          OK,           OK,       OK)
WITHOUT_TEAM =  (401,       OK,      409,         409,          409,      409)
ANY_ROLE =      (401,       403,     401,         OK,           OK,       OK)
WRITERS =       (401,       403,     401,         403,          OK,       OK)
ADMINS =        (401,       403,     401,         403,          403,      OK)
# fmt: on


@dataclass(frozen=True)
class Route:
    name: str
    expected_statuses: tuple
    body: object = None
    query: dict = field(default_factory=dict)
    has_upload: bool = False
    # The status for an id that the caller's team does not own.
    foreign_status: int = 404

    def __str__(self):
        return self.name


NAME = {"name": "새 이름"}
PROJECT = NAME | {
    "season": "2027 여름",
    "startDate": "2027-08-10",
    "endDate": "2027-08-16",
    "workTeamId": "{work_team_id}",
}
WORK_TEAM = NAME | {"memberIds": ["{member_id}"]}
OPERATOR_ACCESS = {"role": "operator", "workTeamId": "{work_team_id}"}
COLLABORATOR_ACCESS = {"role": "collaborator", "projectIds": ["{project_id}"]}
NEW_EMAIL = {"email": "new@example.com"}
CREDENTIALS = {"email": "{admin_email}", "password": PASSWORD}
REFRESH_TOKEN = {"refreshToken": "{refresh_token}"}
SELECTION = {"parcelIds": ["{parcel_id}"]}
IN_PROJECT = {"projectId": "{project_id}"}
TEMPLATE = IN_PROJECT | {"status": "started", "body": "방제를 시작합니다.", "enabled": True}
OWNER_PHONE = {"phone": "010-5678-0937"}


def build_sync_route(kind, **payload):
    item = {"id": "item", "kind": kind, "createdAt": "{event_time}"}
    body = [item | {"payload": {"parcelId": "{parcel_id}", **payload}}]
    # A batch succeeds as a whole, and the item is rejected.
    return Route("POST /sync", WRITERS, body, foreign_status=200)


ROUTES = [
    Route("GET /health", PUBLIC),
    Route("GET /ready", PUBLIC),
    Route("POST /auth/signup", PUBLIC, CREDENTIALS | NEW_EMAIL | {"displayName": "박서연"}),
    Route("POST /auth/login", PUBLIC, CREDENTIALS),
    Route("POST /auth/refresh", PUBLIC, REFRESH_TOKEN),
    Route("POST /auth/logout", PUBLIC, REFRESH_TOKEN),
    Route("POST /auth/password-reset", PUBLIC, NEW_EMAIL),
    Route("POST /auth/password-reset/confirm", PUBLIC, CREDENTIALS | {"code": "{reset_code}"}),
    Route("GET /me", ANY_ACCOUNT),
    Route("POST /me/leave", ANY_ACCOUNT),
    Route("POST /me/delete", ANY_ACCOUNT, {"password": PASSWORD}),
    Route("POST /teams", WITHOUT_TEAM, NAME),
    Route("GET /directory", ANY_ROLE),
    Route("GET /members", ADMINS),
    Route("PUT /members/{member_id}", ADMINS, OPERATOR_ACCESS),
    Route("PUT /members/{member_id}", ADMINS, COLLABORATOR_ACCESS),
    Route("GET /members/{member_id}/open-parcels", ADMINS),
    Route(
        "POST /members/{member_id}/deactivate",
        ADMINS,
        {"reassignment": {"assignee": "{assignee_id}"}},
    ),
    Route(
        "POST /members/{member_id}/deactivate",
        ADMINS,
        {"reassignment": {"assignedTeam": "{work_team_id}"}},
    ),
    Route("POST /members/{member_id}/reactivate", ADMINS),
    Route("POST /work-teams", ADMINS, WORK_TEAM),
    Route("PUT /work-teams/{work_team_id}", ADMINS, WORK_TEAM),
    Route("DELETE /work-teams/{work_team_id}", ADMINS),
    Route("GET /invitations", ADMINS),
    Route("POST /invitations", ADMINS, NEW_EMAIL | OPERATOR_ACCESS),
    Route("POST /invitations", ADMINS, NEW_EMAIL | COLLABORATOR_ACCESS),
    Route("POST /invitations/accept", WITHOUT_TEAM, {"code": "{invitation_code}"}),
    Route("POST /invitations/{invitation_id}/resend", ADMINS),
    Route("DELETE /invitations/{invitation_id}", ADMINS),
    Route("GET /projects", ANY_ROLE),
    Route("POST /projects", ADMINS, PROJECT),
    Route("GET /projects/{project_id}", ANY_ROLE),
    Route("PUT /projects/{project_id}", ADMINS, PROJECT),
    Route("DELETE /projects/{project_id}", ADMINS),
    Route("GET /projects/{project_id}/deletion-summary", ADMINS),
    Route("GET /dashboard", ANY_ROLE),
    Route("GET /dashboard", ANY_ROLE, query=IN_PROJECT | {"teamId": "{team_id}"}),
    Route("GET /dashboard", ANY_ROLE, query={"teamId": "{work_team_id}"}),
    Route("POST /projects/{project_id}/import", ADMINS, has_upload=True),
    Route("GET /projects/{project_id}/import", ADMINS),
    Route("GET /imports/{job_id}", ADMINS),
    Route("DELETE /imports/{job_id}", ADMINS),
    Route("GET /imports/{job_id}/details", ADMINS),
    Route("GET /imports/{job_id}/shapes", ADMINS),
    Route("PUT /imports/{job_id}/column-map", ADMINS, {"parcelNo": [0]}),
    Route("POST /imports/{job_id}/confirm", ADMINS, {}),
    Route("GET /projects/{project_id}/parcels", ANY_ROLE),
    Route("GET /projects/{project_id}/assignment-candidates", ADMINS),
    Route(
        "POST /projects/{project_id}/assignments", ADMINS, SELECTION | {"assignee": "{member_id}"}
    ),
    Route(
        "POST /projects/{project_id}/assignments",
        ADMINS,
        SELECTION | {"assignedTeam": "{work_team_id}"},
    ),
    Route(
        "POST /projects/{project_id}/status-changes/preview",
        ADMINS,
        SELECTION | {"to": "completed"},
    ),
    Route(
        "POST /projects/{project_id}/status-changes",
        ADMINS,
        SELECTION | {"to": "completed", "id": "bulk"},
    ),
    build_sync_route("statusChange", to="completed", **{"from": "started"}),
    build_sync_route("undo", eventId="started"),
    build_sync_route("note", note="북쪽에 전깃줄"),
    Route("GET /templates", ADMINS, query=IN_PROJECT),
    Route("PUT /templates", ADMINS, TEMPLATE),
    Route("GET /templates/context", ADMINS, query=IN_PROJECT),
    Route("GET /outbox", WRITERS, query=IN_PROJECT),
    Route("GET /outbox/counts", WRITERS, query=IN_PROJECT),
    Route("POST /outbox/{message_id}/resend", WRITERS),
    Route("PUT /parcels/{parcel_id}/owner-phone", ADMINS, OWNER_PHONE),
    Route(
        "PUT /parcels/{parcel_id}/owner-phone",
        ADMINS,
        OWNER_PHONE | {"resend": {"messageId": "{message_id}"}},
    ),
]
