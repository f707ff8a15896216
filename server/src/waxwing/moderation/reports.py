from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import ApiError
from waxwing.core.limits import AUTO_HIDE_REPORTER_COUNT
from waxwing.core.rate_limits import RateLimit
from waxwing.core.visibility import Visibility
from waxwing.moderation.models import ModerationCase, Report, ReportState, ReportTargetType
from waxwing.moderation.notices import notify_moderators
from waxwing.moderation.reported_content import ReportedContent
from waxwing.moderation.schemas import ReportInput
from waxwing.moderation.targets import load_reported_content, set_target_visibility

REPORTS_PER_USER = RateLimit("reports", max_requests=30, window=timedelta(hours=1))


class OwnTargetError(ApiError):
    status_code = 422
    code = "own_report_target"


def is_auto_hidden(case: ModerationCase) -> bool:
    return (
        case.state is ReportState.OPEN
        and case.target_type is not ReportTargetType.USER
        and case.reporter_count >= AUTO_HIDE_REPORTER_COUNT
    )


async def create_report(session: AsyncSession, reporter_id: UUID, report: ReportInput, now: datetime) -> None:
    """Record a report about something that reporter_id can see. A second report of the same target changes nothing."""
    content = await load_reported_content(session, reporter_id, report.target_type, report.target_id)
    if content.author_id == reporter_id:
        raise OwnTargetError(f"target_id={report.target_id} belongs to the caller")
    case = await lock_target_case(session, report, content, now)
    # The target can have been removed since it was loaded. A reported user is never removed.
    is_removed = case.state is ReportState.ACTIONED and case.target_type is not ReportTargetType.USER
    earlier_report = await session.get(Report, (case.id, reporter_id))
    if is_removed or earlier_report:
        return

    session.add(
        Report(case_id=case.id, reporter_id=reporter_id, reason=report.reason, details=report.details, created_at=now)
    )
    case.reporter_count = case.reporter_count + 1 if case.state is ReportState.OPEN else 1
    case.state = ReportState.OPEN
    case.reported_text = content.text
    case.updated_at = now
    if is_auto_hidden(case):
        await set_target_visibility(session, case, Visibility.UNDER_REVIEW)
    await notify_moderators(session)


async def lock_target_case(
    session: AsyncSession, report: ReportInput, content: ReportedContent, now: datetime
) -> ModerationCase:
    """Return the case of the report's target, creating it if needed. The lock serialises concurrent reports."""
    target_key = {"target_type": report.target_type, "target_id": report.target_id}
    await session.execute(
        insert(ModerationCase)
        .values(
            **target_key,
            author_id=content.author_id,
            is_author_anonymous=content.is_author_anonymous,
            reported_text=content.text,
            state=ReportState.OPEN,
            reporter_count=0,
            updated_at=now,
        )
        .on_conflict_do_nothing()
    )
    return (await session.scalars(select(ModerationCase).filter_by(**target_key).with_for_update())).one()
