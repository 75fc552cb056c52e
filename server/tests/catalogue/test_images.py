import errno
import struct
from datetime import timedelta
from io import BytesIO

import pytest
from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from PIL import ExifTags, Image, ImageCms

from catalogue.images import process_image, store_image
from catalogue.tasks import delete_unused_images
from tests.factories import TopicFactory, build_image_bytes


def process_bytes(content):
    return process_image(BytesIO(content))


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def build_png(size=(8, 8), mode="1", color=0, **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, "PNG", **save_options)
    return output.getvalue()


def build_display_p3_profile():
    """Returns the sRGB profile with Display P3's primaries, which is all that differs."""
    profile = bytearray(ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes())
    primaries = {
        b"rXYZ": (0.5151, 0.2412, -0.0011),
        b"gXYZ": (0.2920, 0.6922, 0.0419),
        b"bXYZ": (0.1571, 0.0666, 0.7841),
    }
    for tag, xyz in primaries.items():
        [data_offset] = struct.unpack_from(">I", profile, profile.index(tag) + len(tag))
        struct.pack_into(">3i", profile, data_offset + 8, *(round(value * 65536) for value in xyz))
    return bytes(profile)


def get_stored_color(content):
    return Image.open(BytesIO(process_bytes(content).content)).getpixel((0, 0))


@pytest.mark.parametrize("image_format", ["PNG", "JPEG", "WEBP"])
def test_converts_to_webp(image_format):
    image = process_bytes(build_image_bytes(image_format))

    assert Image.open(BytesIO(image.content)).format == "WEBP"


def test_applies_exif_orientation():
    exif = build_exif(ExifTags.Base.Orientation, 6)

    image = process_bytes(build_image_bytes("JPEG", (400, 200), exif=exif))

    assert (image.width, image.height) == (200, 400)


@pytest.mark.parametrize("image_format", ["PNG", "JPEG", "WEBP"])
def test_strips_metadata(image_format):
    exif = build_exif(ExifTags.Base.Artist, "Private Name")

    assert b"Private" not in process_bytes(build_image_bytes(image_format, exif=exif)).content


def test_resizes_large_image():
    image = process_bytes(build_image_bytes("JPEG", (2400, 4800)))

    assert (image.width, image.height) == (1200, 2400)


def test_scrolling_screenshot_keeps_its_size():
    image = process_bytes(build_png((1080, 9000)))

    assert (image.width, image.height) == (1080, 9000)


def test_converts_display_p3_to_srgb():
    content = build_png(mode="RGBA", color=(54, 124, 66), icc_profile=build_display_p3_profile())

    assert get_stored_color(content) == pytest.approx((0, 127, 59), abs=4)


def test_scales_16_bit_greyscale():
    assert get_stored_color(build_png(mode="I;16", color=0x8000)) == (128, 128, 128)


def test_accepts_greyscale_image_with_rgb_profile():
    content = build_png(mode="L", color=128, icc_profile=build_display_p3_profile())

    assert get_stored_color(content) == pytest.approx((128, 128, 128), abs=4)


@pytest.mark.parametrize("mode", ["RGBA", "LA"])
def test_transparent_pixels_become_white(mode):
    assert get_stored_color(build_png(mode=mode)) == (255, 255, 255)


def test_failed_write_leaves_no_file(monkeypatch, media_root):
    def fail_after_first_chunk(content_file):
        yield b"partial"
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(ContentFile, "chunks", fail_after_first_chunk)

    with pytest.raises(OSError, match="No space"):
        store_image(b"partial content")

    assert list((media_root / "images").iterdir()) == []


def test_refuses_to_keep_truncated_simple_webp():
    with pytest.raises(ValidationError, match="truncated"):
        process_image(BytesIO(build_image_bytes("WEBP")[:-20]), keep_simple_webp=True)


def test_strips_bytes_appended_to_simple_webp():
    assert b"Private" not in process_bytes(build_image_bytes("WEBP") + b"Private").content


def test_keeps_simple_webp_unchanged_on_request():
    content = build_image_bytes("WEBP")

    assert process_image(BytesIO(content), keep_simple_webp=True).content == content


@pytest.mark.parametrize(
    ("build_content", "expected_message"),
    [
        (lambda: build_image_bytes("JPEG")[:2000], "truncated"),
        (lambda: build_image_bytes("PNG")[:2000], "truncated"),
        (lambda: build_image_bytes("WEBP")[:300], "truncated"),
        (lambda: build_image_bytes("WEBP", exif=b"not a TIFF header"), "corrupt"),
        (lambda: build_image_bytes("GIF"), "not a PNG, JPEG or WebP"),
        (lambda: b"\0\0\0\x18ftypheic", "export it as JPEG"),
        (lambda: bytes(21 * 1024 * 1024), "20 MB"),
        (lambda: build_png((8000, 7000)), "50 megapixels"),
        (lambda: build_png((15000, 15000)), "50 megapixels"),
    ],
)
def test_refusal_names_cause(build_content, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        process_bytes(build_content())


@pytest.mark.parametrize(
    ("is_used", "age_days", "is_kept"), [(True, 8, True), (False, 6, True), (False, 8, False)]
)
def test_cleanup_deletes_only_old_unused_images(db, clock, is_used, age_days, is_kept):
    image = process_bytes(build_image_bytes())
    store_image(image.content)
    TopicFactory(picture=image.name if is_used else "images/other.webp")
    clock.shift(timedelta(days=age_days))

    delete_unused_images()

    assert default_storage.exists(image.name) is is_kept
