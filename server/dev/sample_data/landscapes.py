"""Flat landscapes that stand for photos. Coordinates are fractions of the picture's width and height."""

import math
from dataclasses import dataclass
from enum import Enum
from random import Random

from PIL import Image, ImageDraw

SUPERSAMPLING = 2
CURVE_POINT_COUNT = 80


@dataclass(frozen=True)
class Palette:
    sky: str
    sun: str
    far: str
    middle: str
    near: str
    accent: str


class Scene(Enum):
    SUNSET = Palette("#F4CFA0", "#E2654A", "#B9828A", "#8C5A6B", "#403C5C", "#403C5C")
    LAKE = Palette("#CFE3EC", "#F7E7B4", "#93B9D0", "#5E93B4", "#234A70", "#FFFDF8")
    NIGHT = Palette("#2B3556", "#F2E6C0", "#5A6494", "#444E7C", "#1B2036", "#F2E6C0")
    MEADOW = Palette("#EDEFCF", "#E9B949", "#B5C99A", "#86A873", "#46704D", "#2F5238")
    BLOSSOM = Palette("#F9E3DF", "#FFFDF8", "#EDBDBB", "#DE9799", "#AB4E59", "#FFF6F2")
    SEA = Palette("#FBE6C8", "#F0925B", "#9CC7C6", "#5BA0A4", "#2F6F73", "#FFFDF8")
    SNOW = Palette("#C5D5E4", "#FFF6DD", "#98AEC6", "#DFE8F0", "#FAFCFD", "#35564F")
    AUTUMN = Palette("#F6E5C3", "#FFFAEC", "#E3B56F", "#CF8345", "#8A4A2B", "#AE342B")


class Canvas:
    def __init__(self, width: int, height: int, color: str) -> None:
        self.image = Image.new("RGB", (width, height), color)
        self.draw = ImageDraw.Draw(self.image)

    def fill_polygon(self, points: list[tuple[float, float]], color: str) -> None:
        self.draw.polygon([(x * self.image.width, y * self.image.height) for x, y in points], color)

    def fill_circle(self, x: float, y: float, radius: float, color: str) -> None:
        self.draw.circle((x * self.image.width, y * self.image.height), radius * self.image.height, color)

    def fill_ridge(self, points: list[tuple[float, float]], color: str) -> None:
        self.fill_polygon([*points, (1, 1), (0, 1)], color)


def create_wave(level: float, amplitude: float, frequency: float, phase: float) -> list[tuple[float, float]]:
    xs = [index / CURVE_POINT_COUNT for index in range(CURVE_POINT_COUNT + 1)]
    return [(x, level + amplitude * math.sin(x * frequency + phase)) for x in xs]


def create_peaks(level: float, peak_count: int, rng: Random) -> list[tuple[float, float]]:
    step_count = 2 * peak_count
    return [
        (index / step_count, level - (rng.uniform(0.13, 0.26) if index % 2 else rng.uniform(-0.03, 0.04)))
        for index in range(step_count + 1)
    ]


def draw_boat(canvas: Canvas, x: float, y: float, palette: Palette) -> None:
    canvas.fill_polygon([(x, y - 0.2), (x + 0.08, y - 0.015), (x, y - 0.015)], palette.accent)
    canvas.fill_polygon([(x - 0.008, y - 0.15), (x - 0.008, y - 0.015), (x - 0.058, y - 0.015)], palette.sun)
    canvas.fill_polygon([(x - 0.07, y), (x + 0.09, y), (x + 0.06, y + 0.04), (x - 0.05, y + 0.04)], "#AE342B")


def draw_pine(canvas: Canvas, x: float, y: float, height: float, color: str) -> None:
    for tier in range(3):
        base, half_width = y - height * tier * 0.25, height * (0.2 - tier * 0.04)
        canvas.fill_polygon([(x - half_width, base), (x + half_width, base), (x, base - height * 0.5)], color)


def draw_tree(canvas: Canvas, x: float, y: float, colors: list[str], rng: Random) -> None:
    canvas.fill_polygon([(x - 0.014, y), (x + 0.014, y), (x + 0.005, y - 0.34), (x - 0.005, y - 0.34)], "#4A2F2A")
    for index in range(70):
        angle, distance = rng.uniform(0, math.tau), math.sqrt(rng.random())
        center = (x + 0.13 * distance * math.cos(angle), y - 0.38 + 0.15 * distance * math.sin(angle))
        canvas.fill_circle(*center, rng.uniform(0.02, 0.042), colors[index % len(colors)])


def draw_landscape(scene: Scene, width: int, height: int, progress: float = 0) -> Image.Image:
    """Draw scene. As progress goes from 0 to 1 the sun sinks, the waves roll and the boat sails."""
    palette, rng = scene.value, Random(scene.name)
    canvas = Canvas(width * SUPERSAMPLING, height * SUPERSAMPLING, palette.sky)
    if scene in (Scene.NIGHT, Scene.SNOW):
        for _ in range(60):
            canvas.fill_circle(rng.random(), rng.uniform(0, 0.55), rng.uniform(0.002, 0.006), palette.sun)
    canvas.fill_circle(rng.uniform(0.55, 0.75), 0.25 + 0.12 * progress, 0.12, palette.sun)

    phase = rng.uniform(0, math.tau) + progress * math.tau
    if scene is Scene.SEA:
        canvas.fill_ridge(create_wave(0.55, 0.005, 22, phase), palette.far)
        canvas.fill_ridge(create_wave(0.69, 0.012, 17, -phase), palette.middle)
    elif scene in (Scene.MEADOW, Scene.BLOSSOM, Scene.AUTUMN):
        canvas.fill_ridge(create_wave(0.53, 0.06, 7, rng.uniform(0, math.tau)), palette.far)
        canvas.fill_ridge(create_wave(0.67, 0.06, 5, rng.uniform(0, math.tau)), palette.middle)
    else:
        canvas.fill_ridge(create_peaks(0.6, 3, rng), palette.far)
        canvas.fill_ridge(create_peaks(0.71, 2, rng), palette.middle)
    canvas.fill_ridge(create_wave(0.8, 0.025, 8, phase), palette.near)

    if scene in (Scene.LAKE, Scene.SEA):
        draw_boat(canvas, 0.25 + 0.3 * progress, 0.85, palette)
    elif scene in (Scene.MEADOW, Scene.SNOW):
        for x, y, tree_height in ((0.12, 0.9, 0.34), (0.24, 0.87, 0.24), (0.86, 0.92, 0.28)):
            draw_pine(canvas, x, y, tree_height, palette.accent)
    elif scene in (Scene.BLOSSOM, Scene.AUTUMN):
        draw_tree(canvas, 0.26, 0.88, [palette.accent, palette.middle, palette.accent, palette.near], rng)
    return canvas.image.reduce(SUPERSAMPLING)
