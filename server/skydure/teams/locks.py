from sqlalchemy.orm import Session

from skydure.errors import NotFoundError
from skydure.live.signals import SignalType, publish_after_commit
from skydure.projects.access import lock_team_projects
from skydure.teams.models import Team


def lock_team(session: Session, *, team_id: int) -> Team:
    """Serialises changes to a team's members, work teams and set of projects.

    The projects are locked first. A parcel write holds its project's lock while its foreign keys
    take shared locks on the team and on members, so the opposite order would deadlock.
    """
    lock_team_projects(session, team_id)
    team = session.get(Team, team_id, with_for_update=True)
    if team is None:
        raise NotFoundError(f"team_id={team_id} does not exist.")
    # The caller's own row was read before the lock and may be stale.
    session.expire_all()
    return team


def begin_team_change(session: Session, *, team_id: int) -> Team:
    """Locks the team for a change to its members or work teams, and signals it after the commit."""
    team = lock_team(session, team_id=team_id)
    publish_after_commit(session, SignalType.TEAM, team_id=team_id)
    return team
