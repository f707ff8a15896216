"""Writes text as pen strokes, with the small irregularities of a hand."""

import math
from io import BytesIO
from itertools import pairwise
from random import Random

from PIL import Image, ImageDraw

from dev.sample_data.glyphs import GLYPHS, JOINING_ENTRIES, JOINING_EXITS
from waxwing.letters.elements import Drawing, Stroke

Point = tuple[float, float]

GLYPH_SCALE = 1.25
LINE_HEIGHT = 31
MAX_LINE_WIDTH = 250
SLANT = 0.24
BASELINE_RISE = 0.025
PEN_SIZE = 2.2
POINT_SPACING = 1.2
MARGIN = 6
PIXEL_RATIO = 3
SUPERSAMPLING = 2


def wrap_lines(text: str) -> list[str]:
    lines = []
    for paragraph in text.replace("\N{RIGHT SINGLE QUOTATION MARK}", "'").split("\n"):
        line = ""
        for word in paragraph.split():
            if line and measure_line(f"{line} {word}") > MAX_LINE_WIDTH:
                lines.append(line)
                line = ""
            line = f"{line} {word}".strip()
        lines.append(line)
    return lines


def measure_line(line: str) -> float:
    return sum(GLYPHS[character][0] for character in line)


def parse_points(stroke: str) -> list[Point]:
    return [(float(x), float(y)) for x, y in (pair.split(",") for pair in stroke.split())]


def trace_word(word: str, left: float, rng: Random) -> list[list[Point]]:
    """Return the spline points of each stroke. Dots and crossbars come last, as a hand writes them."""
    strokes: list[list[Point]] = []
    later_strokes: list[list[Point]] = []
    for previous_character, character in pairwise(" " + word):
        advance, definition = GLYPHS[character]
        height, shift = rng.uniform(0.93, 1.07), rng.uniform(-0.4, 0.4)
        first, *others = [
            [(left + x, y * height + shift) for x, y in parse_points(stroke)] for stroke in definition.split("|")
        ]
        if previous_character in JOINING_EXITS and character in JOINING_ENTRIES:
            strokes[-1] += first
        else:
            strokes.append(first)
        (later_strokes if character.islower() else strokes).extend(others)
        left += advance
    return strokes + later_strokes


def interpolate_spline(points: list[Point]) -> list[Point]:
    """Return points on the Catmull-Rom spline through points, about POINT_SPACING apart."""
    padded = [complex(*point) for point in (points[0], *points, points[-1])]
    samples = []
    for before, start, end, after in zip(padded, padded[1:], padded[2:], padded[3:], strict=False):
        step_count = math.ceil(abs(end - start) / POINT_SPACING)
        start_tangent, end_tangent = (end - before) / 2, (after - start) / 2
        for t in (step / step_count for step in range(step_count)):
            sample = (1 - t) ** 2 * ((1 + 2 * t) * start + t * start_tangent)
            sample += t**2 * ((3 - 2 * t) * end - (1 - t) * end_tangent)
            samples.append((sample.real, sample.imag))
    return [*samples, points[-1]]


def trace_text(text: str) -> list[list[Point]]:
    """Return strokes in screen coordinates. A line that starts with a dash is a signature, and is set to the right."""
    rng = Random(text)
    lines = wrap_lines(text)
    text_width = max(map(measure_line, lines))
    strokes: list[list[Point]] = []
    for line_index, line in enumerate(lines):
        left = text_width - measure_line(line) if line.startswith(("-", "—")) else rng.uniform(0, 4)
        for word in line.split():
            for points in trace_word(word, left, rng):
                placed = [(x + y * SLANT, line_index * LINE_HEIGHT - y - x * BASELINE_RISE) for x, y in points]
                strokes.append(interpolate_spline([(x * GLYPH_SCALE, y * GLYPH_SCALE) for x, y in placed]))
            left += measure_line(word + " ")
    return strokes


def create_drawing(text: str, color: str) -> Drawing:
    paths = trace_text(text)
    xs, ys = zip(*(point for path in paths for point in path), strict=True)
    left, top = min(xs) - MARGIN, min(ys) - MARGIN
    strokes = []
    for path in paths:
        pressure = 0.55
        points = []
        for (_, previous_y), (x, y) in pairwise([path[0], *path]):
            # A nib presses harder on the way down.
            pressure += (0.5 + 0.25 * (y - previous_y) / POINT_SPACING - pressure) * 0.3
            points.append((round(x - left, 1), round(y - top, 1), round(pressure, 2)))
        strokes.append(Stroke(color=color, size=PEN_SIZE, points=points))
    return Drawing(width=round(max(xs) - left + MARGIN), height=round(max(ys) - top + MARGIN), strokes=strokes)


def render_png(drawing: Drawing) -> bytes:
    """Return a transparent PNG of a drawing in one colour."""
    scale = PIXEL_RATIO * SUPERSAMPLING
    mask = Image.new("L", (round(drawing.width * scale), round(drawing.height * scale)))
    canvas = ImageDraw.Draw(mask)
    for stroke in drawing.strokes:
        for (start_x, start_y, _), (x, y, pressure) in pairwise([stroke.points[0], *stroke.points]):
            radius = stroke.size * scale * (0.225 + 0.55 * pressure)
            canvas.line([start_x * scale, start_y * scale, x * scale, y * scale], 255, round(2 * radius))
            canvas.circle((x * scale, y * scale), radius, 255)
    mask = mask.reduce(SUPERSAMPLING)
    image = Image.new("RGBA", mask.size, drawing.strokes[0].color)
    image.putalpha(mask)
    output = BytesIO()
    image.save(output, "PNG", compress_level=1)
    return output.getvalue()
