from uuid import UUID

from fastapi import APIRouter, Request

from waxwing.context import Context, DatabaseSession, Now
from waxwing.core.pagination import Page, Pagination
from waxwing.core.rate_limits import get_client_ip
from waxwing.intimate_accounts import activation, entries, hearts, queries, service
from waxwing.intimate_accounts.notices import INTIMATE_ACCOUNTS_TOPIC
from waxwing.intimate_accounts.schemas import (
    ActivationCode,
    ActivationInput,
    EntryInput,
    IntimateAccountDetail,
    IntimateAccountInput,
    IntimateAccountSummary,
    TimelineEntry,
)
from waxwing.users.dependencies import CurrentUser

router = APIRouter(prefix="/intimate-accounts", tags=[INTIMATE_ACCOUNTS_TOPIC])


@router.get("")
async def list_intimate_accounts(
    user: CurrentUser, session: DatabaseSession, page: Pagination
) -> Page[IntimateAccountSummary]:
    return await queries.list_accounts(session, user.id, page)


@router.post("", status_code=201)
async def create_intimate_account(
    body: IntimateAccountInput, user: CurrentUser, session: DatabaseSession, now: Now
) -> IntimateAccountDetail:
    account = await service.create_account(session, user, body, now)
    return await queries.get_account_detail(session, user, account.id, now)


@router.post("/activations")
async def activate_intimate_account(
    body: ActivationInput,
    user: CurrentUser,
    request: Request,
    context: Context,
    session: DatabaseSession,
    now: Now,
) -> IntimateAccountDetail:
    await context.rate_limiter.enforce_limit(activation.ACTIVATION_ATTEMPTS_PER_USER, user.id)
    await context.rate_limiter.enforce_limit(activation.ACTIVATION_ATTEMPTS_PER_IP, get_client_ip(request))
    account = await activation.activate_account(session, user, body.code, now)
    return await queries.get_account_detail(session, user, account.id, now)


@router.get("/{account_id}")
async def get_intimate_account(
    account_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now
) -> IntimateAccountDetail:
    return await queries.get_account_detail(session, user, account_id, now)


@router.put("/{account_id}", status_code=204)
async def update_intimate_account(
    account_id: UUID, body: IntimateAccountInput, user: CurrentUser, session: DatabaseSession, now: Now
) -> None:
    await service.update_account(session, user, account_id, body, now)


@router.delete("/{account_id}", status_code=204)
async def delete_intimate_account(account_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.delete_account(session, user.id, account_id)


@router.post("/{account_id}/close", status_code=204)
async def close_intimate_account(account_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    await service.close_account(session, user.id, account_id, now)


@router.delete("/{account_id}/child-offer", status_code=204)
async def dismiss_child_offer(account_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.dismiss_child_offer(session, user.id, account_id)


@router.post("/{account_id}/activation-code")
async def create_activation_code(
    account_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now
) -> ActivationCode:
    return await activation.create_activation_code(session, user.id, account_id, now)


@router.delete("/{account_id}/holder", status_code=204)
async def undo_activation(account_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    await activation.undo_activation(session, user.id, account_id, now)


@router.post("/{account_id}/hearts", status_code=204)
async def send_heart(account_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    await hearts.send_heart(session, user, account_id, now)


@router.get("/{account_id}/entries")
async def list_intimate_entries(
    account_id: UUID, user: CurrentUser, session: DatabaseSession, page: Pagination
) -> Page[TimelineEntry]:
    return await entries.list_entries(session, user.id, account_id, page)


@router.put("/{account_id}/entries/{entry_id}", status_code=204)
async def add_intimate_entry(
    account_id: UUID, entry_id: UUID, body: EntryInput, user: CurrentUser, session: DatabaseSession, now: Now
) -> None:
    await entries.add_entry(session, user, account_id, entry_id, body, now)


@router.delete("/{account_id}/entries/{entry_id}", status_code=204)
async def delete_intimate_entry(account_id: UUID, entry_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await entries.delete_entry(session, user.id, account_id, entry_id)


@router.post("/{account_id}/entries/{entry_id}/restore-letter", status_code=204)
async def restore_intimate_letter(
    account_id: UUID, entry_id: UUID, user: CurrentUser, session: DatabaseSession
) -> None:
    await entries.restore_letter(session, user.id, account_id, entry_id)
