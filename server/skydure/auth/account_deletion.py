from sqlalchemy import delete
from sqlalchemy.orm import Session

from skydure.auth import rate_limits
from skydure.auth.errors import WrongPasswordError
from skydure.auth.models import PasswordReset
from skydure.auth.passwords import verify_password
from skydure.auth.refresh_tokens import revoke_all_tokens
from skydure.clock import get_current_time
from skydure.mail.models import OutgoingMail
from skydure.teams.models import Invitation, Member
from skydure.teams.service import leave_team


def delete_account(session: Session, *, member: Member, password: str) -> None:
    """Erases the personal data and keeps the row, which status events and projects refer to."""
    email = member.email or ""
    rate_limits.count_password_attempt(email)
    if not verify_password(password, member.password_hash):
        raise WrongPasswordError("password is incorrect.")
    leave_team(session, member=member)
    revoke_all_tokens(session, member)
    member.email = None
    member.display_name = ""
    member.password_hash = None
    member.deleted_at = get_current_time()
    session.execute(delete(PasswordReset).filter_by(email=email))
    session.execute(delete(Invitation).filter_by(email=email))
    session.execute(delete(OutgoingMail).filter_by(recipient=email))
