"""Decides which signals a WebSocket may receive."""

from dataclasses import dataclass

from skydure.auth.permissions import Caller, authenticate_member, build_caller
from skydure.database import open_transaction
from skydure.live.signals import Signal, SignalType
from skydure.projects.access import select_visible_projects
from skydure.projects.models import Project
from skydure.teams.models import Role


@dataclass(frozen=True)
class Audience:
    caller: Caller
    project_ids: frozenset[int]

    def may_receive(self, signal: Signal) -> bool:
        if self.caller.role is not Role.COLLABORATOR or signal.type is SignalType.TEAM:
            return True
        return signal.type is not SignalType.MESSAGES and signal.project_id in self.project_ids


def load_audience(access_token: str) -> Audience:
    with open_transaction() as session:
        caller = build_caller(authenticate_member(session, access_token))
        project_ids = session.scalars(select_visible_projects(caller).with_only_columns(Project.id))
        return Audience(caller, frozenset(project_ids))
