import hashlib

from django.utils.crypto import salted_hmac


def hash_code(phone_e164: str, code: str) -> str:
    """Keyed with SECRET_KEY, because an unkeyed hash of six digits can be brute-forced."""
    return salted_hmac("sign-in-code", f"{phone_e164}:{code}", algorithm="sha256").hexdigest()


def hash_rate_limit_key(key: str) -> str:
    return salted_hmac("rate-limit", key, algorithm="sha256").hexdigest()


def hash_token(token: str) -> str:
    """Unkeyed, so that rotating SECRET_KEY revokes no session. A token has 256 random bits."""
    return hashlib.sha256(token.encode()).hexdigest()
