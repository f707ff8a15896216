from io import BytesIO

import av
import pytest
from PIL import Image

from tests.support.clients import get_error_code
from tests.support.media import (
    download_media,
    find_red_corner,
    generate_audio,
    generate_video,
    post_media,
    upload_media,
)

WEBM_VIDEO = {"codec": "libvpx", "container_format": "webm", "audio_codec": "libopus"}


async def download_recording(client, media):
    return av.open(BytesIO(await download_media(client, media)))


def list_codecs(container):
    return [stream.cctx.codec.canonical_name for stream in container.streams]


@pytest.mark.parametrize(("codec", "container_format"), [("aac", "mp4"), ("aac", "adts"), ("libopus", "webm")])
async def test_audio_is_served_as_aac_in_mp4(lena, codec, container_format):
    media = await upload_media(lena, generate_audio(2, codec, container_format))

    container = await download_recording(lena, media)

    assert (list_codecs(container), "mp4" in container.format.name) == (["aac"], True)
    assert container.duration / av.time_base == pytest.approx(2, abs=0.3)


async def test_audio_duration_is_measured_without_a_header(lena):
    media = await upload_media(lena, generate_audio(3, "libopus", "webm", {"live": "1"}))

    assert media["durationSeconds"] == pytest.approx(3, abs=0.1)


async def test_audio_has_a_normalized_waveform(lena):
    waveform = (await upload_media(lena, generate_audio()))["waveform"]

    assert (len(waveform), max(waveform)) == (64, 100)


async def test_audio_within_the_tolerance_is_accepted(lena):
    assert (await post_media(lena, generate_audio(180.3))).status_code == 201


async def test_audio_beyond_the_tolerance_is_refused(lena):
    response = await post_media(lena, generate_audio(180.7))

    assert (get_error_code(response), response.json()["params"]) == ("media_too_long", {"limit": 180})


@pytest.mark.parametrize("seconds", [60.03, 60.5])
async def test_video_within_the_tolerance_is_accepted(lena, seconds):
    media = await upload_media(lena, generate_video(seconds))

    assert media["durationSeconds"] == pytest.approx(seconds, abs=0.01)


@pytest.mark.parametrize("seconds", [60.6, 61])
async def test_video_beyond_the_tolerance_is_refused(lena, seconds):
    response = await post_media(lena, generate_video(seconds))

    assert (get_error_code(response), response.json()["params"]) == ("media_too_long", {"limit": 60})


async def test_video_duration_ignores_a_false_header(lena):
    content = bytearray(generate_video(90))
    duration_offset = content.index(b"mvhd") + 20
    content[duration_offset : duration_offset + 4] = (1000).to_bytes(4)

    assert get_error_code(await post_media(lena, bytes(content))) == "media_too_long"


@pytest.mark.parametrize("pixel_format", ["yuv420p", "yuv444p"], ids=["copied", "encoded"])
async def test_rotated_video_keeps_its_rotation(lena, pixel_format):
    media = await upload_media(lena, generate_video(size=(1280, 720), rotation=-90, pixel_format=pixel_format))

    frame = next((await download_recording(lena, media)).decode(video=0))

    assert (media["width"], media["height"], frame.rotation, frame.format.name) == (720, 1280, -90, "yuv420p")


async def test_poster_of_rotated_video_is_upright(lena):
    media = await upload_media(lena, generate_video(size=(1280, 720), rotation=-90))

    poster = Image.open(BytesIO(await download_media(lena, media, "thumbnailUrl")))

    assert (poster.size, find_red_corner(poster)) == ((720, 1280), "top right")


@pytest.mark.parametrize("generate_recording", [generate_audio, generate_video])
async def test_served_recording_has_no_location(lena, generate_recording):
    content = generate_recording()
    assert "location" in av.open(BytesIO(content)).metadata

    container = await download_recording(lena, await upload_media(lena, content))

    assert "location" not in container.metadata


@pytest.mark.parametrize("options", [WEBM_VIDEO, {"container_format": "mov", "audio_codec": "aac"}])
async def test_video_is_served_as_h264_with_aac(lena, options):
    media = await upload_media(lena, generate_video(2, **options))

    container = await download_recording(lena, media)

    assert list_codecs(container) == ["h264", "aac"]
    assert container.duration / av.time_base == pytest.approx(2, abs=0.3)


async def test_hevc_video_is_served_with_the_tag_that_ios_plays(lena):
    media = await upload_media(lena, generate_video(codec="hevc"))

    assert (await download_recording(lena, media)).streams.video[0].cctx.codec_tag == "hvc1"


async def test_video_index_precedes_its_data(lena):
    content = await download_media(lena, await upload_media(lena, generate_video()))

    assert content.index(b"moov") < content.index(b"mdat")
