from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from skydure.auth import rate_limits
from skydure.auth.errors import EmailTakenError, InvalidCredentialsError
from skydure.auth.passwords import hash_password, validate_password, verify_password
from skydure.auth.schemas import LoginRequest, SignupRequest
from skydure.teams.models import Member


def find_member_by_email(session: Session, email: str) -> Member | None:
    return session.scalar(select(Member).filter_by(email=email))


def create_account(session: Session, *, request: SignupRequest) -> Member:
    validate_password(request.password, request.email)
    member = Member(
        email=request.email,
        display_name=request.display_name,
        password_hash=hash_password(request.password),
    )
    session.add(member)
    try:
        session.flush()
    except IntegrityError as error:
        raise EmailTakenError("An account with this email exists.") from error
    return member


def verify_credentials(session: Session, *, request: LoginRequest) -> Member:
    """Accepts a deactivated member, who can still leave the team or delete the account."""
    rate_limits.count_password_attempt(request.email)
    member = find_member_by_email(session, request.email)
    is_verified = verify_password(request.password, member.password_hash if member else None)
    if member is None or not is_verified:
        raise InvalidCredentialsError("email or password is incorrect.")
    rate_limits.clear_password_attempts(request.email)
    return member
