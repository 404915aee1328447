"""Codes that people type: sign-in, invite, team and club codes."""

import hashlib
import hmac
import re
import secrets
import unicodedata

from pydantic import SecretStr

# 32 symbols, without the look-alikes 0, O, 1 and I.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
# Whitespace, the hyphen, and the dashes that phone keyboards substitute for it.
SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015]")


def generate_code(length: int, alphabet: str = CODE_ALPHABET) -> str:
    return "".join(secrets.choice(alphabet) for _ in range(length))


def normalize_code(code: str) -> str:
    return SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", code)).upper()


def hash_code(code: str, secret_key: SecretStr) -> str:
    """Codes are short, so a hash without the server's secret could be reversed by search."""
    key = secret_key.get_secret_value().encode()
    return hmac.new(key, code.encode(), hashlib.sha256).hexdigest()
