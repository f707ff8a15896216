from io import BytesIO

import pytest
from fpdf import FPDF

from waxwing.letters.artwork import Motif, get_paper_color, read_artwork
from waxwing.letters.stationery import Paper, Stamp, Sticker


@pytest.mark.parametrize("artwork", [*Stamp, *Sticker, *Paper, *Motif], ids=repr)
def test_artwork_renders_in_a_pdf_without_warnings(artwork, caplog):
    pdf = FPDF()
    pdf.add_page()

    pdf.image(BytesIO(read_artwork(artwork).encode()), w=50, h=50)

    assert caplog.records == []


def test_stamp_and_sticker_with_the_same_id_are_different_files():
    assert read_artwork(Stamp.MOON) != read_artwork(Sticker.MOON)


def test_paper_color_is_the_fill_of_the_background():
    assert get_paper_color(Paper.KRAFT) == "#EEDEC2"
