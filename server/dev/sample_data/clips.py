"""Synthesised audio and video."""

from functools import cache
from io import BytesIO

import av
import numpy as np
from numpy.typing import NDArray

from dev.sample_data.landscapes import Scene, draw_landscape

SAMPLE_RATE = 16_000
FRAME_RATE = 12
VIDEO_SIZE = (480, 320)
VIDEO_SECONDS = 4

BASE_FREQUENCY_HZ = 220
BEAT_SECONDS = 0.42
# Each note is (semitones above the base frequency, beats). None is a rest.
MELODY = [
    *[(0, 1), (4, 1), (7, 2), (9, 1), (7, 1), (4, 2), (None, 0.7)],
    *[(2, 1), (4, 1), (7, 1), (4, 1), (2, 3), (None, 0.7)],
    *[(4, 1), (7, 1), (12, 2), (9, 1), (7, 1), (4, 1), (2, 1), (0, 3)],
]
HARMONIC_GAINS = [1, 0.45, 0.2, 0.07]


def synthesize_humming() -> NDArray[np.float32]:
    notes = []
    for index, (semitones, beat_count) in enumerate(MELODY):
        times = np.arange(round(beat_count * BEAT_SECONDS * SAMPLE_RATE)) / SAMPLE_RATE
        frequency = 0 if semitones is None else BASE_FREQUENCY_HZ * 2 ** (semitones / 12)
        phase = 2 * np.pi * frequency * (times + 0.0003 * np.sin(2 * np.pi * 5 * times))
        tone = np.sum([gain * np.sin(phase * number) for number, gain in enumerate(HARMONIC_GAINS, 1)], axis=0)
        envelope = np.minimum(1, times / 0.06) * np.minimum(1, times[::-1] / 0.12) * np.exp(-1.2 * times)
        notes.append(tone * envelope * (0.16 + 0.04 * (index * 3 % 5)))
    return np.concatenate(notes).astype(np.float32)


@cache
def encode_voice_note() -> bytes:
    output = BytesIO()
    with av.open(output, "w", "mp4") as container:
        stream = container.add_stream("aac", SAMPLE_RATE, layout="mono", bit_rate=32_000)
        frame = av.AudioFrame.from_ndarray(synthesize_humming()[np.newaxis], "fltp", "mono")
        frame.sample_rate = SAMPLE_RATE
        frame.pts = 0
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return output.getvalue()


@cache
def encode_video(scene: Scene) -> bytes:
    output = BytesIO()
    frame_count = VIDEO_SECONDS * FRAME_RATE
    with av.open(output, "w", "mp4") as container:
        stream = container.add_stream("h264", FRAME_RATE, {"preset": "ultrafast"})
        stream.cctx.width, stream.cctx.height = VIDEO_SIZE
        stream.cctx.pix_fmt = "yuv420p"
        for index in range(frame_count):
            image = draw_landscape(scene, *VIDEO_SIZE, index / frame_count)
            container.mux(stream.encode(av.VideoFrame.from_image(image)))
        container.mux(stream.encode(None))
    return output.getvalue()
