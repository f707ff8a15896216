from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core import limits
from waxwing.core.codes import generate_code, normalize_code
from waxwing.core.rate_limits import RateLimit
from waxwing.friends.conditions import is_blocked_either_way
from waxwing.friends.service import lock_user_pair
from waxwing.intimate_accounts import errors, service
from waxwing.intimate_accounts.models import HeartCounter, IntimateAccount, IntimateAccountKind, IntimateEntry
from waxwing.intimate_accounts.notices import ACCOUNT_ACTIVATED, notify_other_party, publish_account_event
from waxwing.intimate_accounts.schemas import ActivationCode
from waxwing.letters import service as letter_service
from waxwing.letters.models import Letter
from waxwing.realtime.events import publish_event
from waxwing.red_envelopes.service import revoke_envelopes
from waxwing.users.models import User

ACTIVATION_ATTEMPTS_PER_USER = RateLimit("activation_attempts_per_user", max_requests=10, window=timedelta(minutes=15))
ACTIVATION_ATTEMPTS_PER_IP = RateLimit("activation_attempts_per_ip", max_requests=60, window=timedelta(minutes=15))


async def create_activation_code(
    session: AsyncSession, owner_id: UUID, account_id: UUID, now: datetime
) -> ActivationCode:
    """Return a new code, which replaces the account's previous code."""
    account = await service.lock_owned_account(session, owner_id, account_id)
    if account.activated_at is not None:
        raise errors.AccountActivatedError(f"account_id={account_id} already has a holder")
    account.activation_code = generate_code(limits.ACTIVATION_CODE_LENGTH)
    account.activation_code_expires_at = now + timedelta(days=limits.ACTIVATION_CODE_TTL_DAYS)
    return ActivationCode(code=account.activation_code, expires_at=account.activation_code_expires_at)


def get_valid_code(account: IntimateAccount, now: datetime) -> ActivationCode | None:
    code, expires_at = account.activation_code, account.activation_code_expires_at
    if code is None or expires_at is None or expires_at <= now or account.activated_at is not None:
        return None
    return ActivationCode(code=code, expires_at=expires_at)


def get_undo_deadline(account: IntimateAccount, now: datetime) -> datetime | None:
    """Return the time until which the owner can undo the activation, or None if that is not possible now."""
    if account.activated_at is None:
        return None
    deadline = account.activated_at + timedelta(days=limits.ACTIVATION_UNDO_DAYS)
    return deadline if now < deadline else None


async def lock_account_by_code(session: AsyncSession, user_id: UUID, typed_code: str) -> IntimateAccount:
    """Lock the account of typed_code. A block is never announced, so it gives the same error as a wrong code."""
    has_code = IntimateAccount.activation_code == normalize_code(typed_code)
    owner_id = await session.scalar(select(IntimateAccount.owner_id).where(has_code))
    if owner_id is not None:
        await lock_user_pair(session, user_id, owner_id)
        statement = service.SELECT_LOCKED_ACCOUNTS.where(has_code, ~is_blocked_either_way(user_id, owner_id))
        account: IntimateAccount | None = await session.scalar(statement)
        if account is not None:
            return account
    raise errors.WrongActivationCodeError("no account has this activation code")


async def activate_account(session: AsyncSession, user: User, typed_code: str, now: datetime) -> IntimateAccount:
    """Make user the holder and hand over the letters in the timeline. The holder's repeated call changes nothing."""
    account = await lock_account_by_code(session, user.id, typed_code)
    if account.owner_id == user.id:
        raise errors.OwnActivationCodeError(f"the caller owns account_id={account.id}")
    if account.holder_user_id == user.id and not account.is_deleted_by_holder:
        return account
    if account.holder_user_id is not None:
        raise errors.UsedActivationCodeError("the activation code has been used")
    if get_valid_code(account, now) is None:
        raise errors.ExpiredActivationCodeError("the activation code has expired", days=limits.ACTIVATION_CODE_TTL_DAYS)

    account.holder_user_id, account.activated_at = user.id, now
    statement = select(Letter.id).join(IntimateEntry).where(IntimateEntry.account_id == account.id)
    letter_ids = (await session.scalars(statement)).all()
    await letter_service.assign_recipient(session, letter_ids, user.id)
    if account.kind is IntimateAccountKind.PARTNER:
        account.intimacy = len(letter_ids) * limits.INTIMACY_PER_LETTER

    notify_other_party(session, account, user, ACCOUNT_ACTIVATED, now)
    await publish_holder_change(session, account)
    return account


async def undo_activation(session: AsyncSession, owner_id: UUID, account_id: UUID, now: datetime) -> None:
    """Remove the holder, their entries and their access to the owner's letters.

    This also reopens a closed account. Otherwise a wrong holder could keep the history by closing it.
    """
    account = await service.lock_owned_account(session, owner_id, account_id)
    service.check_activated(account)
    if get_undo_deadline(account, now) is None:
        message = f"activated_at={account.activated_at} is more than days={limits.ACTIVATION_UNDO_DAYS} ago"
        raise errors.UndoExpiredError(message, days=limits.ACTIVATION_UNDO_DAYS)
    await publish_holder_change(session, account)

    received_letter_ids = await session.scalars(
        select(Letter.id).filter_by(
            sender_id=owner_id, intimate_account_id=account_id, recipient_user_id=account.holder_user_id
        )
    )
    letter_ids = received_letter_ids.all()
    await letter_service.unassign_recipient(session, letter_ids)
    await revoke_envelopes(session, letter_ids, now)
    deleted_entry_ids = await session.scalars(
        delete(IntimateEntry)
        .filter_by(account_id=account_id, author_id=account.holder_user_id)
        .returning(IntimateEntry.id)
    )
    await session.execute(delete(HeartCounter).filter_by(account_id=account_id))

    account.entry_count -= len(deleted_entry_ids.all())
    account.intimacy = 0
    account.holder_user_id = account.activated_at = account.closed_at = None
    account.activation_code = account.activation_code_expires_at = None
    account.is_deleted_by_holder = False


async def publish_holder_change(session: AsyncSession, account: IntimateAccount) -> None:
    await publish_account_event(session, account)
    await publish_event(session, account.party_ids, letter_service.LETTERS_TOPIC)
