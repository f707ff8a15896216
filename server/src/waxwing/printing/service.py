import asyncio
from base64 import b64encode
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.context import AppContext
from waxwing.letters.content import load_body
from waxwing.letters.elements import extract_text_with_captions
from waxwing.letters.models import Letter, RecipientKind
from waxwing.media.models import Media, MediaKind
from waxwing.media.service import read_media
from waxwing.printing.page_images import render_page_images
from waxwing.printing.renderer import PrintableLetter, RenderedPdf, render_letter
from waxwing.printing.schemas import PreviewPage, PrintPreview
from waxwing.printing.typesetting import Typesetter
from waxwing.users.models import User

PREVIEW_BATCH_SIZE = 6
PREVIEW_WIDTH_PIXELS = 1000
MAX_REPORTED_CHARACTERS = 12
# The thread count bounds the memory that decoded pictures take.
RENDERING_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="printing")


async def load_printable_letter(context: AppContext, letter_id: UUID, requester: User) -> PrintableLetter:
    """Load a letter that requester may read, with labels in their language and the date in their time zone."""
    async with context.session_factory() as session:
        letter = await session.get_one(Letter, letter_id)
        body = await load_body(session, letter)
        sender = await session.get_one(User, letter.sender_id)
        recipient_name = await get_recipient_name(session, letter)
        picture_keys = [media.key for media in body.media if media.kind is not MediaKind.AUDIO]
        uploads = (await session.scalars(select(Media).where(Media.key.in_(picture_keys)))).all()
    storage = context.providers.media_storage
    images = {
        media.key: await read_media(storage, media, is_thumbnail=media.kind is MediaKind.VIDEO) for media in uploads
    }
    posted_at = letter.delivered_at or letter.send_at or context.providers.clock.now()
    return PrintableLetter(
        body=body,
        images=images,
        sender_name=sender.nickname,
        recipient_name=recipient_name,
        postmark_date=requester.get_local_date(posted_at),
        language=requester.language,
    )


async def get_recipient_name(session: AsyncSession, letter: Letter) -> str:
    if letter.recipient_kind in (RecipientKind.ADDRESS, RecipientKind.INTIMATE_ACCOUNT):
        return letter.recipient_name
    return await session.scalar(select(User.nickname).where(User.id == letter.recipient_user_id)) or ""


async def create_pdf(context: AppContext, letter: PrintableLetter) -> RenderedPdf:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(RENDERING_EXECUTOR, render_letter, letter, context.settings.font_directory)


async def create_preview(context: AppContext, letter: PrintableLetter, first_page_index: int) -> PrintPreview:
    loop = asyncio.get_running_loop()
    font_directory = context.settings.font_directory
    return await loop.run_in_executor(RENDERING_EXECUTOR, render_preview, letter, font_directory, first_page_index)


def render_preview(letter: PrintableLetter, font_directory: Path, first_page_index: int) -> PrintPreview:
    pdf = render_letter(letter, font_directory)
    page_indexes = range(first_page_index, first_page_index + PREVIEW_BATCH_SIZE)
    images = render_page_images(pdf.content, page_indexes, PREVIEW_WIDTH_PIXELS)
    text = "\n".join([letter.recipient_name, letter.sender_name, extract_text_with_captions(letter.body.elements)])
    return PrintPreview(
        items=[
            PreviewPage(page_number=page_number, image_uri=f"data:image/jpeg;base64,{b64encode(image).decode()}")
            for page_number, image in enumerate(images, start=first_page_index + 1)
        ],
        next_cursor=str(page_indexes.stop) if page_indexes.stop < pdf.page_count else None,
        page_count=pdf.page_count,
        unprintable_characters=Typesetter(font_directory).find_unprintable_characters(text)[:MAX_REPORTED_CHARACTERS],
        has_recordings=letter.has_recordings,
    )
