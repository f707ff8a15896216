from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import NotFoundError
from waxwing.core.idempotency import insert_once
from waxwing.core.text import LocalizedText
from waxwing.core.visibility import Visibility
from waxwing.push.service import Push, PushCategory, enqueue_pushes
from waxwing.realtime.events import publish_event
from waxwing.worries.errors import WorryResolvedError
from waxwing.worries.models import Answer, HiddenWorry, Worry
from waxwing.worries.queries import get_visible_worry
from waxwing.worries.schemas import WorryTextInput

WORRIES_TOPIC = "worries"

# These take no values, so a push cannot name the worry's author.
WORRY_ANSWERED = LocalizedText(en="The blue bird has brought you an answer", zh="青鸟为你带来了一条回答")
AUTHOR_REPLIED = LocalizedText(en="The author of a worry you answered has replied", zh="你回答过的烦恼有了作者的回复")
ANSWER_THANKED = LocalizedText(en="Someone thanked you for your answer", zh="有人感谢了你的回答")


def is_counted_answer(worry_id: UUID) -> ColumnElement[bool]:
    return and_(Answer.worry_id == worry_id, Answer.visibility == Visibility.VISIBLE, ~Answer.is_by_worry_author)


async def list_answerer_ids(session: AsyncSession, worry_id: UUID) -> set[UUID]:
    return set(await session.scalars(select(Answer.author_id).where(is_counted_answer(worry_id)).distinct()))


async def publish_worry_change(session: AsyncSession, worry: Worry) -> None:
    await publish_event(
        session, [worry.author_id, *await list_answerer_ids(session, worry.id)], WORRIES_TOPIC, worry.id
    )


def enqueue_worry_pushes(
    session: AsyncSession, worry: Worry, user_ids: Iterable[UUID], text: LocalizedText, now: datetime
) -> None:
    path = f"/blue-bird/{worry.id}"
    enqueue_pushes(session, [Push(user_id, PushCategory.COMMUNITY, text, path) for user_id in user_ids], now)


async def lock_own_worry(session: AsyncSession, worry_id: UUID, user_id: UUID) -> Worry:
    worry = await get_visible_worry(session, worry_id, user_id, for_update=True)
    if worry.author_id != user_id:
        raise NotFoundError(f"worry_id={worry_id} is not the caller's")
    return worry


async def create_worry(session: AsyncSession, author_id: UUID, body: WorryTextInput, now: datetime) -> Worry:
    worry, _ = await insert_once(
        session, Worry, {"id": body.id, "author_id": author_id}, text=body.text, created_at=now
    )
    return worry


async def delete_worry(session: AsyncSession, worry: Worry) -> None:
    await publish_worry_change(session, worry)
    await session.delete(worry)


async def hide_worry(session: AsyncSession, worry: Worry, user_id: UUID) -> None:
    await session.execute(insert(HiddenWorry).values(user_id=user_id, worry_id=worry.id).on_conflict_do_nothing())


async def refresh_answer_count(session: AsyncSession, worry_id: UUID) -> None:
    """Recount after an answer is added, deleted or changes visibility."""
    # The lock comes first, so that the count's snapshot includes every earlier change.
    await session.execute(select(Worry.id).where(Worry.id == worry_id).with_for_update())
    answer_count = select(func.count()).where(is_counted_answer(worry_id)).scalar_subquery()
    await session.execute(update(Worry).where(Worry.id == worry_id).values(answer_count=answer_count))


async def create_answer(
    session: AsyncSession, worry: Worry, author_id: UUID, body: WorryTextInput, now: datetime
) -> Answer:
    is_by_worry_author = author_id == worry.author_id
    if worry.is_resolved and not is_by_worry_author:
        raise WorryResolvedError(f"worry_id={worry.id} is resolved")
    identity = {"id": body.id, "worry_id": worry.id, "author_id": author_id}
    answer, is_new = await insert_once(
        session, Answer, identity, is_by_worry_author=is_by_worry_author, text=body.text, created_at=now
    )
    if not is_new:
        return answer
    await refresh_answer_count(session, worry.id)
    if is_by_worry_author:
        enqueue_worry_pushes(session, worry, await list_answerer_ids(session, worry.id), AUTHOR_REPLIED, now)
    else:
        enqueue_worry_pushes(session, worry, [worry.author_id], WORRY_ANSWERED, now)
    await publish_worry_change(session, worry)
    return answer


async def delete_answer(session: AsyncSession, worry: Worry, answer_id: UUID, user_id: UUID) -> None:
    statement = delete(Answer).filter_by(id=answer_id, worry_id=worry.id, author_id=user_id).returning(Answer.id)
    if await session.scalar(statement) is None:
        raise NotFoundError(f"answer_id={answer_id} is not the caller's")
    await refresh_answer_count(session, worry.id)
    await publish_worry_change(session, worry)


async def get_counted_answer(session: AsyncSession, worry: Worry, answer_id: UUID) -> Answer:
    answer: Answer | None = await session.scalar(
        select(Answer).where(Answer.id == answer_id, is_counted_answer(worry.id))
    )
    if answer is None:
        raise NotFoundError(f"answer_id={answer_id} is not a reader's visible answer to worry_id={worry.id}")
    return answer


async def thank_answer(session: AsyncSession, worry: Worry, answer_id: UUID, now: datetime) -> None:
    answer = await get_counted_answer(session, worry, answer_id)
    if answer.is_thanked:
        return
    answer.is_thanked = True
    enqueue_worry_pushes(session, worry, [answer.author_id], ANSWER_THANKED, now)
    await publish_worry_change(session, worry)


async def set_worry_visibility(session: AsyncSession, worry_id: UUID, visibility: Visibility) -> None:
    worry = await session.get_one(Worry, worry_id)
    worry.visibility = visibility
    await publish_worry_change(session, worry)


async def set_answer_visibility(session: AsyncSession, answer_id: UUID, visibility: Visibility) -> None:
    answer = await session.get_one(Answer, answer_id)
    # Every writer locks the worry before its answers.
    worry = await session.get_one(Worry, answer.worry_id, with_for_update=True)
    answer.visibility = visibility
    await refresh_answer_count(session, worry.id)
    await publish_event(session, [worry.author_id, answer.author_id], WORRIES_TOPIC, worry.id)
