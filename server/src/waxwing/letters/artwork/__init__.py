"""Reads the SVG files that the app, the PDF and the link page share.

They use only paths, basic shapes and flat colours, because fpdf2 renders no masks, filters or patterns.
"""

from enum import StrEnum
from functools import cache
from importlib.resources import files
from xml.etree import ElementTree

from waxwing.letters.stationery import Paper, Stamp, Sticker


class Motif(StrEnum):
    AIRMAIL_STRIPE = "airmail-stripe"
    ENVELOPE = "envelope"
    ENVELOPE_BACK = "envelope-back"
    ENVELOPE_FLAP = "envelope-flap"
    ENVELOPE_FRONT = "envelope-front"
    ENVELOPE_LINING = "envelope-lining"
    FLYING_BIRD = "flying-bird"
    FLYING_BIRD_WING = "flying-bird-wing"
    PETAL = "petal"
    POSTMARK = "postmark"
    SEAL = "seal"


DIRECTORY_NAMES = {Stamp: "stamps", Sticker: "stickers", Paper: "papers", Motif: "motifs"}


def read_artwork(artwork: Stamp | Sticker | Paper | Motif) -> str:
    """Return the SVG source. A paper is a square tile that spans the sheet's width and repeats downwards."""
    return _read_svg(DIRECTORY_NAMES[type(artwork)], artwork.value)


def get_paper_color(paper: Paper) -> str:
    """Return the background colour as #RRGGBB, which is the fill of the tile's first shape."""
    return ElementTree.fromstring(read_artwork(paper))[0].attrib["fill"]


@cache
def _read_svg(directory_name: str, artwork_id: str) -> str:
    return (files(__name__) / directory_name / f"{artwork_id}.svg").read_text(encoding="utf-8")
