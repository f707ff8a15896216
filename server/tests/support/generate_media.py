"""Writes a generated media file for the Playwright tests."""

from pathlib import Path

import typer

from dev.sample_data.landscapes import Scene, draw_landscape
from tests.support.media import encode_image, generate_audio, generate_video, pad_file


def main(
    kind: str,
    path: Path,
    width: int = 640,
    height: int = 480,
    seconds: float = 2,
    byte_size: int = 0,
    scene: str = "LAKE",
):
    generators = {
        "photo": lambda: encode_image(draw_landscape(Scene[scene], width, height), "JPEG"),
        "audio": lambda: generate_audio(seconds),
        "video": lambda: generate_video(seconds, picture=draw_landscape(Scene[scene], width, height)),
    }
    content = generators[kind]()
    path.write_bytes(pad_file(content, byte_size) if byte_size else content)


typer.run(main)
