import pytest

from waxwing.core.blocked_words import BlockedWordError, check_blocked_words

BLOCKED_WORDS = "scam, easy money，刷单,"


@pytest.mark.parametrize(
    ("text", "expected_word"),
    [
        ("What a SCAM!", "scam"),
        ("ｓｃａｍ", "scam"),
        ("sc\u200bam", "scam"),
        ("easy\n  money", "easy money"),
        ("在家刷单赚钱", "刷单"),
        ("这是scam吗", "scam"),
    ],
)
def test_blocked_word_is_named_in_the_error(text, expected_word):
    with pytest.raises(BlockedWordError) as error:
        check_blocked_words(text, BLOCKED_WORDS)

    assert error.value.params == {"word": expected_word}


def test_word_inside_a_longer_word_is_accepted():
    assert check_blocked_words("The dog scampered off.", BLOCKED_WORDS) is None


def test_empty_list_accepts_any_text():
    assert check_blocked_words("What a scam!", "") is None
