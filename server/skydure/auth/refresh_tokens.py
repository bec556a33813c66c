"""Rotating refresh tokens of the form `<chain id>.<secret>`. Only their hashes are stored."""

import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from skydure.auth.digests import compute_keyed_digest
from skydure.auth.errors import InvalidRefreshTokenError
from skydure.auth.models import RefreshTokenChain
from skydure.clock import get_current_time
from skydure.columns import generate_id
from skydure.schemas import parse_id
from skydure.teams.models import Member

# Counted from the last use.
REFRESH_TOKEN_LIFETIME = timedelta(days=90)


def hash_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()


def create_refresh_token(session: Session, member: Member) -> str:
    chain_id = generate_id()
    refresh_token = f"{chain_id}.{secrets.token_hex(32)}"
    session.add(
        RefreshTokenChain(
            id=chain_id,
            member_id=member.id,
            token_version=member.token_version,
            unused_token_hash=hash_token(refresh_token),
            expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME,
        )
    )
    return refresh_token


def lock_chain(session: Session, refresh_token: str) -> RefreshTokenChain | None:
    chain_id = parse_id(refresh_token.partition(".")[0])
    chain = session.get(RefreshTokenChain, chain_id, with_for_update=True)
    if chain and hash_token(refresh_token) in (chain.used_token_hash, chain.unused_token_hash):
        return chain
    return None


def rotate_refresh_token(session: Session, refresh_token: str) -> tuple[Member, str]:
    """Returns the token's member and successor.

    The successor is derived from the token, so retries after lost responses and concurrent
    requests all receive the same one, in whatever order they arrive.
    """
    chain = lock_chain(session, refresh_token)
    if chain is None or chain.expires_at <= get_current_time():
        raise InvalidRefreshTokenError("refreshToken is unknown, superseded or expired.")
    member = session.get_one(Member, chain.member_id)
    # Covers a sign-in that verified the old password while a reset was revoking the chains.
    if member.token_version != chain.token_version:
        raise InvalidRefreshTokenError("refreshToken was revoked.")
    successor = f"{chain.id}.{compute_keyed_digest('refresh-token', refresh_token)}"
    chain.used_token_hash = hash_token(refresh_token)
    chain.unused_token_hash = hash_token(successor)
    chain.expires_at = get_current_time() + REFRESH_TOKEN_LIFETIME
    return member, successor


def revoke_refresh_token(session: Session, *, refresh_token: str) -> None:
    if chain := lock_chain(session, refresh_token):
        session.delete(chain)


def revoke_all_tokens(session: Session, member: Member) -> None:
    """Invalidates the member's access tokens too. The caller holds the member's lock."""
    member.token_version += 1
    session.execute(delete(RefreshTokenChain).filter_by(member_id=member.id))
