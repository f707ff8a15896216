from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings

from waxwing.core.fonts import validate_font_directory


class DatabaseSettings(BaseSettings):
    database_url: str
    database_pool_size: int = 10


class Settings(DatabaseSettings):
    """Application settings, read from the environment. Each production adapter has a settings class of its own."""

    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    support_email: str
    currency: str = Field(pattern=r"^[A-Z]{3}$")
    print_fee_cents: int = Field(gt=0)
    media_quota_bytes: int = Field(default=5_000_000_000, gt=0)
    font_directory: Annotated[Path, AfterValidator(validate_font_directory)]
    # App stores differ on whether users may send each other money for content.
    are_rewards_enabled: bool = True
    # Comma-separated words and phrases that public text may not contain.
    blocked_words: str = ""
    crisis_help_url: str = Field(default="https://findahelpline.com", pattern=r"^https://")
