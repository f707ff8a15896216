"""Postal addresses of any country. Formats vary too much to validate, so only the parts that all share are required."""

import re
from typing import Annotated

from phonenumbers import SUPPORTED_REGIONS
from pydantic import AfterValidator

from waxwing.core import limits
from waxwing.core.schemas import ApiModel
from waxwing.core.text import create_text_validator, normalize_typed_text

PHONE_PATTERN = re.compile(r"[0-9+()./\- ]*")


def validate_country(country: str) -> str:
    if country not in SUPPORTED_REGIONS:
        raise ValueError("country is not an ISO 3166-1 alpha-2 code")
    return country


def normalize_typed_code(text: str) -> str:
    return normalize_typed_text(text).upper()


def validate_phone(phone: str) -> str:
    digit_count = sum(character.isdigit() for character in phone)
    if not PHONE_PATTERN.fullmatch(phone) or (phone and digit_count < limits.MIN_ADDRESS_PHONE_DIGITS):
        raise ValueError(f"phone needs at least {limits.MIN_ADDRESS_PHONE_DIGITS} digits and no letters")
    return phone


RequiredLine = Annotated[str, create_text_validator(limits.MAX_ADDRESS_LINE_CHARACTERS)]
OptionalLine = Annotated[str, create_text_validator(limits.MAX_ADDRESS_LINE_CHARACTERS, is_required=False)]
OptionalCode = Annotated[
    str,
    AfterValidator(normalize_typed_code),
    create_text_validator(limits.MAX_ADDRESS_CODE_CHARACTERS, is_required=False),
]


class PostalAddress(ApiModel):
    """An absent part is an empty string."""

    name: Annotated[str, create_text_validator(limits.MAX_TITLE_CHARACTERS)]
    line1: RequiredLine
    line2: OptionalLine
    city: RequiredLine
    region: OptionalLine
    postcode: OptionalCode
    country: Annotated[str, AfterValidator(validate_country)]
    phone: Annotated[OptionalCode, AfterValidator(validate_phone)]
