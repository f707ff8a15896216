import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.environment import FONT_DIRECTORY
from waxwing.core.fonts import Font, validate_font_directory
from waxwing.printing.typesetting import TextStyle, Typesetter, break_lines, measure_width

STYLE = TextStyle(Font.SERIF, 12, "#000000")
TYPESETTER = Typesetter(FONT_DIRECTORY)


def wrap_at_width_of(text, longest_line):
    max_width = measure_width(TYPESETTER.create_glyphs(longest_line, STYLE)) + 0.01
    lines = break_lines(TYPESETTER.create_glyphs(text, STYLE), max_width)
    return ["".join(glyph.character for glyph in line) for line in lines]


@pytest.mark.parametrize(
    ("text", "longest_line", "expected_lines"),
    [
        pytest.param("the plum tree", "the plum t", ["the plum ", "tree"], id="between_words"),
        pytest.param("mmmmm", "mmm", ["mmm", "mm"], id="inside_an_oversized_word"),
        pytest.param("G1 次火车", "G1 次火", ["G1 次火", "车"], id="between_chinese_characters"),
        pytest.param("梅花开了。好", "梅花开了", ["梅花开", "了。好"], id="not_before_closing_punctuation"),
        pytest.param("他说《梅》", "他说《", ["他说", "《梅》"], id="not_after_opening_punctuation"),
        pytest.param("a\nb", "a b", ["a", "b"], id="at_a_line_feed"),
    ],
)
def test_line_breaks(text, longest_line, expected_lines):
    assert wrap_at_width_of(text, longest_line) == expected_lines


@settings(derandomize=True, max_examples=60, deadline=None)
@given(st.text(alphabet="iW -信，《🌸", max_size=120))
def test_lines_keep_every_glyph_within_the_width(text):
    glyphs = TYPESETTER.create_glyphs(text, STYLE)

    lines = break_lines(glyphs, 30)

    assert [glyph for line in lines for glyph in line] == glyphs
    assert all(measure_width(glyph for glyph in line if glyph.character != " ") <= 30 for line in lines)


@pytest.mark.parametrize("text", ["Zoë’s café — €5\t!", "Привет", "亲爱的奶奶：", "❤️👍🏽👨‍👩‍👧‍👦🇨🇳", "e\u0301"])
def test_text_is_printable(text):
    assert TYPESETTER.find_unprintable_characters(text) == []


def test_unprintable_characters_are_listed_once():
    assert TYPESETTER.find_unprintable_characters("Hello 안녕 안") == ["안", "녕"]


def test_font_directory_check_names_a_missing_file(tmp_path):
    with pytest.raises(ValueError, match="NotoSansSC_400Regular"):
        validate_font_directory(tmp_path)
