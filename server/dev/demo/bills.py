"""Draws photos of bills. The same purchase, amount and date give the same picture."""

import datetime as dt
from decimal import Decimal
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageFilter, ImageFont

from dev.demo.purchases import Purchase

PHOTO_SIZE = (840, 1000)
PAPER_WIDTH = 620
MARGIN = 44
LINE_HEIGHT = 52
INK_COLOR = "#2b2b33"
PAPER_COLORS = ("#fbfaf4", "#fdf6dc", "#f4f7fa", "#fcefee")
SURFACE_COLORS = ("#8b8376", "#6f5843", "#77808a", "#5d6b62")


def draw_bill(purchase: Purchase, amount: Decimal, date: dt.date) -> bytes:
    random = Random(f"{purchase.note} {amount:.2f} {date}")
    paper = _draw_paper(purchase, amount, date, random).rotate(
        random.uniform(-4, 4), Image.Resampling.BILINEAR, expand=True
    )
    photo = Image.new("RGB", PHOTO_SIZE, random.choice(SURFACE_COLORS))
    left, top = (photo.width - paper.width) // 2, (photo.height - paper.height) // 2
    shadow = Image.new("L", PHOTO_SIZE)
    shadow.paste(110, (left + 8, top + 12), paper)
    photo.paste("black", mask=shadow.filter(ImageFilter.BoxBlur(10)))
    photo.paste(paper, (left, top), paper)
    buffer = BytesIO()
    photo.save(buffer, "JPEG", quality=70)
    return buffer.getvalue()


def _draw_paper(purchase: Purchase, amount: Decimal, date: dt.date, random: Random) -> Image.Image:
    sections = [
        [(f"Bill no. {random.randint(1000, 9999)}", f"{date:%d/%m/%Y}")],
        [(item, f"{price:,.2f}") for item, price in _split_amount(purchase, amount).items()],
        [("TOTAL", f"Rs {amount:,.2f}"), ("Paid by", "CASH")],
    ]
    height = 330 + sum(LINE_HEIGHT * len(lines) + 30 for lines in sections)
    paper = Image.new("RGBA", (PAPER_WIDTH, height), random.choice(PAPER_COLORS))
    draw = ImageDraw.Draw(paper)
    title_font, font = ImageFont.load_default(40), ImageFont.load_default(31)
    center, right = PAPER_WIDTH // 2, PAPER_WIDTH - MARGIN
    draw.text((center, 80), purchase.shop, INK_COLOR, title_font, "mm", stroke_width=1)
    draw.text((center, 134), "Cash memo, Pune", INK_COLOR, font, "mm")
    y = 185
    for lines in sections:
        for x in range(MARGIN, right, 18):
            draw.line((x, y, x + 10, y), INK_COLOR, 2)
        for label, value in lines:
            y += LINE_HEIGHT
            draw.text((MARGIN, y), label, INK_COLOR, font, "ls")
            draw.text((right, y), value, INK_COLOR, font, "rs")
        y += 30
    draw.text((center, y + 60), "Thank you. Visit again.", INK_COLOR, font, "mm")
    return paper


def _split_amount(purchase: Purchase, amount: Decimal) -> dict[str, Decimal]:
    first_item, *other_items = purchase.items
    prices = {item: amount * purchase.items[item] // 100 for item in other_items}
    return {first_item: amount - sum(prices.values()), **prices}
