"""Converts an uploaded or imported image to WebP, stored under a hash of its content."""

import hashlib
import struct
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from typing import IO
from uuid import uuid4

from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

IMAGE_DIRECTORY = "images"
IMAGE_NAME_PATTERN = rf"^{IMAGE_DIRECTORY}/[0-9a-f]{{16}}\.webp\Z"
MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MAX_STORED_WIDTH = 1200
# Tall enough for a scrolling screenshot to keep its width.
MAX_STORED_HEIGHT = 12_000
WEBP_QUALITY = 82
MODES_BY_COLOR_SPACE = {"GRAY": "L", "CMYK": "CMYK"}
# The first chunk of a WebP file in the simple format, which cannot hold metadata or animation.
SIMPLE_WEBP_SIGNATURES = (b"WEBPVP8 ", b"WEBPVP8L")
DECODING_ERRORS = (OSError, SyntaxError, TypeError, ValueError, struct.error, ImageCms.PyCMSError)
UNSUPPORTED_FORMAT_MESSAGE = (
    "The file is not a PNG, JPEG or WebP image. If it is an iPhone’s HEIC picture, "
    "open it on your computer and export it as JPEG."
)

# Pillow's own limit is higher and only warns. process_image enforces MAX_PIXEL_COUNT instead.
Image.MAX_IMAGE_PIXELS = None


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    width: int
    height: int

    @property
    def name(self) -> str:
        return build_image_name(self.content)


def build_image_name(content: bytes) -> str:
    return f"{IMAGE_DIRECTORY}/{hashlib.sha256(content).hexdigest()[:16]}.webp"


def process_image(source_file: IO[bytes], *, keep_simple_webp: bool = False) -> ProcessedImage:
    """Raises a ValidationError that names the cause if `source_file` is not acceptable."""
    content = source_file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise ValidationError("The file is larger than 20 MB.")
    try:
        image = Image.open(BytesIO(content), formats=["PNG", "JPEG", "WEBP"])
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ValidationError("The image is larger than 50 megapixels.")
        has_stored_size = image.width <= MAX_STORED_WIDTH and image.height <= MAX_STORED_HEIGHT
        if keep_simple_webp and has_stored_size and content[8:16] in SIMPLE_WEBP_SIGNATURES:
            # Encoding it again would lose sharpness. Image.open has refused a truncated WebP.
            return ProcessedImage(content, *image.size)
        return encode_webp(convert_to_opaque_srgb(shrink_image(image)))
    except UnidentifiedImageError as error:
        raise ValidationError(UNSUPPORTED_FORMAT_MESSAGE) from error
    except DECODING_ERRORS as error:
        raise ValidationError("The image file is truncated or corrupt.") from error


def shrink_image(image: Image.Image) -> Image.Image:
    """Returns `image` rotated by its EXIF orientation, with 8-bit channels, at the stored size."""
    # A JPEG is then decoded at a fraction of its size, which saves most of the memory.
    image.draft(None, (MAX_STORED_WIDTH, MAX_STORED_WIDTH))
    ImageOps.exif_transpose(image, in_place=True)
    if image.mode == "I;16":
        # convert() clips 16-bit values to 255 instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    elif image.mode in {"1", "P"}:
        # Pillow resizes these two modes without smoothing.
        image = image.convert("L" if image.mode == "1" else "RGBA")
    image.thumbnail((MAX_STORED_WIDTH, MAX_STORED_HEIGHT), Image.Resampling.LANCZOS)
    return image


def convert_to_opaque_srgb(image: Image.Image) -> Image.Image:
    """The result has no metadata, and looks the same in the app's light and dark themes."""
    alpha = image.convert("RGBA").getchannel("A")
    if profile_bytes := image.info.get("icc_profile"):
        profile = ImageCms.ImageCmsProfile(BytesIO(profile_bytes))
        # Not `image.mode`, because a greyscale file can keep the RGB profile of its original.
        mode = MODES_BY_COLOR_SPACE.get(profile.profile.xcolor_space, "RGB")
        transform = ImageCms.buildTransform(profile, ImageCms.createProfile("sRGB"), mode, "RGB")
        image = transform.apply(image.convert(mode))
    opaque_image = Image.new("RGB", image.size, "white")
    opaque_image.paste(image.convert("RGB"), mask=alpha)
    return opaque_image


def encode_webp(image: Image.Image) -> ProcessedImage:
    output = BytesIO()
    image.save(output, "WEBP", quality=WEBP_QUALITY)
    return ProcessedImage(output.getvalue(), *image.size)


def store_image(content: bytes) -> None:
    """Writes a temporary file and renames it, so that a failed write leaves no partial image."""
    image_path = default_storage.path(build_image_name(content))
    temporary_name = f"{IMAGE_DIRECTORY}/{uuid4()}.tmp"
    try:
        default_storage.save(temporary_name, ContentFile(content))
        Path(default_storage.path(temporary_name)).replace(image_path)
    finally:
        default_storage.delete(temporary_name)
