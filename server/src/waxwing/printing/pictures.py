"""Draws photos, video posters, handwriting and stickers."""

from io import BytesIO
from math import ceil

from PIL import Image

from waxwing.core.fonts import Font
from waxwing.letters.elements import Drawing
from waxwing.letters.stationery import Sticker
from waxwing.printing.document import (
    CONTENT_WIDTH,
    INK_COLOR,
    PAGE_WIDTH,
    PRIMARY_COLOR,
    WHITE,
    LetterDocument,
)
from waxwing.printing.typesetting import TextStyle

PIXELS_PER_MILLIMETER = 300 / 25.4
JPEG_QUALITY = 88
CENTER_X = PAGE_WIDTH / 2
PICTURE_GAP = 4
# A picture shrinks by at most this factor to fit the rest of a page. Otherwise it starts the next page.
MIN_FIT_SCALE = 0.65

MAX_PHOTO_WIDTH, MAX_PHOTO_HEIGHT = 100, 82
FRAME_PADDING = 3
MIN_CAPTIONED_FRAME_WIDTH = 56
CAPTION_STYLE = TextStyle(Font.SCRIPT, 11.5, PRIMARY_COLOR)
CAPTION_LINE_HEIGHT = 6
TILT_DEGREES = 1.2
SHADOW_COLOR = "#3C2814"
PLAY_BUTTON_RADIUS = 7

MAX_HANDWRITING_HEIGHT = 140
MILLIMETERS_PER_DRAWING_UNIT = 0.3
STICKER_SIZE, STICKERS_PER_ROW = 22, 4


def encode_for_print(image: Image.Image, width: float, height: float) -> BytesIO:
    """Return image at no more than 300 dpi for the given size, as PNG if it has transparency and JPEG otherwise."""
    has_transparency = image.has_transparency_data
    print_width, print_height = ceil(width * PIXELS_PER_MILLIMETER), ceil(height * PIXELS_PER_MILLIMETER)
    scaled_image = image.convert("RGBA" if has_transparency else "RGB").resize(
        (min(image.width, print_width), min(image.height, print_height))
    )
    output = BytesIO()
    scaled_image.save(output, "PNG" if has_transparency else "JPEG", quality=JPEG_QUALITY)
    return output


def fit_size(image: Image.Image, max_width: float, max_height: float, remaining_height: float) -> tuple[float, float]:
    scale = min(max_width / image.width, max_height / image.height)
    page_scale = (remaining_height - 0.01) / image.height
    if scale * MIN_FIT_SCALE <= page_scale < scale:
        scale = page_scale
    return image.width * scale, image.height * scale


def draw_photo(
    document: LetterDocument, image: Image.Image, caption: str, element_index: int, *, is_video: bool = False
) -> None:
    """Draw image in a white frame, tilted to the side that the parity of element_index chooses."""
    margin_height = 2 * (FRAME_PADDING + PICTURE_GAP)
    remaining_height = document.remaining_height - margin_height - (2 * CAPTION_LINE_HEIGHT if caption else 0)
    width, height = fit_size(image, MAX_PHOTO_WIDTH, MAX_PHOTO_HEIGHT, remaining_height)
    inner_width = max(width, MIN_CAPTIONED_FRAME_WIDTH) if caption else width
    caption_lines = document.wrap_text(caption, CAPTION_STYLE, inner_width - 2) if caption else []
    inner_height = height + len(caption_lines) * CAPTION_LINE_HEIGHT

    top = document.allocate_height(inner_height + margin_height) + PICTURE_GAP + FRAME_PADDING
    left = CENTER_X - inner_width / 2
    with document.pdf.rotation(-TILT_DEGREES if element_index % 2 else TILT_DEGREES, CENTER_X, top + height / 2):
        draw_frame(document, left, top, inner_width, inner_height)
        document.pdf.image(encode_for_print(image, width, height), CENTER_X - width / 2, top, width, height)
        for line_number, line in enumerate(caption_lines, start=1):
            document.draw_line(line, left + 1, top + height + line_number * CAPTION_LINE_HEIGHT - 0.4)
        if is_video:
            draw_play_button(document, CENTER_X, top + height / 2, PLAY_BUTTON_RADIUS, INK_COLOR)


def draw_frame(document: LetterDocument, left: float, top: float, width: float, height: float) -> None:
    """Draw a white mount around the given area, over translucent layers that add up to a soft shadow."""
    with document.pdf.local_context(fill_opacity=0.035):
        for spread in (0.2, 0.45, 0.7, 1):
            margin = FRAME_PADDING + spread
            shadow_top = top - margin + spread / 2
            document.draw_panel(
                left - margin, shadow_top, width + 2 * margin, height + 2 * margin, SHADOW_COLOR, spread
            )
    padding = FRAME_PADDING
    document.draw_panel(left - padding, top - padding, width + 2 * padding, height + 2 * padding, WHITE)


def draw_play_button(document: LetterDocument, x: float, y: float, radius: float, color: str) -> None:
    document.pdf.set_fill_color(color)
    document.pdf.circle(x, y, radius, style="F")
    document.pdf.set_fill_color(WHITE)
    corners = [(-0.28, -0.42), (0.45, 0), (-0.28, 0.42)]
    document.pdf.polygon([(x + dx * radius, y + dy * radius) for dx, dy in corners], style="F")


def draw_handwriting(document: LetterDocument, image: Image.Image, drawing: Drawing) -> None:
    """Draw image at about the size at which it was written."""
    max_width = min(drawing.width * MILLIMETERS_PER_DRAWING_UNIT, CONTENT_WIDTH)
    width, height = fit_size(image, max_width, MAX_HANDWRITING_HEIGHT, document.remaining_height - PICTURE_GAP)
    top = document.allocate_height(height + PICTURE_GAP) + PICTURE_GAP / 2
    document.pdf.image(encode_for_print(image, width, height), CENTER_X - width / 2, top, width, height)


def draw_stickers(document: LetterDocument, stickers: list[Sticker]) -> None:
    pitch = STICKER_SIZE + PICTURE_GAP
    for start in range(0, len(stickers), STICKERS_PER_ROW):
        row = stickers[start : start + STICKERS_PER_ROW]
        top = document.allocate_height(pitch) + PICTURE_GAP / 2
        row_left = CENTER_X - (len(row) * pitch - PICTURE_GAP) / 2
        for index, sticker in enumerate(row):
            document.draw_artwork(sticker, row_left + index * pitch, top, STICKER_SIZE)
