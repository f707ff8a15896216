"""Lays a letter out as a PDF. It is synchronous and CPU-bound, so call it off the event loop."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from io import BytesIO
from itertools import groupby
from pathlib import Path
from uuid import UUID

from babel.dates import format_date
from PIL import Image

from waxwing.core.fonts import Font
from waxwing.core.text import Language, LocalizedText
from waxwing.letters.artwork import Motif
from waxwing.letters.elements import (
    AudioElement,
    Element,
    HandwritingElement,
    PhotoElement,
    StickerElement,
    TextElement,
    VideoElement,
)
from waxwing.letters.schemas import LetterBody
from waxwing.printing import pictures, recordings
from waxwing.printing.document import CONTENT_LEFT, CONTENT_RIGHT, MUTED_COLOR, PRIMARY_COLOR, LetterDocument
from waxwing.printing.rich_text import draw_rich_text
from waxwing.printing.typesetting import TextStyle

HEADER_TOP, HEADER_BOTTOM = 13, 43
STAMP_WIDTH = 22
POSTMARK_WIDTH, POSTMARK_HEIGHT = 37.3, 20
POSTMARK_OVERLAP, POSTMARK_TILT_DEGREES = 3, 8
POSTMARK_STYLE = TextStyle(Font.SANS, 9, MUTED_COLOR)
POSTMARK_DAY_PATTERN = LocalizedText(en="d MMM", zh="M月d日")
NAME_WIDTH = 54
RECIPIENT_STYLE, RECIPIENT_LINE_HEIGHT = TextStyle(Font.SCRIPT, 16, PRIMARY_COLOR), 7.5
SENDER_STYLE, SENDER_LINE_HEIGHT = TextStyle(Font.SERIF_ITALIC, 10.5, MUTED_COLOR), 5.5
RECIPIENT_LABEL = LocalizedText(en="for {name}", zh="致 {name}")
SENDER_LABEL = LocalizedText(en="from {name}", zh="来自 {name}")
VIDEO_CAPTION = LocalizedText(en="Video, {duration}", zh="视频 {duration}")

RecordingElement = AudioElement | VideoElement


@dataclass(frozen=True)
class PrintableLetter:
    body: LetterBody
    # The encoded picture of each photo and handwriting, and the poster of each video, by media key.
    images: Mapping[UUID, bytes]
    # An empty name is left out.
    sender_name: str
    recipient_name: str
    postmark_date: date
    language: Language
    # Printed as a QR code below the last recording, if there is one.
    link_url: str | None = None

    @property
    def has_recordings(self) -> bool:
        return any(isinstance(element, RecordingElement) for element in self.body.elements)


@dataclass(frozen=True)
class RenderedPdf:
    content: bytes
    page_count: int


def render_letter(letter: PrintableLetter, font_directory: Path) -> RenderedPdf:
    document = LetterDocument(letter.body.paper, font_directory)
    document.pdf.set_creator("Waxwing")
    document.pdf.set_lang(letter.language)
    draw_postage(document, letter)
    draw_names(document, letter)
    draw_elements(document, letter)
    return RenderedPdf(bytes(document.pdf.output()), document.pdf.pages_count)


def draw_postage(document: LetterDocument, letter: PrintableLetter) -> None:
    stamp_left = CONTENT_RIGHT - STAMP_WIDTH
    document.draw_artwork(letter.body.stamp, stamp_left, HEADER_TOP, STAMP_WIDTH)
    right, top = stamp_left + POSTMARK_OVERLAP, HEADER_TOP + 2
    ring_x, ring_y = right - POSTMARK_HEIGHT / 2, top + POSTMARK_HEIGHT / 2
    day = format_date(letter.postmark_date, POSTMARK_DAY_PATTERN.render(letter.language), letter.language)
    with document.pdf.rotation(POSTMARK_TILT_DEGREES, ring_x, ring_y):
        document.draw_artwork(Motif.POSTMARK, right - POSTMARK_WIDTH, top, POSTMARK_WIDTH)
        document.draw_text(day.upper(), POSTMARK_STYLE, ring_x, ring_y - 0.6, "center")
        document.draw_text(str(letter.postmark_date.year), POSTMARK_STYLE, ring_x, ring_y + 3.2, "center")


def draw_names(document: LetterDocument, letter: PrintableLetter) -> None:
    for label, name, style, line_height in (
        (RECIPIENT_LABEL, letter.recipient_name, RECIPIENT_STYLE, RECIPIENT_LINE_HEIGHT),
        (SENDER_LABEL, letter.sender_name, SENDER_STYLE, SENDER_LINE_HEIGHT),
    ):
        lines = document.wrap_text(label.render(letter.language, name=name), style, NAME_WIDTH) if name else []
        for line in lines:
            document.draw_line(line, CONTENT_LEFT, document.allocate_height(line_height) + line_height)
    document.cursor_y = max(document.cursor_y + SENDER_LINE_HEIGHT, HEADER_BOTTOM)


def draw_elements(document: LetterDocument, letter: PrintableLetter) -> None:
    elements = letter.body.elements
    last_recording = next((element for element in reversed(elements) if isinstance(element, RecordingElement)), None)
    for is_sticker, group in groupby(enumerate(elements), lambda item: isinstance(item[1], StickerElement)):
        if is_sticker:
            pictures.draw_stickers(document, [item.sticker for _, item in group if isinstance(item, StickerElement)])
            continue
        for index, element in group:
            draw_element(document, letter, element, index)
            if element is last_recording and letter.link_url:
                recordings.draw_qr_panel(document, letter.link_url, letter.language)


def draw_element(document: LetterDocument, letter: PrintableLetter, element: Element, index: int) -> None:
    media_by_key = {media.key: media for media in letter.body.media}
    match element:
        case TextElement():
            draw_rich_text(document, element.rich_text)
        case PhotoElement():
            pictures.draw_photo(document, open_image(letter, element.media_key), element.caption, index)
        case HandwritingElement():
            pictures.draw_handwriting(document, open_image(letter, element.media_key), element.drawing)
        case AudioElement():
            recordings.draw_voice_note(document, media_by_key[element.media_key])
        case VideoElement():
            duration = recordings.format_duration(media_by_key[element.media_key])
            caption = VIDEO_CAPTION.render(letter.language, duration=duration)
            pictures.draw_photo(document, open_image(letter, element.media_key), caption, index, is_video=True)


def open_image(letter: PrintableLetter, media_key: UUID) -> Image.Image:
    return Image.open(BytesIO(letter.images[media_key]))
