"""A team with one of every kind of row. The costly ones are created on first use."""

from functools import cached_property

from sqlalchemy import select

from skydure.auth.passwords import hash_password
from skydure.clock import get_current_time
from skydure.imports.processing import process_job
from skydure.messages.models import FailureReason, OutgoingMessage
from tests.accounts import PASSWORD, read_latest_code, send_invitation, sign_in
from tests.factories import build_headers
from tests.imports.layers import FIELDS, build_zip

OWNER_PHONE = "+821012344821"
# The columns are PNU, owner, phone, crop and remarks. A phone number can be in any of them.
FILE_ROWS = [
    ("5221032021104120001", "박순자", "010-1234-4821", "벼", "아들 010-5678-0937"),
    ("5221032021104120002", "정만수 010-5678-0937", "010-1234-4821", "벼 01056780937", ""),
    ("5221032021104120003", "최영길", "집 앞 010 5678 0937 1", "벼", ""),
    ("010-5678-0937", "한명희", "+82 10 1234 4821", "벼", ""),
]


def build_archive():
    return build_zip(FILE_ROWS, fields=[*FIELDS, ("REMARKS", "C", 40)])


class Scenario:
    """Every name in the team starts with label, which makes a leak easy to find."""

    def __init__(self, client, factory, label):
        self.client = client
        self.factory = factory
        self.session = factory.session
        self.label = label
        self.password_hash = hash_password(PASSWORD)
        self.team = factory.create_team(name=f"{label} 방제단")
        self.team_id = self.team.id
        self.work_team_id = factory.create_work_team(self.team, f"{label} 1팀").id
        self.admin = self.create_member()
        self.admin_email = self.admin.email
        # A second admin, so that the first one may leave.
        self.member_id = self.create_member().id
        self.operator = self.create_member(role="operator", work_team_id=self.work_team_id)
        self.assignee_id = self.operator.id
        self.project = factory.create_project(self.admin, name=f"{label} 사업")
        self.project_id = self.project.id
        self.parcel_id = factory.create_parcel(
            self.project,
            display_label=f"{label} 412-3",
            owner_phone=OWNER_PHONE,
            assignee_id=self.operator.id,
            assigned_team_id=self.work_team_id,
        ).id
        self.event_time = get_current_time().isoformat()
        self.message_id = self.create_failed_message()

    def create_member(self, **values):
        return self.factory.create_member(
            self.team, display_name=self.label, password_hash=self.password_hash, **values
        )

    def create_failed_message(self):
        items = [
            {
                "id": to_status,
                "kind": "statusChange",
                "createdAt": self.event_time,
                "payload": {"parcelId": str(self.parcel_id), "from": from_status, "to": to_status},
            }
            for from_status, to_status in [("received", "scheduled"), ("scheduled", "started")]
        ]
        self.client.post("/sync", json=items, headers=build_headers(self.operator))
        message = self.session.scalars(
            select(OutgoingMessage).filter_by(parcel_id=self.parcel_id, status="started")
        ).one()
        message.to_phone, message.owner_name, message.body = OWNER_PHONE, "박순자", self.label
        message.fail(FailureReason.UNDELIVERED)
        self.session.commit()
        return message.id

    def get_headers(self, actor):
        return {} if actor == "anonymous" else build_headers(getattr(self, actor))

    @cached_property
    def no_team(self):
        return self.factory.create_member(None, password_hash=self.password_hash)

    @cached_property
    def deactivated(self):
        return self.create_member(active=False)

    @cached_property
    def collaborator(self):
        member = self.create_member(role="collaborator")
        self.factory.invite_collaborator(self.project, member)
        return member

    @cached_property
    def invitation_id(self):
        return send_invitation(self.client, self.admin, email=f"{self.label}@example.com").json()[
            "id"
        ]

    @cached_property
    def invitation_code(self):
        send_invitation(self.client, self.admin, email=self.no_team.email)
        return read_latest_code(self.session)

    @cached_property
    def reset_code(self):
        self.client.post("/auth/password-reset", json={"email": self.admin_email})
        return read_latest_code(self.session)

    @cached_property
    def refresh_token(self):
        return sign_in(self.client, email=self.admin_email).json()["refreshToken"]

    @cached_property
    def job_id(self):
        job_id = self.client.post(
            f"/projects/{self.project_id}/import",
            files={"file": (f"{self.label}.zip", build_archive())},
            headers=build_headers(self.admin),
        ).json()["id"]
        process_job(int(job_id))
        return job_id
