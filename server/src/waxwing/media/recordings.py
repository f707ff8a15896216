"""Measures uploaded audio and video from their packets and samples, because headers can be wrong or absent."""

from array import array
from pathlib import Path

import av
from av.container import InputContainer
from av.stream import Disposition

from waxwing.core import limits
from waxwing.media.errors import MediaTooLongError, UnsupportedMediaError
from waxwing.media.images import create_pixel_error, save_thumbnail
from waxwing.media.models import MediaKind
from waxwing.media.mp4 import write_mp4
from waxwing.media.processed import ProcessedMedia

# Other demuxers include playlists, which would make FFmpeg open the files and URLs that they name.
DEMUXER_OPTIONS = {"format_whitelist": "mov,matroska,ogg,wav,mp3,aac"}
MAX_VIDEO_PIXELS = 9_000_000
MAX_VIDEO_FRAMES_PER_SECOND = 250
POSTER_EDGE_PIXELS = 1280
WAVEFORM_LEVEL_COUNT = 64
WAVEFORM_SAMPLE_RATE = 8000
MAX_WAVEFORM_LEVEL = 100


def process_recording(source_path: Path, output_directory: Path) -> ProcessedMedia:
    try:
        with open_recording(source_path) as container:
            has_video = find_video_stream(container) is not None
            has_audio = bool(container.streams.audio)
        if has_video:
            return process_video(source_path, output_directory, has_audio=has_audio)
        if has_audio:
            return process_audio(source_path, output_directory)
    except (av.FFmpegError, ValueError) as error:
        raise UnsupportedMediaError(f"decoding failed with {type(error).__name__}") from error
    raise UnsupportedMediaError("file has no audio or video stream")


def open_recording(path: Path) -> InputContainer:
    return av.open(path, "r", container_options=DEMUXER_OPTIONS)


def find_video_stream(container: InputContainer) -> av.VideoStream | None:
    """Return the first video stream that is not the cover picture of an audio file."""
    streams = container.streams.video
    return next((stream for stream in streams if not stream.disposition & Disposition.attached_pic), None)


def check_duration(seconds: float, limit_seconds: int) -> None:
    if seconds > limit_seconds + limits.DURATION_TOLERANCE_SECONDS:
        raise MediaTooLongError(f"duration_seconds={seconds:.2f} exceeds limit={limit_seconds}", limit=limit_seconds)


def process_audio(source_path: Path, output_directory: Path) -> ProcessedMedia:
    samples = decode_samples(source_path, limits.MAX_LETTER_AUDIO_SECONDS)
    if len(samples) < WAVEFORM_LEVEL_COUNT:
        raise UnsupportedMediaError(f"audio has only sample_count={len(samples)}")
    path = output_directory / "audio"
    with open_recording(source_path) as container:
        write_mp4(container, None, path)
    return ProcessedMedia(
        kind=MediaKind.AUDIO,
        content_type="audio/mp4",
        path=path,
        duration_seconds=len(samples) / WAVEFORM_SAMPLE_RATE,
        waveform=calculate_waveform(samples),
    )


def decode_samples(path: Path, limit_seconds: int) -> "array[int]":
    """Return the first audio stream as mono samples at WAVEFORM_SAMPLE_RATE. Decoding stops beyond limit_seconds."""
    samples = array("h")
    resampler = av.AudioResampler("s16", "mono", WAVEFORM_SAMPLE_RATE)
    with open_recording(path) as container:
        for source_frame in container.decode(container.streams.audio[0]):
            for frame in resampler.resample(source_frame):
                samples.frombytes(bytes(frame.planes[0])[: frame.samples * samples.itemsize])
            check_duration(len(samples) / WAVEFORM_SAMPLE_RATE, limit_seconds)
    return samples


def calculate_waveform(samples: "array[int]") -> list[int]:
    step = len(samples) // WAVEFORM_LEVEL_COUNT
    peaks = [max(map(abs, samples[index * step : (index + 1) * step])) for index in range(WAVEFORM_LEVEL_COUNT)]
    highest_peak = max(peaks) or 1
    return [round(peak / highest_peak * MAX_WAVEFORM_LEVEL) for peak in peaks]


def process_video(source_path: Path, output_directory: Path, *, has_audio: bool) -> ProcessedMedia:
    duration_seconds = measure_video_seconds(source_path)
    if has_audio:
        sample_count = len(decode_samples(source_path, limits.MAX_LETTER_VIDEO_SECONDS))
        duration_seconds = max(duration_seconds, sample_count / WAVEFORM_SAMPLE_RATE)
    first_frame = decode_first_frame(source_path)
    poster = first_frame.to_image().rotate(first_frame.rotation, expand=True)
    path = output_directory / "video"
    with open_recording(source_path) as container:
        write_mp4(container, find_video_stream(container), path, first_frame.rotation)
    return ProcessedMedia(
        kind=MediaKind.VIDEO,
        content_type="video/mp4",
        path=path,
        thumbnail_path=save_thumbnail(poster, output_directory, POSTER_EDGE_PIXELS),
        width=poster.width,
        height=poster.height,
        duration_seconds=duration_seconds,
    )


def measure_video_seconds(path: Path) -> float:
    """Return the duration of the video stream, after checking its limits without decoding a frame."""
    with open_recording(path) as container:
        stream = find_video_stream(container)
        if stream is None or stream.cctx is None or stream.time_base is None:
            raise UnsupportedMediaError("video stream has no decoder")
        if stream.cctx.width * stream.cctx.height > MAX_VIDEO_PIXELS:
            raise create_pixel_error(MAX_VIDEO_PIXELS)
        start_times: list[int] = []
        end_time = 0
        for packet in container.demux(stream):
            if packet.pts is not None:
                start_times.append(packet.pts)
                end_time = max(end_time, packet.pts + (packet.duration or 0))
            if len(start_times) > MAX_VIDEO_FRAMES_PER_SECOND * limits.MAX_LETTER_VIDEO_SECONDS:
                break
        # A trimmed clip keeps earlier frames at negative timestamps, which players skip.
        seconds = (end_time - max(0, min(start_times, default=0))) * float(stream.time_base)
    check_duration(seconds, limits.MAX_LETTER_VIDEO_SECONDS)
    if not 0 < len(start_times) <= MAX_VIDEO_FRAMES_PER_SECOND * limits.MAX_LETTER_VIDEO_SECONDS:
        raise UnsupportedMediaError(f"video has frame_count={len(start_times)}")
    return seconds


def decode_first_frame(path: Path) -> av.VideoFrame:
    with open_recording(path) as container:
        stream = find_video_stream(container)
        frame = next(container.decode(stream), None) if stream else None
        if frame is None:
            raise UnsupportedMediaError("video has no decodable frame")
        return frame
