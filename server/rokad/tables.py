"""The metadata of every table. Importing a models module registers its tables."""

from importlib import import_module

from sqlmodel import SQLModel

PACKAGES_WITH_MODELS = (
    "auth",
    "billing",
    "cash",
    "cash_requests",
    "deletion",
    "expenses",
    "members",
    "notifications",
    "organizations",
    "photos",
    "sites",
)

for package in PACKAGES_WITH_MODELS:
    import_module(f"rokad.{package}.models")

metadata = SQLModel.metadata
