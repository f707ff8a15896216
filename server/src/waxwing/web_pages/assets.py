from functools import cache
from importlib.resources import files
from pathlib import Path

from waxwing.core.fonts import Font
from waxwing.letters.artwork import DIRECTORY_NAMES, Motif, read_artwork
from waxwing.letters.stationery import Paper, Stamp, Sticker

PAGE_FONTS = (Font.SERIF, Font.SERIF_ITALIC, Font.SERIF_BOLD, Font.SANS, Font.SCRIPT)


@cache
def load_assets(font_directory: Path) -> dict[str, bytes]:
    """Return every file that a page can refer to, by its path under `assets/`."""
    artworks: list[Stamp | Sticker | Paper | Motif] = [*Stamp, *Sticker, *Paper, *Motif]
    return {
        **{file.name: file.read_bytes() for file in (files("waxwing.web_pages") / "static").iterdir()},
        **{f"fonts/{font.name.lower()}.ttf": (font_directory / font).read_bytes() for font in PAGE_FONTS},
        **{f"{DIRECTORY_NAMES[type(item)]}/{item}.svg": read_artwork(item).encode() for item in artworks},
    }
