"""Names each limited action, with the setting and the subject that it is counted by."""

import ipaddress

from fastapi import Request

from skydure.auth.rate_limiter import get_rate_limiter
from skydure.auth.settings import get_auth_settings

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_network(request: Request) -> str:
    """Groups IPv6 addresses by prefix, because one subscriber can use every address in it."""
    host = request.client.host if request.client else ""
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    network = ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def count_sign_in_from_ip(request: Request) -> None:
    limit = get_auth_settings().rate_limit_sign_in_per_ip
    get_rate_limiter().count_attempt(limit, scope="sign-in", subject=get_client_network(request))


def count_sign_up_from_ip(request: Request) -> None:
    limit = get_auth_settings().rate_limit_sign_up_per_ip
    get_rate_limiter().count_attempt(limit, scope="sign-up", subject=get_client_network(request))


def count_reset_from_ip(request: Request) -> None:
    limit = get_auth_settings().rate_limit_reset_per_ip
    get_rate_limiter().count_attempt(limit, scope="reset", subject=get_client_network(request))


def count_password_attempt(email: str) -> None:
    limit = get_auth_settings().rate_limit_password_attempts_per_email
    get_rate_limiter().count_attempt(limit, scope="password", subject=email)


def clear_password_attempts(email: str) -> None:
    limit = get_auth_settings().rate_limit_password_attempts_per_email
    get_rate_limiter().clear_attempts(limit, scope="password", subject=email)


def count_reset_mail(email: str) -> None:
    limit = get_auth_settings().rate_limit_reset_mails_per_email
    get_rate_limiter().count_attempt(limit, scope="reset-mail", subject=email)


def count_invitation_mail(admin_id: int, email: str) -> None:
    settings = get_auth_settings()
    get_rate_limiter().count_attempt(
        settings.rate_limit_invitations_per_recipient,
        scope="invitation-recipient",
        subject=f"{admin_id}:{email}",
    )
    get_rate_limiter().count_attempt(
        settings.rate_limit_invitations_per_admin, scope="invitation", subject=str(admin_id)
    )


def count_code_attempt(member_id: int) -> None:
    limit = get_auth_settings().rate_limit_code_attempts_per_member
    get_rate_limiter().count_attempt(limit, scope="invitation-code", subject=str(member_id))
