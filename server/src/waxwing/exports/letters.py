"""The letters of an export: one page and one JSON file each."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.exports.archive import Archive
from waxwing.intimate_accounts.conditions import is_visible_to
from waxwing.intimate_accounts.models import IntimateAccount, IntimateEntry
from waxwing.letters.content import load_bodies
from waxwing.letters.models import DELIVERED_STATES, EDITABLE_STATES, Letter, LetterState, MailboxEntry
from waxwing.letters.stationery import Stamp
from waxwing.users.models import User
from waxwing.web_pages.rendering import PageRenderer

SECTIONS = ("received", "sent", "scheduled", "drafts")


@dataclass(frozen=True)
class IndexRow:
    letter_id: UUID
    section: str
    path: str
    heading: str
    excerpt: str
    stamp: Stamp
    dated_at: datetime


def is_not_withheld_from(user_id: UUID) -> ColumnElement[bool]:
    """Return the SQL condition that no moderator has taken a `Letter` row from user_id."""
    return ~Letter.is_removed | (Letter.sender_id == user_id)


async def list_letter_ids(session: AsyncSession, user_id: UUID) -> list[UUID]:
    """Return the letters in the user's Mailbox and timelines, and those that the user has not yet had delivered."""
    mailbox_ids = select(MailboxEntry.letter_id).where(MailboxEntry.user_id == user_id)
    undelivered_ids = select(Letter.id).where(Letter.sender_id == user_id, Letter.state.not_in(DELIVERED_STATES))
    timeline_ids = (
        select(Letter.id)
        .join(IntimateEntry)
        .join(IntimateAccount)
        .where(is_visible_to(user_id), is_not_withheld_from(user_id))
    )
    return list(await session.scalars(union(mailbox_ids, timeline_ids, undelivered_ids)))


def get_section(letter: Letter, user_id: UUID) -> str:
    if letter.state in EDITABLE_STATES:
        return "drafts"
    if letter.state is LetterState.SCHEDULED:
        return "scheduled"
    return "received" if letter.recipient_user_id == user_id else "sent"


async def write_letters(
    session: AsyncSession, archive: Archive, renderer: PageRenderer, user_id: UUID, letter_ids: list[UUID]
) -> list[IndexRow]:
    letters = (await session.scalars(select(Letter).where(Letter.id.in_(letter_ids)))).all()
    bodies = await load_bodies(session, letters)
    media_paths = await archive.include_media(session, [media.key for body in bodies.values() for media in body.media])
    party_ids = {party_id for letter in letters for party_id in (letter.sender_id, letter.recipient_user_id)}
    parties = await session.scalars(select(User).where(User.id.in_(party_ids)))
    names: dict[UUID | None, str] = {party.id: renderer.get_display_name(party) for party in parties}

    rows = []
    for letter in letters:
        section = get_section(letter, user_id)
        sender_name, recipient_name = (
            names[letter.sender_id],
            names.get(letter.recipient_user_id, letter.recipient_name),
        )
        if section == "received" or not recipient_name:
            heading = renderer.translate("from_sender", name=sender_name)
        else:
            heading = renderer.translate("to_recipient", name=recipient_name)
        dated_at = letter.delivered_at or letter.send_at or letter.updated_at
        stem = f"letters/{dated_at:%Y-%m-%d}-{letter.id}"
        body = bodies[letter.id]

        page = renderer.render_page(
            "archived_letter.html", "../", letter=letter, body=body, heading=heading, media_paths=media_paths
        )
        await archive.write_file(f"{stem}.html", page)
        details = {"id": letter.id, "state": letter.state, "from": sender_name, "to": recipient_name, "date": dated_at}
        await archive.write_json(f"{stem}.json", details | body.model_dump(mode="json"))
        rows.append(IndexRow(letter.id, section, f"{stem}.html", heading, letter.excerpt, letter.stamp, dated_at))
    return rows
