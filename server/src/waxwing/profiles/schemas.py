from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from waxwing.core.limits import AVATAR_COLOR_COUNT, MAX_NICKNAME_CHARACTERS
from waxwing.core.schemas import ApiModel
from waxwing.core.text import Language, create_text_validator
from waxwing.users.models import Role
from waxwing.users.schemas import UserSummary

TIME_ZONES = available_timezones()


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError("time_zone is not an IANA time zone name")
    return time_zone


class Profile(UserSummary):
    """What a user may know about themselves."""

    public_id: str
    phone: str | None
    email: str | None
    role: Role
    language: Language
    time_zone: str
    is_onboarded: bool
    is_suspended: bool


class ProfileInput(ApiModel):
    nickname: Annotated[str, create_text_validator(MAX_NICKNAME_CHARACTERS)]
    avatar_media_key: UUID | None
    avatar_color_index: int = Field(ge=0, lt=AVATAR_COLOR_COUNT)


class LocaleInput(ApiModel):
    language: Language
    time_zone: Annotated[str, AfterValidator(validate_time_zone)]


class ProfileStatistics(ApiModel):
    written_count: int
    received_count: int
    friend_count: int


class ServerConfig(ApiModel):
    currency: str
    print_fee_cents: int
    support_email: str
    public_url: str
    crisis_help_url: str
    are_rewards_enabled: bool
