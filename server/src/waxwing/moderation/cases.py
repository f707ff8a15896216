"""What a moderator sees of cases."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import NotFoundError
from waxwing.core.pagination import Page, PageRequest, fetch_page
from waxwing.gallery.models import GalleryPost
from waxwing.gallery.posts import load_post_body
from waxwing.letters.content import load_body
from waxwing.letters.models import Letter, LetterElement
from waxwing.letters.schemas import LetterBody
from waxwing.moderation.models import ModerationCase, Report, ReportState, ReportTargetType
from waxwing.moderation.reports import is_auto_hidden
from waxwing.moderation.schemas import CaseFilter, CaseSummary, ReasonCount
from waxwing.users.models import User

MAX_DETAILS_PER_REASON = 3

FILTER_CONDITIONS: dict[CaseFilter, ColumnElement[bool]] = {
    CaseFilter.OPEN: ModerationCase.state == ReportState.OPEN,
    CaseFilter.DECIDED: ModerationCase.state != ReportState.OPEN,
    CaseFilter.SUSPENDED: ModerationCase.suspension_reason.is_not(None),
}
# A dismissal ends a moderator's access to the letter.
IS_BODY_REVIEWABLE = ModerationCase.state != ReportState.DISMISSED


def is_reviewable_by(moderator_id: UUID) -> ColumnElement[bool]:
    """Return the SQL condition that a case is not about moderator_id, who may neither see nor decide such a case."""
    return ModerationCase.author_id.is_distinct_from(moderator_id)


async def list_cases(
    session: AsyncSession, moderator_id: UUID, case_filter: CaseFilter, page: PageRequest
) -> Page[CaseSummary]:
    """Return open cases with the most reporters first, and other cases with the latest change first."""
    statement = (
        select(ModerationCase, User)
        .outerjoin(User, and_(User.id == ModerationCase.author_id, ~ModerationCase.is_author_anonymous))
        .where(FILTER_CONDITIONS[case_filter], is_reviewable_by(moderator_id))
    )
    priority_columns = [ModerationCase.reporter_count] if case_filter is CaseFilter.OPEN else []
    sort_columns = (*priority_columns, ModerationCase.updated_at, ModerationCase.id)
    rows, next_cursor = await fetch_page(session, statement, sort_columns, page)
    reasons = await count_reasons(session, [row.ModerationCase.id for row in rows])
    items = [summarize_case(row.ModerationCase, row.User, reasons[row.ModerationCase.id]) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


def summarize_case(case: ModerationCase, named_author: User | None, reasons: list[ReasonCount]) -> CaseSummary:
    return CaseSummary.model_validate(
        {
            "id": case.id,
            "target_type": case.target_type,
            "author": named_author,
            "can_suspend": case.author_id is not None and case.suspension_reason is None,
            "reported_text": case.reported_text,
            "state": case.state,
            "is_auto_hidden": is_auto_hidden(case),
            "reporter_count": case.reporter_count,
            "reasons": reasons,
            "suspension_reason": case.suspension_reason,
            "updated_at": case.updated_at,
        }
    )


async def count_reasons(session: AsyncSession, case_ids: list[UUID]) -> defaultdict[UUID, list[ReasonCount]]:
    """Return the reasons of each case, commonest first. A reopened case omits the reports that were decided."""
    details = func.array_agg(aggregate_order_by(Report.details, Report.created_at.desc())).filter(Report.details != "")
    rows = await session.execute(
        select(Report.case_id, Report.reason, func.count(), details)
        .join(ModerationCase)
        .where(Report.case_id.in_(case_ids), Report.state == ModerationCase.state)
        .group_by(Report.case_id, Report.reason)
        .order_by(func.count().desc(), Report.reason)
    )
    reasons: defaultdict[UUID, list[ReasonCount]] = defaultdict(list)
    for case_id, reason, report_count, texts in rows:
        latest_details = (texts or [])[:MAX_DETAILS_PER_REASON]
        reasons[case_id].append(ReasonCount(reason=reason, report_count=report_count, details=latest_details))
    return reasons


async def load_case_body(session: AsyncSession, case_id: UUID) -> LetterBody:
    """Return the whole of a reported post or letter."""
    case = await session.scalar(select(ModerationCase).where(ModerationCase.id == case_id, IS_BODY_REVIEWABLE))
    if case and case.target_type is ReportTargetType.POST and (post := await session.get(GalleryPost, case.target_id)):
        return await load_post_body(session, post)
    if case and case.target_type is ReportTargetType.LETTER and (letter := await session.get(Letter, case.target_id)):
        return await load_body(session, letter)
    raise NotFoundError(f"case_id={case_id} has no letter to review")


def is_element_reported() -> ColumnElement[bool]:
    """Return the SQL condition that a `LetterElement` row is part of a letter or post that moderators may review."""
    letter_case = exists().where(
        ModerationCase.target_type == ReportTargetType.LETTER,
        ModerationCase.target_id == LetterElement.letter_id,
        IS_BODY_REVIEWABLE,
    )
    post_case = exists().where(
        GalleryPost.letter_id == LetterElement.letter_id,
        ModerationCase.target_type == ReportTargetType.POST,
        ModerationCase.target_id == GalleryPost.id,
        IS_BODY_REVIEWABLE,
    )
    return or_(letter_case.correlate(LetterElement), post_case.correlate(LetterElement))
