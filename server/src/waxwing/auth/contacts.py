from dataclasses import dataclass
from enum import StrEnum

import phonenumbers
from email_validator import EmailNotValidError, validate_email

from waxwing.auth.errors import InvalidEmailError, InvalidPhoneError
from waxwing.core.text import normalize_typed_text


class ContactKind(StrEnum):
    PHONE = "phone"
    EMAIL = "email"


@dataclass(frozen=True)
class Contact:
    kind: ContactKind
    value: str


def parse_contact(kind: ContactKind, typed_value: str, region: str | None) -> Contact:
    """Return the canonical form of typed_value. region is the ISO country of a phone number without a prefix."""
    text = normalize_typed_text(typed_value).strip()
    return Contact(kind, normalize_phone(text, region) if kind is ContactKind.PHONE else normalize_email(text))


def normalize_phone(text: str, region: str | None) -> str:
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException:
        raise InvalidPhoneError(f"phone number cannot be parsed for region={region}") from None
    if not phonenumbers.is_valid_number(number):
        raise InvalidPhoneError(f"phone number is not valid for country_code={number.country_code}")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_email(text: str) -> str:
    try:
        return validate_email(text, check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        raise InvalidEmailError("e-mail address has invalid syntax") from None
