from io import BytesIO

import pytest
from PIL import Image

from dev.sample_data.cursive import create_drawing, render_png
from tests.support.clients import get_error_code
from tests.support.media import (
    create_picture,
    download_media,
    encode_image,
    find_red_corner,
    generate_photo,
    post_media,
    upload_media,
)


async def download_image(client, media, url_field="url"):
    return Image.open(BytesIO(await download_media(client, media, url_field)))


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
async def test_orientation_is_applied(lena, url_field):
    media = await upload_media(lena, generate_photo((400, 300), orientation=6))

    image = await download_image(lena, media, url_field)

    assert (media["width"], media["height"], image.size, find_red_corner(image)) == (300, 400, (300, 400), "top right")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
async def test_served_photo_has_no_exif_data(lena, image_format, url_field):
    media = await upload_media(lena, generate_photo(image_format=image_format))

    assert dict((await download_image(lena, media, url_field)).getexif()) == {}


async def test_served_photo_has_no_xmp_or_comment(lena):
    content = encode_image(create_picture((40, 30)), "JPEG", xmp=b"<gps>Baker Street</gps>", comment="Baker Street")

    assert b"Baker Street" not in await download_media(lena, await upload_media(lena, content))


async def test_png_named_jpg_is_accepted_by_its_content(lena):
    response = await post_media(lena, generate_photo(image_format="PNG"), "a.jpg")

    assert (response.status_code, response.json()["kind"]) == (201, "image")


async def test_twelve_megapixel_photo_is_scaled_down(lena):
    media = await upload_media(lena, generate_photo((4000, 3000)))

    assert (await download_image(lena, media)).size == (2560, 1920)
    assert (await download_image(lena, media, "thumbnailUrl")).size == (640, 480)


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
async def test_handwriting_keeps_its_transparency(lena, url_field):
    media = await upload_media(lena, render_png(create_drawing("love", "#1C222B")))

    image = await download_image(lena, media, url_field)

    assert (image.format, image.getchannel("A").getextrema()) == ("PNG", (0, 255))


@pytest.mark.parametrize(("mode", "image_format"), [("CMYK", "JPEG"), ("L", "JPEG"), ("P", "PNG"), ("I;16", "PNG")])
async def test_other_color_modes_are_served_as_rgb(lena, mode, image_format):
    media = await upload_media(lena, encode_image(Image.new(mode, (2600, 8)), image_format))

    assert (await download_image(lena, media)).mode == "RGB"


@pytest.mark.parametrize(("size", "expected_size"), [((1, 6000), (1, 640)), ((6000, 1), (640, 1))])
async def test_narrow_strip_has_a_thumbnail(lena, size, expected_size):
    media = await upload_media(lena, generate_photo(size))

    assert (await download_image(lena, media, "thumbnailUrl")).size == expected_size


async def test_photo_at_the_pixel_limit_is_accepted(lena):
    response = await post_media(lena, encode_image(Image.new("1", (10_000, 5_000)), "PNG"))

    assert response.status_code == 201


@pytest.mark.parametrize("size", [(10_000, 5_001), (14_000, 14_000)])
async def test_photo_beyond_the_pixel_limit_is_refused(lena, size):
    response = await post_media(lena, encode_image(Image.new("1", size), "PNG"))

    assert (get_error_code(response), response.json()["params"]) == ("too_many_pixels", {"limit": 50})
