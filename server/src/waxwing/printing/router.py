from dataclasses import replace
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from sqlalchemy import exists, select

from waxwing.context import Context, DatabaseSession
from waxwing.core.errors import NotFoundError
from waxwing.core.rate_limits import RateLimit
from waxwing.letters.mailbox import get_letter_detail
from waxwing.letters.models import Letter
from waxwing.printing import service
from waxwing.printing.schemas import PrintPreview
from waxwing.users.dependencies import CurrentUser

RENDER_RATE_LIMIT = RateLimit("render_pdf", max_requests=40, window=timedelta(minutes=10))

router = APIRouter(tags=["printing"])


class PdfResponse(Response):
    media_type = "application/pdf"


@router.get("/letters/{letter_id}/pdf", response_class=PdfResponse)
async def get_letter_pdf(letter_id: UUID, user: CurrentUser, session: DatabaseSession, context: Context) -> PdfResponse:
    """Return a letter of the caller's Mailbox as a PDF. It has no QR code, since saving must not create a link."""
    await context.rate_limiter.enforce_limit(RENDER_RATE_LIMIT, user.id)
    await get_letter_detail(session, user.id, letter_id)
    # Releases the connection, which rendering does not need.
    await session.commit()
    pdf = await service.create_pdf(context, await service.load_printable_letter(context, letter_id, user))
    headers = {"Content-Disposition": 'attachment; filename="letter.pdf"', "Cache-Control": "no-store"}
    return PdfResponse(pdf.content, headers=headers)


@router.get("/letters/{letter_id}/print-preview")
async def get_print_preview(
    letter_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    cursor: Annotated[str, Query(pattern=r"^[0-9]{0,4}$")] = "",
) -> PrintPreview:
    """Return pages of the print PDF of the caller's own letter or draft as images."""
    await context.rate_limiter.enforce_limit(RENDER_RATE_LIMIT, user.id)
    if not await session.scalar(select(exists().where(Letter.id == letter_id, Letter.sender_id == user.id))):
        raise NotFoundError(f"letter_id={letter_id} is not a letter by the caller")
    await session.commit()
    letter = await service.load_printable_letter(context, letter_id, user)
    # The letter's link is created only at fulfilment, so the previewed QR code holds the server's address.
    letter = replace(letter, link_url=context.settings.public_url)
    return await service.create_preview(context, letter, first_page_index=int(cursor or 0))
