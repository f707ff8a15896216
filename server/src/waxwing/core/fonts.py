from enum import StrEnum
from pathlib import Path


class Font(StrEnum):
    """A font file, as a path under `Settings.font_directory`, which has the layout of npm's @expo-google-fonts."""

    SERIF = "newsreader/400Regular/Newsreader_400Regular.ttf"
    SERIF_ITALIC = "newsreader/400Regular_Italic/Newsreader_400Regular_Italic.ttf"
    SERIF_MEDIUM = "newsreader/500Medium/Newsreader_500Medium.ttf"
    SERIF_BOLD = "newsreader/700Bold/Newsreader_700Bold.ttf"
    SERIF_BOLD_ITALIC = "newsreader/700Bold_Italic/Newsreader_700Bold_Italic.ttf"
    SANS = "ibm-plex-sans/500Medium/IBMPlexSans_500Medium.ttf"
    SCRIPT = "caveat/500Medium/Caveat_500Medium.ttf"
    CHINESE = "noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf"
    CHINESE_BOLD = "noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf"
    EMOJI = "noto-emoji/400Regular/NotoEmoji_400Regular.ttf"


def validate_font_directory(directory: Path) -> Path:
    missing_paths = [font.value for font in Font if not (directory / font).is_file()]
    if missing_paths:
        raise ValueError(f"font_directory={directory} lacks {', '.join(missing_paths)}")
    return directory
