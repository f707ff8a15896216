"""Pushes and live updates about an account."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.text import LocalizedText
from waxwing.intimate_accounts.models import IntimateAccount
from waxwing.push.service import Push, PushCategory, enqueue_pushes
from waxwing.realtime.events import publish_event
from waxwing.users.models import User

INTIMATE_ACCOUNTS_TOPIC = "intimateAccounts"

ACCOUNT_ACTIVATED = LocalizedText(
    en="{nickname} activated your intimate account “{name}”", zh="{nickname} 激活了你为“{name}”建立的亲密账户"
)
ENTRY_ADDED = LocalizedText(en="{nickname} added something to your timeline", zh="{nickname} 在你们的时间线上添了一笔")
HEART_RECEIVED = LocalizedText(en="{nickname} sent you a heart", zh="{nickname} 送了你一颗心")


async def publish_account_event(session: AsyncSession, account: IntimateAccount) -> None:
    await publish_event(session, account.party_ids, INTIMATE_ACCOUNTS_TOPIC)


def notify_other_party(
    session: AsyncSession, account: IntimateAccount, actor: User, text: LocalizedText, now: datetime
) -> None:
    recipient_id = account.get_other_party_id(actor.id)
    if recipient_id is None:
        return
    values = {"nickname": actor.nickname, "name": account.name}
    push = Push(recipient_id, PushCategory.PEOPLE, text, f"/intimate-accounts/{account.id}", values)
    enqueue_pushes(session, [push], now)
