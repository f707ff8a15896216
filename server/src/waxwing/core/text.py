import unicodedata
from dataclasses import dataclass
from enum import StrEnum

import regex
from pydantic import AfterValidator

from waxwing.core.errors import TextTooLongError

GRAPHEME_PATTERN = regex.compile(r"\X")
FORMAT_CHARACTER_PATTERN = regex.compile(r"\p{Cf}")
CONTROL_CHARACTER_PATTERN = regex.compile(r"[\x00-\x08\x0b-\x1f\x7f\ud800-\udfff]")
# A grapheme cluster has no length bound of its own. The longest emoji sequence has 10 code points.
MAX_CODE_POINTS_PER_CHARACTER = 16


class Language(StrEnum):
    ENGLISH = "en"
    CHINESE = "zh"


@dataclass(frozen=True)
class LocalizedText:
    """A `str.format` template in each language, for text that the server sends to users."""

    en: str
    zh: str

    def render(self, language: Language, **values: object) -> str:
        template = self.zh if language is Language.CHINESE else self.en
        return template.format(**values)


def count_characters(text: str) -> int:
    """Return the number of grapheme clusters in text."""
    return len(GRAPHEME_PATTERN.findall(text))


def truncate_characters(text: str, limit: int) -> str:
    return "".join(GRAPHEME_PATTERN.findall(text[: limit * MAX_CODE_POINTS_PER_CHARACTER])[:limit])


def check_character_limit(text: str, limit: int) -> None:
    if len(text) <= limit:
        return
    if len(text) > limit * MAX_CODE_POINTS_PER_CHARACTER or count_characters(text) > limit:
        raise TextTooLongError(f"text exceeds limit={limit} characters", limit=limit)


def remove_control_characters(text: str) -> str:
    """Return text without ASCII control characters (but for tab and line feed) or unpaired surrogates."""
    return CONTROL_CHARACTER_PATTERN.sub("", text)


def normalize_typed_text(text: str) -> str:
    """Return text in half width, without the zero-width characters and direction marks that copying adds."""
    return unicodedata.normalize("NFKC", FORMAT_CHARACTER_PATTERN.sub("", text))


def create_text_validator(limit: int, *, is_multiline: bool = False, is_required: bool = True) -> AfterValidator:
    """Return a validator for user text. It trims the text and, unless is_multiline, collapses whitespace."""

    def validate_text(raw_text: str) -> str:
        text = remove_control_characters(raw_text).strip()
        if not is_multiline:
            text = " ".join(text.split())
        if is_required and not text:
            raise ValueError("text is blank")
        check_character_limit(text, limit)
        return text

    return AfterValidator(validate_text)
