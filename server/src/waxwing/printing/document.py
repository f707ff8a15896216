"""An A5 document on a letter's paper. All lengths are in millimetres."""

from collections.abc import Sequence
from io import BytesIO
from itertools import groupby
from pathlib import Path
from typing import Literal

from fpdf import FPDF

from waxwing.core.fonts import Font
from waxwing.letters.artwork import Motif, read_artwork
from waxwing.letters.stationery import Paper, Stamp, Sticker
from waxwing.printing.typesetting import (
    MILLIMETERS_PER_POINT,
    Glyph,
    TextStyle,
    Typesetter,
    break_lines,
    measure_width,
    scale_font_size,
)

PAGE_WIDTH, PAGE_HEIGHT = 148, 210
CONTENT_LEFT, CONTENT_WIDTH = 18, 112
CONTENT_RIGHT = CONTENT_LEFT + CONTENT_WIDTH
CONTENT_TOP, CONTENT_BOTTOM = 18, 191
PAGE_NUMBER_BASELINE = 200

INK_COLOR = "#1C222B"
MUTED_COLOR = "#59616C"
PRIMARY_COLOR = "#234A70"
SEAL_COLOR = "#AE342B"
PANEL_COLOR = "#E4ECF4"
WHITE = "#FFFFFF"

PAGE_NUMBER_STYLE = TextStyle(Font.SERIF_ITALIC, 9, MUTED_COLOR)
# Distances below the baseline, in ems.
UNDERLINE_OFFSET, STRIKETHROUGH_OFFSET = 0.14, -0.24

Alignment = Literal["left", "center"]


class LetterDocument:
    def __init__(self, paper: Paper, font_directory: Path) -> None:
        self.paper = paper
        self.typesetter = Typesetter(font_directory)
        self.pdf = FPDF(format=(PAGE_WIDTH, PAGE_HEIGHT))
        self.pdf.set_auto_page_break(False)
        self.loaded_fonts: set[Font] = set()
        self.cursor_y: float = CONTENT_TOP
        self.add_page()

    @property
    def remaining_height(self) -> float:
        return CONTENT_BOTTOM - self.cursor_y

    def add_page(self) -> None:
        self.pdf.add_page()
        for tile_top in range(0, PAGE_HEIGHT, PAGE_WIDTH):
            self.draw_artwork(self.paper, 0, tile_top, PAGE_WIDTH)
        if self.pdf.page > 1:
            self.draw_text(str(self.pdf.page), PAGE_NUMBER_STYLE, PAGE_WIDTH / 2, PAGE_NUMBER_BASELINE, "center")
        self.cursor_y = CONTENT_TOP

    def allocate_height(self, height: float) -> float:
        """Move the cursor down by height, on a new page if this one has no room, and return the top of that area."""
        if height > self.remaining_height:
            self.add_page()
        top = self.cursor_y
        self.cursor_y += height
        return top

    def add_gap(self, height: float) -> None:
        """Leave height blank. A gap never starts a page or continues on the next one."""
        if self.cursor_y > CONTENT_TOP:
            self.cursor_y += height

    def wrap_text(self, text: str, style: TextStyle, max_width: float) -> list[list[Glyph]]:
        return break_lines(self.typesetter.create_glyphs(text, style), max_width)

    def draw_artwork(self, artwork: Paper | Stamp | Sticker | Motif, left: float, top: float, width: float) -> None:
        self.pdf.image(BytesIO(read_artwork(artwork).encode()), left, top, width)

    def draw_panel(self, left: float, top: float, width: float, height: float, color: str, radius: float = 0) -> None:
        self.pdf.set_fill_color(color)
        self.pdf.rect(left, top, width, height, style="F", round_corners=radius > 0, corner_radius=radius)

    def draw_text(self, text: str, style: TextStyle, x: float, baseline: float, alignment: Alignment = "left") -> None:
        self.draw_line(self.typesetter.create_glyphs(text, style), x, baseline, alignment)

    def draw_line(self, glyphs: Sequence[Glyph], x: float, baseline: float, alignment: Alignment = "left") -> None:
        left = x - measure_width(glyphs) / 2 if alignment == "center" else x
        for (font, style), group in groupby(glyphs, lambda glyph: (glyph.font, glyph.style)):
            run = list(group)
            width = measure_width(run)
            self.select_font(font, scale_font_size(font, style))
            self.pdf.set_text_color(style.color)
            self.pdf.text(left, baseline, "".join(glyph.character for glyph in run))
            em_height = style.size_points * MILLIMETERS_PER_POINT
            for is_drawn, offset in ((style.is_underlined, UNDERLINE_OFFSET), (style.is_struck, STRIKETHROUGH_OFFSET)):
                if is_drawn:
                    self.draw_panel(left, baseline + offset * em_height, width, em_height / 20, style.color)
            left += width

    def select_font(self, font: Font, size_points: float) -> None:
        # Fonts load on first use, because embedding a Chinese one takes longer than the rest of a letter.
        if font not in self.loaded_fonts:
            self.pdf.add_font(font.name, fname=self.typesetter.font_directory / font)
            self.loaded_fonts.add(font)
        self.pdf.set_font(font.name, size=size_points)
