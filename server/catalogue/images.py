"""Converts an uploaded or imported image to WebP, stored under a hash of its content."""

import hashlib
import struct
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from PIL import Image, ImageOps, UnidentifiedImageError

IMAGE_DIRECTORY = "images"
IMAGE_NAME_PATTERN = rf"^{IMAGE_DIRECTORY}/[0-9a-f]{{16}}\.webp\Z"
MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MAX_STORED_SIZE = (1200, 2600)
WEBP_QUALITY = 82
# The first chunk of a WebP file in the simple format, which cannot hold metadata or animation.
SIMPLE_WEBP_SIGNATURES = (b"WEBPVP8 ", b"WEBPVP8L")

# Pillow's own limit is higher and only warns. decode_image enforces MAX_PIXEL_COUNT instead.
Image.MAX_IMAGE_PIXELS = None


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    width: int
    height: int

    @property
    def name(self) -> str:
        return f"{IMAGE_DIRECTORY}/{hashlib.sha256(self.content).hexdigest()[:16]}.webp"


def decode_image(content: bytes) -> Image.Image:
    """Returns the image as RGBA, rotated by its EXIF orientation."""
    try:
        image = Image.open(BytesIO(content), formats=["PNG", "JPEG", "WEBP"])
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ValidationError("The image is larger than 50 megapixels.")
        return ImageOps.exif_transpose(image).convert("RGBA")
    except UnidentifiedImageError as error:
        raise ValidationError("The file is not a PNG, JPEG or WebP image.") from error
    except (OSError, SyntaxError, TypeError, ValueError, struct.error) as error:
        raise ValidationError("The image file is truncated or corrupt.") from error


def process_image(source_file: IO[bytes], *, keep_simple_webp: bool = False) -> ProcessedImage:
    """Raises a ValidationError that names the cause if `source_file` is not acceptable."""
    content = source_file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise ValidationError("The file is larger than 20 MB.")
    image = decode_image(content)
    source_size = image.size
    image.thumbnail(MAX_STORED_SIZE, Image.Resampling.LANCZOS)
    if keep_simple_webp and content[8:16] in SIMPLE_WEBP_SIGNATURES and image.size == source_size:
        # Encoding it again would only lose sharpness.
        return ProcessedImage(content, *image.size)

    # A new image has no metadata, and an opaque one looks the same in the app's dark theme.
    opaque_image = Image.new("RGB", image.size, "white")
    opaque_image.paste(image, mask=image)
    output = BytesIO()
    opaque_image.save(output, "WEBP", quality=WEBP_QUALITY)
    return ProcessedImage(output.getvalue(), *image.size)


def store_image(image: ProcessedImage) -> None:
    if not default_storage.exists(image.name):
        default_storage.save(image.name, ContentFile(image.content))
