"""Writes streams to a new MP4 file that iOS and Android both play. No metadata is copied, so no location is."""

from collections.abc import Callable
from fractions import Fraction
from pathlib import Path
from typing import Any

import av
from av.container import InputContainer, OutputContainer

PLAYABLE_PIXEL_FORMATS = {"h264": {"yuv420p", "yuvj420p"}, "hevc": {"yuv420p", "yuvj420p", "yuv420p10le"}}
AUDIO_SAMPLE_RATE = 44_100
AUDIO_BIT_RATE = 96_000
MAX_ENCODED_EDGE_PIXELS = 1280
ENCODED_TIME_BASE = Fraction(1, 1000)

# Receives each packet of one stream, including the empty packet that ends it.
PacketWriter = Callable[["av.Packet[Any]"], None]


def write_mp4(source: InputContainer, video_stream: av.VideoStream | None, path: Path, rotation: int = 0) -> None:
    """Write video_stream and the first audio stream of source. Only a stream that a phone cannot play is encoded."""
    # faststart puts the index first, so that playback begins before the download ends.
    with av.open(path, "w", "mp4", container_options={"movflags": "+faststart"}) as output:
        writers: dict[int, PacketWriter] = {}
        if video_stream:
            writers[video_stream.index] = create_video_writer(video_stream, output, rotation)
        if source.streams.audio:
            writers[source.streams.audio[0].index] = create_audio_writer(source.streams.audio[0], output)
        for packet in source.demux([source.streams[index] for index in writers]):
            writers[packet.stream_index](packet)


def create_copier(output: OutputContainer, stream: av.VideoStream | av.AudioStream) -> PacketWriter:
    def copy_packet(packet: "av.Packet[Any]") -> None:
        if packet.size:
            packet.stream = stream
            output.mux(packet)

    return copy_packet


def create_audio_writer(source: av.AudioStream, output: OutputContainer) -> PacketWriter:
    if source.cctx.codec.canonical_name == "aac":
        return create_copier(output, output.add_stream_from_template(source, opaque=True))

    layout = "mono" if source.cctx.layout.nb_channels == 1 else "stereo"
    stream = output.add_stream("aac", AUDIO_SAMPLE_RATE, layout=layout, bit_rate=AUDIO_BIT_RATE)
    sample_count = 0

    def encode_packet(packet: "av.Packet[Any]") -> None:
        nonlocal sample_count
        for frame in source.decode(packet):
            # WebM rounds timestamps to milliseconds, which the encoder would take for gaps.
            frame.time_base = Fraction(1, frame.sample_rate)
            frame.pts = sample_count
            sample_count += frame.samples
            output.mux(stream.encode(frame))
        if not packet.size:
            output.mux(stream.encode(None))

    return encode_packet


def create_video_writer(source: av.VideoStream, output: OutputContainer, rotation: int) -> PacketWriter:
    codec_name = source.cctx.codec.canonical_name
    if source.cctx.pix_fmt in PLAYABLE_PIXEL_FORMATS.get(codec_name, ()):
        copy = output.add_stream_from_template(source, opaque=True)
        if codec_name == "hevc":
            # iOS does not play FFmpeg's default tag, hev1.
            copy.cctx.codec_tag = "hvc1"
        return create_copier(output, copy)

    scale = min(1, MAX_ENCODED_EDGE_PIXELS / max(source.cctx.width, source.cctx.height))
    stream = output.add_stream("h264", options={"preset": "veryfast"}, time_base=ENCODED_TIME_BASE)
    # 4:2:0 chroma needs even dimensions.
    stream.cctx.width, stream.cctx.height = (
        max(2, round(edge * scale / 2) * 2) for edge in (source.cctx.width, source.cctx.height)
    )
    stream.cctx.pix_fmt = "yuv420p"
    if rotation:
        stream.set_display_rotation(rotation)

    def encode_packet(packet: "av.Packet[Any]") -> None:
        for frame in source.decode(packet):
            output.mux(stream.encode(frame))
        if not packet.size:
            output.mux(stream.encode(None))

    return encode_packet
