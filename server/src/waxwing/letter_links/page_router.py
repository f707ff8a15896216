"""The public page of a letter link. The token in the path is the only credential."""

import mimetypes
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from sqlalchemy import select

from waxwing.context import Context, DatabaseSession, Now
from waxwing.core.errors import NotFoundError
from waxwing.core.text import Language
from waxwing.letter_links.service import find_linked_letter
from waxwing.letters.content import load_body
from waxwing.letters.models import DELIVERED_STATES, Letter, LetterElement
from waxwing.letters.service import mark_opened_by_link
from waxwing.media.models import Media
from waxwing.media.service import sign_media_urls
from waxwing.users.models import User
from waxwing.web_pages.assets import load_assets
from waxwing.web_pages.rendering import MediaPaths, PageRenderer

router = APIRouter(prefix="/l")

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
    "X-Content-Type-Options": "nosniff",
    # Media routes redirect to the object store, which has an origin of its own.
    "Content-Security-Policy": "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src *; media-src *; "
    "base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
}
ASSET_HEADERS = {"Cache-Control": "public, max-age=3600"}


async def get_delivered_letter(token: str, session: DatabaseSession) -> Letter:
    letter = await find_linked_letter(session, token)
    if letter is None or letter.state not in DELIVERED_STATES:
        raise NotFoundError("token names no delivered letter")
    return letter


DeliveredLetter = Annotated[Letter, Depends(get_delivered_letter)]


@router.get("/assets/{name:path}")
def get_page_asset(name: str, context: Context) -> Response:
    content = load_assets(context.settings.font_directory).get(name)
    if content is None:
        raise NotFoundError("name is not an asset")
    return Response(content, headers=ASSET_HEADERS, media_type=mimetypes.guess_type(name)[0])


@router.get("/{token}")
async def get_letter_page(
    token: str, context: Context, session: DatabaseSession, accept_language: Annotated[str, Header()] = ""
) -> HTMLResponse:
    language = Language.CHINESE if accept_language.lower().startswith("zh") else Language.ENGLISH
    support_email = context.settings.support_email
    letter = await find_linked_letter(session, token)
    if letter is None:
        page = PageRenderer(language, "UTC").render_page("missing.html", support_email=support_email)
        return HTMLResponse(page, 404, PAGE_HEADERS)

    sender = await session.get_one(User, letter.sender_id)
    renderer = PageRenderer(language, sender.time_zone)
    if letter.state not in DELIVERED_STATES:
        page = renderer.render_page("scheduled.html", send_at=letter.send_at, support_email=support_email)
        return HTMLResponse(page, headers=PAGE_HEADERS)

    body = await load_body(session, letter)
    media_paths = {
        media.key: MediaPaths(f"{token}/media/{media.key}", f"{token}/media/{media.key}?is_thumbnail=true")
        for media in body.media
    }
    page = renderer.render_page(
        "linked_letter.html",
        token=token,
        letter=letter,
        body=body,
        sender=sender,
        media_paths=media_paths,
        support_email=support_email,
    )
    return HTMLResponse(page, headers=PAGE_HEADERS)


@router.get("/{token}/media/{key}")
async def redirect_to_letter_media(
    key: UUID, letter: DeliveredLetter, context: Context, session: DatabaseSession, is_thumbnail: bool = False
) -> RedirectResponse:
    media = await session.scalar(
        select(Media).join(LetterElement).where(Media.key == key, LetterElement.letter_id == letter.id)
    )
    if media is None:
        raise NotFoundError(f"key={key} is not in the letter")
    urls = (await sign_media_urls(context.providers.media_storage, [media]))[key]
    return RedirectResponse(
        urls.thumbnail_url if is_thumbnail and urls.thumbnail_url else urls.url, headers=PAGE_HEADERS
    )


@router.post("/{token}/open", status_code=204)
async def open_linked_letter(letter: DeliveredLetter, session: DatabaseSession, now: Now) -> None:
    """Called when a reader breaks the seal, which a link preview never does."""
    await mark_opened_by_link(session, letter, now)
