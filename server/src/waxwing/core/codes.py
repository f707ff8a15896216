"""Short codes that people read aloud and type."""

import secrets
import unicodedata

# Omits the look-alikes 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def normalize_code(typed_code: str) -> str:
    """Return typed_code in upper case and half width, without spaces or punctuation."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", typed_code))).upper()
