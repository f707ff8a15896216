from uuid import UUID

from sqlalchemy import Select, exists, func, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import NotFoundError
from waxwing.core.limits import MAX_BADGE_COUNT
from waxwing.core.pagination import Page, PageRequest, fetch_page
from waxwing.core.visibility import Visibility
from waxwing.friends.conditions import is_blocked_either_way
from waxwing.users.models import User
from waxwing.users.schemas import UserSummary
from waxwing.worries.models import Answer, HiddenWorry, Worry
from waxwing.worries.schemas import AnswerView, WorryFeed, WorryView


def create_worry_view(worry: Worry, viewer_id: UUID) -> WorryView:
    return WorryView(
        id=worry.id,
        text=worry.text,
        answer_count=worry.answer_count,
        is_mine=worry.author_id == viewer_id,
        is_resolved=worry.is_resolved,
        is_under_review=worry.visibility is Visibility.UNDER_REVIEW,
        created_at=worry.created_at,
    )


def create_answer_view(answer: Answer, author: User, viewer_id: UUID) -> AnswerView:
    return AnswerView(
        id=answer.id,
        author=None if answer.is_by_worry_author else UserSummary.model_validate(author),
        text=answer.text,
        is_mine=answer.author_id == viewer_id,
        is_thanked=answer.is_thanked,
        is_under_review=answer.visibility is Visibility.UNDER_REVIEW,
        created_at=answer.created_at,
    )


def select_visible_worries(viewer_id: UUID) -> Select[Worry]:
    # Blocks do not apply: a worry that vanished after a block would identify its author.
    return select(Worry).where(Worry.is_visible_to(viewer_id, Worry.author_id))


async def get_visible_worry(
    session: AsyncSession, worry_id: UUID, viewer_id: UUID, *, for_update: bool = False
) -> Worry:
    statement = select_visible_worries(viewer_id).where(Worry.id == worry_id)
    worry: Worry | None = await session.scalar(statement.with_for_update() if for_update else statement)
    if worry is None:
        raise NotFoundError(f"worry_id={worry_id} is not visible to the caller")
    return worry


def select_feed(viewer_id: UUID, feed: WorryFeed) -> Select[Worry]:
    is_hidden = exists().where(HiddenWorry.user_id == viewer_id, HiddenWorry.worry_id == Worry.id)
    statement = select_visible_worries(viewer_id).where(~is_hidden)
    if feed is WorryFeed.NEEDS_ANSWER:
        return statement.where(~Worry.is_resolved, Worry.author_id != viewer_id)
    if feed is WorryFeed.MINE:
        posted_ids = select(Worry.id).where(Worry.author_id == viewer_id)
        answered_ids = select(Answer.worry_id).where(Answer.author_id == viewer_id)
        return statement.where(Worry.id.in_(union(posted_ids, answered_ids)))
    return statement


async def list_worries(session: AsyncSession, viewer_id: UUID, feed: WorryFeed, page: PageRequest) -> Page[WorryView]:
    priority_columns = [Worry.priority] if feed is WorryFeed.NEEDS_ANSWER else []
    rows, next_cursor = await fetch_page(
        session, select_feed(viewer_id, feed), [*priority_columns, Worry.created_at, Worry.id], page
    )
    return Page(items=[create_worry_view(row.Worry, viewer_id) for row in rows], next_cursor=next_cursor)


async def count_unanswered_worries(session: AsyncSession, viewer_id: UUID) -> int:
    """Counting stops one above MAX_BADGE_COUNT."""
    unanswered = select_feed(viewer_id, WorryFeed.NEEDS_ANSWER).where(Worry.priority == 0).limit(MAX_BADGE_COUNT + 1)
    return (await session.execute(select(func.count()).select_from(unanswered.subquery()))).scalar_one()


def select_visible_answers(worry: Worry, viewer_id: UUID) -> Select[Answer]:
    """Blocks apply between readers, and never between a reader and the worry's author."""
    statement = select(Answer).where(Answer.worry_id == worry.id, Answer.is_visible_to(viewer_id, Answer.author_id))
    if viewer_id == worry.author_id:
        return statement
    return statement.where(or_(Answer.is_by_worry_author, ~is_blocked_either_way(viewer_id, Answer.author_id)))


async def list_answers(session: AsyncSession, worry: Worry, viewer_id: UUID, page: PageRequest) -> Page[AnswerView]:
    statement = select_visible_answers(worry, viewer_id).add_columns(User).join(User, User.id == Answer.author_id)
    rows, next_cursor = await fetch_page(session, statement, [Answer.created_at, Answer.id], page, is_descending=False)
    return Page(items=[create_answer_view(row.Answer, row.User, viewer_id) for row in rows], next_cursor=next_cursor)


async def get_visible_answer(session: AsyncSession, answer_id: UUID, viewer_id: UUID) -> Answer:
    worry = await session.scalar(select_visible_worries(viewer_id).join(Answer).where(Answer.id == answer_id))
    answer: Answer | None = None
    if worry:
        answer = await session.scalar(select_visible_answers(worry, viewer_id).where(Answer.id == answer_id))
    if answer is None:
        raise NotFoundError(f"answer_id={answer_id} is not visible to the caller")
    return answer
