"""Set-based delivery, shared by Send and the scheduler. Its statement count does not depend on the batch size."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.database import create_uuid_array
from waxwing.delivery.notices import announce_delivered_letters, announce_returned_letters
from waxwing.delivery.recipients import is_recipient_reachable
from waxwing.fulfillment.shipments import start_fulfillment
from waxwing.gallery.open_letters import publish_open_letters
from waxwing.intimate_accounts import deliveries as account_deliveries
from waxwing.letters import service as letter_service
from waxwing.letters.models import Letter
from waxwing.payments.attachments import deliver_letter_envelopes


async def deliver_letters(session: AsyncSession, letter_ids: Sequence[UUID], now: datetime) -> None:
    """Deliver scheduled letters that session has locked. Those whose recipient is gone return to Drafts."""
    account_ids = await account_deliveries.lock_affected_accounts(session, letter_ids)
    statement = select(Letter.id, is_recipient_reachable()).where(Letter.id == any_(create_uuid_array(letter_ids)))
    rows = (await session.execute(statement)).all()
    reachable_ids = [letter_id for letter_id, is_reachable in rows if is_reachable]
    unreachable_ids = [letter_id for letter_id, is_reachable in rows if not is_reachable]

    if unreachable_ids:
        await letter_service.mark_undeliverable(session, unreachable_ids, now)
        await announce_returned_letters(session, unreachable_ids, now)
    if reachable_ids:
        await account_deliveries.record_letters(session, account_ids, reachable_ids, now)
        await letter_service.mark_delivered(session, reachable_ids, now)
        await deliver_letter_envelopes(session, reachable_ids, now)
        await start_fulfillment(session, reachable_ids, now)
        await publish_open_letters(session, reachable_ids, now)
        await announce_delivered_letters(session, reachable_ids, now)
