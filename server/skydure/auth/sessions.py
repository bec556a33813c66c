"""Builds the tokens and the profile that a signed-in app holds."""

from sqlalchemy.orm import Session

from skydure.auth.access_tokens import create_access_token
from skydure.auth.refresh_tokens import create_refresh_token, rotate_refresh_token
from skydure.auth.schemas import ProfileResponse, SessionResponse
from skydure.teams.models import Member, Team


def build_profile(session: Session, member: Member) -> ProfileResponse:
    return ProfileResponse(
        uid=member.id,
        email=member.email or "",
        display_name=member.display_name,
        team_id=member.team_id,
        team_name=None if member.team_id is None else session.get_one(Team, member.team_id).name,
        role=member.role,
        work_team_id=member.work_team_id,
        active=member.active,
    )


def build_session(session: Session, member: Member, refresh_token: str) -> SessionResponse:
    return SessionResponse(
        access_token=create_access_token(member),
        refresh_token=refresh_token,
        member=build_profile(session, member),
    )


def start_session(session: Session, member: Member) -> SessionResponse:
    return build_session(session, member, create_refresh_token(session, member))


def refresh_session(session: Session, *, refresh_token: str) -> SessionResponse:
    member, successor = rotate_refresh_token(session, refresh_token)
    return build_session(session, member, successor)
