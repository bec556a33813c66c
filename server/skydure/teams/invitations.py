from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, selectinload

from skydure.auth import rate_limits
from skydure.auth.codes import generate_code, hash_code, is_code_usable, verify_code
from skydure.auth.permissions import Caller
from skydure.clock import get_current_time
from skydure.errors import NotFoundError
from skydure.mail.queue import enqueue_mail
from skydure.mail.templates import render_invitation_mail
from skydure.teams.access import list_team_project_ids, set_projects, validate_access
from skydure.teams.errors import AlreadyMemberError
from skydure.teams.locks import begin_team_change
from skydure.teams.models import Invitation, Member, Team
from skydure.teams.schemas import InvitationRequest, InvitationResponse
from skydure.teams.service import lock_member_without_team

INVITATION_LIFETIME = timedelta(days=7)
# An expired invitation stays listed for this long, so that an admin can resend it.
EXPIRED_INVITATION_RETENTION = timedelta(days=30)


def build_invitation_response(invitation: Invitation) -> InvitationResponse:
    return InvitationResponse(
        id=invitation.id,
        email=invitation.email,
        role=invitation.role,
        work_team_id=invitation.work_team_id,
        project_ids=invitation.project_ids,
        expires_at=invitation.expires_at,
        is_usable=is_code_usable(invitation),
        mail_state=invitation.mail.state if invitation.mail else None,
    )


def list_invitations(session: Session, *, team_id: int) -> list[InvitationResponse]:
    invitations = session.scalars(
        select(Invitation)
        .filter_by(team_id=team_id)
        .order_by(Invitation.created_at.desc())
        .options(selectinload(Invitation.mail))
    )
    return [build_invitation_response(invitation) for invitation in invitations]


def get_invitation(session: Session, *, team_id: int, invitation_id: int) -> Invitation:
    invitation = session.scalar(select(Invitation).filter_by(id=invitation_id, team_id=team_id))
    if invitation is None:
        raise NotFoundError(f"invitation_id={invitation_id} does not exist.")
    return invitation


def create_invitation(
    session: Session, *, caller: Caller, request: InvitationRequest
) -> InvitationResponse:
    """Replaces the team's pending invitation to the same address, if there is one."""
    team = begin_team_change(session, team_id=caller.team_id)
    validate_access(session, team_id=team.id, access=request)
    key = {"team_id": team.id, "email": request.email}
    if session.scalar(select(Member.id).filter_by(**key)):
        raise AlreadyMemberError("email belongs to a member of this team.")
    invitation = session.scalar(select(Invitation).filter_by(**key)) or Invitation(**key)
    invitation.role = request.role
    invitation.work_team_id = request.work_team_id
    invitation.project_ids = request.project_ids
    return send_new_code(session, caller, team, invitation)


def resend_invitation(
    session: Session, *, caller: Caller, invitation_id: int
) -> InvitationResponse:
    team = begin_team_change(session, team_id=caller.team_id)
    invitation = get_invitation(session, team_id=team.id, invitation_id=invitation_id)
    return send_new_code(session, caller, team, invitation)


def send_new_code(
    session: Session, caller: Caller, team: Team, invitation: Invitation
) -> InvitationResponse:
    rate_limits.count_invitation_mail(caller.member_id, invitation.email)
    code = generate_code()
    content = render_invitation_mail(
        code=code,
        email=invitation.email,
        role=invitation.role,
        team_name=team.name,
        inviter_name=session.get_one(Member, caller.member_id).display_name,
        day_count=INVITATION_LIFETIME.days,
    )
    invitation.code_hash = hash_code(code)
    invitation.failed_attempt_count = 0
    invitation.expires_at = get_current_time() + INVITATION_LIFETIME
    invitation.mail = enqueue_mail(
        session, recipient=invitation.email, content=content, expires_at=invitation.expires_at
    )
    session.add(invitation)
    session.flush()
    return build_invitation_response(invitation)


def revoke_invitation(session: Session, *, team_id: int, invitation_id: int) -> None:
    begin_team_change(session, team_id=team_id)
    session.delete(get_invitation(session, team_id=team_id, invitation_id=invitation_id))


def accept_invitation(session: Session, *, member: Member, code: str) -> Member:
    rate_limits.count_code_attempt(member.id)
    candidates = select(Invitation).filter_by(email=member.email)
    # The team's lock precedes the others, so the team is looked up before the code is verified.
    if unlocked_match := session.scalar(candidates.filter_by(code_hash=hash_code(code))):
        begin_team_change(session, team_id=unlocked_match.team_id)
    lock_member_without_team(session, member)
    locked_rows = session.scalars(candidates.with_for_update()).all()
    invitation = verify_code(session, locked_rows=locked_rows, code=code)
    member.team_id = invitation.team_id
    member.role = invitation.role
    member.work_team_id = invitation.work_team_id
    remaining_project_ids = list_team_project_ids(
        session, team_id=invitation.team_id, project_ids=invitation.project_ids
    )
    set_projects(session, member, remaining_project_ids)
    session.delete(invitation)
    return member


def delete_stale_invitations(session: Session) -> None:
    cutoff_time = get_current_time() - EXPIRED_INVITATION_RETENTION
    session.execute(delete(Invitation).where(Invitation.expires_at <= cutoff_time))
