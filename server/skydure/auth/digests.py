import hmac

from skydure.settings import get_settings


def compute_keyed_digest(purpose: str, value: str) -> str:
    """Returns an HMAC in hexadecimal. purpose keeps the digests of different uses distinct."""
    key = get_settings().signing_secret.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()
