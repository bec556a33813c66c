"""Password reset. An unknown address takes the same steps, so timing does not reveal it."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from skydure.auth import rate_limits
from skydure.auth.codes import generate_code, hash_code, verify_code
from skydure.auth.errors import InvalidCodeError
from skydure.auth.models import PasswordReset
from skydure.auth.passwords import hash_password, validate_password
from skydure.auth.refresh_tokens import revoke_all_tokens
from skydure.auth.schemas import PasswordResetConfirmation
from skydure.auth.service import find_member_by_email
from skydure.clock import get_current_time
from skydure.database import run_after_commit
from skydure.live.signals import SignalType, publish_after_commit
from skydure.mail.models import MailState
from skydure.mail.queue import enqueue_mail
from skydure.mail.templates import render_password_reset_mail
from skydure.teams.models import Member

RESET_LIFETIME_MINUTES = 30


def request_password_reset(session: Session, *, email: str) -> None:
    """Replaces any earlier code for email."""
    rate_limits.count_reset_mail(email)
    code = generate_code()
    expires_at = get_current_time() + timedelta(minutes=RESET_LIFETIME_MINUTES)
    values = {"code_hash": hash_code(code), "failed_attempt_count": 0, "expires_at": expires_at}
    session.execute(
        insert(PasswordReset).values(email=email, **values).on_duplicate_key_update(values)
    )
    enqueue_mail(
        session,
        recipient=email,
        content=render_password_reset_mail(code=code, minute_count=RESET_LIFETIME_MINUTES),
        expires_at=expires_at,
        state=MailState.QUEUED if find_member_by_email(session, email) else MailState.FAILED,
    )


def reset_password(session: Session, *, request: PasswordResetConfirmation) -> Member:
    validate_password(request.password, request.email)
    # Hashing is slow, so it comes before the locks.
    password_hash = hash_password(request.password)
    member = session.scalar(select(Member).filter_by(email=request.email).with_for_update())
    resets = session.scalars(select(PasswordReset).filter_by(email=request.email).with_for_update())
    session.delete(verify_code(session, locked_rows=resets.all(), code=request.code))
    if member is None:
        raise InvalidCodeError("code has no account.")
    member.password_hash = password_hash
    revoke_all_tokens(session, member)
    run_after_commit(session, rate_limits.clear_password_attempts, request.email)
    if member.team_id is not None:
        publish_after_commit(session, SignalType.TEAM, team_id=member.team_id)
    return member
