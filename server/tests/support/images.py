import os
import struct
from io import BytesIO

from PIL import Image


def make_jpeg(width=64, height=48, **save_options):
    """Returns a JPEG of random colour blocks, so that no two have the same hash."""
    image = Image.frombytes("RGB", (4, 4), os.urandom(4 * 4 * 3))
    buffer = BytesIO()
    image.resize((width, height), Image.Resampling.NEAREST).save(buffer, "JPEG", **save_options)
    return buffer.getvalue()


def make_jpeg_declaring_size(width, height):
    return make_jpeg(64, 48).replace(
        b"\x08" + struct.pack(">HH", 48, 64), b"\x08" + struct.pack(">HH", height, width), 1
    )
