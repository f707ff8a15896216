from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.moderation.models import ActionKind, ModerationAction, ReportTargetType


def record_action(
    session: AsyncSession,
    moderator_id: UUID,
    kind: ActionKind,
    target: tuple[ReportTargetType, UUID],
    now: datetime,
) -> None:
    target_type, target_id = target
    session.add(
        ModerationAction(
            moderator_id=moderator_id, kind=kind, target_type=target_type, target_id=target_id, created_at=now
        )
    )
