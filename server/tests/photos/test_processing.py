import os
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from rokad.photos.models import ReceiptPhoto
from tests.support.clients import get_error, get_field_errors
from tests.support.images import make_jpeg, make_jpeg_declaring_size
from tests.support.money import post_draft, post_photo, prepare_draft, read_json

Transpose = Image.Transpose
# What a camera does to the upright picture when it writes each EXIF orientation.
CAMERA_TRANSPOSITIONS = {
    2: Transpose.FLIP_LEFT_RIGHT,
    3: Transpose.ROTATE_180,
    4: Transpose.FLIP_TOP_BOTTOM,
    5: Transpose.TRANSPOSE,
    6: Transpose.ROTATE_90,
    7: Transpose.TRANSVERSE,
    8: Transpose.ROTATE_270,
}
HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


@pytest.fixture
def upload_and_fetch(employee):
    def fetch_image(content, size="full"):
        _, photo_id = prepare_draft(employee, content)
        return Image.open(BytesIO(employee.get(f"/photos/{photo_id}?size={size}").content))

    return fetch_image


@pytest.fixture
def post_content(employee):
    return lambda content: post_photo(employee, read_json(post_draft(employee))["id"], content)


@pytest.mark.parametrize("orientation", CAMERA_TRANSPOSITIONS)
def test_photo_is_served_upright(upload_and_fetch, orientation):
    upright = Image.new("L", (80, 40))
    upright.paste(255, (0, 0, 40, 20))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    image = upload_and_fetch(
        encode_image(upright.transpose(CAMERA_TRANSPOSITIONS[orientation]), exif=exif)
    )

    assert image.size == (80, 40)
    assert image.convert("L").getpixel((10, 10)) > 200


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_metadata_is_dropped(upload_and_fetch, size):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    content = make_jpeg(800, 600, exif=exif, comment="home", xmp=b"<x/>", icc_profile=b"profile")

    image = upload_and_fetch(content, size)

    assert [marker for marker, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize(
    ("source_size", "expected_size"),
    [((4000, 3000), (1600, 1200)), ((900, 3200), (450, 1600)), ((640, 480), (640, 480))],
)
def test_long_edge_is_capped_and_never_enlarged(post_content, source_size, expected_size):
    photo = read_json(post_content(make_jpeg(*source_size)))

    assert (photo["width"], photo["height"]) == expected_size


def test_thumbnail_of_a_long_receipt_keeps_a_sharp_short_edge(upload_and_fetch):
    assert upload_and_fetch(make_jpeg(480, 1600), "thumbnail").size == (240, 800)


@pytest.mark.parametrize(
    ("mode", "image_format", "options"),
    [
        ("RGB", "MPO", {"save_all": True, "append_images": [Image.new("RGB", (8, 8))]}),
        ("RGB", "JPEG", {"progressive": True}),
        ("L", "JPEG", {}),
        ("CMYK", "JPEG", {}),
        ("RGB", "JPEG", {"exif": b"Exif\x00\x00not a TIFF header"}),
        ("RGB", "JPEG", {"exif": b"Exif\x00\x00II*\x00"}),
    ],
    ids=["mpo", "progressive", "greyscale", "cmyk", "malformed_exif", "truncated_exif"],
)
def test_jpeg_variant_is_stored_as_a_plain_jpeg(upload_and_fetch, mode, image_format, options):
    image = upload_and_fetch(encode_image(Image.new(mode, (64, 48)), image_format, **options))

    assert (image.format, image.size) == ("JPEG", (64, 48))


def test_data_after_the_image_is_accepted(post_content):
    motion_photo = make_jpeg() + b"ftypmp42" + os.urandom(1000)

    assert post_content(motion_photo).status_code == 201


@pytest.mark.parametrize(
    "content",
    [HEIC_HEADER, encode_image(Image.new("RGB", (8, 8)), "PNG"), b""],
    ids=["heic", "png", "empty"],
)
def test_other_format_is_refused_whatever_its_name(post_content, content):
    response = post_content(content)

    assert get_error(response) == (415, "unsupported_photo")
    assert "JPEG" in response.json()["detail"]


@pytest.mark.parametrize("byte_count", [3, 100, -2000])
def test_truncated_jpeg_is_refused_and_nothing_is_stored(
    db, runtime, run_async, post_content, byte_count
):
    response = post_content(make_jpeg(3200, 2400)[:byte_count])

    assert get_field_errors(response) == {"file": "invalid_photo"}
    assert (db.find_all(ReceiptPhoto), run_async(runtime.blob_store.list_blobs)) == ([], [])


@pytest.mark.parametrize("size", [(10_000, 5_001), (65_000, 65_000)])
def test_more_than_50_megapixels_are_refused(post_content, size):
    response = post_content(make_jpeg_declaring_size(*size))

    assert get_error(response) == (413, "photo_too_large")
    assert "50 megapixels" in response.json()["detail"]


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 201), (1, 413), (2**20, 413)])
def test_file_may_have_at_most_10_mb(post_content, excess_bytes, expected_status):
    content = make_jpeg().ljust(10 * 2**20 + excess_bytes, b"\x00")

    assert post_content(content).status_code == expected_status


def test_progressive_jpeg_with_too_many_scans_is_refused(employee):
    content = make_jpeg(progressive=True)
    last_scan = content[content.rindex(b"\xff\xda") : -2]
    expense_id = read_json(post_draft(employee))["id"]

    response = post_photo(employee, expense_id, content[:-2] + last_scan * 100 + content[-2:])

    assert get_field_errors(response) == {"file": "invalid_photo"}
