from datetime import timedelta
from io import BytesIO

import pytest
from django.core.exceptions import ValidationError
from django.core.files.storage import default_storage
from PIL import ExifTags, Image

from catalogue.images import process_image, store_image
from catalogue.tasks import delete_unused_images
from tests.factories import TopicFactory, build_image_bytes


def process_bytes(content):
    return process_image(BytesIO(content))


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def build_blank_png(size):
    output = BytesIO()
    Image.new("1", size).save(output, "PNG")
    return output.getvalue()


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
        (lambda: bytes(21 * 1024 * 1024), "20 MB"),
        (lambda: build_blank_png((8000, 7000)), "50 megapixels"),
        (lambda: build_blank_png((15000, 15000)), "50 megapixels"),
    ],
)
def test_refusal_names_cause(build_content, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        process_bytes(build_content())


@pytest.mark.parametrize(
    ("is_used", "age_days", "is_kept"), [(True, 8, True), (False, 6, True), (False, 8, False)]
)
def test_clean_up_deletes_only_old_unused_images(db, clock, is_used, age_days, is_kept):
    image = process_bytes(build_image_bytes())
    store_image(image.content)
    TopicFactory(picture=image.name if is_used else "images/other.webp")
    clock.shift(timedelta(days=age_days))

    delete_unused_images()

    assert default_storage.exists(image.name) is is_kept
