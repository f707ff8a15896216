from pydantic import Field

from waxwing.core.schemas import ApiModel
from waxwing.push.service import PushCategory


class PushTokenInput(ApiModel):
    token: str = Field(pattern=r"^Expo(nent)?PushToken\[[!-~]{1,200}\]$")


class PushPreferences(ApiModel):
    muted_categories: list[PushCategory] = Field(max_length=len(PushCategory))
