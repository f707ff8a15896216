from waxwing.core.fonts import Font
from waxwing.letters.elements import RichText, TextBlock, TextBlockType, TextMark
from waxwing.printing.document import (
    CONTENT_LEFT,
    CONTENT_WIDTH,
    INK_COLOR,
    MUTED_COLOR,
    SEAL_COLOR,
    LetterDocument,
)
from waxwing.printing.typesetting import TextStyle, break_lines

BODY_SIZE_POINTS, BODY_LINE_HEIGHT = 12.5, 6.8
HEADING_SIZE_POINTS, HEADING_LINE_HEIGHT = 17, 9
BASELINE_RATIO = 0.68
PARAGRAPH_GAP = 2
QUOTE_INDENT, QUOTE_BAR_WIDTH = 5, 0.5


def choose_font(block_type: TextBlockType, marks: list[TextMark]) -> Font:
    is_italic = TextMark.ITALIC in marks or block_type is TextBlockType.QUOTE
    if TextMark.BOLD in marks:
        return Font.SERIF_BOLD_ITALIC if is_italic else Font.SERIF_BOLD
    if is_italic:
        return Font.SERIF_ITALIC
    return Font.SERIF_MEDIUM if block_type is TextBlockType.HEADING else Font.SERIF


def create_span_style(block_type: TextBlockType, marks: list[TextMark]) -> TextStyle:
    return TextStyle(
        font=choose_font(block_type, marks),
        size_points=HEADING_SIZE_POINTS if block_type is TextBlockType.HEADING else BODY_SIZE_POINTS,
        color=MUTED_COLOR if block_type is TextBlockType.QUOTE else INK_COLOR,
        is_underlined=TextMark.UNDERLINE in marks,
        is_struck=TextMark.STRIKETHROUGH in marks,
    )


def draw_rich_text(document: LetterDocument, rich_text: RichText) -> None:
    for block in rich_text.blocks:
        draw_block(document, block)


def draw_block(document: LetterDocument, block: TextBlock) -> None:
    is_heading, is_quote = block.type is TextBlockType.HEADING, block.type is TextBlockType.QUOTE
    line_height = HEADING_LINE_HEIGHT if is_heading else BODY_LINE_HEIGHT
    indent = QUOTE_INDENT if is_quote else 0
    glyphs = [
        glyph
        for span in block.spans
        for glyph in document.typesetter.create_glyphs(span.text, create_span_style(block.type, span.marks))
    ]
    if not glyphs:
        document.add_gap(BODY_LINE_HEIGHT / 2)
        return
    if is_heading:
        document.add_gap(PARAGRAPH_GAP)
        # A heading stays with the line that follows it.
        if document.remaining_height < line_height + PARAGRAPH_GAP + BODY_LINE_HEIGHT:
            document.add_page()
    for line in break_lines(glyphs, CONTENT_WIDTH - indent):
        if not line:
            document.add_gap(line_height)
            continue
        top = document.allocate_height(line_height)
        if is_quote:
            document.draw_panel(CONTENT_LEFT, top, QUOTE_BAR_WIDTH, line_height, SEAL_COLOR)
        document.draw_line(line, CONTENT_LEFT + indent, top + line_height * BASELINE_RATIO)
    document.add_gap(PARAGRAPH_GAP)
