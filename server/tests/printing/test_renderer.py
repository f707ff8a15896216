from datetime import date
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from dev.environment import FONT_DIRECTORY
from dev.factories import create_text_element
from tests.support.goods import extract_page_texts
from waxwing.core.text import Language
from waxwing.letters.artwork import get_paper_color
from waxwing.letters.schemas import LetterBody
from waxwing.letters.stationery import Paper
from waxwing.printing.page_images import render_page_images
from waxwing.printing.renderer import PrintableLetter, render_letter

MEDIA_KEY = uuid4()
MEDIA = {"key": MEDIA_KEY, "kind": "audio", "byteSize": 1, "width": None, "height": None, "durationSeconds": 62}
LINK_URL = "https://waxwing.example/l/token"


def create_element(kind, **fields):
    return {"id": uuid4(), "kind": kind, "mediaKey": MEDIA_KEY, **fields}


def render_pdf(elements, image=None, sender_name="Mei", link_url=None, paper=Paper.CREAM):
    image_file = BytesIO()
    (image or Image.new("RGB", (40, 30), "red")).save(image_file, "PNG")
    body = {"paper": paper, "stamp": "plum", "elements": elements, "media": [{**MEDIA, "waveform": [10, 90]}]}
    letter = PrintableLetter(
        body=LetterBody.model_validate(body),
        images={MEDIA_KEY: image_file.getvalue()},
        sender_name=sender_name,
        recipient_name="Lena",
        postmark_date=date(2027, 1, 10),
        language=Language.ENGLISH,
        link_url=link_url,
    )
    return render_letter(letter, FONT_DIRECTORY).content


def render_first_page(pdf_content):
    """Return the page at one pixel a millimetre."""
    return Image.open(BytesIO(render_page_images(pdf_content, range(1), 148)[0]))


@pytest.mark.parametrize("text", ['<script>"a"</script> **b** {nb} {name} (c) \\', "Dear 奶奶，梅花开了🌸"])
def test_text_is_printed_literally(text):
    page_text = extract_page_texts(render_pdf([create_text_element(text)]))[0]

    assert text.replace(" ", "") in "".join(page_text.split())


def test_nickname_is_printed_literally():
    assert "from <b>{name}</b>" in extract_page_texts(render_pdf([], sender_name="<b>{name}</b>"))[0]


def test_postmark_shows_the_date():
    assert "10 JAN" in extract_page_texts(render_pdf([]))[0]


def test_long_text_continues_on_further_pages_without_loss():
    words = [f"word{index}" for index in range(600)]

    page_texts = extract_page_texts(render_pdf([create_text_element(" ".join(words))]))

    assert len(page_texts) > 1
    assert [word for word in " ".join(page_texts).split() if word.startswith("word")] == words


def test_blank_lines_add_no_pages():
    assert len(extract_page_texts(render_pdf([create_text_element("a" + "\n" * 5000 + "b")]))) == 2


@pytest.mark.parametrize("size", [(400, 300), (1, 2000), (2000, 1)])
def test_photo_of_any_shape_is_printed_with_its_caption(size):
    pdf_content = render_pdf([create_element("photo", caption="Our hill")], Image.new("RGB", size))

    assert "Our hill" in extract_page_texts(pdf_content)[0]


def test_paper_shows_through_transparent_handwriting():
    element = create_element("handwriting", drawing={"width": 300, "height": 300, "strokes": []})

    page = render_first_page(render_pdf([element], Image.new("RGBA", (300, 300)), paper=Paper.AIRMAIL))

    paper_color = tuple(bytes.fromhex(get_paper_color(Paper.AIRMAIL)[1:]))
    assert page.getpixel((74, 90)) == pytest.approx(paper_color, abs=4)


@pytest.mark.parametrize("kind", ["audio", "video"])
def test_recording_is_printed_with_its_duration_and_the_link(kind):
    pdf_content = render_pdf([create_element(kind)], link_url=LINK_URL)

    assert "1:02" in extract_page_texts(pdf_content)[0]
    assert LINK_URL.encode() in pdf_content


def test_letter_without_recordings_has_no_link():
    assert LINK_URL.encode() not in render_pdf([create_text_element("Hello")], link_url=LINK_URL)
