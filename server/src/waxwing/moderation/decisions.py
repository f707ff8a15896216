"""What a moderator does with a case. Locks are taken in the order case, target, user."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import InvalidRequestError, NotFoundError
from waxwing.core.visibility import Visibility
from waxwing.gallery.publishing import withdraw_letter_post
from waxwing.moderation.audit_log import record_action
from waxwing.moderation.cases import is_reviewable_by
from waxwing.moderation.models import ActionKind, ModerationCase, Report, ReportReason, ReportState, ReportTargetType
from waxwing.moderation.notices import notify_moderators, notify_removal, notify_suspension_change
from waxwing.moderation.targets import set_target_visibility
from waxwing.users.models import User


async def remove_target(session: AsyncSession, moderator_id: UUID, case_id: UUID, now: datetime) -> None:
    case = await lock_case(session, moderator_id, case_id)
    if case.target_type is ReportTargetType.USER:
        raise InvalidRequestError(f"case_id={case_id} is about a user, who can be suspended but not removed")
    # The writer of a private letter is not told, since only its recipient can have reported it.
    if case.author_id and case.state is not ReportState.ACTIONED and case.target_type is not ReportTargetType.LETTER:
        notify_removal(session, case.author_id, now)
    await close_case(session, case, ReportState.ACTIONED, now)
    await record_decision(session, moderator_id, ActionKind.REMOVE, case, now)


async def restore_target(session: AsyncSession, moderator_id: UUID, case_id: UUID, now: datetime) -> None:
    case = await lock_case(session, moderator_id, case_id)
    await close_case(session, case, ReportState.DISMISSED, now)
    await record_decision(session, moderator_id, ActionKind.RESTORE, case, now)


async def suspend_author(
    session: AsyncSession, moderator_id: UUID, case_id: UUID, reason: ReportReason, now: datetime
) -> None:
    """Remove the target of a case and suspend its author."""
    case = await lock_case(session, moderator_id, case_id)
    if case.author_id is None:
        raise InvalidRequestError(f"case_id={case_id} has no author to suspend")
    await close_case(session, case, ReportState.ACTIONED, now)
    case.suspension_reason = reason
    await update_suspension(session, case.author_id, now)
    await record_decision(session, moderator_id, ActionKind.SUSPEND, case, now)


async def lift_suspension(session: AsyncSession, moderator_id: UUID, case_id: UUID, now: datetime) -> None:
    case = await lock_case(session, moderator_id, case_id)
    case.suspension_reason = None
    if case.author_id:
        await update_suspension(session, case.author_id, now)
    await record_decision(session, moderator_id, ActionKind.LIFT_SUSPENSION, case, now)


async def get_suspension_reason(session: AsyncSession, user_id: UUID) -> ReportReason | None:
    return await session.scalar(
        select(ModerationCase.suspension_reason)
        .where(ModerationCase.author_id == user_id, ModerationCase.suspension_reason.is_not(None))
        .order_by(ModerationCase.updated_at.desc())
        .limit(1)
    )


async def update_suspension(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Keep user_id suspended while any of their cases has a suspension."""
    user = await session.get_one(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    should_be_suspended = await get_suspension_reason(session, user_id) is not None
    if should_be_suspended != user.is_suspended:
        user.suspended_at = now if should_be_suspended else None
        await notify_suspension_change(session, user, now)


async def lock_case(session: AsyncSession, moderator_id: UUID, case_id: UUID) -> ModerationCase:
    statement = select(ModerationCase).where(ModerationCase.id == case_id, is_reviewable_by(moderator_id))
    case: ModerationCase | None = await session.scalar(statement.with_for_update())
    if case is None:
        raise NotFoundError(f"case_id={case_id} is not visible to the caller")
    return case


async def close_case(session: AsyncSession, case: ModerationCase, state: ReportState, now: datetime) -> None:
    is_removal = state is ReportState.ACTIONED
    # Only a letter that a moderator removed is put back. Its recipient may have deleted it after reporting it.
    if is_removal or case.target_type is not ReportTargetType.LETTER or case.state is ReportState.ACTIONED:
        await set_target_visibility(session, case, Visibility.REMOVED if is_removal else Visibility.VISIBLE)
    if is_removal and case.target_type is ReportTargetType.LETTER:
        await withdraw_letter_post(session, case.target_id, now)
    await session.execute(update(Report).filter_by(case_id=case.id, state=case.state).values(state=state))
    case.state = state


async def record_decision(
    session: AsyncSession, moderator_id: UUID, kind: ActionKind, case: ModerationCase, now: datetime
) -> None:
    case.updated_at = now
    record_action(session, moderator_id, kind, (case.target_type, case.target_id), now)
    await notify_moderators(session)
