import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from waxwing.core.limits import MAX_DAY_YEAR, MAX_TITLE_CHARACTERS, MIN_DAY_YEAR
from waxwing.core.schemas import ApiModel
from waxwing.core.text import create_text_validator
from waxwing.important_days.models import DayRepeat
from waxwing.letters.schemas import Recipient


class ImportantDayInput(ApiModel):
    title: Annotated[str, create_text_validator(MAX_TITLE_CHARACTERS)]
    date: datetime.date = Field(ge=datetime.date(MIN_DAY_YEAR, 1, 1), le=datetime.date(MAX_DAY_YEAR, 12, 31))
    is_lunar: bool
    repeat: DayRepeat
    lead_days: Literal[0, 1, 3, 7]
    # A friend or an intimate account. Responses carry the current name, and null once the caller cannot write to it.
    recipient: Recipient | None


class ImportantDayDetail(ImportantDayInput):
    id: UUID
