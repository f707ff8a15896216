"""Draws what represents sound on paper: the waveform of a voice note, and the QR code that plays recordings."""

from io import BytesIO

import segno

from waxwing.core.fonts import Font
from waxwing.core.text import Language, LocalizedText
from waxwing.media.schemas import MediaInfo
from waxwing.printing.document import (
    CONTENT_LEFT,
    CONTENT_RIGHT,
    CONTENT_WIDTH,
    INK_COLOR,
    MUTED_COLOR,
    PANEL_COLOR,
    PRIMARY_COLOR,
    WHITE,
    LetterDocument,
)
from waxwing.printing.pictures import PICTURE_GAP, draw_play_button
from waxwing.printing.typesetting import TextStyle

VOICE_NOTE_HEIGHT = 14
WAVEFORM_LEFT, WAVEFORM_WIDTH, WAVEFORM_HEIGHT = CONTENT_LEFT + 16, 80, 8
BAR_COUNT, BAR_WIDTH = 44, 0.8
DURATION_STYLE = TextStyle(Font.SANS, 10, MUTED_COLOR)

QR_PANEL_HEIGHT, QR_SIZE, QR_MARGIN = 36, 30, 3
QR_TITLE_STYLE = TextStyle(Font.SERIF_MEDIUM, 14, PRIMARY_COLOR)
QR_HINT_STYLE = TextStyle(Font.SERIF, 10.5, MUTED_COLOR)
QR_HINT_LINE_HEIGHT = 5
QR_TITLE = LocalizedText(en="This letter can be heard", zh="这封信可以听")
QR_HINT = LocalizedText(
    en="Point your phone’s camera at the code to play its recordings. No app is needed.",
    zh="用手机相机扫描二维码，即可播放信中的语音和视频，无需安装应用。",
)


def format_duration(media: MediaInfo) -> str:
    minutes, seconds = divmod(round(media.duration_seconds or 0), 60)
    return f"{minutes}:{seconds:02}"


def draw_voice_note(document: LetterDocument, media: MediaInfo) -> None:
    top = document.allocate_height(VOICE_NOTE_HEIGHT + 1.5 * PICTURE_GAP) + PICTURE_GAP / 2
    radius = VOICE_NOTE_HEIGHT / 2
    center_y = top + radius
    document.draw_panel(CONTENT_LEFT, top, CONTENT_WIDTH, VOICE_NOTE_HEIGHT, PANEL_COLOR, radius - 0.1)
    draw_play_button(document, CONTENT_LEFT + radius, center_y, radius - 2, PRIMARY_COLOR)
    levels = media.waveform or [0]
    for index in range(BAR_COUNT):
        height = max(BAR_WIDTH, WAVEFORM_HEIGHT * levels[index * len(levels) // BAR_COUNT] / 100)
        left = WAVEFORM_LEFT + index * WAVEFORM_WIDTH / BAR_COUNT
        document.draw_panel(left, center_y - height / 2, BAR_WIDTH, height, PRIMARY_COLOR, BAR_WIDTH / 2.2)
    document.draw_text(format_duration(media), DURATION_STYLE, CONTENT_RIGHT - 9, center_y + 1.1, "center")


def draw_qr_panel(document: LetterDocument, link_url: str, language: Language) -> None:
    top = document.allocate_height(QR_PANEL_HEIGHT + PICTURE_GAP)
    document.draw_panel(CONTENT_LEFT, top, CONTENT_WIDTH, QR_PANEL_HEIGHT, PANEL_COLOR, 3)
    qr_image = BytesIO()
    segno.make_qr(link_url, error="m").save(qr_image, kind="png", scale=12, dark=INK_COLOR, light=WHITE)
    document.pdf.image(qr_image, CONTENT_LEFT + QR_MARGIN, top + QR_MARGIN, QR_SIZE, link=link_url)

    text_left = CONTENT_LEFT + QR_SIZE + 3 * QR_MARGIN
    document.draw_text(QR_TITLE.render(language), QR_TITLE_STYLE, text_left, top + 13.5)
    hint_lines = document.wrap_text(QR_HINT.render(language), QR_HINT_STYLE, CONTENT_RIGHT - text_left - QR_MARGIN)
    for index, line in enumerate(hint_lines):
        document.draw_line(line, text_left, top + 20 + index * QR_HINT_LINE_HEIGHT)
