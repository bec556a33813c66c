"""The password policy and password hashing."""

import re
from functools import cache

from passlib.context import CryptContext

from skydure.auth.errors import WeakPasswordError
from skydure.auth.settings import get_auth_settings

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128


def list_policy_violations(password: str, email: str) -> list[str]:
    is_met_by_rule = {
        "length": MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH,
        "letter": any(character.isalpha() for character in password),
        "digit": re.search("[0-9]", password) is not None,
        "notEmail": password.strip().lower() != email.strip().lower(),
    }
    return [rule for rule, is_met in is_met_by_rule.items() if not is_met]


def validate_password(password: str, email: str) -> None:
    if violations := list_policy_violations(password, email):
        raise WeakPasswordError(f"password violates the rules: {', '.join(violations)}.")


@cache
def get_crypt_context() -> CryptContext:
    # Plain bcrypt accepts 72 bytes, which is only 24 Hangul syllables.
    rounds = get_auth_settings().password_hash_rounds
    return CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)


def hash_password(password: str) -> str:
    return str(get_crypt_context().hash(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes as long without a password_hash, so that timing does not reveal an account."""
    if password_hash is None:
        hash_password(password)
        return False
    return bool(get_crypt_context().verify(password, password_hash))
