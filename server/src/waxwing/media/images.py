"""Re-encodes an uploaded picture, which applies its orientation and drops its metadata."""

from pathlib import Path

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from waxwing.media.errors import TooManyPixelsError, UnsupportedMediaError
from waxwing.media.models import MediaKind
from waxwing.media.processed import ProcessedMedia

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_IMAGE_PIXELS = 50_000_000
PIXELS_PER_MEGAPIXEL = 1_000_000
MAX_EDGE_PIXELS = 2560
THUMBNAIL_EDGE_PIXELS = 640
JPEG_QUALITY = 86


def create_pixel_error(limit: int) -> TooManyPixelsError:
    return TooManyPixelsError(f"pixel count exceeds limit={limit}", limit=limit // PIXELS_PER_MEGAPIXEL)


def process_image(source_path: Path, output_directory: Path) -> ProcessedMedia | None:
    """Return None if the file at source_path is not in one of ACCEPTED_FORMATS."""
    try:
        image = decode_image(source_path)
    except UnidentifiedImageError:
        return None
    except Image.DecompressionBombError as error:
        raise create_pixel_error(MAX_IMAGE_PIXELS) from error
    # Pillow reports a damaged PNG chunk as SyntaxError, and an empty EXIF value as IndexError.
    except (OSError, ValueError, SyntaxError, IndexError) as error:
        raise UnsupportedMediaError(f"image decoding failed with {type(error).__name__}") from error

    path = output_directory / "image"
    save_image(image, path)
    return ProcessedMedia(
        kind=MediaKind.IMAGE,
        content_type="image/png" if image.has_transparency_data else "image/jpeg",
        path=path,
        thumbnail_path=save_thumbnail(image, output_directory),
        width=image.width,
        height=image.height,
    )


def decode_image(path: Path) -> Image.Image:
    """Return upright RGB or RGBA pixels of at most MAX_EDGE_PIXELS a side, with the colour profile as only metadata."""
    with Image.open(path, formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_IMAGE_PIXELS:
            raise create_pixel_error(MAX_IMAGE_PIXELS)
        color_profile = source.info.get("icc_profile") if source.mode in ("RGB", "RGBA") else None
        orientation = source.getexif().get(ExifTags.Base.Orientation, 1)
        image = shrink_image(source.convert("RGBA" if source.has_transparency_data else "RGB"), MAX_EDGE_PIXELS)
    image.info = {"icc_profile": color_profile}
    # Only the orientation is carried over, because exif_transpose fails when it rewrites a damaged tag.
    image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(image)


def shrink_image(image: Image.Image, edge_pixels: int) -> Image.Image:
    # Image.thumbnail() rounds the short side of a narrow strip down to 0.
    scale = min(1, edge_pixels / max(image.size))
    return image.resize((max(1, round(image.width * scale)), max(1, round(image.height * scale))))


def save_image(image: Image.Image, path: Path) -> None:
    image_format = "PNG" if image.has_transparency_data else "JPEG"
    image.save(path, image_format, quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))


def save_thumbnail(image: Image.Image, output_directory: Path, edge_pixels: int = THUMBNAIL_EDGE_PIXELS) -> Path:
    path = output_directory / "thumbnail"
    save_image(shrink_image(image, edge_pixels), path)
    return path
