from datetime import datetime
from uuid import UUID

from waxwing.core.schemas import ApiModel
from waxwing.letters.models import LetterState


class SendInput(ApiModel):
    revision: int


class SendResult(ApiModel):
    id: UUID
    state: LetterState
    send_at: datetime
