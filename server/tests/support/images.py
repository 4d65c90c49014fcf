import os
from io import BytesIO

from PIL import Image


def make_jpeg(width=64, height=48, **save_options):
    """Returns a JPEG of random colour blocks, so that no two have the same hash."""
    image = Image.frombytes("RGB", (4, 4), os.urandom(4 * 4 * 3))
    buffer = BytesIO()
    image.resize((width, height), Image.Resampling.NEAREST).save(buffer, "JPEG", **save_options)
    return buffer.getvalue()
