"""A short notation for the rich text of sample letters: `# heading`, `> quote`, `*bold*` and `_italic_`."""

import re
from uuid import uuid4

from waxwing.letters.elements import RichText, TextBlock, TextBlockType, TextElement, TextMark, TextSpan

BLOCK_TYPES = {"# ": TextBlockType.HEADING, "> ": TextBlockType.QUOTE}
MARKS = {"*": TextMark.BOLD, "_": TextMark.ITALIC}
MARKED_SPAN_PATTERN = re.compile(r"(\*.+?\*|_.+?_)")


def parse_span(source: str) -> TextSpan:
    mark = MARKS.get(source[0])
    return TextSpan(text=source[1:-1], marks=[mark]) if mark else TextSpan(text=source, marks=[])


def parse_block(source: str) -> TextBlock:
    block_type = BLOCK_TYPES.get(source[:2])
    text = source[2:] if block_type else source
    spans = [parse_span(part) for part in MARKED_SPAN_PATTERN.split(text) if part]
    return TextBlock(type=block_type or TextBlockType.PARAGRAPH, spans=spans)


def create_rich_text_element(*blocks: str) -> TextElement:
    rich_text = RichText(version=1, blocks=[parse_block(block) for block in blocks])
    return TextElement(id=uuid4(), kind="text", rich_text=rich_text)
