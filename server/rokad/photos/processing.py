"""Turns an upload into the upright, metadata-free JPEG files that are stored."""

import asyncio
import hashlib
import re
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from rokad.core.errors import InvalidFieldError, PhotoTooLargeError
from rokad.photos.errors import UnsupportedPhotoError

JPEG_SIGNATURE = b"\xff\xd8\xff"
MAX_PIXEL_COUNT = 50_000_000
# Encoders write about 10 scans. Each is a pass over the whole image, and may be a few bytes long.
MAX_SCAN_COUNT = 100
SCAN_HEADER = re.compile(rb"\xff\xda\x00(?:\x08\x01|\x0a\x02|\x0c\x03|\x0e\x04)")
MAX_LONG_EDGE = 1600
# Thumbnails are shown cropped to a square, so the short edge decides how sharp they look.
THUMBNAIL_SHORT_EDGE = 240
JPEG_QUALITY = 80
PIXEL_LIMIT_DETAIL = "The photo exceeds the limit of 50 megapixels."

# Decoding one large progressive JPEG takes up to 300 MB, so few may run at once.
EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="photo")


@dataclass(frozen=True)
class ProcessedPhoto:
    """`content_hash` covers `content`, so it ignores the upload's metadata."""

    content: bytes
    thumbnail: bytes
    width: int
    height: int
    content_hash: str


async def process_photo(upload: bytes) -> ProcessedPhoto:
    # The signature tells another format from a JPEG that is cut off within its header.
    if not upload.startswith(JPEG_SIGNATURE):
        raise UnsupportedPhotoError
    return await asyncio.get_running_loop().run_in_executor(EXECUTOR, _convert_jpeg, upload)


def _convert_jpeg(upload: bytes) -> ProcessedPhoto:
    if sum(1 for _ in SCAN_HEADER.finditer(upload)) > MAX_SCAN_COUNT:
        raise InvalidFieldError(
            "file", "invalid_photo", f"The JPEG file exceeds the limit of {MAX_SCAN_COUNT} scans"
        )
    try:
        image = _decode_upright_image(upload)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError(PIXEL_LIMIT_DETAIL) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidFieldError(
            "file", "invalid_photo", "The JPEG file is truncated or corrupt"
        ) from error
    content = _encode_jpeg(image)
    is_large = min(image.size) > THUMBNAIL_SHORT_EDGE
    thumbnail = ImageOps.cover(image, (THUMBNAIL_SHORT_EDGE,) * 2) if is_large else image
    return ProcessedPhoto(
        content=content,
        thumbnail=_encode_jpeg(thumbnail),
        width=image.width,
        height=image.height,
        content_hash=hashlib.sha256(content).hexdigest(),
    )


def _decode_upright_image(upload: bytes) -> Image.Image:
    # The JPEG plugin also opens the multi-picture (MPO) files that some phones write.
    with Image.open(BytesIO(upload), formats=["JPEG"]) as source:
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise PhotoTooLargeError(PIXEL_LIMIT_DETAIL)
        orientation = source.getexif().get(ExifTags.Base.Orientation)
        # A gap of 1 lets the decoder itself scale down, which bounds its time and memory.
        source.thumbnail((MAX_LONG_EDGE, MAX_LONG_EDGE), reducing_gap=1)
        image = source.convert("RGB")
    # Dropping the metadata first also spares exif_transpose from rewriting malformed tags.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
