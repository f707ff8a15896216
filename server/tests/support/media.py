"""Generates media files, uploads them, and reads what the server then serves."""

from fractions import Fraction
from io import BytesIO
from uuid import uuid4

import av
import numpy as np
from PIL import ExifTags, Image

from waxwing.letters.elements import ELEMENT_ADAPTER

LOCATION_TAG = "+51.5007-000.1246/"
SAMPLE_RATE = 8000


def create_picture(size):
    """Return a blue picture whose top left quarter is red, which shows its orientation."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1] // 2))
    return image


def find_red_corner(image):
    left, top, right, bottom = 2, 2, image.width - 3, image.height - 3
    corners = {
        "top left": (left, top),
        "top right": (right, top),
        "bottom left": (left, bottom),
        "bottom right": (right, bottom),
    }
    return max(corners, key=lambda name: image.convert("RGB").getpixel(corners[name])[0])


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def generate_photo(size=(400, 300), orientation=1, image_format="JPEG"):
    """Return a photo with a GPS position in its EXIF data."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (51.0, 30.0, 2.5)}
    return encode_image(create_picture(size), image_format, exif=exif)


def write_tone(container, stream, seconds):
    samples = 0.3 * np.sin(np.arange(round(seconds * SAMPLE_RATE), dtype=np.float32) * 0.3)
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis], "fltp", "mono")
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    container.mux([*stream.encode(frame), *stream.encode(None)])


def generate_audio(seconds=1.0, codec="aac", container_format="mp4", container_options=None):
    output = BytesIO()
    with av.open(output, "w", container_format, container_options=container_options) as container:
        container.metadata["location"] = LOCATION_TAG
        write_tone(container, container.add_stream(codec, SAMPLE_RATE, layout="mono", bit_rate=8000), seconds)
    return output.getvalue()


def generate_video(
    seconds=1.0,
    size=(64, 48),
    rotation=0,
    codec="h264",
    container_format="mp4",
    audio_codec=None,
    pixel_format="yuv420p",
    picture=None,
):
    """Return a video of ten frames with a location tag."""
    picture = picture or create_picture(size)
    output = BytesIO()
    with av.open(output, "w", container_format) as container:
        container.metadata["location"] = LOCATION_TAG
        options = {"x265-params": "log-level=none"} if codec == "hevc" else {}
        stream = container.add_stream(codec, Fraction(10_000, round(seconds * 1000)), options)
        stream.cctx.width, stream.cctx.height = picture.size
        stream.cctx.pix_fmt = pixel_format
        if rotation:
            stream.set_display_rotation(rotation)
        audio_stream = audio_codec and container.add_stream(audio_codec, SAMPLE_RATE, layout="mono")
        for _ in range(10):
            container.mux(stream.encode(av.VideoFrame.from_image(picture)))
        container.mux(stream.encode(None))
        if audio_stream:
            write_tone(container, audio_stream, seconds)
    return output.getvalue()


def pad_file(content, byte_size):
    """Append an MP4 `free` box, which a JPEG decoder also ignores."""
    padding_size = byte_size - len(content)
    return content + padding_size.to_bytes(4) + b"free" + bytes(padding_size - 8)


async def post_media(client, content, file_name="upload"):
    return await client.post("/media", files={"file": (file_name, content)})


async def upload_media(client, content=None):
    """Upload content, or a small photo, and return its MediaInfo as JSON."""
    return (await post_media(client, content or generate_photo())).raise_for_status().json()


async def download_media(client, media, url_field="url"):
    urls = await client.get_json(f"/media/{media['key']}")
    return (await client.get(urls[url_field])).raise_for_status().content


def create_media_element(media):
    """Return the photo, audio or video element for a MediaInfo."""
    kind = "photo" if media["kind"] == "image" else media["kind"]
    return ELEMENT_ADAPTER.validate_python({"id": uuid4(), "kind": kind, "mediaKey": media["key"], "caption": ""})


async def upload_elements(client, *contents):
    return [create_media_element(await upload_media(client, content)) for content in contents]


async def set_avatar(client, media_key):
    profile = {"nickname": client.user.nickname, "avatarMediaKey": media_key, "avatarColorIndex": 0}
    (await client.put("/me", json=profile)).raise_for_status()
