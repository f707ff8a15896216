from io import BytesIO
from threading import Lock

from pypdfium2 import PdfDocument

JPEG_QUALITY = 85
# PDFium is not thread-safe, even across documents.
PDFIUM_LOCK = Lock()


def render_page_images(pdf_content: bytes, page_indexes: range, width_pixels: int) -> list[bytes]:
    """Return a JPEG of each page in page_indexes that the PDF has."""
    images = []
    with PDFIUM_LOCK, PdfDocument(pdf_content) as document:
        for page_index in range(page_indexes.start, min(page_indexes.stop, len(document))):
            page = document[page_index]
            bitmap = page.render(scale=width_pixels / page.get_width())
            output = BytesIO()
            bitmap.to_pil().save(output, "JPEG", quality=JPEG_QUALITY)
            bitmap.close()
            images.append(output.getvalue())
    return images
