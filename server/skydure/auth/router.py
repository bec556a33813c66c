from fastapi import APIRouter

from skydure.auth import refresh_tokens, service, sessions
from skydure.auth.permissions import CurrentAccount
from skydure.auth.schemas import (
    LoginRequest,
    ProfileResponse,
    RefreshTokenRequest,
    SessionResponse,
    SignupRequest,
)
from skydure.dependencies import RequestSession

router = APIRouter(tags=["auth"])


@router.post("/auth/signup", status_code=201)
def sign_up(session: RequestSession, request: SignupRequest) -> SessionResponse:
    return sessions.start_session(session, service.create_account(session, request=request))


@router.post("/auth/login")
def sign_in(session: RequestSession, request: LoginRequest) -> SessionResponse:
    return sessions.start_session(session, service.verify_credentials(session, request=request))


@router.post("/auth/refresh")
def refresh_session(session: RequestSession, request: RefreshTokenRequest) -> SessionResponse:
    return sessions.refresh_session(session, refresh_token=request.refresh_token)


@router.post("/auth/logout", status_code=204)
def sign_out(session: RequestSession, request: RefreshTokenRequest) -> None:
    refresh_tokens.revoke_refresh_token(session, refresh_token=request.refresh_token)


@router.get("/me")
def get_profile(session: RequestSession, member: CurrentAccount) -> ProfileResponse:
    return sessions.build_profile(session, member)
