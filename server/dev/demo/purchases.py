"""What the demo business's staff buy. The shops are fictitious."""

from dataclasses import dataclass

from rokad.core.enums import Category


@dataclass(frozen=True)
class Purchase:
    """`items` maps each line of the bill to its percentage of the total."""

    note: str
    category: Category
    typical_amount: int
    shop: str
    items: dict[str, int]


WIRE = Purchase(
    "Wire and conduit",
    Category.MATERIALS,
    1800,
    "CITY HARDWARE",
    {"Wire 2.5 mm": 70, "Conduit x 6": 22, "Tape x 3": 8},
)
SWITCHES = Purchase(
    "Switches and sockets",
    Category.MATERIALS,
    2200,
    "LAXMI ELECTRIC STORES",
    {"Modular switches": 45, "Sockets 16 A": 35, "Cover plates": 20},
)
DRILL_BITS = Purchase(
    "Drill bits", Category.TOOLS, 700, "OM TOOLS CENTRE", {"Masonry bit set": 75, "Hole saw": 25}
)
DIESEL = Purchase("Diesel for the van", Category.FUEL, 1400, "HIGHWAY FUEL POINT", {"Diesel": 100})
AUTO = Purchase("Auto to site", Category.TRAVEL, 180, "CITY AUTO STAND", {"Meter fare": 100})
TEMPO = Purchase(
    "Tempo for the ladders", Category.TRAVEL, 800, "SAI TEMPO SERVICE", {"Hire": 85, "Loading": 15}
)
TEA = Purchase(
    "Tea for the crew", Category.FOOD, 120, "AMRUT TEA HOUSE", {"Tea": 60, "Vada pav": 40}
)

PURCHASES = (
    WIRE,
    SWITCHES,
    DRILL_BITS,
    DIESEL,
    AUTO,
    TEMPO,
    TEA,
    Purchase(
        "LED panels",
        Category.MATERIALS,
        2600,
        "DEEP LIGHT HOUSE",
        {"LED panel 18 W": 85, "Drivers": 15},
    ),
    Purchase(
        "Clamp meter", Category.TOOLS, 1100, "OM TOOLS CENTRE", {"Clamp meter": 90, "Batteries": 10}
    ),
    Purchase("Petrol", Category.FUEL, 450, "HIGHWAY FUEL POINT", {"Petrol": 100}),
    Purchase(
        "Lunch at the site",
        Category.FOOD,
        520,
        "ANNAPURNA BHOJANALAY",
        {"Veg thali": 85, "Buttermilk": 15},
    ),
    Purchase(
        "Drawing prints", Category.OTHER, 240, "STAR COPY CENTRE", {"A2 prints": 80, "Binding": 20}
    ),
)


def find_purchase(note: str, category: Category) -> Purchase:
    """Returns the purchase with this note, or else any of the category."""
    candidates = [purchase for purchase in PURCHASES if purchase.category is category]
    return next((purchase for purchase in candidates if purchase.note == note), candidates[0])
