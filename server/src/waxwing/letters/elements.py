"""The elements of a letter. These schemas are also the stored format, so a change needs a migration."""

from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, TypeAdapter

from waxwing.core.limits import MAX_CAPTION_CHARACTERS
from waxwing.core.schemas import ApiModel
from waxwing.core.text import create_text_validator, remove_control_characters
from waxwing.letters.stationery import Sticker


class ElementKind(StrEnum):
    TEXT = "text"
    PHOTO = "photo"
    AUDIO = "audio"
    VIDEO = "video"
    HANDWRITING = "handwriting"
    STICKER = "sticker"


class TextMark(StrEnum):
    BOLD = "bold"
    ITALIC = "italic"
    UNDERLINE = "underline"
    STRIKETHROUGH = "strikethrough"


class TextBlockType(StrEnum):
    PARAGRAPH = "paragraph"
    HEADING = "heading"
    QUOTE = "quote"


class TextSpan(ApiModel):
    text: Annotated[str, AfterValidator(remove_control_characters)]
    marks: list[TextMark] = Field(max_length=len(TextMark))


class TextBlock(ApiModel):
    type: TextBlockType
    spans: list[TextSpan]


class RichText(ApiModel):
    version: Literal[1]
    blocks: list[TextBlock]

    def to_plain_text(self) -> str:
        return "\n".join("".join(span.text for span in block.spans) for block in self.blocks)


class Stroke(ApiModel):
    color: str = Field(pattern=r"^#[0-9A-Fa-f]{6}$")
    size: float = Field(gt=0, le=100)
    # Each point is (x, y, pressure), with pressure from 0 to 1.
    points: list[tuple[float, float, float]] = Field(min_length=1)


class Drawing(ApiModel):
    width: float = Field(gt=0, le=10_000)
    height: float = Field(gt=0, le=10_000)
    strokes: list[Stroke]


class TextElement(ApiModel):
    id: UUID
    kind: Literal["text"]
    rich_text: RichText


class PhotoElement(ApiModel):
    id: UUID
    kind: Literal["photo"]
    media_key: UUID
    caption: Annotated[str, create_text_validator(MAX_CAPTION_CHARACTERS, is_required=False)]


class AudioElement(ApiModel):
    id: UUID
    kind: Literal["audio"]
    media_key: UUID


class VideoElement(ApiModel):
    id: UUID
    kind: Literal["video"]
    media_key: UUID


class HandwritingElement(ApiModel):
    id: UUID
    kind: Literal["handwriting"]
    media_key: UUID
    drawing: Drawing


class StickerElement(ApiModel):
    id: UUID
    kind: Literal["sticker"]
    sticker: Sticker


MediaElement = PhotoElement | AudioElement | VideoElement | HandwritingElement
Element = Annotated[TextElement | MediaElement | StickerElement, Field(discriminator="kind")]
ELEMENT_ADAPTER: TypeAdapter[Element] = TypeAdapter(Element)


def extract_plain_text(elements: list[Element]) -> str:
    return "\n".join(element.rich_text.to_plain_text() for element in elements if isinstance(element, TextElement))


def extract_text_with_captions(elements: list[Element]) -> str:
    captions = [element.caption for element in elements if isinstance(element, PhotoElement)]
    return "\n".join([extract_plain_text(elements), *captions])
