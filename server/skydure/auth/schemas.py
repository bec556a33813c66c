import unicodedata
from functools import partial
from typing import Annotated

from pydantic import AfterValidator, EmailStr, StringConstraints

from skydure.auth.passwords import MAX_PASSWORD_LENGTH
from skydure.mail.models import MAX_EMAIL_LENGTH
from skydure.schemas import Id, Name, Schema
from skydure.teams.models import Role

MAX_TOKEN_LENGTH = 512
MAX_CODE_LENGTH = 32

Email = Annotated[
    EmailStr, StringConstraints(max_length=MAX_EMAIL_LENGTH), AfterValidator(str.lower)
]
# Keyboards differ in whether they send Hangul composed or decomposed.
Password = Annotated[
    str,
    StringConstraints(max_length=MAX_PASSWORD_LENGTH),
    AfterValidator(partial(unicodedata.normalize, "NFC")),
]
Code = Annotated[str, StringConstraints(max_length=MAX_CODE_LENGTH)]


class LoginRequest(Schema):
    email: Email
    password: Password


class SignupRequest(LoginRequest):
    display_name: Name


class PasswordResetRequest(Schema):
    email: Email


class PasswordResetConfirmation(LoginRequest):
    code: Code


class AccountDeletionRequest(Schema):
    password: Password


class RefreshTokenRequest(Schema):
    refresh_token: Annotated[str, StringConstraints(max_length=MAX_TOKEN_LENGTH)]


class ProfileResponse(Schema):
    uid: Id
    email: str
    display_name: str
    team_id: Id | None
    team_name: str | None
    role: Role | None
    work_team_id: Id | None
    active: bool


class SessionResponse(Schema):
    access_token: str
    refresh_token: str
    member: ProfileResponse
