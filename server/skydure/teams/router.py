from fastapi import APIRouter

from skydure.auth.permissions import AdminCaller, CurrentAccount, TeamCaller
from skydure.auth.schemas import SessionResponse
from skydure.auth.sessions import start_session
from skydure.dependencies import RequestSession
from skydure.schemas import Id
from skydure.teams import invitations, members, service, work_team_changes
from skydure.teams.schemas import (
    AccessRequest,
    DeactivationRequest,
    DirectoryResponse,
    InvitationAcceptance,
    InvitationRequest,
    InvitationResponse,
    MemberResponse,
    OpenParcelsResponse,
    TeamRequest,
    WorkTeamRequest,
    WorkTeamResponse,
)

router = APIRouter(tags=["teams"])


@router.post("/teams", status_code=201)
def create_team(
    session: RequestSession, member: CurrentAccount, request: TeamRequest
) -> SessionResponse:
    return start_session(session, service.create_team(session, member=member, name=request.name))


@router.post("/me/leave")
def leave_team(session: RequestSession, member: CurrentAccount) -> SessionResponse:
    return start_session(session, service.leave_team(session, member=member))


@router.get("/directory")
def get_directory(session: RequestSession, caller: TeamCaller) -> DirectoryResponse:
    return service.build_directory(session, team_id=caller.team_id)


@router.get("/members")
def list_members(session: RequestSession, caller: AdminCaller) -> list[MemberResponse]:
    team_members = members.list_members(session, team_id=caller.team_id)
    return members.build_member_responses(session, team_members)


@router.put("/members/{member_id}")
def update_member(
    session: RequestSession, caller: AdminCaller, member_id: Id, request: AccessRequest
) -> MemberResponse:
    member = members.update_member(
        session, team_id=caller.team_id, member_id=member_id, access=request
    )
    return members.build_member_responses(session, [member])[0]


@router.get("/members/{member_id}/open-parcels")
def get_open_parcels(
    session: RequestSession, caller: AdminCaller, member_id: Id
) -> OpenParcelsResponse:
    return members.summarize_open_parcels(session, team_id=caller.team_id, member_id=member_id)


@router.post("/members/{member_id}/deactivate")
def deactivate_member(
    session: RequestSession, caller: AdminCaller, member_id: Id, request: DeactivationRequest
) -> MemberResponse:
    member = members.deactivate_member(
        session, team_id=caller.team_id, member_id=member_id, reassignment=request.reassignment
    )
    return members.build_member_responses(session, [member])[0]


@router.post("/members/{member_id}/reactivate")
def reactivate_member(
    session: RequestSession, caller: AdminCaller, member_id: Id
) -> MemberResponse:
    member = members.reactivate_member(session, team_id=caller.team_id, member_id=member_id)
    return members.build_member_responses(session, [member])[0]


@router.post("/work-teams", status_code=201)
def create_work_team(
    session: RequestSession, caller: AdminCaller, request: WorkTeamRequest
) -> WorkTeamResponse:
    work_team = work_team_changes.create_work_team(session, team_id=caller.team_id, request=request)
    return WorkTeamResponse.model_validate(work_team)


@router.put("/work-teams/{work_team_id}")
def update_work_team(
    session: RequestSession, caller: AdminCaller, work_team_id: Id, request: WorkTeamRequest
) -> WorkTeamResponse:
    work_team = work_team_changes.update_work_team(
        session, team_id=caller.team_id, work_team_id=work_team_id, request=request
    )
    return WorkTeamResponse.model_validate(work_team)


@router.delete("/work-teams/{work_team_id}", status_code=204)
def delete_work_team(session: RequestSession, caller: AdminCaller, work_team_id: Id) -> None:
    work_team_changes.delete_work_team(session, team_id=caller.team_id, work_team_id=work_team_id)


@router.get("/invitations")
def list_invitations(session: RequestSession, caller: AdminCaller) -> list[InvitationResponse]:
    return invitations.list_invitations(session, team_id=caller.team_id)


@router.post("/invitations", status_code=201)
def create_invitation(
    session: RequestSession, caller: AdminCaller, request: InvitationRequest
) -> InvitationResponse:
    return invitations.create_invitation(session, caller=caller, request=request)


@router.post("/invitations/accept")
def accept_invitation(
    session: RequestSession, member: CurrentAccount, request: InvitationAcceptance
) -> SessionResponse:
    return start_session(
        session, invitations.accept_invitation(session, member=member, code=request.code)
    )


@router.post("/invitations/{invitation_id}/resend")
def resend_invitation(
    session: RequestSession, caller: AdminCaller, invitation_id: Id
) -> InvitationResponse:
    return invitations.resend_invitation(session, caller=caller, invitation_id=invitation_id)


@router.delete("/invitations/{invitation_id}", status_code=204)
def revoke_invitation(session: RequestSession, caller: AdminCaller, invitation_id: Id) -> None:
    invitations.revoke_invitation(session, team_id=caller.team_id, invitation_id=invitation_id)
