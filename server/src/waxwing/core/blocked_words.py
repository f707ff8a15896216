"""The check of public text against the operator's word list."""

from functools import cache

import regex

from waxwing.core.errors import ApiError
from waxwing.core.text import normalize_typed_text

# Matches anywhere except inside a word. Chinese, Japanese and Thai have no spaces, so every position in them matches.
SPACED_SCRIPT_CHARACTER = r"[[\p{L}\p{N}]--[\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}]]"
WORD_BOUNDARY = rf"(?!(?<={SPACED_SCRIPT_CHARACTER}){SPACED_SCRIPT_CHARACTER})"


class BlockedWordError(ApiError):
    status_code = 422
    code = "blocked_word"


def normalize_text(text: str) -> str:
    """Return text in lower case and half width, with single spaces and without zero-width characters."""
    return " ".join(normalize_typed_text(text).casefold().split())


@cache
def compile_word_pattern(blocked_words: str) -> regex.Pattern[str] | None:
    words = [word for word in map(str.strip, normalize_text(blocked_words).split(",")) if word]
    return regex.compile(rf"{WORD_BOUNDARY}\L<words>{WORD_BOUNDARY}", regex.VERSION1, words=words) if words else None


def check_blocked_words(text: str, blocked_words: str) -> None:
    """Raise BlockedWordError if text contains an entry of the comma-separated blocked_words."""
    pattern = compile_word_pattern(blocked_words)
    if pattern and (match := pattern.search(normalize_text(text))):
        raise BlockedWordError("text contains an entry of blocked_words", word=match.group())
