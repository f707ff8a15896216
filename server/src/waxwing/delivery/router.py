from uuid import UUID

from fastapi import APIRouter

from waxwing.context import Context, DatabaseSession, Now
from waxwing.delivery import sending
from waxwing.delivery.schemas import SendInput, SendResult
from waxwing.gallery.open_letters import check_open_letter
from waxwing.letters.drafts import load_draft
from waxwing.letters.schemas import Draft
from waxwing.users.dependencies import CurrentUser

router = APIRouter(tags=["delivery"])


@router.post("/letters/{letter_id}/send")
async def send_letter(
    letter_id: UUID, body: SendInput, user: CurrentUser, context: Context, session: DatabaseSession, now: Now
) -> SendResult:
    await check_open_letter(context, session, user, letter_id)
    return SendResult.model_validate(await sending.send_letter(session, user.id, letter_id, body.revision, now))


@router.post("/letters/{letter_id}/cancel")
async def cancel_letter(letter_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> Draft:
    return await load_draft(session, await sending.cancel_letter(session, user.id, letter_id, now))


@router.delete("/drafts/{letter_id}", status_code=204)
async def delete_draft(letter_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    await sending.delete_draft(session, user.id, letter_id, now)
