from uuid import UUID

from fastapi import APIRouter

from waxwing.context import Context, DatabaseSession, Now
from waxwing.core.pagination import Page, Pagination
from waxwing.red_envelopes.service import RED_ENVELOPES_TOPIC
from waxwing.users.dependencies import CurrentUser
from waxwing.users.posting import check_public_posting
from waxwing.worries import queries, rewards, service
from waxwing.worries.schemas import (
    AnswerView,
    RewardView,
    UnansweredWorryCount,
    WorryDetail,
    WorryFeed,
    WorryResolutionInput,
    WorryTextInput,
    WorryView,
)

worry_router = APIRouter(prefix="/worries", tags=[service.WORRIES_TOPIC])
# Payment changes the list of rewards, and payment publishes this topic.
reward_router = APIRouter(prefix="/worries", tags=[RED_ENVELOPES_TOPIC])


@worry_router.get("")
async def list_worries(
    user: CurrentUser, session: DatabaseSession, page: Pagination, feed: WorryFeed = WorryFeed.NEEDS_ANSWER
) -> Page[WorryView]:
    return await queries.list_worries(session, user.id, feed, page)


@worry_router.post("", status_code=201)
async def create_worry(
    body: WorryTextInput, user: CurrentUser, context: Context, session: DatabaseSession, now: Now
) -> WorryView:
    await check_public_posting(context, user, body.text)
    return queries.create_worry_view(await service.create_worry(session, user.id, body, now), user.id)


@worry_router.get("/unanswered-count")
async def get_unanswered_worry_count(user: CurrentUser, session: DatabaseSession) -> UnansweredWorryCount:
    return UnansweredWorryCount(worry_count=await queries.count_unanswered_worries(session, user.id))


@worry_router.get("/{worry_id}")
async def get_worry(worry_id: UUID, user: CurrentUser, session: DatabaseSession) -> WorryDetail:
    worry = await queries.get_visible_worry(session, worry_id, user.id)
    answerer_ids = await service.list_answerer_ids(session, worry.id)
    return WorryDetail(**dict(queries.create_worry_view(worry, user.id)), answerer_count=len(answerer_ids))


@worry_router.delete("/{worry_id}", status_code=204)
async def delete_worry(worry_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.delete_worry(session, await service.lock_own_worry(session, worry_id, user.id))


@worry_router.put("/{worry_id}/resolution", status_code=204)
async def update_worry_resolution(
    worry_id: UUID, body: WorryResolutionInput, user: CurrentUser, session: DatabaseSession
) -> None:
    worry = await service.lock_own_worry(session, worry_id, user.id)
    worry.is_resolved = body.is_resolved
    await service.publish_worry_change(session, worry)


@worry_router.post("/{worry_id}/hide", status_code=204)
async def hide_worry(worry_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    worry = await queries.get_visible_worry(session, worry_id, user.id, for_update=True)
    await service.hide_worry(session, worry, user.id)


@worry_router.get("/{worry_id}/answers")
async def list_answers(
    worry_id: UUID, user: CurrentUser, session: DatabaseSession, page: Pagination
) -> Page[AnswerView]:
    """Oldest first."""
    worry = await queries.get_visible_worry(session, worry_id, user.id)
    return await queries.list_answers(session, worry, user.id, page)


@worry_router.post("/{worry_id}/answers", status_code=201)
async def create_answer(
    worry_id: UUID, body: WorryTextInput, user: CurrentUser, context: Context, session: DatabaseSession, now: Now
) -> AnswerView:
    await check_public_posting(context, user, body.text)
    worry = await queries.get_visible_worry(session, worry_id, user.id, for_update=True)
    answer = await service.create_answer(session, worry, user.id, body, now)
    return queries.create_answer_view(answer, user, user.id)


@worry_router.delete("/{worry_id}/answers/{answer_id}", status_code=204)
async def delete_answer(worry_id: UUID, answer_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    worry = await queries.get_visible_worry(session, worry_id, user.id, for_update=True)
    await service.delete_answer(session, worry, answer_id, user.id)


@worry_router.post("/{worry_id}/answers/{answer_id}/thanks", status_code=204)
async def thank_answer(worry_id: UUID, answer_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    await service.thank_answer(session, await service.lock_own_worry(session, worry_id, user.id), answer_id, now)


@reward_router.get("/{worry_id}/rewards")
async def list_worry_rewards(worry_id: UUID, user: CurrentUser, session: DatabaseSession) -> list[RewardView]:
    return await rewards.list_rewards(session, await queries.get_visible_worry(session, worry_id, user.id), user.id)


router = APIRouter()
router.include_router(worry_router)
router.include_router(reward_router)
