from fastapi import APIRouter, Depends

from skydure.auth import (
    account_deletion,
    password_reset,
    rate_limits,
    refresh_tokens,
    service,
    sessions,
)
from skydure.auth.hashing_slots import HASHING_SLOT, create_hashing_slots
from skydure.auth.permissions import CurrentAccount
from skydure.auth.schemas import (
    AccountDeletionRequest,
    LoginRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    ProfileResponse,
    RefreshTokenRequest,
    SessionResponse,
    SignupRequest,
)
from skydure.dependencies import RequestSession

router = APIRouter(tags=["auth"], lifespan=create_hashing_slots)


@router.post(
    "/auth/signup",
    status_code=201,
    dependencies=[Depends(rate_limits.count_sign_up_from_ip), HASHING_SLOT],
)
def sign_up(session: RequestSession, request: SignupRequest) -> SessionResponse:
    return sessions.start_session(session, service.create_account(session, request=request))


@router.post("/auth/login", dependencies=[Depends(rate_limits.count_sign_in_from_ip), HASHING_SLOT])
def sign_in(session: RequestSession, request: LoginRequest) -> SessionResponse:
    return sessions.start_session(session, service.verify_credentials(session, request=request))


@router.post("/auth/refresh")
def refresh_session(session: RequestSession, request: RefreshTokenRequest) -> SessionResponse:
    return sessions.refresh_session(session, refresh_token=request.refresh_token)


@router.post("/auth/logout", status_code=204)
def sign_out(session: RequestSession, request: RefreshTokenRequest) -> None:
    refresh_tokens.revoke_refresh_token(session, refresh_token=request.refresh_token)


@router.post(
    "/auth/password-reset", status_code=204, dependencies=[Depends(rate_limits.count_reset_from_ip)]
)
def request_password_reset(session: RequestSession, request: PasswordResetRequest) -> None:
    password_reset.request_password_reset(session, email=request.email)


@router.post(
    "/auth/password-reset/confirm",
    dependencies=[Depends(rate_limits.count_reset_from_ip), HASHING_SLOT],
)
def confirm_password_reset(
    session: RequestSession, request: PasswordResetConfirmation
) -> SessionResponse:
    return sessions.start_session(session, password_reset.reset_password(session, request=request))


@router.get("/me")
def get_profile(session: RequestSession, member: CurrentAccount) -> ProfileResponse:
    return sessions.build_profile(session, member)


@router.post("/me/delete", status_code=204, dependencies=[HASHING_SLOT])
def delete_account(
    session: RequestSession, member: CurrentAccount, request: AccountDeletionRequest
) -> None:
    account_deletion.delete_account(session, member=member, password=request.password)
