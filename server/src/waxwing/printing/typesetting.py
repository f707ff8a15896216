"""Chooses a font for each character and breaks lines. fpdf2 breaks only at spaces, which Chinese text lacks."""

import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import regex
from fontTools.ttLib import TTFont

from waxwing.core.fonts import Font

MILLIMETERS_PER_POINT = 25.4 / 72
REPLACEMENT_CHARACTER = "□"
BOLD_FONTS = (Font.SERIF_BOLD, Font.SERIF_BOLD_ITALIC)
# Factors that make each font look as large as the serif of the same size.
FONT_SCALES = {Font.SCRIPT: 1.3, Font.SANS: 0.9, Font.CHINESE: 0.9, Font.CHINESE_BOLD: 0.9, Font.EMOJI: 0.9}

# Joiners, variation selectors and skin tones only modify their neighbours, and the emoji font is monochrome.
INVISIBLE_PATTERN = regex.compile(r"[\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}]")
SPACE_PATTERN = regex.compile(r"[^\S\n\u3000]")
NO_BREAK_BEFORE = frozenset(" ,.;:!?)]}%’”…，。、；：！？）】》」』～")
NO_BREAK_AFTER = frozenset("([{‘“（【《「『")
BREAK_AFTER = frozenset(" -–—/")


@dataclass(frozen=True)
class TextStyle:
    font: Font
    size_points: float
    color: str
    is_underlined: bool = False
    is_struck: bool = False


@dataclass(frozen=True)
class Glyph:
    character: str
    font: Font
    style: TextStyle
    width: float


@cache
def load_advance_widths(path: Path) -> dict[str, float]:
    """Return the width in ems of each character in the font at path."""
    with TTFont(path, lazy=True) as font:
        metrics, units_per_em = font["hmtx"], font["head"].unitsPerEm
        return {chr(code_point): metrics[name][0] / units_per_em for code_point, name in font.getBestCmap().items()}


def normalize_text(text: str) -> str:
    return SPACE_PATTERN.sub(" ", INVISIBLE_PATTERN.sub("", unicodedata.normalize("NFC", text)))


def scale_font_size(font: Font, style: TextStyle) -> float:
    return style.size_points * FONT_SCALES.get(font, 1)


class Typesetter:
    """Measures text in millimetres."""

    def __init__(self, font_directory: Path) -> None:
        self.font_directory = font_directory
        self.advance_widths: dict[Font, dict[str, float]] = {}

    def get_advance_widths(self, font: Font) -> dict[str, float]:
        if font not in self.advance_widths:
            self.advance_widths[font] = load_advance_widths(self.font_directory / font)
        return self.advance_widths[font]

    def find_font(self, character: str, preferred_font: Font) -> Font | None:
        chinese_font = Font.CHINESE_BOLD if preferred_font in BOLD_FONTS else Font.CHINESE
        fonts = (preferred_font, Font.SERIF, Font.EMOJI, Font.SANS, chinese_font)
        return next((font for font in fonts if character in self.get_advance_widths(font)), None)

    def find_unprintable_characters(self, text: str) -> list[str]:
        """Return the distinct characters of text that no font has, in order of appearance."""
        characters = dict.fromkeys(normalize_text(text).replace("\n", ""))
        return [character for character in characters if self.find_font(character, Font.SERIF) is None]

    def create_glyphs(self, text: str, style: TextStyle) -> list[Glyph]:
        return [self.create_glyph(character, style) for character in normalize_text(text)]

    def create_glyph(self, character: str, style: TextStyle) -> Glyph:
        if character == "\n":
            return Glyph(character, style.font, style, 0)
        font = self.find_font(character, style.font)
        if font is None:
            character, font = REPLACEMENT_CHARACTER, Font.CHINESE
        width = self.get_advance_widths(font)[character] * scale_font_size(font, style) * MILLIMETERS_PER_POINT
        return Glyph(character, font, style, width)


def measure_width(glyphs: Iterable[Glyph]) -> float:
    return sum(glyph.width for glyph in glyphs)


def can_break_between(left: str, right: str) -> bool:
    if right in NO_BREAK_BEFORE or left in NO_BREAK_AFTER:
        return False
    return left in BREAK_AFTER or any(unicodedata.east_asian_width(character) in "WF" for character in (left, right))


def break_lines(glyphs: Iterable[Glyph], max_width: float) -> list[list[Glyph]]:
    """Return at least one line. A word wider than max_width is split, and spaces may hang past the end."""
    lines: list[list[Glyph]] = []
    line: list[Glyph] = []
    line_width, break_index = 0.0, 0
    for glyph in glyphs:
        if glyph.character == "\n":
            lines.append(line)
            line, line_width, break_index = [], 0, 0
            continue
        if line and can_break_between(line[-1].character, glyph.character):
            break_index = len(line)
        if line and glyph.character != " " and line_width + glyph.width > max_width:
            split_index = break_index or len(line)
            lines.append(line[:split_index])
            line, break_index = line[split_index:], 0
            line_width = measure_width(line)
        line.append(glyph)
        line_width += glyph.width
    return [*lines, line]
