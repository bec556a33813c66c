"""Builders of committed rows. Keyword arguments override the defaults."""

import itertools
import json
from datetime import date
from decimal import Decimal

from skydure.auth.access_tokens import create_access_token
from skydure.clock import get_current_time
from skydure.messages.templates import create_default_templates
from skydure.parcels.models import Parcel
from skydure.projects.models import Project, ProjectCollaborator
from skydure.teams.models import Member, Team, WorkTeam

CORNERS = [[126.846, 35.795], [126.847, 35.795], [126.847, 35.796], [126.846, 35.796]]
SQUARE = {"type": "Polygon", "coordinates": [[*CORNERS, CORNERS[0]]]}


def build_headers(member):
    return {"Authorization": f"Bearer {create_access_token(member)}"}


class Factory:
    def __init__(self, session):
        self.session = session
        self.counter = itertools.count(1)

    def save_row(self, row):
        self.session.add(row)
        self.session.commit()
        return row

    def create_team(self, **values):
        defaults = {"name": "김제 드론방제단", "sender_number": "0635400000"}
        return self.save_row(Team(**defaults | values))

    def create_work_team(self, team, name="1팀"):
        return self.save_row(WorkTeam(team_id=team.id, name=name))

    def create_member(self, team, **values):
        """Creates an admin of team, or an account without a team if team is None."""
        defaults = {
            "email": f"member{next(self.counter)}@example.com",
            "display_name": "김도현",
            "team_id": team and team.id,
            "role": team and "admin",
        }
        return self.save_row(Member(**defaults | values))

    def create_project(self, admin, **values):
        defaults = {
            "name": "죽산면 벼 공동방제",
            "season": "2027 여름",
            "start_date": date(2027, 8, 10),
            "end_date": date(2027, 8, 16),
        }
        project = Project(team_id=admin.team_id, created_by=admin.id, **defaults | values)
        self.save_row(project)
        create_default_templates(self.session, project_id=project.id)
        self.session.commit()
        return project

    def invite_collaborator(self, project, member):
        self.save_row(ProjectCollaborator(project_id=project.id, member_id=member.id))

    def create_parcel(self, project, **values):
        self.session.refresh(project)
        project.revision += 1
        defaults = {
            "project_id": project.id,
            "team_id": project.team_id,
            "parcel_no": f"P{next(self.counter)}",
            "display_label": "죽산리 412-3",
            "crop": "벼",
            "owner_name": "박순자",
            "owner_phone": "+821012344821",
            "area_m2": Decimal("1000.00"),
            "geometry": json.dumps(SQUARE),
            "centroid_lat": 35.7955,
            "centroid_lng": 126.8465,
            "updated_at": get_current_time(),
            "updated_by": project.created_by,
            "revision": project.revision,
        }
        return self.save_row(Parcel(**defaults | values))
