"""Builders for rows that sample data and tests share. They call the product's services wherever one exists."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.delivery.sending import send_letter
from waxwing.letters.drafts import save_draft
from waxwing.letters.elements import Element, RichText, TextBlock, TextBlockType, TextElement, TextSpan
from waxwing.letters.models import Letter, OpeningTrigger, RecipientKind
from waxwing.letters.schemas import DraftContent, DraftInput, Recipient
from waxwing.letters.stationery import Paper, Stamp
from waxwing.users.models import User
from waxwing.users.service import create_user


async def create_onboarded_user(session: AsyncSession, nickname: str, now: datetime, email: str | None = None) -> User:
    user = await create_user(session, now, phone=None, email=email or f"{uuid4().hex}@example.com")
    user.nickname = nickname
    user.terms_accepted_at = now
    await session.flush()
    return user


def create_text_element(text: str) -> TextElement:
    blocks = [
        TextBlock(type=TextBlockType.PARAGRAPH, spans=[TextSpan(text=line, marks=[])]) for line in text.split("\n")
    ]
    return TextElement(id=uuid4(), kind="text", rich_text=RichText(version=1, blocks=blocks))


def create_friend_recipient(friend: User) -> Recipient:
    return Recipient(kind=RecipientKind.FRIEND, id=friend.id, name=friend.nickname)


def create_draft_content(
    recipient: Recipient | None,
    elements: list[Element],
    *,
    trigger: OpeningTrigger = OpeningTrigger.NONE,
    paper: Paper = Paper.CREAM,
    stamp: Stamp = Stamp.SUNSET,
    send_at: datetime | None = None,
) -> DraftContent:
    return DraftContent(
        recipient=recipient, trigger=trigger, paper=paper, stamp=stamp, send_at=send_at, elements=elements
    )


async def create_sent_letter(session: AsyncSession, sender_id: UUID, content: DraftContent, now: datetime) -> Letter:
    draft = await save_draft(session, sender_id, uuid4(), DraftInput(base_revision=0, content=content), now)
    return await send_letter(session, sender_id, draft.id, draft.revision, now)
