"""Plain-text mails in Korean and English together, since a recipient's language is unknown."""

from dataclasses import dataclass

KOREAN_ROLE_NAMES = {"admin": "관리자", "operator": "방제사", "collaborator": "협력업체"}

INVITATION_BODY = """\
{inviter_name}님이 하늘두레의 '{team_name}'에 초대했습니다. (역할: {korean_role})
{inviter_name} invited you to "{team_name}" on SkyDure. (Role: {role})

{code}

하늘두레 앱에서 이 이메일 주소({email})로 가입하거나 로그인한 뒤 위 초대 코드를 입력해 주세요.
코드는 {day_count}일 동안 한 번만 쓸 수 있습니다. 모르는 초대라면 이 메일을 무시하셔도 됩니다.

In the SkyDure app, sign up or sign in with this address ({email}) and enter the code above.
It works once, within {day_count} days. If you did not expect this invitation, ignore it.
"""

PASSWORD_RESET_BODY = """\
하늘두레 비밀번호 재설정 코드입니다.
This is your SkyDure password reset code.

{code}

앱에 위 코드와 새 비밀번호를 입력해 주세요. 코드는 {minute_count}분 동안 한 번만 쓸 수 있습니다.
요청하신 적이 없다면 이 메일을 무시해 주세요. 비밀번호는 바뀌지 않습니다.

Enter the code above and a new password in the app. It works once, within {minute_count} minutes.
If you did not ask for it, ignore this mail. Your password stays the same.
"""


@dataclass(frozen=True)
class MailContent:
    subject: str
    body: str


def render_invitation_mail(
    *, code: str, email: str, role: str, team_name: str, inviter_name: str, day_count: int
) -> MailContent:
    body = INVITATION_BODY.format(
        code=code,
        email=email,
        role=role,
        korean_role=KOREAN_ROLE_NAMES[role],
        team_name=team_name,
        inviter_name=inviter_name,
        day_count=day_count,
    )
    # A header cannot contain the Unicode line separators that a name may.
    subject = f"[하늘두레] {' '.join(team_name.split())} 초대 코드 / SkyDure invitation code"
    return MailContent(subject, body)


def render_password_reset_mail(*, code: str, minute_count: int) -> MailContent:
    return MailContent(
        "[하늘두레] 비밀번호 재설정 코드 / SkyDure password reset code",
        PASSWORD_RESET_BODY.format(code=code, minute_count=minute_count),
    )
